// Locators for the calendar in browser tests.

export const SOURCE_COLORS = {
  platformA: 'rgb(244, 114, 182)',
  platformB: 'rgb(96, 165, 250)',
  direct: 'rgb(52, 211, 153)',
  other: 'rgb(167, 139, 250)',
};

export const getTimeline = (page) => page.getByRole('region', { name: 'Timeline' });

/** The bars and task dots of one apartment. */
export const getCalendarRow = (page, apartmentName) =>
  getTimeline(page).getByRole('group', { name: apartmentName, exact: true });

/** Its accessible name is "guest · apartment · dates · source", then "Cancelled" or "Double booking". */
export const getStayButton = (page, guestName) =>
  getTimeline(page).getByRole('button', { name: `${guestName} · ` });

/** The element that has the source's `background-color`. */
export const getStayBar = (page, guestName) => getStayButton(page, guestName).getByTestId('stay-bar');

/** The text that has `text-decoration-line: line-through` on a cancelled stay. */
export const getStayLabel = (page, guestName) => getStayButton(page, guestName).getByText(guestName);
