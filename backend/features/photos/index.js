import { id, oneOf, setOf } from '#domain/records/fields.js';
import { photos } from '#domain/records/photos.js';
import { IMAGE_TYPES } from '#domain/rules/files.js';
import { GALLERY_LIMIT } from '#domain/rules/gallery.js';
import { systemOf } from '../../core/db/transaction.js';
import { actionRoute, recordRoutes } from '../../core/http/record-routes.js';
import { registerTaskSyncRoute } from './proof.js';
import { addPhoto, arrangeGallery, editPhoto, removeIfInBin } from './service.js';

export { taskPhotos, updateTaskPhotoPaths } from './proof.js';
export { selectGallery } from './service.js';

export const apartmentPhotos = {
  type: photos,
  names: ['photo'],
  parent: 'apartmentId',
  types: IMAGE_TYPES,
  schema: photos.createSchema.extend({ album: oneOf(['gallery', 'team']).optional() }),
  create: addPhoto,
};

export const photosFeature = ({ store }) => ({
  routes(app) {
    recordRoutes(app, store, photos, { edit: editPhoto, remove: true });
    actionRoute(app, store, photos, 'arrange', arrangeGallery, { ids: setOf(id, GALLERY_LIMIT) });
    registerTaskSyncRoute(app, store);
  },
  jobs: {
    empty_bin: (job) => store.write(systemOf(job.workspaceId), (tx) => removeIfInBin(tx, job.id)),
  },
});
