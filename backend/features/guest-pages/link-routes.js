import { defineText } from '#domain/locales/texts.js';
import { withId } from '../../core/http/record-routes.js';
import { writeOnce } from '../../core/http/write-once.js';
import { conflict } from '../../core/refusals.js';
import {
  getLinkUrl,
  ensureToken,
  findToken,
  replaceToken,
  revokeToken,
  SHARE_LINK,
  STAY_LINK,
} from './links.js';

/** What hosts do with links. Each route answers `{ url }`, which is null while the link is off. */
export function registerLinkRoutes(app, { config, store }) {
  function registerRoute(kind, method, suffix, change) {
    const { type } = kind;
    const getRecord = async (tx, id) => {
      await tx.require('host');
      const record = await tx.get(type, id);
      if (record.blocked) throw conflict(defineText('These dates are blocked, so there is no guest.'));
      return record;
    };

    app[method](`/${type.path}/:id/${suffix}`, { schema: { params: withId } }, async (request) => {
      const { id } = request.params;
      if (change) {
        await writeOnce(store, request, { type, id }, async (tx) => {
          await getRecord(tx, id);
          await change(tx, kind, id);
        });
      }
      const token = await store.read(request.actor, async (tx) => {
        await getRecord(tx, id);
        return findToken(tx, kind, id);
      });
      return { url: token ? getLinkUrl(config, kind, token) : null };
    });
  }

  for (const kind of [SHARE_LINK, STAY_LINK]) {
    registerRoute(kind, 'get', 'link');
    registerRoute(kind, 'put', 'link', ensureToken);
    registerRoute(kind, 'post', 'link/replace', replaceToken);
  }
  registerRoute(SHARE_LINK, 'delete', 'link', revokeToken);
}
