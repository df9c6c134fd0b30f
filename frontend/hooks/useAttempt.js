import { useToast } from '@/contexts/FeedbackContext';
import { t } from '@/locales';

/** Gives `attempt(promise, doneText?)`, for a call with no form: a failure is shown, and gives undefined. */
export function useAttempt() {
  const toast = useToast();
  return (promise, doneText) =>
    promise.then(
      (result) => {
        if (doneText) toast(doneText);
        return result ?? true;
      },
      (error) => void toast(t(error.message), { tone: 'red' }),
    );
}
