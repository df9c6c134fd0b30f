import { useState } from 'react';
import { canChangePhoto } from '#domain/rules/gallery.js';
import StuckWrite from '@/components/sync/StuckWrite';
import { IconButton, Stack, Text } from '@/components/ui';
import { useNow } from '@/contexts/WorkspaceContext';
import { useMe, useRecord } from '@/hooks/useRecords';
import { t } from '@/locales';
import { dotted, formatDay } from '@/locales/format';
import Photo from '../Photo';
import PhotoMenu from '../PhotoMenu';
import Viewer from '../Viewer';

function About({ photo }) {
  const author = useRecord('members', photo.uploadedBy);
  const now = useNow();
  return (
    <Stack gap="xxs" pad="lg" align="center">
      {!!photo.caption && (
        <Text variant="strong" align="center">
          {photo.caption}
        </Text>
      )}
      <Text variant="detail">{dotted(author?.displayName, formatDay(photo.createdAt, now))}</Text>
      <StuckWrite record={photo} />
    </Stack>
  );
}

/** One album of an apartment in the Viewer. */
export default function PhotoViewer({ photos, startId, onClose }) {
  const me = useMe();
  const [menuId, setMenuId] = useState(null);
  return (
    <>
      <Viewer
        label={t('Photo viewer')}
        items={photos}
        startId={startId}
        onClose={onClose}
        renderImage={(photo, isShown) => (
          <Photo contentFit="contain" photo={photo} size={isShown ? 'full' : 'thumb'} />
        )}
        renderFooter={(photo) => <About photo={photo} />}
        renderActions={(photo) =>
          canChangePhoto(me, photo) && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('Photo options')}
              onPress={() => setMenuId(photo.id)}
            />
          )
        }
      />
      <PhotoMenu photos={photos} id={menuId} onClose={() => setMenuId(null)} />
    </>
  );
}
