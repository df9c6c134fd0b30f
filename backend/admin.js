import { createAdapters } from './adapters/index.js';
import { realClock } from './core/clock.js';
import { readConfig } from './core/config.js';
import { openDatabase } from './core/db/open.js';
import { createStore } from './core/db/store.js';
import { createOperator } from './features/access/index.js';

const COMMANDS = {
  async requests(operator) {
    const waiting = await operator.listRequests();
    if (waiting.length > 0) console.table(waiting);
    else console.log('No request is waiting.');
  },
  approve: async (operator, email) => report('Approved', await operator.approve(email)),
  reject: async (operator, email) => report('Rejected', await operator.reject(email)),
  suspend: async (operator, email) => report('Suspended', await operator.suspend(email)),
};

function report(verdict, { email, told }) {
  console.log(
    `${verdict} ${email}. ${told ? 'They were told by email.' : 'The email to them could not be sent.'}`,
  );
}

async function runCommand(command, argument) {
  if (!Object.hasOwn(COMMANDS, command)) {
    throw new Error('Usage: npm run admin -- requests | approve EMAIL | reject EMAIL | suspend EMAIL');
  }
  const config = readConfig(process.env);
  const db = await openDatabase(config.databaseUrl);
  const adapters = createAdapters(config);
  try {
    const store = createStore({ db, clock: realClock });
    await COMMANDS[command](createOperator({ config, db, store, adapters }), argument);
  } finally {
    await Promise.all([adapters.close(), db.close()]);
  }
}

await runCommand(...process.argv.slice(2)).catch((error) => {
  console.error(error.message || error.code);
  process.exitCode = 1;
});
