import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Typography } from '../../components/core/Typography';
import { DownloadBar } from '../../components/layout/DownloadBar';
import { Screen } from '../../components/layout/Screen';
import { ScrollColumn } from '../../components/layout/ScrollColumn';
import { StackHeader } from '../../components/layout/StackHeader';
import type { StackParams } from '../../constants/routes';
import { LINKS_TEXTS } from '../../constants/strings';
import { LinkRow } from './components/LinkRow';
import { useLinksScreen, type LinksScreenModel } from './useLinksScreen';

function getButtonLabel({ isLookingUp, readyCount }: LinksScreenModel): string {
  if (isLookingUp) {
    return LINKS_TEXTS.lookingUp;
  }
  return readyCount === 0
    ? LINKS_TEXTS.nothingToDownload
    : LINKS_TEXTS.formatDownload(readyCount);
}

export function LinksScreen({
  route,
}: NativeStackScreenProps<StackParams, 'Links'>): ReactNode {
  const { links } = route.params;
  const model = useLinksScreen(links);
  return (
    <Screen>
      <StackHeader title={LINKS_TEXTS.formatTitle(links.length)} />
      <ScrollColumn bottomEdge="actionBar">
        <Typography
          variant="caption"
          color="textSecondary"
          isNumeric
          accessibilityLiveRegion="polite"
        >
          {LINKS_TEXTS.formatSummary(model.readyCount, links.length)}
        </Typography>
        {model.results.map(result => (
          <LinkRow key={result.link} result={result} />
        ))}
      </ScrollColumn>
      <DownloadBar
        label={getButtonLabel(model)}
        isDisabled={model.isLookingUp || model.readyCount === 0}
        rightsState={model.rightsState}
        toggleRights={model.toggleRights}
        onDownload={model.startDownloads}
      />
    </Screen>
  );
}
