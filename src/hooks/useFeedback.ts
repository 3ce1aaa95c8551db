import { createContext, useContext, type Context } from 'react';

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
export type RequestConfirmation = (
  request: ConfirmationRequest,
) => Promise<boolean>;

export const ToastContext = createContext<ShowToast | null>(null);
export const ConfirmationContext = createContext<RequestConfirmation | null>(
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

export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext);
}
