import { useState } from 'react';
import { descending } from '#domain/rules/order.js';
import { Row, RowGroup, Section } from '@/components/ui';
import { useRecordsBy, useRights } from '@/hooks/useRecords';
import { t } from '@/locales';
import ExternalNote from '../ExternalNote';
import NoteCard from '../NoteCard';
import NoteSheet from '../NoteSheet';
import SharedNotes from '../SharedNotes';

/** A booking's notes, newest first. Hosts add, edit and delete them; providers read the shared ones. */
export default function NotesSection({ booking }) {
  const notes = useRecordsBy('notes', 'bookingId', booking.id);
  const { host } = useRights();
  const [editor, setEditor] = useState(null);
  if (!host) return <SharedNotes bookingIds={[booking.id]} />;

  const addNote = () => setEditor({ note: undefined });
  const addAction = { label: t('Add'), 'aria-label': t('Add note'), onPress: addNote };
  return (
    <Section title={t('Notes')} action={notes.length > 0 ? addAction : undefined}>
      <ExternalNote booking={booking} />
      {[...notes].sort(descending('createdAt')).map((note) => (
        <NoteCard key={note.id} note={note} onEdit={() => setEditor({ note })} />
      ))}
      {notes.length === 0 && (
        <RowGroup>
          <Row
            icon="create-outline"
            tone="grey"
            title={t('Write a note')}
            detail={t('For you and your team')}
            onPress={addNote}
          />
        </RowGroup>
      )}
      {editor && <NoteSheet booking={booking} note={editor.note} onClose={() => setEditor(null)} />}
    </Section>
  );
}
