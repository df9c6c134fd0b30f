import { defineText } from '#domain/locales/texts.js';
import { withId } from '../../core/http/record-routes.js';
import { writeOnce } from '../../core/http/write-once.js';
import { conflict } from '../../core/refusals.js';
import {
  addressOf,
  ensureToken,
  findToken,
  replaceToken,
  revokeToken,
  SHARE_LINK,
  STAY_LINK,
} from './links.js';

/** What hosts do with links. Each route answers `{ url }`, which is null while the link is off. */
export function linkRoutes(app, { config, store }) {
  function route(kind, method, ending, change) {
    const { type } = kind;
    const recordFor = async (tx, id) => {
      await tx.require('host');
      const record = await tx.get(type, id);
      if (record.blocked) throw conflict(defineText('These dates are blocked, so there is no guest.'));
      return record;
    };

    app[method](`/${type.path}/:id/${ending}`, { schema: { params: withId } }, async (request) => {
      const { id } = request.params;
      if (change) {
        await writeOnce(store, request, { type, id }, async (tx) => {
          await recordFor(tx, id);
          await change(tx, kind, id);
        });
      }
      const token = await store.read(request.actor, async (tx) => {
        await recordFor(tx, id);
        return findToken(tx, kind, id);
      });
      return { url: token ? addressOf(config, kind, token) : null };
    });
  }

  for (const kind of [SHARE_LINK, STAY_LINK]) {
    route(kind, 'get', 'link');
    route(kind, 'put', 'link', ensureToken);
    route(kind, 'post', 'link/replace', replaceToken);
  }
  route(SHARE_LINK, 'delete', 'link', revokeToken);
}
