import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { COMMON_TEXTS } from '../../constants/strings';
import {
  ConfirmationContext,
  type ConfirmationRequest,
  type ConfirmationControls,
} from '../../hooks/useFeedback';
import { createStyleHook } from '../../theme/colorScheme';
import { RADII, SPACING } from '../../theme/metrics';
import { Button } from '../core/Button';
import { Card } from '../core/Card';
import { Typography } from '../core/Typography';

/** Provides useConfirmation, and renders its dialog. */
export function ConfirmationHost({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  // request outlives isOpen, so that its text remains during the fade.
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const resolveAnswer = useRef<(answer: boolean | null) => void>(null);

  const closeDialog = useCallback((answer: boolean | null) => {
    resolveAnswer.current?.(answer);
    setIsOpen(false);
  }, []);

  const controls = useMemo<ConfirmationControls>(
    () => ({
      requestConfirmation: newRequest =>
        new Promise(resolve => {
          resolveAnswer.current = resolve;
          setRequest(newRequest);
          setIsOpen(true);
        }),
      dismissConfirmation: () => closeDialog(null),
    }),
    [closeDialog],
  );

  return (
    <ConfirmationContext value={controls}>
      {children}
      {request && (
        <Modal
          visible={isOpen}
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          supportedOrientations={['portrait', 'landscape']}
          animationType={isMotionReduced ? 'none' : 'fade'}
          onRequestClose={controls.dismissConfirmation}
        >
          <View style={styles.scrim}>
            <Pressable
              accessibilityRole="button"
              accessibilityLabel={COMMON_TEXTS.closeDialog}
              onPress={controls.dismissConfirmation}
              style={StyleSheet.absoluteFill}
            />
            <Card style={styles.dialog}>
              <ScrollView contentContainerStyle={styles.content}>
                <Typography accessibilityRole="header" variant="heading">
                  {request.title}
                </Typography>
                <Typography color="textSecondary" style={styles.body}>
                  {request.body}
                </Typography>
                <Button
                  label={request.confirmLabel}
                  tone={request.isDestructive ? 'destructive' : 'primary'}
                  onPress={() => closeDialog(true)}
                />
                <Button
                  label={request.cancelLabel}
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
