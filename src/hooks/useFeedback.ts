import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useContext, type Context } from 'react';

export interface ToastRequest {
  message: string;
  action?: { label: string; onPress(): void };
  /** Called when the toast closes without its action having been pressed. */
  onExpire?(): void;
}

export interface ConfirmationRequest {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export type ShowToast = (request: ToastRequest) => void;
/** Resolves with true for confirm, false for cancel, and null when closed in another way. */
export type RequestConfirmation = (
  request: ConfirmationRequest,
) => Promise<boolean | null>;

export interface ConfirmationControls {
  requestConfirmation: RequestConfirmation;
  dismissConfirmation(): void;
}

export const ToastContext = createContext<ShowToast | null>(null);
export const ConfirmationContext = createContext<ConfirmationControls | null>(
  null,
);

function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(
      'Feedback hooks require ToastHost and ConfirmationHost ancestors.',
    );
  }
  return value;
}

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext);
}

/** The dialog is dismissed when the calling screen loses focus. */
export function useConfirmation(): RequestConfirmation {
  const { requestConfirmation, dismissConfirmation } =
    useRequiredContext(ConfirmationContext);
  useFocusEffect(useCallback(() => dismissConfirmation, [dismissConfirmation]));
  return requestConfirmation;
}
