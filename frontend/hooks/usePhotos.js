import { useEffect, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useServer } from '@/contexts/WorkspaceContext';
import { selectAlbum } from '@/store/selectors/photos';
import { useIsOffline } from './useRecords';

export const useAlbum = (apartmentId, album) =>
  useSelector((state) => selectAlbum(state, apartmentId, album), shallowEqual);

/** An apartment's `gallery` in order, its `cover`, and its `team` photos. */
export function usePhotos(apartmentId) {
  const gallery = useAlbum(apartmentId, 'gallery');
  return { gallery, cover: gallery[0], team: useAlbum(apartmentId, 'team') };
}

/** Where a photo's file is on this device, once it is. Meanwhile another size of it stands in, if there is one. */
export function usePhotoUri(id, size) {
  const { photoCache } = useServer();
  const offline = useIsOffline();
  const [loaded, setLoaded] = useState({});
  useEffect(() => {
    let wanted = true;
    photoCache.load(id, size).then((uri) => wanted && setLoaded({ id, uri }));
    return () => {
      wanted = false;
    };
    // Coming back online is the time to try again.
  }, [photoCache, id, size, offline]);
  return loaded.id === id ? loaded.uri : photoCache.getLoadedUri(id, size);
}
