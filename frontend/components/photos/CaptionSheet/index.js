import { useState } from 'react';
import { MAX_CAPTION_LENGTH } from '#domain/records/photos.js';
import { Sheet } from '@/components/modals';
import { Button, Chip, ChipRow, Field, Stack } from '@/components/ui';
import { useWrites } from '@/contexts/WorkspaceContext';
import { useMayDiscard } from '@/hooks/useLeaveGuard';
import { defineText, t } from '@/locales';
import Photo from '../Photo';
import styles from './styles';

const ROOMS = [
  defineText('Living room'),
  defineText('Bedroom'),
  defineText('Kitchen'),
  defineText('Bathroom'),
  defineText('Terrace'),
  defineText('View|scenery'),
];

export default function CaptionSheet({ photo, onClose }) {
  const writes = useWrites();
  const mayDiscard = useMayDiscard();
  const [input, setInput] = useState(photo.caption);
  const caption = input.trim();
  const isChanged = caption !== photo.caption;

  function saveCaption() {
    if (isChanged) writes.edit('photos', photo.id, { caption });
    onClose();
  }
  const closeSheet = async () => (!isChanged || (await mayDiscard())) && onClose();

  return (
    <Sheet
      open
      title={t('What does it show?')}
      onClose={closeSheet}
      footer={<Button label={t('Save')} onPress={saveCaption} />}
    >
      <Stack row>
        <Photo photo={photo} style={styles.thumb} />
        <Field
          grow
          compact
          autoFocus
          label={t('Caption')}
          placeholder={t('Caption')}
          value={input}
          onChange={setInput}
          maxLength={MAX_CAPTION_LENGTH}
          returnKeyType="done"
          onSubmitEditing={saveCaption}
        />
      </Stack>
      <ChipRow wrap>
        {ROOMS.map((room) => (
          <Chip key={room} label={t(room)} selected={caption === t(room)} onPress={() => setInput(t(room))} />
        ))}
      </ChipRow>
    </Sheet>
  );
}
