import { uniqueName } from '../../server.js';
import { createTask } from '../fixture.js';
import { defineSample, toNewRecord, toRecord } from '../sample.js';

// Items with equal names would be merged.
const buildItem = ({ apartment }) => ({ apartmentId: apartment.id, name: uniqueName('Item'), quantity: 3 });

const createStockItem = (fixture) => fixture.owner.post('/stock-items', buildItem(fixture));
const createShoppingItem = (fixture) => fixture.owner.post('/shopping-items', buildItem(fixture));

export const OPERATION_SAMPLES = [
  defineSample('POST /tasks', 'host', ({ server, apartment }) => ({
    body: { apartmentId: apartment.id, dueAt: server.clock.now().toISOString() },
  })),
  defineSample('PATCH /tasks/:id (progress)', 'apartment', toNewRecord(createTask, { status: 'done' })),
  defineSample(
    'PATCH /tasks/:id (instructions)',
    'host',
    toNewRecord(createTask, { instructions: 'Air the rooms' }),
  ),
  defineSample('PATCH /tasks/:id (the manager’s)', 'host', ({ managerTask }) =>
    toRecord(managerTask, { comment: uniqueName('Comment') }),
  ),
  defineSample('DELETE /tasks/:id', 'host', toNewRecord(createTask)),
  defineSample('POST /tasks/:id/take', 'apartment', toNewRecord(createTask)),
  defineSample('POST /tasks/:id/add-clean', 'host', ({ openTask }) => toRecord(openTask)),

  defineSample('POST /stock-items', 'apartment', (fixture) => ({ body: buildItem(fixture) })),
  defineSample('PATCH /stock-items/:id', 'apartment', toNewRecord(createStockItem, { quantity: 5 })),
  defineSample('DELETE /stock-items/:id', 'apartment', toNewRecord(createStockItem)),
  defineSample('POST /stock-items/:id/suggest', 'apartment', toNewRecord(createStockItem)),

  defineSample('POST /shopping-items', 'apartment', (fixture) => ({ body: buildItem(fixture) })),
  defineSample('PATCH /shopping-items/:id', 'apartment', toNewRecord(createShoppingItem, { done: true })),
  defineSample('PATCH /shopping-items/:id (to another apartment)', 'host', async (fixture) =>
    toRecord(await createShoppingItem(fixture), { apartmentId: fixture.otherApartment.id }),
  ),
  defineSample('DELETE /shopping-items/:id', 'apartment', toNewRecord(createShoppingItem)),
  defineSample(
    'POST /shopping-items/:id/buy-part',
    'apartment',
    toNewRecord(createShoppingItem, { quantity: 1 }),
  ),
];
