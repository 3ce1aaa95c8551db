import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/core/Button';
import { Icon, type IconName } from '../../../components/core/Icon';
import { Typography } from '../../../components/core/Typography';
import { Notice } from '../../../components/feedback/Notice';
import {
  ADD_TEXTS,
  COMMON_TEXTS,
  ERROR_TEXTS,
} from '../../../constants/strings';
import type { LinkInput } from '../../../domain/linkInput';
import { MAX_LINK_COUNT } from '../../../domain/links';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { ColorName } from '../../../theme/colors';
import { SPACING } from '../../../theme/metrics';
import type { AddScreenModel } from '../useAddScreen';

interface Hint {
  icon: IconName;
  color: ColorName;
  text: string;
}

function getInputHint(linkInput: LinkInput): Hint | null {
  switch (linkInput.type) {
    case 'invalid': {
      const { message, hint } = ERROR_TEXTS[linkInput.errorCode];
      return { icon: 'alert', color: 'error', text: `${message}. ${hint}` };
    }
    case 'tooMany':
      return {
        icon: 'alert',
        color: 'error',
        text: ADD_TEXTS.formatTooManyLinks(MAX_LINK_COUNT),
      };
    case 'multiple':
      return {
        icon: 'layers',
        color: 'accentText',
        text: ADD_TEXTS.formatLinkCount(linkInput.links.length),
      };
    default:
      return null;
  }
}

function HintLine({
  icon,
  color,
  text,
  children,
}: Hint & { children?: ReactNode }): ReactNode {
  return (
    <View style={styles.hintLine}>
      <Icon name={icon} color={color} size={16} />
      <Typography variant="caption" color={color} style={styles.hintText}>
        {text}
      </Typography>
      {children}
    </View>
  );
}

/** Everything below the link field: validation, lookup progress, errors and the rights reminder. */
export function LinkStatus({ model }: { model: AddScreenModel }): ReactNode {
  const inputHint = getInputHint(model.linkInput);
  const errorCode = model.isOffline ? 'offline' : model.errorCode;
  useAnnouncement(
    model.isLookingUp ? ADD_TEXTS.lookingUp : (inputHint?.text ?? null),
  );
  useAnnouncement(errorCode && ERROR_TEXTS[errorCode].message);
  return (
    <View style={styles.status}>
      {inputHint && <HintLine {...inputHint} />}
      {model.isLookingUp && (
        <HintLine icon="search" color="accentText" text={ADD_TEXTS.lookingUp}>
          <Button
            label={COMMON_TEXTS.cancel}
            tone="neutral"
            isSmall
            onPress={model.cancelLookup}
          />
        </HintLine>
      )}
      {model.isOffline && (
        <Notice
          icon="offline"
          message={ERROR_TEXTS.offline.message}
          hint={ADD_TEXTS.offlineHint}
        />
      )}
      {!model.isOffline && model.errorCode && (
        <Notice
          {...ERROR_TEXTS[model.errorCode]}
          action={{ label: COMMON_TEXTS.retry, onPress: model.submitLinks }}
        />
      )}
      <HintLine
        icon="shield"
        color="textSecondary"
        text={ADD_TEXTS.rightsReminder}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.md, marginTop: SPACING.md, marginBottom: SPACING.xl },
  hintLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginHorizontal: SPACING.sm,
  },
  hintText: { flex: 1 },
});
