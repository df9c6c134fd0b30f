// Runs Jest beside a real server, which can't be loaded into Jest's phone-like environment.
import { runJest } from './run-jest.js';
import { startTestServer } from './server.js';
import { addTestRoutes } from './test-routes.js';

const server = await startTestServer({ extend: (app) => addTestRoutes(app, () => server) });
process.exitCode = await runJest(process.argv.slice(2), { TEST_SERVER_URL: server.url });
await server.close();
