import { connectChannels, lastCodeFor, openWorkspace } from '../../dev/accounts.js';
import { createDatabase, dropDatabase } from '../../dev/local-database.js';
import { startProductionStack } from '../../dev/production-stack.js';
import { bubble, expect, field, press, test as base, text, WEB_ROOT } from '../support/browser.js';
import { uniqueName } from '../support/server.js';
import { addApartment, addBooking, LUCIA } from '../support/workspace.js';

const test = base.extend({
  async server({}, provide) {
    const database = uniqueName('innlet_test');
    const server = await startProductionStack({
      DATABASE_URL: await createDatabase(database),
      WEB_DIR: WEB_ROOT,
    });
    await provide(server);
    expect(await server.close(), 'SIGTERM ends the server cleanly').toBe(0);
    await dropDatabase(database);
  },
});

test('the production entry points serve the built app and carry a conversation', async ({
  server,
  device,
}) => {
  const owner = await openWorkspace(server, {
    name: 'Ana',
    businessName: 'Casa',
    email: 'ana@example.com',
    apartmentCount: 1,
  });
  expect(await server.admin('requests')).toContain('No request is waiting');
  await addBooking(server, owner, { apartmentId: (await addApartment(owner)).id });
  const { messenger } = await connectChannels(server, owner);
  await messenger.guestWrites({ from: LUCIA.guestPhone, body: '¿Hay cuna?' });

  const page = await device({ at: 'inbox' });
  await expect(await page.request.get('/favicon.ico')).toBeOK();
  await field(page, 'Email').fill(owner.email);
  await press(page, 'Email me a code');
  await expect(text(page, 'Check your email')).toBeVisible();
  await field(page, 'Code').fill(lastCodeFor(server, owner.email));
  await press(page, /¿Hay cuna\?/);
  await field(page, 'Message').fill('Sí, claro');
  await press(page, 'Send');
  await expect(bubble(page, 'Sí, claro')).toContainText('Delivered');
});
