import { useSharedNotes } from '@/components/notes/SharedNotes';
import { getNoteGroups } from '@/components/task-detail/getNoteGroups';
import { Notice } from '@/components/ui';
import { t } from '@/locales';

function StayNotes({ bookingId, title }) {
  const notes = useSharedNotes([bookingId]);
  if (notes.length === 0) return null;
  return (
    <Notice icon="people-outline" title={title}>
      {notes.map((note) => note.text).join('\n')}
    </Notice>
  );
}

/** What the hosts wrote for a job: its instructions and the shared notes of its stays. */
export default function Briefing({ task }) {
  return (
    <>
      {Boolean(task.instructions) && (
        <Notice icon="document-text-outline" title={t('Instructions')}>
          {task.instructions}
        </Notice>
      )}
      {getNoteGroups(task).map((group) => (
        <StayNotes key={group.bookingId} {...group} />
      ))}
    </>
  );
}
