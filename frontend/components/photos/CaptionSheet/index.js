import { useEffect, useRef, useState } from 'react';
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
  const [typed, setTyped] = useState(photo.caption);
  const caption = typed.trim();
  const changed = caption !== photo.caption;
  // Not autoFocus: a menu that closes as this opens would take the focus back.
  const field = useRef(null);
  useEffect(() => field.current?.focus(), []);

  function save() {
    if (changed) writes.edit('photos', photo.id, { caption });
    onClose();
  }
  const leave = async () => (!changed || (await mayDiscard())) && onClose();

  return (
    <Sheet
      open
      title={t('What does it show?')}
      onClose={leave}
      footer={<Button label={t('Save')} onPress={save} />}
    >
      <Stack row>
        <Photo photo={photo} style={styles.thumb} />
        <Field
          grow
          compact
          ref={field}
          label={t('Caption')}
          placeholder={t('Caption')}
          value={typed}
          onChange={setTyped}
          maxLength={MAX_CAPTION_LENGTH}
          returnKeyType="done"
          onSubmitEditing={save}
        />
      </Stack>
      <ChipRow wrap>
        {ROOMS.map((room) => (
          <Chip key={room} label={t(room)} selected={caption === t(room)} onPress={() => setTyped(t(room))} />
        ))}
      </ChipRow>
    </Sheet>
  );
}
