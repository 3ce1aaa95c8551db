import { useCallback, useState, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { COMMON_TEXTS } from '../../constants/strings';
import {
  ConfirmationContext,
  type ConfirmationRequest,
  type RequestConfirmation,
} from '../../hooks/useFeedback';
import { createStyleHook } from '../../theme/colorScheme';
import { RADII, SPACING } from '../../theme/metrics';
import { Button } from '../core/Button';
import { Card } from '../core/Card';
import { Typography } from '../core/Typography';

interface Confirmation extends ConfirmationRequest {
  isOpen: boolean;
  resolve(isConfirmed: boolean): void;
}

/** Provides useConfirmation, and renders its dialog. */
export function ConfirmationHost({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  // A closed confirmation stays in state, so that its text remains during the fade.
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>(
    request =>
      new Promise(resolve =>
        setConfirmation({ ...request, isOpen: true, resolve }),
      ),
    [],
  );

  function closeDialog(isConfirmed: boolean): void {
    confirmation?.resolve(isConfirmed);
    setConfirmation(confirmation && { ...confirmation, isOpen: false });
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {confirmation && (
        <Modal
          visible={confirmation.isOpen}
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          supportedOrientations={['portrait', 'landscape']}
          animationType={isMotionReduced ? 'none' : 'fade'}
          onRequestClose={() => closeDialog(false)}
        >
          <View style={styles.scrim}>
            <Pressable
              accessibilityRole="button"
              accessibilityLabel={COMMON_TEXTS.closeDialog}
              onPress={() => closeDialog(false)}
              style={StyleSheet.absoluteFill}
            />
            <Card style={styles.dialog}>
              <ScrollView contentContainerStyle={styles.content}>
                <Typography accessibilityRole="header" variant="heading">
                  {confirmation.title}
                </Typography>
                <Typography color="textSecondary" style={styles.body}>
                  {confirmation.body}
                </Typography>
                <Button
                  label={confirmation.confirmLabel}
                  tone={confirmation.isDestructive ? 'destructive' : 'primary'}
                  onPress={() => closeDialog(true)}
                />
                <Button
                  label={confirmation.cancelLabel}
                  tone="neutral"
                  onPress={() => closeDialog(false)}
                />
              </ScrollView>
            </Card>
          </View>
        </Modal>
      )}
    </ConfirmationContext>
  );
}

const useStyles = createStyleHook(colors => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xxl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '100%',
    borderRadius: RADII.sheet,
  },
  content: { gap: SPACING.sm, padding: SPACING.xxl },
  body: { marginBottom: SPACING.md },
}));
