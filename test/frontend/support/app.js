import {
  act,
  configure,
  fireEvent,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { createApp } from '@/app/_layout';
// Otherwise Jest would transform these modules within the first test's timeout.
import '@/app/deferred-screens';
import { createPhone } from './phone';
import { codeFor, logIn } from './server';

configure({ asyncUtilTimeout: 20_000 });

// The server's events arrive when they will, not inside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

export async function press(name, role = 'button') {
  const target = (await screen.findAllByRole(role, { name })).at(-1);
  // Not awaited: a handler may be waiting for the answer to a dialog.
  await act(async () => void fireEvent.press(target));
}

export const type = async (label, words) =>
  fireEventAsync.changeText((await screen.findAllByLabelText(label)).at(-1), words);

export const see = (words) => screen.findAllByText(words);

/** Starts the whole app on a phone. */
export async function launch(phone = createPhone()) {
  const App = createApp(phone);
  await renderAsync(<App />);
  return phone;
}

/** Starts the app on a phone that holds a session of `email`, and no records yet. */
export async function launchAs(email, phone = createPhone()) {
  const { refreshToken, memberId, workspaceId } = await logIn(email, phone);
  await phone.keychain.write(refreshToken);
  await phone.settings.setItem('innlet.account', JSON.stringify({ memberId, workspaceId }));
  return launch(phone);
}

export async function signIn(email) {
  await type('Email', email);
  await press('Email me a code');
  await see('Check your email');
  await type('Code', await codeFor(email));
}
