import { Notice } from '@/components/ui';
import { t } from '@/locales';

/** Why a form was not saved, when no single field is to blame. */
export default function FormProblem({ form }) {
  return form.problem ? <Notice tone="red">{t(form.problem)}</Notice> : null;
}
