import { createSelector } from '@reduxjs/toolkit';
import { sortByIds } from '#domain/rules/gallery.js';
import { ascending } from '#domain/rules/order.js';
import { selectRecordsBy } from './records';

/** An album in its order, with the arrangements that still wait in the outbox laid over it. */
export const selectAlbum = createSelector(
  (state, apartmentId) => selectRecordsBy(state, 'photos', 'apartmentId', apartmentId),
  (state) => state.outbox.entries,
  (state, apartmentId, album) => album,
  (photos, entries, album) =>
    entries
      .filter(({ type, verb, refusal }) => type === 'photos' && verb === 'arrange' && !refusal)
      .reduce(
        (inOrder, { values }) => sortByIds(inOrder, values.ids),
        photos.filter((photo) => photo.album === album).sort(ascending('order')),
      ),
);
