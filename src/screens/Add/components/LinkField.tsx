import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../../../components/core/Button';
import { IconButton } from '../../../components/core/IconButton';
import { TextField } from '../../../components/core/TextField';
import { ADD_TEXTS } from '../../../constants/strings';
import { useLayoutMetrics } from '../../../hooks/useLayoutMetrics';
import { useColors } from '../../../theme/colorScheme';
import type { AddScreenModel } from '../useAddScreen';

const SUBMIT_BUTTON_SIZE = 48;

export function LinkField({ model }: { model: AddScreenModel }): ReactNode {
  const colors = useColors();
  const { isCompact } = useLayoutMetrics();
  const pasteButton = isCompact ? (
    <IconButton
      icon="clipboard"
      label={ADD_TEXTS.paste}
      onPress={model.pasteText}
    />
  ) : (
    <Button
      icon="clipboard"
      label={ADD_TEXTS.paste}
      tone="neutral"
      isSmall
      onPress={model.pasteText}
    />
  );
  return (
    <TextField
      accessibilityLabel={ADD_TEXTS.fieldLabel}
      placeholder={ADD_TEXTS.placeholder}
      icon={isCompact ? undefined : 'link'}
      value={model.linkText}
      hasError={model.errorCode !== null}
      inputMode="url"
      enterKeyHint="go"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      onChangeText={model.changeText}
      onSubmitEditing={model.submitLinks}
      style={styles.field}
    >
      {model.linkText === '' ? (
        pasteButton
      ) : (
        <IconButton
          icon="close"
          label={ADD_TEXTS.clear}
          onPress={() => model.changeText('')}
        />
      )}
      {model.isLookingUp ? (
        <ActivityIndicator
          accessibilityRole="progressbar"
          accessibilityLabel={ADD_TEXTS.lookingUp}
          color={colors.accentText}
          style={styles.spinner}
        />
      ) : (
        <IconButton
          icon="arrowRight"
          label={ADD_TEXTS.submit}
          tone="primary"
          size={SUBMIT_BUTTON_SIZE}
          isDisabled={!model.canSubmit}
          onPress={model.submitLinks}
        />
      )}
    </TextField>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: 6, paddingRight: 6 },
  spinner: { width: SUBMIT_BUTTON_SIZE, height: SUBMIT_BUTTON_SIZE },
});
