import moment from 'moment-timezone';
import { waitUntil } from '../support/wait-until';
import { launchAs, launchAt, press, see, type } from './support/app';
import { createClient, createOwner, newStay } from './support/server';

async function launchAsOwner() {
  const { email, asOwner } = await newStay();
  await launchAs(email);
  return (predicate) => waitUntil(async () => (await asOwner('GET', '/sync')).changes.tasks.find(predicate));
}

test('a new task is saved with one checklist step for each pasted line', async () => {
  const waitForTask = await launchAsOwner();
  await press(/^Tasks/, 'tab');
  await press('Add task');
  await press('Maintenance');
  await press('Add step');
  await type('Step 1', 'Turn off the water\n\nReplace the washer');
  await press('Save');

  const { checklistItems } = await waitForTask((task) => task.type === 'maintenance');
  expect(checklistItems.map(({ text }) => text)).toEqual(['Turn off the water', 'Replace the washer']);
});

test('an assigned clean leaves the Unassigned view', async () => {
  await launchAsOwner();
  await press(/^Tasks/, 'tab');
  await press(/^Unassigned/);
  await press('Assign');
  await press(/Marta Silva/, 'radio');

  expect(await see('Everything is assigned')).toHaveLength(1);
});

test('an apartment’s new checklist reaches its planned clean', async () => {
  const waitForTask = await launchAsOwner();
  await press(/^Apartments/, 'tab');
  await press(/Harbour Loft/);
  await press('Cleaning');
  await press(/^Checklist/);
  await press('Use the standard checklist');
  await press('Move step 2 up');
  await press('Save');

  const { checklistItems } = await waitForTask((task) => task.checklistItems.length > 0);
  expect(checklistItems.slice(0, 2).map(({ text }) => text)).toEqual([
    'Clean the bathroom',
    'Change the beds',
  ]);
});

test('a task that is marked done from the list shows its finish time offline', async () => {
  const { email } = await createOwner();
  const asOwner = await createClient(email);
  const apartment = await asOwner('POST', '/apartments', { name: 'Harbour Loft', timeZone: 'Europe/Lisbon' });
  await asOwner('POST', '/tasks', { apartmentId: apartment.id, dueAt: new Date().toISOString() });
  const getLocalHour = () => moment.tz(apartment.timeZone).format('HH');
  const startHour = getLocalHour();
  const phone = await launchAt(email, 'tasks');
  await press('Select');
  phone.setOnline(false);
  await press('Select all');
  await press('Mark done');
  await press('Mark done');
  await press(/Harbour Loft/);

  await see(new RegExp(`^Marta Silva · Today · (${startHour}|${getLocalHour()}):`));
});
