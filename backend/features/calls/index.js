import { callLogs } from '#domain/records/call-logs.js';
import { editTime, recordRoutes } from '../../core/http/record-routes.js';

const SELECT_CALLEE = `
  select id from members where phone = $1 and id <> actor_member() order by status = 'revoked', invited_at limit 1`;

async function createCallLog(tx, { startedAt, ...values }) {
  const [callee] = await tx.query(SELECT_CALLEE, [values.number]);
  return tx.create(callLogs, {
    ...values,
    calleeId: callee?.id ?? null,
    startedAt: new Date(editTime(tx, startedAt)),
  });
}

export const callsFeature = ({ store }) => ({
  routes: (app) => recordRoutes(app, store, callLogs, { create: createCallLog }),
});
