import { id } from '#domain/records/fields.js';
import { photos } from '#domain/records/photos.js';
import { tasks } from '#domain/records/tasks.js';
import { IMAGE_TYPES } from '#domain/rules/files.js';
import { withId } from '../../core/http/record-routes.js';
import { addPhoto } from './service.js';

const selectProofPhotos = (tx, taskId) =>
  tx.select(photos, `task_id = $1 and album = 'task' order by "order", id`, [taskId]);

async function addProofPhoto(tx, values) {
  const { apartmentId } = await tx.get(tasks, values.taskId);
  return addPhoto(tx, { ...values, apartmentId, album: 'task' });
}

export const taskPhotos = {
  type: photos,
  names: ['photo'],
  parent: 'taskId',
  types: IMAGE_TYPES,
  schema: photos.createSchema.pick({ caption: true }).extend({ taskId: id }),
  create: addProofPhoto,
};

/** Keeps a task's `photoPaths` equal to the storage paths of its proof photos. */
export async function updateTaskPhotoPaths(tx, { before, after }) {
  const { taskId } = after ?? before;
  if (!taskId) return;
  const proofPhotos = await selectProofPhotos(tx, taskId);
  await tx.update(tasks, taskId, { photoPaths: proofPhotos.map((photo) => photo.storagePath) });
}

/** Serves a task that is outside a device's working set, with its proof photos. */
export function registerTaskSyncRoute(app, store) {
  app.get('/sync/tasks/:id', { schema: { params: withId } }, ({ actor, params }) =>
    store.read(actor, async (tx) => ({
      changes: { tasks: [await tx.get(tasks, params.id)], photos: await selectProofPhotos(tx, params.id) },
    })),
  );
}
