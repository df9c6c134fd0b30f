import { useStore } from 'react-redux';
import { wouldQueue } from '#domain/rules/schedule.js';
import { findEmptyPlaceholders, shouldSendLate } from '#domain/rules/template-advice.js';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useNow } from '@/contexts/WorkspaceContext';
import { useToday } from '@/hooks/useToday';
import { t } from '@/locales';
import { selectActiveApartments } from '@/store/selectors/apartments';
import { selectRecords } from '@/store/selectors/records';
import { selectStandingStays } from '@/store/selectors/standing-stays';
import { formatEmptyPlaceholder, formatQueueSummary } from './labels';

/** What a host is asked before a template starts sending. Each question gives the fields to save with it. */
export function useQuestions() {
  const confirm = useConfirm();
  const store = useStore();
  const today = useToday();
  const now = useNow();

  async function askSendLate(template) {
    if (!shouldSendLate(template)) return {};
    const sendLate = await confirm({
      title: t('Send it to last-minute guests too?'),
      body: t(
        'A guest who books after its send time would otherwise never get it, and may be left at the door. We recommend yes.',
      ),
      confirmLabel: t('Yes, send late'),
      cancelLabel: t('No, skip them'),
      icon: 'key-outline',
    });
    return { sendLate };
  }

  /** Resolves to null if the host declines. */
  async function askToTurnOn(template, { title, confirmLabel }) {
    // Read on demand, since every template's row uses this hook and the stays number thousands.
    const state = store.getState();
    const queued = wouldQueue(
      template,
      selectStandingStays(state, today),
      now,
      selectRecords(state, 'messages'),
    );
    const warnings = findEmptyPlaceholders(template, selectActiveApartments(state)).map(
      formatEmptyPlaceholder,
    );
    const agreed = await confirm({
      title,
      confirmLabel,
      body: [...warnings, formatQueueSummary(queued)].join('\n\n'),
      ...(warnings.length > 0 ? { icon: 'warning-outline', tone: 'amber' } : { icon: 'flash-outline' }),
    });
    return agreed ? { active: true, ...(await askSendLate({ ...template, active: true })) } : null;
  }

  return { askSendLate, askToTurnOn };
}
