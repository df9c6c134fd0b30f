/** Puts a linked screen's own section beneath it, so that Back leads there and not to the first tab. */
export function underSection(state, { tabs, pages, screens }) {
  const [tabsRoute, linked] = state?.routes ?? [];
  const name = screens.find((screen) => screen.name === linked?.name)?.section;
  const isAmong = (sections) => sections.some((section) => section.name === name);
  if (isAmong(pages)) return { index: 2, routes: [tabsRoute, { name }, linked] };
  if (isAmong(tabs)) return { index: 1, routes: [{ ...tabsRoute, state: { routes: [{ name }] } }, linked] };
  return state;
}
