import { useEffect, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useServer } from '@/contexts/WorkspaceContext';
import { selectAlbum } from '@/store/selectors/photos';
import { useIsOffline } from './useRecords';

export const useAlbum = (apartmentId, album) =>
  useSelector((state) => selectAlbum(state, apartmentId, album), shallowEqual);

/** The local URI of a photo's file. Until `size` has loaded it is that of another loaded size, or undefined. */
export function usePhotoUri(id, size) {
  const { photoCache } = useServer();
  const isOffline = useIsOffline();
  const [loaded, setLoaded] = useState({});
  const cachedUri = photoCache.getLoadedUri(id, size);
  useEffect(() => {
    let isCurrent = true;
    photoCache.load(id, size).then((uri) => isCurrent && uri !== cachedUri && setLoaded({ id, size, uri }));
    return () => {
      isCurrent = false;
    };
    // A change of `isOffline` retries a failed download.
  }, [photoCache, id, size, cachedUri, isOffline]);
  return loaded.id === id && loaded.size === size ? loaded.uri : cachedUri;
}
