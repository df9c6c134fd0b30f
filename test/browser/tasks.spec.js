import { choose, expect, field, press, test, text } from '../support/browser.js';
import { createTaskFixture, listTasks } from '../support/tasks.js';

// 13:30 in Lisbon, ninety minutes before check-in.
test.use({ startsAt: '2027-07-15T12:30:00Z' });

test('a host abroad plans a turnover day from the Tasks tab and the bell', async ({ server, device }) => {
  const { owner, apartment, addProvider } = await createTaskFixture(server);
  const provider = await addProvider({ displayName: 'Inês Costa' });
  const addBooking = (checkIn, checkOut) =>
    owner.post('/bookings', { apartmentId: apartment.id, guestName: 'Anna', checkIn, checkOut });
  const booking = await addBooking('2027-07-12', '2027-07-15');
  const nextBooking = await addBooking('2027-07-15', '2027-07-18');
  const [clean] = await listTasks(owner);
  const page = await device({ as: owner, at: 'tasks', timezoneId: 'America/Los_Angeles' });
  const pollField = (name) => expect.poll(async () => (await listTasks(owner)).map((task) => task[name]));

  await test.step('assigns two cleans at once', async () => {
    await press(page, 'Select');
    for (const row of await page.getByRole('checkbox', { name: /Harbour Loft/ }).all()) await row.click();
    await choose(page, 'Assign to…', 'Inês Costa');
    await pollField('assigneeId').toEqual([provider.memberId, provider.memberId]);
  });

  await test.step('is warned until the clean before the arrival is done', async () => {
    await press(page, /^Attention/);
    await expect(text(page, 'Guests are due, and the clean has not started.')).toBeVisible();
    await provider.patch(`/tasks/${clean.id}`, {
      status: 'issue',
      issueText: 'The tap drips. It needs a washer.',
    });
    await provider.patch(`/tasks/${clean.id}`, { status: 'done' });
    await expect(text(page, 'Not ready for guests')).toBeHidden();
  });

  await test.step('turns the reported issue into a repair at the apartment’s local time', async () => {
    await press(page, /The tap drips/);
    await press(page, 'Create maintenance task');
    await expect(field(page, 'Title (optional)')).toHaveValue('The tap drips');
    await field(page, 'Time').fill('17:00');
    await press(page, 'Save');
    await pollField('issueOpen').toEqual([false, false, false]);
    expect((await listTasks(owner))[1]).toMatchObject({
      type: 'maintenance',
      dueAt: '2027-07-15T16:00:00.000Z',
    });
  });

  await test.step('adds a clean when the stay is extended after its own', async () => {
    await owner.delete(`/bookings/${nextBooking.id}`);
    await owner.patch(`/bookings/${booking.id}`, { checkOut: '2027-07-17' });
    await expect(text(page, 'Another clean may be needed')).toBeVisible();
    await press(page, 'Add a clean');
    await pollField('dueAt').toContain('2027-07-17T10:00:00.000Z');
  });
});

test('assigning a task out of a long list keeps the scroll position', async ({ server, device }) => {
  const { owner, addTask } = await createTaskFixture(server);
  await addTask({ dueAt: '2027-07-14T10:00:00Z' });
  await Promise.all(Array.from({ length: 40 }, () => addTask()));
  const page = await device({ as: owner, at: 'tasks' });

  await press(page, /^Unassigned/);
  await expect(text(page, /^Yesterday · Wed 14 Jul/)).toBeVisible();
  await page.getByRole('button', { name: 'Assign', exact: true }).first().click();
  await page.getByRole('radio', { name: 'Marta Silva' }).click();
  await expect.poll(async () => (await listTasks(owner)).some((task) => task.assigneeId)).toBe(true);

  await expect(text(page, /^Today · Thu 15 Jul/)).toBeInViewport();
});
