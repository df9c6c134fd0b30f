import { createContext, use, useCallback, useEffect, useState } from 'react';
import Dialog from '@/components/modals/Dialog';
import { ToastHost } from '@/components/modals/ToastOutlet';

const SHORT_TOAST_MS = 3000;
// Long enough to read a failure or reach for Undo.
const LONG_TOAST_MS = 7000;

const ToastContext = createContext(null);
const ConfirmContext = createContext(null);

/** `toast(text, { tone, action: { label, onPress } })`. A new toast replaces the last, and `toast(null)` dismisses it. */
export const useToast = () => use(ToastContext);

/** `await confirm({ title, body, confirmLabel, cancelLabel, tone, icon })` is true or false. */
export const useConfirm = () => use(ConfirmContext);

export function FeedbackProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [dialog, setDialog] = useState(null);

  const showToast = useCallback((text, options) => {
    setToast(text === null ? null : { text, ...options, onDismiss: () => setToast(null) });
  }, []);
  const confirm = useCallback((props) => new Promise((resolve) => setDialog({ props, resolve })), []);

  useEffect(() => {
    if (!toast) return undefined;
    const durationMs = toast.action || toast.tone === 'red' ? LONG_TOAST_MS : SHORT_TOAST_MS;
    const timer = setTimeout(toast.onDismiss, durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  // A dialog that another replaces counts as cancelled.
  useEffect(() => () => dialog?.resolve(false), [dialog]);

  function closeDialog(isConfirmed) {
    dialog.resolve(isConfirmed);
    setDialog(null);
  }

  return (
    <ToastContext value={showToast}>
      <ConfirmContext value={confirm}>
        <ToastHost toast={toast}>
          {children}
          {dialog && (
            <Dialog
              {...dialog.props}
              onConfirm={() => closeDialog(true)}
              onClose={() => closeDialog(false)}
            />
          )}
        </ToastHost>
      </ConfirmContext>
    </ToastContext>
  );
}
