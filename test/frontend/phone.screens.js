import { readFileSync } from 'node:fs';
import { act, fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import {
  AppState,
  DeviceEventEmitter,
  Dimensions,
  Linking,
  Modal,
  Platform,
  processColor,
} from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import WebSocket from 'ws';
import { Button, Screen, Text } from '@/components/ui';
import { useNow, WorkspaceProvider } from '@/contexts/WorkspaceContext';
import { openMaps } from '@/services/device/maps';
import { startSync } from '@/services/socket';
import { openStore } from '@/store';
import { COLORS } from '@/styles/theme';
import { waitUntil } from '../support/wait-until';
import { launchAs, launchAt, press, see, setWideWindow, type } from './support/app';
import { createPhone } from './support/phone';
import { newStay } from './support/server';

const emitNativeEvent = (name, payload) => act(async () => DeviceEventEmitter.emit(name, payload));

describe('safe areas and the keyboard', () => {
  const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
  const COVERED_HEIGHT = 334;
  // Android reports the height above the navigation bar, which an edge-to-edge window also extends under.
  const reportedHeight = Platform.OS === 'android' ? COVERED_HEIGHT - INSETS.bottom : COVERED_HEIGHT;
  const showKeyboard = () =>
    emitNativeEvent('keyboardDidShow', { endCoordinates: { height: reportedHeight } });
  const hideKeyboard = () => emitNativeEvent('keyboardDidHide', { endCoordinates: { height: 0 } });
  const renderScreen = () =>
    renderAsync(
      <SafeAreaProvider initialMetrics={{ insets: INSETS }}>
        <Screen footer={<Button label="Save" />} />
      </SafeAreaProvider>,
    );

  afterEach(hideKeyboard);

  test('a screen starts below the status bar', async () => {
    await renderScreen();
    expect(screen.root).toHaveStyle({ paddingTop: INSETS.top });
  });

  test('a footer ends above the home indicator', async () => {
    await renderScreen();
    expect(screen.toJSON().children.at(-1).props.style).toContainEqual({ paddingBottom: INSETS.bottom });
  });

  test('a footer ends above the keyboard while that is open', async () => {
    await renderScreen();
    await showKeyboard();
    expect(screen.root).toHaveStyle({ paddingBottom: COVERED_HEIGHT });
    await hideKeyboard();
    expect(screen.root).toHaveStyle({ paddingBottom: 0 });
  });

  test('a screen avoids a keyboard that was open before it mounted', async () => {
    await showKeyboard();
    await renderScreen();
    expect(screen.root).toHaveStyle({ paddingBottom: COVERED_HEIGHT });
  });
});

test('the clear colour is not 0, which Android draws as black text', () => {
  expect(processColor(COLORS.clear)).not.toBe(0);
});

test('places open in the phone’s own maps', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openMaps({ address: 'Rua A & B\nLisboa' });
  await openMaps({ latitude: 38.7, longitude: -9.1 });
  expect(openURL.mock.calls.flat()).toEqual(
    Platform.select({
      ios: ['maps:?q=Rua%20A%20%26%20B%2C%20Lisboa', 'maps:?ll=38.7,-9.1&q=38.7,-9.1'],
      android: ['geo:0,0?q=Rua%20A%20%26%20B%2C%20Lisboa', 'geo:0,0?q=38.7,-9.1'],
    }),
  );
  openURL.mockRejectedValue(new Error('No activity'));
  await expect(openMaps({ address: 'Lisboa' })).rejects.toThrow('This device has no maps app.');
});

test('the current time is updated on return from the background', async () => {
  const CurrentTime = () => <Text>{useNow()}</Text>;
  const workspace = await openStore({ memberId: 'member' }, createPhone().settings);
  await renderAsync(
    <WorkspaceProvider workspace={workspace}>
      <CurrentTime />
    </WorkspaceProvider>,
  );
  const nextDay = Date.now() + 24 * 3_600_000;
  const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(nextDay);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  await act(async () => emitAppState('active'));
  dateSpy.mockRestore();
  expect(screen.root).toHaveTextContent(String(nextDay));
});

test('a socket that is closing is not pinged when the network returns', async () => {
  const socket = { readyState: WebSocket.OPEN, send: jest.fn(), close: jest.fn() };
  const device = { ...createPhone(), openSocket: () => socket };
  const session = { token: async () => 'token' };
  const { store } = await openStore({ memberId: 'member' }, device.settings);
  const controller = new AbortController();
  startSync({ device, session, store, pull: async () => {}, signal: controller.signal });
  await waitUntil(() => socket.onopen);

  device.setOnline(true);
  socket.readyState = WebSocket.CLOSING;
  device.setOnline(true);
  controller.abort();
  expect(socket.send.mock.calls).toEqual([['ping']]);
});

test('a tablet keeps a sheet’s text through a rotation, and changes layout once the sheet closes', async () => {
  const { email, booking } = await newStay();
  setWideWindow();
  await launchAt(email, `inbox/${booking.id}`);
  await press(/Write a note/);
  await type('Note', 'Arrives late');

  await act(async () => Dimensions.set({ window: { ...Dimensions.get('window'), width: 744 } }));
  expect(screen.getByDisplayValue('Arrives late')).toBeOnTheScreen();
  await press('Save');
  await screen.findByRole('button', { name: 'Back' });
});

describe('a signed-in host', () => {
  let phone;
  beforeEach(async () => {
    const { email } = await newStay();
    phone = await launchAs(email);
  });

  /** Android's back button reaches an open Modal as `requestClose`. On iOS, VoiceOver's escape gesture does the same. */
  function dismissOverlay() {
    const [element, eventName] =
      Platform.OS === 'android'
        ? [screen.UNSAFE_getAllByType(Modal).at(-1), 'requestClose']
        : [screen.UNSAFE_getAllByProps({ accessibilityViewIsModal: true }).at(-1), 'accessibilityEscape'];
    return act(async () => void fireEvent(element, eventName));
  }

  async function addAndOpenPassport() {
    const bytes = readFileSync('test/support/red.heic');
    const file = { bytes, name: 'passport.heic', size: bytes.length, mimeType: 'image/heic' };
    phone.pickFiles.mockResolvedValue({ files: [file] });
    await press(/Lucía Ortega/);
    await press(/Add a document/);
    await press('Take a photo');
    await press('Passport');
    await press(/KB/);
    const findRemoteImage = () =>
      screen.UNSAFE_getAllByType(Image).find(({ props }) => props.source?.headers);
    await waitFor(() => expect(findRemoteImage()).toBeDefined());
    return findRemoteImage();
  }

  test('a document’s image is loaded with the access token and never cached on disk', async () => {
    expect((await addAndOpenPassport()).props).toMatchObject({
      source: { headers: { Authorization: expect.stringMatching(/^Bearer \S+$/) } },
      cachePolicy: 'memory',
    });
  });

  test('back closes the file viewer', async () => {
    await addAndOpenPassport();
    await screen.findByLabelText('Share or save');
    await dismissOverlay();
    expect(screen.queryByLabelText('Share or save')).toBeNull();
  });

  test('back asks before a sheet’s unsaved text is discarded', async () => {
    await press(/Lucía Ortega/);
    await press('Add note');
    await type('Note', 'Arrives late');
    await dismissOverlay();
    expect(await see('Discard your changes?')).toHaveLength(1);
  });

  if (Platform.OS === 'android') {
    test('the back button asks before a form’s unsaved text is discarded', async () => {
      await press(/^Tasks/, 'tab');
      await press('Add task');
      await press('Maintenance');
      await emitNativeEvent('hardwareBackPress', {});
      expect(await see('Discard your changes?')).toHaveLength(1);
    });

    test('the back button ends a task selection and stays on the tab', async () => {
      await press(/^Tasks/, 'tab');
      await press(/^Select/);
      await screen.findAllByRole('checkbox');
      await emitNativeEvent('hardwareBackPress', {});
      expect(screen.queryAllByRole('checkbox')).toEqual([]);
      expect(screen.getByRole('tab', { name: /^Tasks/ })).toBeSelected();
    });
  }
});
