import { registerDeviceRoutes } from './devices.js';
import { registerAccessRoutes } from './routes.js';
import { SESSION_IDLE_MS } from './sessions.js';

export { getAccount } from './devices.js';
export { composeDeletionEmail, composeInviteEmail, composeOwnershipEmail } from './emails.js';
export { createOperator } from './operator.js';
export { createThrottle } from './throttle.js';

/** Sends `email` (`{ to, subject, body, action }`) from the server's address once `tx` has committed. */
export const enqueueEmail = (tx, email) => tx.enqueue('send_letter', email);

export function accessFeature(context) {
  const { db, clock, adapters, log } = context;
  return {
    publicRoutes: (app) => registerAccessRoutes(app, context),
    routes: (app) => registerDeviceRoutes(app, context),

    outsideJobs: {
      async send_letter(email) {
        const { outcome, reason } = await adapters.serverMail.send({ ...email, branded: true });
        if (outcome === 'retry') throw new Error(`The SMTP server deferred the email: reason=${reason}`);
        if (outcome !== 'accepted') log.warn({ reason }, 'The SMTP server did not accept the email');
      },
    },

    schedule: { forget_expired_access: '10 * * * *' },
    jobs: {
      async forget_expired_access() {
        const now = clock.now();
        await db.owner.query('delete from sign_in_codes where expires_at < $1', [now]);
        await db.owner.query('delete from throttles where resets_at < $1', [now]);
        await db.owner.query('delete from sessions where last_used_at < $1', [
          new Date(now - SESSION_IDLE_MS),
        ]);
      },
    },
  };
}
