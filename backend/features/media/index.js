import { registerPdfPageRoutes } from './pdf-pages.js';
import { registerDownloadRoute } from './serving.js';
import { registerUploadRoute } from './uploading.js';

export { storeFile } from './storing.js';
export { sendFile } from './serving.js';

/**
 * Each of `kinds` is a record `type` whose table `holds_file`. An upload goes to the kind that has its `kind`
 * among its `names` and whose `parent` field it gives. `types` are the files that it takes, `schema` checks the
 * form's fields, and `create(tx, values)` makes the record from them and the file's.
 */
export const mediaFeature = (context, kinds) => ({
  async routes(app) {
    registerPdfPageRoutes(app, context, kinds);
    await registerUploadRoute(app, context, kinds);
  },
  publicRoutes: (app) => registerDownloadRoute(app, context, kinds),
  jobs: { remove_file: ({ storagePath }) => context.adapters.files.remove(storagePath) },
});
