import { useWatch } from 'react-hook-form';
import { MAX_NOTE_LENGTH, notes } from '#domain/records/notes.js';
import { getGuestName } from '@/components/bookings/labels';
import FormField from '@/components/forms/FormField';
import FormSheet from '@/components/forms/FormSheet';
import { Button, RowGroup, SwitchRow } from '@/components/ui';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useMe } from '@/hooks/useRecords';
import { useServerForm } from '@/hooks/useServerForm';
import { t } from '@/locales';

const COUNTER_THRESHOLD = 0.8 * MAX_NOTE_LENGTH;

function NoteTextField({ form }) {
  const { length } = useWatch({ control: form.control, name: 'text' }).trim();
  const counter = t('{{length}} of {{limit}} characters', { length, limit: MAX_NOTE_LENGTH });
  // No maxLength: it would truncate pasted text silently.
  return (
    <FormField
      form={form}
      name="text"
      label={t('Note')}
      placeholder={t('The guest never sees this.')}
      hint={length >= COUNTER_THRESHOLD ? counter : undefined}
      multiline
      autoFocus
    />
  );
}

/** Edits `note`, or adds a note to `booking` when `note` is undefined. */
export default function NoteSheet({ booking, note, onClose }) {
  const writes = useWrites();
  const confirm = useConfirm();
  const me = useMe();

  async function saveNote(values, changedValues) {
    if (!note)
      await writes.create('notes', { ...values, bookingId: booking.id }, { shown: { authorId: me.id } });
    else if (Object.keys(changedValues).length > 0) await writes.edit('notes', note.id, changedValues);
  }

  async function deleteNote() {
    const isConfirmed = await confirm({
      title: t('Delete this note?'),
      body: t('It is removed for the whole team.'),
      confirmLabel: t('Delete'),
      tone: 'red',
      icon: 'trash-outline',
    });
    if (!isConfirmed) return;
    onClose();
    await writes.remove('notes', note.id);
  }

  const form = useServerForm({
    schema: notes.editSchema,
    initial: { text: note?.text ?? '', sharedWithProviders: note?.sharedWithProviders ?? false },
    onSubmit: saveNote,
  });

  return (
    <FormSheet
      form={form}
      onClose={onClose}
      icon="create-outline"
      tone="amber"
      title={note ? t('Edit note') : t('New note')}
      subtitle={getGuestName(booking)}
    >
      <NoteTextField form={form} />
      <RowGroup>
        <FormField
          form={form}
          name="sharedWithProviders"
          as={SwitchRow}
          icon="people-outline"
          tone="cyan"
          label={t('Share with providers')}
          hint={t('This apartment’s providers see it on their job')}
        />
      </RowGroup>
      {note && <Button variant="text" tone="red" label={t('Delete note')} onPress={deleteNote} />}
    </FormSheet>
  );
}
