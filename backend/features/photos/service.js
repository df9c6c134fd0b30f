import { photos } from '#domain/records/photos.js';
import {
  sortByIds,
  GALLERY_FULL,
  GALLERY_LIMIT,
  TASK_PHOTO_LIMIT,
  TASK_PHOTOS_FULL,
  TEAM_PHOTO_LIMIT,
  TEAM_PHOTOS_FULL,
} from '#domain/rules/gallery.js';
import { limitReached, Refusal } from '../../core/refusals.js';

// Time for an Undo to arrive over a poor connection.
const BIN_RETENTION_MS = 10 * 60_000;

const RENUMBER = `
  update photos set "order" = place - 1 from unnest($1::uuid[]) with ordinality as given (id, place)
  where photos.id = given.id and "order" <> place - 1`;

/** The photos that guests may see, cover first. */
export const selectGallery = (tx, apartmentId) =>
  tx.select(photos, `apartment_id = $1 and album = 'gallery' order by "order", id`, [apartmentId]);

/** The `order` at the end of `album`. Writes are serialised, so the limits hold for concurrent uploads. */
async function getNextOrder(tx, { apartmentId, taskId }, album) {
  const [parentColumn, parentId] = album === 'task' ? ['task_id', taskId] : ['apartment_id', apartmentId];
  const [{ count, next }] = await tx.query(
    `select count(*)::int, coalesce(max("order") + 1, 0) as next from photos where ${parentColumn} = $1 and album = $2`,
    [parentId, album],
  );
  if (album === 'gallery' && count >= GALLERY_LIMIT) throw new Refusal(409, 'gallery_full', GALLERY_FULL);
  if (album === 'task' && count >= TASK_PHOTO_LIMIT)
    throw new Refusal(409, 'task_photos_full', TASK_PHOTOS_FULL);
  if (album === 'team' && count >= TEAM_PHOTO_LIMIT) throw limitReached(TEAM_PHOTOS_FULL);
  return next;
}

export async function addPhoto(tx, values) {
  const album = values.album ?? ((await tx.standing()).rights.includes('host') ? 'gallery' : 'team');
  return tx.create(photos, { ...values, album, order: await getNextOrder(tx, values, album) });
}

export const editPhoto = (tx, id, edit, { changedAt }) =>
  tx.update(photos, id, edit, {
    changedAt,
    async alongside({ album }, before) {
      if (!album || album === before.album) return null;
      if (album === 'bin') {
        tx.enqueue(
          'empty_bin',
          { id },
          { at: new Date(tx.now.getTime() + BIN_RETENTION_MS), key: `bin ${id}` },
        );
        return null;
      }
      const order = await getNextOrder(tx, before, album);
      // Out of the bin, a photo goes back to where it was.
      return before.album === 'bin' ? null : { order };
    },
  });

export async function arrangeGallery(tx, id, { ids }) {
  await tx.require('host');
  const gallery = await selectGallery(tx, (await tx.get(photos, id)).apartmentId);
  tx.query(RENUMBER, [sortByIds(gallery, ids).map((photo) => photo.id)]);
  return tx.get(photos, id);
}

export async function removeIfInBin(tx, id) {
  if ((await tx.find(photos, id))?.album === 'bin') await tx.remove(photos, id);
}
