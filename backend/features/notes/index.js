import { notes } from '#domain/records/notes.js';
import { recordRoutes } from '../../core/http/record-routes.js';

const editNote = (tx, id, edit, { changedAt }) =>
  tx.update(notes, id, edit, {
    changedAt,
    alongside: ({ text }, before) => text && text !== before.text && { editedAt: new Date(changedAt) },
  });

export const notesFeature = ({ store }) => ({
  routes: (app) => recordRoutes(app, store, notes, { create: true, edit: editNote, remove: true }),
});
