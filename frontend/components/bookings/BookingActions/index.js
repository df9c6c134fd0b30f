import { useState } from 'react';
import CallButton from '@/components/calls/CallButton';
import NoteSheet from '@/components/notes/NoteSheet';
import { Button, Stack } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { useRights } from '@/hooks/useRecords';
import { t } from '@/locales';

/** Call, Message and Add note, as far as the member's rights allow. */
export default function BookingActions({ booking }) {
  const { host, messages } = useRights();
  const open = useOpen();
  const [isAddingNote, setIsAddingNote] = useState(false);
  if (!messages && !booking.guestPhone) return null;

  return (
    <Stack row wrap gap="sm">
      <CallButton booking={booking} />
      {messages && (
        <Button
          grow
          icon="chatbubble"
          label={t('Message|verb')}
          onPress={() => open('thread', { id: booking.id })}
        />
      )}
      {host && (
        <Button
          grow
          variant="secondary"
          icon="create-outline"
          label={t('Add note')}
          onPress={() => setIsAddingNote(true)}
        />
      )}
      {isAddingNote && <NoteSheet booking={booking} onClose={() => setIsAddingNote(false)} />}
    </Stack>
  );
}
