import { createAdapters } from './adapters/index.js';
import { realClock } from './core/clock.js';
import { readConfig } from './core/config.js';
import { openDatabase } from './core/db/open.js';
import { createStore } from './core/db/store.js';
import { systemOf } from './core/db/transaction.js';
import { createOperator } from './features/access/index.js';
import { holdOverdueMessages } from './features/messages/index.js';
import { REACTIONS } from './reactions.js';

const USAGE = 'Usage: npm run admin -- requests | approve EMAIL | reject EMAIL | suspend EMAIL | restored';

const COMMANDS = {
  async requests({ operator }) {
    const requests = await operator.listRequests();
    if (requests.length > 0) console.table(requests);
    else console.log('No request is waiting.');
  },
  approve: async ({ operator }, email) => printDecision('Approved', await operator.approve(email)),
  reject: async ({ operator }, email) => printDecision('Rejected', await operator.reject(email)),
  suspend: async ({ operator }, email) => printDecision('Suspended', await operator.suspend(email)),

  async restored({ db, store }) {
    await db.owner.query('update database_generation set generation = default');
    const { rows: workspaces } = await db.owner.query('select id from workspaces');
    let heldCount = 0;
    for (const { id } of workspaces) heldCount += await store.write(systemOf(id), holdOverdueMessages);
    console.log(`Every device will load its data again. Overdue messages held as unconfirmed: ${heldCount}.`);
  },
};

function printDecision(decision, { email, isNotified }) {
  console.log(
    `${decision} ${email}. ${isNotified ? 'They were told by email.' : 'The email to them could not be sent.'}`,
  );
}

async function runCommand(command, argument) {
  if (!Object.hasOwn(COMMANDS, command)) throw new Error(USAGE);
  const config = readConfig(process.env);
  const db = await openDatabase(config.databaseUrl);
  const adapters = createAdapters(config);
  try {
    const store = createStore({ db, clock: realClock, reactions: REACTIONS });
    const operator = createOperator({ config, db, store, adapters });
    await COMMANDS[command]({ db, store, operator }, argument);
  } finally {
    await Promise.all([adapters.close(), db.close()]);
  }
}

await runCommand(...process.argv.slice(2)).catch((error) => {
  console.error(error.message || error.code);
  process.exitCode = 1;
});
