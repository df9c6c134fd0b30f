import { ascending } from '#domain/rules/order.js';
import { addApartment, loadAll, newMember, newOwner } from './workspace.js';

export const listTasks = async (member) => (await loadAll(member)).tasks.sort(ascending('dueAt'));

/** A workspace with one apartment, and shortcuts for its providers and tasks. */
export async function createTaskFixture(server) {
  const owner = await newOwner(server);
  const apartment = await addApartment(owner);
  return {
    owner,
    apartment,
    addProvider: (fields) => newMember(server, owner, { apartmentIds: [apartment.id], ...fields }),
    addTask: (fields) =>
      owner.post('/tasks', { apartmentId: apartment.id, dueAt: server.clock.now().toISOString(), ...fields }),
    getTask: ({ id }) => owner.get(`/tasks/${id}`),
  };
}
