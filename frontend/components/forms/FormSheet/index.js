import { Sheet } from '@/components/modals';
import { Button } from '@/components/ui';
import { useMayDiscard } from '@/hooks/useLeaveGuard';
import { t } from '@/locales';
import FormProblem from '../FormProblem';

/** An open sheet around a form from `useServerForm`. It closes once saved, and asks before typed text is lost. */
export default function FormSheet({ form, submitLabel, submitVariant, onClose, children, ...rest }) {
  const mayDiscard = useMayDiscard();
  const close = async () => (!form.dirty || (await mayDiscard())) && onClose();
  const save = async () => (await form.submit()) && onClose();
  return (
    <Sheet
      open
      onClose={close}
      footer={
        <Button variant={submitVariant} busy={form.busy} label={submitLabel ?? t('Save')} onPress={save} />
      }
      {...rest}
    >
      <FormProblem form={form} />
      {children}
    </Sheet>
  );
}
