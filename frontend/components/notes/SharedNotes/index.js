import { shallowEqual, useSelector } from 'react-redux';
import { descending } from '#domain/rules/order.js';
import { Section } from '@/components/ui';
import { t } from '@/locales';
import { selectRecordsBy } from '@/store/selectors/records';
import NoteCard from '../NoteCard';

const selectSharedNotes = (state, bookingIds) =>
  [...new Set(bookingIds)]
    .flatMap((bookingId) => selectRecordsBy(state, 'notes', 'bookingId', bookingId))
    .filter((note) => note.sharedWithProviders)
    .sort(descending('createdAt'));

/** The notes of `bookingIds` that are shared with providers, newest first. Null ids match nothing. */
export const useSharedNotes = (bookingIds) =>
  useSelector((state) => selectSharedNotes(state, bookingIds), shallowEqual);

/** A read-only section of shared notes. Renders nothing when there are none. */
export default function SharedNotes({ bookingIds, title = t('Notes') }) {
  const notes = useSharedNotes(bookingIds);
  if (notes.length === 0) return null;
  return (
    <Section title={title}>
      {notes.map((note) => (
        <NoteCard key={note.id} note={note} />
      ))}
    </Section>
  );
}
