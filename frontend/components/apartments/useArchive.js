import { useConfirm } from '@/contexts/FeedbackContext';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useAttempt } from '@/hooks/useAttempt';
import { useOccupancy } from '@/hooks/useOccupancy';
import { t } from '@/locales';

const formatConsequences = (count) =>
  count === 0
    ? t('It moves to Archived, with its listing, photos and past bookings. You can restore it at any time.')
    : t(
        'It still has {{count}} current or future stays. They are not cancelled, and their guests still get their messages.',
        {
          count,
          defaultValue_one:
            'It still has 1 current or future stay. It is not cancelled, and its guest still gets their messages.',
        },
      );

export function useArchive(apartment) {
  const writes = useWrites();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const { stays } = useOccupancy(apartment);
  const { id, name } = apartment;

  async function archive() {
    const isConfirmed = await confirm({
      title: t('Archive {{name}}?', { name }),
      body: formatConsequences(stays.length),
      confirmLabel: t('Archive'),
      cancelLabel: t('Keep it'),
      tone: 'amber',
      icon: 'archive-outline',
    });
    if (isConfirmed) await attempt(writes.edit('apartments', id, { archived: true }));
  }
  const restore = () =>
    attempt(writes.edit('apartments', id, { archived: false }), t('{{name}} is restored', { name }));
  return { archive, restore };
}
