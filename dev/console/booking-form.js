const FIELD_NAMES = ['propertyId', 'source', 'guestName', 'guestLanguage', 'checkIn', 'checkOut'];

const getDateInDays = (days) => new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);

const NEW_BOOKING = {
  source: 'platformA',
  guestName: 'Clara Jansen',
  guestLanguage: 'de',
  checkIn: getDateInDays(1),
  checkOut: getDateInDays(4),
};

const formatBooking = ({ guestName, checkIn, type }) =>
  `${checkIn} · ${guestName}${type === 'cancellation' ? ' (cancelled)' : ''}`;

/** Wires the form that creates, moves and cancels bookings in the stand-in. Returns its render function. */
export function setUpBookingForm(form, { call, draw, showingProblems, refresh }) {
  let bookings = [];
  const getBookingPath = () => ['/dev/bookings', form.booking.value].filter(Boolean).join('/');

  function showBooking(booking) {
    const values = booking ?? NEW_BOOKING;
    form.booking.value = booking?.id ?? '';
    for (const name of FIELD_NAMES) form[name].value = values[name] ?? form[name].value;
    form.save.textContent = booking ? 'Save changes' : 'Create booking';
    form.cancel.hidden = !booking || booking.type === 'cancellation';
  }

  async function submitChange(path) {
    const booking = await call(path, Object.fromEntries(new FormData(form)));
    await refresh();
    showBooking(booking);
  }

  form.booking.onchange = () => showBooking(bookings.find(({ id }) => String(id) === form.booking.value));
  form.onsubmit = showingProblems(() => submitChange(getBookingPath()));
  form.cancel.onclick = showingProblems(() => submitChange(`${getBookingPath()}/cancel`));
  showBooking();

  return function renderBookingForm(state) {
    bookings = state.bookings;
    const createOption = (choice) => new Option(...choice);
    const choices = [['New booking', ''], ...bookings.map((booking) => [formatBooking(booking), booking.id])];
    draw('bookings', form.booking, choices, createOption);
    draw(
      'properties',
      form.propertyId,
      state.properties.map(({ name, id }) => [name, id]),
      createOption,
    );
  };
}
