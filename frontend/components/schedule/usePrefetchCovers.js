import { useEffect } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useServer } from '@/contexts/WorkspaceContext';
import { useIsOffline } from '@/hooks/useRecords';
import { selectAlbum } from '@/store/selectors/photos';

/** Downloads the cover thumbnails of the apartments of `tasks`, so that their cards are complete offline. */
export function usePrefetchCovers(tasks) {
  const { photoCache } = useServer();
  const isOffline = useIsOffline();
  const apartmentIds = [...new Set(tasks.map((task) => task.apartmentId))];
  const coverIds = useSelector(
    (state) => apartmentIds.flatMap((apartmentId) => selectAlbum(state, apartmentId, 'gallery')[0]?.id ?? []),
    shallowEqual,
  );
  useEffect(() => {
    if (!isOffline) coverIds.forEach((photoId) => photoCache.load(photoId, 'thumb'));
  }, [photoCache, coverIds, isOffline]);
}
