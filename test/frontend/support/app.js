import {
  act,
  configure,
  fireEvent,
  fireEventAsync,
  isHiddenFromAccessibility,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createApp } from '@/app/_layout';
// Otherwise Jest would transform these modules within the first test's timeout.
import '@/app/deferred-screens';
import { createPhone } from './phone';
import { codeFor, logIn } from './server';

configure({ asyncUtilTimeout: 30_000 });

// A query walks the whole app, so polling at the default 50 ms would leave the app little time to render.
const POLLING = { interval: 120 };

// The server's events arrive when they will, not inside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// An error or warning in the console fails the test, as in the browser. Jest clears the calls between tests.
const consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

afterEach(() => {
  expect(consoleSpies.flatMap((spy) => spy.mock.calls.map(([message]) => String(message)))).toEqual([]);
});

const PHONE_WINDOW = Dimensions.get('window');

beforeEach(() => Dimensions.set({ window: PHONE_WINDOW }));

/** Gives the current test a window with room for the sidebar and the split view. */
export const setWideWindow = () => Dimensions.set({ window: { ...PHONE_WINDOW, width: 1440, height: 900 } });

// The handler is not awaited, because it may be waiting for the answer to a dialog.
const pressElement = (element) => act(async () => void fireEvent.press(element));

export const press = async (name, role = 'button') =>
  pressElement((await screen.findAllByRole(role, { name, disabled: false }, POLLING)).at(-1));

/** Opens a sheet by its button, and picks one of its choices. */
export async function choose(buttonName, choice) {
  await press(buttonName);
  await pressElement((await screen.findAllByText(choice, {}, POLLING)).at(-1));
}

export const type = async (label, words) =>
  fireEventAsync.changeText((await screen.findAllByLabelText(label, {}, POLLING)).at(-1), words);

export const see = (words) => screen.findAllByText(words, {}, POLLING);

export const waitForNoText = (words) =>
  waitFor(() => expect(screen.queryAllByText(words).length).toBe(0), POLLING);

/** All text inside `element`, that of covered screens included, with a space between separate Text elements. */
export function getText(element) {
  if (typeof element === 'string') return element;
  return element.children
    .map(getText)
    .filter(Boolean)
    .join(element.type === 'Text' ? '' : ' ')
    .replace(/\s+/g, ' ');
}

/**
 * Waits for an element with `role` whose whole text matches `pattern`. Unlike `findByRole`, this finds containers
 * that are not focusable, and matches across Text elements.
 */
export const findByContent = (role, pattern) =>
  waitFor(() => {
    const elements = screen.root.findAll((node) => typeof node.type === 'string' && node.props.role === role);
    const match = elements.findLast(
      (element) => pattern.test(getText(element)) && !isHiddenFromAccessibility(element),
    );
    if (!match) throw new Error(`No ${role} matches ${pattern}. Found: ${elements.map(getText).join(' | ')}`);
    return match;
  }, POLLING);

export const findBubble = (pattern) => findByContent('article', pattern);

export const pressRow = async (pattern) => pressElement(await findByContent('button', pattern));

/** Starts the whole app on a phone. */
export async function launch(phone = createPhone()) {
  const App = createApp(phone);
  await renderAsync(<App />);
  return phone;
}

/** Starts the app on a phone that holds the session of a sign-in's grant, and no records yet. */
export async function launchWithGrant({ refreshToken, memberId, workspaceId }, phone) {
  await phone.keychain.write(refreshToken);
  await phone.settings.setItem('innlet.account', JSON.stringify({ memberId, workspaceId }));
  return launch(phone);
}

export const launchAs = async (email, phone = createPhone()) =>
  launchWithGrant(await logIn(email, phone), phone);

/** `launchAs`, opened by a link to `path`. */
export const launchAt = (email, path) =>
  launchAs(email, { ...createPhone(), takeOpeningPath: () => `/app/${path}` });

/** Closes the app, and starts it again on the same phone by a link to `path`. */
export async function relaunchAt(phone, path) {
  await screen.unmountAsync();
  await launch({ ...phone, takeOpeningPath: () => `/app/${path}` });
}

export async function signIn(email) {
  await type('Email', email);
  await press('Email me a code');
  await see('Check your email');
  await type('Code', await codeFor(email));
}
