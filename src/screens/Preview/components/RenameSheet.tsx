import type { ReactNode } from 'react';
import { Button } from '../../../components/core/Button';
import { TextField } from '../../../components/core/TextField';
import { Typography } from '../../../components/core/Typography';
import { Sheet } from '../../../components/feedback/Sheet';
import { COMMON_TEXTS, PREVIEW_TEXTS } from '../../../constants/strings';

interface RenameSheetProps {
  text: string;
  placeholder: string;
  onChangeText(text: string): void;
  onClose(): void;
}

/** Each edit applies at once, so that dismissing the sheet loses no typed text. */
export function RenameSheet({
  text,
  placeholder,
  onChangeText,
  onClose,
}: RenameSheetProps): ReactNode {
  return (
    <Sheet title={PREVIEW_TEXTS.rename} onClose={onClose}>
      {closeSheet => (
        <>
          <Typography color="textSecondary">
            {PREVIEW_TEXTS.nameHint}
          </Typography>
          <TextField
            accessibilityLabel={PREVIEW_TEXTS.nameField}
            icon="pencil"
            value={text}
            placeholder={placeholder}
            enterKeyHint="done"
            autoFocus
            selectTextOnFocus
            onChangeText={onChangeText}
            onSubmitEditing={() => closeSheet()}
          />
          <Button label={COMMON_TEXTS.done} onPress={closeSheet} />
        </>
      )}
    </Sheet>
  );
}
