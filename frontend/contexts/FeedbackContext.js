import { createContext, use, useCallback, useEffect, useState } from 'react';
import Dialog from '@/components/modals/Dialog';
import Toast from '@/components/modals/Toast';
import { ToastHost } from '@/components/modals/ToastOutlet';

const BRIEF_TOAST_MS = 3000;
// Long enough to read a failure or reach for Undo.
const LONG_TOAST_MS = 7000;

const ToastContext = createContext(null);
const ConfirmContext = createContext(null);

/** `toast(text, { tone, action: { label, onPress } })`. A new toast replaces the last, and `toast(null)` dismisses it. */
export const useToast = () => use(ToastContext);

/** `await confirm({ title, body, confirmLabel, cancelLabel, tone, icon })` is true or false. */
export const useConfirm = () => use(ConfirmContext);

export function FeedbackProvider({ children }) {
  const [notice, setNotice] = useState(null);
  const [question, setQuestion] = useState(null);

  const toast = useCallback((text, options) => setNotice(text === null ? null : { text, ...options }), []);
  const confirm = useCallback((wording) => new Promise((resolve) => setQuestion({ wording, resolve })), []);

  useEffect(() => {
    if (!notice) return undefined;
    const timer = setTimeout(
      () => setNotice(null),
      notice.action || notice.tone === 'red' ? LONG_TOAST_MS : BRIEF_TOAST_MS,
    );
    return () => clearTimeout(timer);
  }, [notice]);

  // A question that another replaces counts as declined.
  useEffect(() => () => question?.resolve(false), [question]);

  const answer = (agreed) => {
    question.resolve(agreed);
    setQuestion(null);
  };
  const action = notice?.action && {
    label: notice.action.label,
    onPress: () => {
      setNotice(null);
      notice.action.onPress();
    },
  };

  return (
    <ToastContext value={toast}>
      <ConfirmContext value={confirm}>
        <ToastHost toast={notice && <Toast text={notice.text} tone={notice.tone} action={action} />}>
          {children}
          {question && (
            <Dialog open {...question.wording} onConfirm={() => answer(true)} onClose={() => answer(false)} />
          )}
        </ToastHost>
      </ConfirmContext>
    </ToastContext>
  );
}
