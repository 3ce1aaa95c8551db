import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/core/Button';
import { Card } from '../../../components/core/Card';
import { ClipSummary } from '../../../components/core/ClipSummary';
import { Icon } from '../../../components/core/Icon';
import { Typography } from '../../../components/core/Typography';
import {
  COMMON_TEXTS,
  ERROR_TEXTS,
  LINKS_TEXTS,
} from '../../../constants/strings';
import { formatBytes } from '../../../domain/format';
import type { JobRequest } from '../../../domain/job';
import { getOptionLabel } from '../../../domain/options';
import { useClipThumbnailUri } from '../../../state/thumbnailState';
import { useColors } from '../../../theme/colorScheme';
import { SPACING } from '../../../theme/metrics';
import type { LinkResult } from '../useLinksScreen';

function ResolvedLink({
  request: { clip, option },
}: {
  request: JobRequest;
}): ReactNode {
  return (
    <ClipSummary
      uri={useClipThumbnailUri(clip)}
      kind={option.kind}
      durationSec={clip.durationSec}
      title={clip.title}
      detail={COMMON_TEXTS.joinDetails(
        getOptionLabel(option),
        option.estBytes !== null && formatBytes(option.estBytes),
      )}
    />
  );
}

function UnresolvedLink({
  result: { link, errorCode, retryLookup },
}: {
  result: LinkResult;
}): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.unresolved}>
      {errorCode ? (
        <Icon name="alert" color="error" />
      ) : (
        <ActivityIndicator aria-hidden color={colors.accentText} />
      )}
      <View style={styles.texts}>
        <Typography variant="rowTitle" color={errorCode ? 'error' : 'text'}>
          {errorCode ? ERROR_TEXTS[errorCode].message : LINKS_TEXTS.lookingUp}
        </Typography>
        <Typography
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {link}
        </Typography>
      </View>
      {errorCode && (
        <Button
          label={COMMON_TEXTS.retry}
          accessibilityLabel={COMMON_TEXTS.formatActionLabel(
            COMMON_TEXTS.retry,
            link,
          )}
          tone="tinted"
          isSmall
          onPress={retryLookup}
        />
      )}
    </View>
  );
}

export function LinkRow({ result }: { result: LinkResult }): ReactNode {
  return (
    <Card style={styles.card}>
      {result.request ? (
        <ResolvedLink request={result.request} />
      ) : (
        <UnresolvedLink result={result} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.md, padding: SPACING.md },
  unresolved: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 54,
    paddingLeft: SPACING.xs,
  },
  texts: { flex: 1 },
});
