import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DOWNLOAD_TEXTS } from '../../constants/strings';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { JobSubmission } from '../../hooks/useJobSubmission';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { createStyleHook } from '../../theme/colorScheme';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { Button } from '../core/Button';
import { Icon } from '../core/Icon';
import { Touchable } from '../core/Touchable';
import { Typography } from '../core/Typography';

type RightsProps = Pick<JobSubmission, 'rightsState' | 'toggleRights'>;

interface DownloadBarProps extends RightsProps {
  label: string;
  isDisabled?: boolean;
  onDownload(): void;
}

function RightsCheckbox({ rightsState, toggleRights }: RightsProps): ReactNode {
  const styles = useStyles();
  const isTicked = rightsState === 'ticked';
  const isPrompted = rightsState === 'prompted';
  useAnnouncement(isPrompted ? DOWNLOAD_TEXTS.rightsPrompt : null);
  return (
    <Touchable
      accessibilityRole="checkbox"
      accessibilityLabel={DOWNLOAD_TEXTS.rights}
      aria-checked={isTicked}
      onPress={toggleRights}
      style={styles.rightsRow}
    >
      <View
        style={[
          styles.box,
          isTicked && styles.tickedBox,
          isPrompted && styles.promptedBox,
        ]}
      >
        {isTicked && <Icon name="check" color="onAccent" size={16} />}
      </View>
      <View style={styles.rightsTexts}>
        <Typography>{DOWNLOAD_TEXTS.rights}</Typography>
        {isPrompted && (
          <Typography variant="label" color="error">
            {DOWNLOAD_TEXTS.rightsPrompt}
          </Typography>
        )}
      </View>
    </Touchable>
  );
}

/** The pinned Download button, with the rights checkbox until the first save. */
export function DownloadBar({
  label,
  isDisabled,
  onDownload,
  rightsState,
  toggleRights,
}: DownloadBarProps): ReactNode {
  const styles = useStyles();
  const { sidePadding, bottomOffset, isLandscape } = useLayoutMetrics();
  const showsRights = rightsState !== 'acknowledged';
  return (
    <View
      style={[
        styles.bar,
        isLandscape && showsRights && styles.landscapeBar,
        { paddingHorizontal: sidePadding, paddingBottom: bottomOffset },
      ]}
    >
      {showsRights && (
        <RightsCheckbox rightsState={rightsState} toggleRights={toggleRights} />
      )}
      <Button
        label={label}
        icon="download"
        isDisabled={isDisabled}
        onPress={onDownload}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  bar: {
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  landscapeBar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  button: { marginTop: SPACING.xs },
  rightsRow: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  rightsTexts: { flex: 1 },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  tickedBox: { backgroundColor: colors.accent, borderColor: colors.accent },
  promptedBox: { borderColor: colors.error },
}));
