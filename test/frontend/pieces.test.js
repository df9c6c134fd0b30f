import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { FlashList, useFlashListContext } from '@shopify/flash-list';
import { act, fireEvent, renderAsync, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { DeviceEventEmitter, Dimensions, Keyboard, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Sheet } from '@/components/modals';
import {
  Button,
  CodeField,
  DateField,
  Field,
  List,
  Screen,
  SelectField,
  Stepper,
  SwitchRow,
} from '@/components/ui';
import ListCell from '@/components/ui/ListCell';
import { FeedbackProvider, useConfirm, useToast } from '@/contexts/FeedbackContext';

const press = (role, name) =>
  act(async () => {
    fireEvent.press(screen.getByRole(role, { name }));
  });
const onChange = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  onChange.mockClear();
});

test.each([
  ['', '703 912'],
  ['', 'Your code is 703912. It lasts 10 minutes.'],
  ['55', '55703912'],
  ['111111', '111111703 912'],
])('a code field holding "%s" reads "%s" as the pasted code', async (value, text) => {
  await renderAsync(<CodeField label="Code" value={value} onChange={onChange} />);
  fireEvent.changeText(screen.getByLabelText('Code'), text);
  expect(onChange).toHaveBeenCalledWith('703912');
});

test('a stepper reports only whole numbers within its limits', async () => {
  await renderAsync(<Stepper label="Adults" value={1} min={1} max={20} onChange={onChange} />);
  await press('button', 'Fewer: Adults');
  await press('button', 'More: Adults');
  for (const text of ['', '1.5', '99']) fireEvent.changeText(screen.getByLabelText('Adults'), text);
  expect(onChange.mock.calls).toEqual([[2], [20]]);
});

test('the whole of a switch row switches', async () => {
  await renderAsync(<SwitchRow label="Active" value onChange={onChange} />);
  await press('switch', 'Active');
  expect(onChange).toHaveBeenCalledWith(false);
});

test('a select field takes an enabled choice and closes its sheet', async () => {
  const options = [
    { value: 'sms', label: 'SMS', disabled: true },
    { value: 'email', label: 'Email' },
  ];
  await renderAsync(<SelectField label="Channel" options={options} onChange={onChange} />);
  await press('button', 'Channel');
  await press('radio', 'SMS');
  await press('radio', 'Email');
  expect(onChange.mock.calls).toEqual([['email']]);
  expect(screen.queryByRole('radio')).toBeNull();
});

test('a search lists first the choices that start with it, ignoring a flag', async () => {
  const labels = [
    '🇸🇬 Singapore',
    '🇵🇹 Portugal',
    ...Array.from({ length: 30 }, (_, index) => `Island ${index}`),
  ];
  const options = labels.map((label) => ({ value: label, label }));
  await renderAsync(<SelectField label="Country" options={options} onChange={onChange} />);
  await press('button', 'Country');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Search'), 'por'));
  const matchedLabels = screen.getAllByText(/por/i).map((element) => element.props.children);
  expect(matchedLabels).toEqual(['🇵🇹 Portugal', '🇸🇬 Singapore']);
});

test('a search lists a match at the start of a word before one inside a word', async () => {
  const options = [
    { value: 'AO', label: 'Angola', detail: '+244' },
    { value: 'GB', label: 'United Kingdom', detail: '+44' },
    ...Array.from({ length: 10 }, (_, index) => ({ value: index, label: `Island ${index}` })),
  ];
  await renderAsync(<SelectField label="Country" options={options} onChange={onChange} />);
  await press('button', 'Country');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Search'), '44'));
  expect(screen.getAllByText(/44/).map((element) => element.props.children)).toEqual(['+44', '+244']);
});

test("a date field reports the day picked in the platform's picker", async () => {
  const lateEvening = new Date(2027, 6, 19, 23, 30);
  await renderAsync(<DateField label="Check-in" value="2027-07-15" onChange={onChange} />);
  await press('button', 'Check-in: Thu 15 Jul 2027');
  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, lateEvening);
    await press('button', 'Done');
  } else {
    act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, lateEvening));
  }
  expect(onChange.mock.calls).toEqual([['2027-07-19']]);
});

describe('the keyboard in a sheet', () => {
  const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
  const COVERED_HEIGHT = 334;
  // Android reports the height above the navigation bar, and only after the keyboard has moved.
  const [phase, height] = Platform.select({ ios: ['Will', 334], android: ['Did', 300] });
  const emitKeyboardEvent = (name) =>
    act(() => DeviceEventEmitter.emit(name, { endCoordinates: { height } }));
  const initialWindow = Dimensions.get('window');

  function renderSheet(width) {
    Dimensions.set({ window: { ...initialWindow, width } });
    return renderAsync(
      <SafeAreaProvider initialMetrics={{ insets: INSETS }}>
        <Sheet open title="Note" footer={<Button label="Save" />}>
          <Field label="Text" />
        </Sheet>
      </SafeAreaProvider>,
    );
  }

  afterEach(() => {
    emitKeyboardEvent('keyboardDidHide');
    act(() => Dimensions.set({ window: initialWindow }));
  });

  test('a phone’s sheet ends above the keyboard while that is open, and above the home indicator after', async () => {
    await renderSheet(390);
    emitKeyboardEvent(`keyboard${phase}Show`);
    expect(screen.getByTestId('sheet-drawer')).toHaveStyle({ paddingBottom: COVERED_HEIGHT });
    emitKeyboardEvent(`keyboard${phase}Hide`);
    expect(screen.getByTestId('sheet-drawer')).toHaveStyle({ paddingBottom: INSETS.bottom });
  });

  test('a tablet’s panel is centred above the keyboard', async () => {
    await renderSheet(820);
    emitKeyboardEvent(`keyboard${phase}Show`);
    expect(screen.getByTestId('sheet-panel')).toHaveStyle({ marginBottom: COVERED_HEIGHT });
  });

  test('opening a sheet dismisses the keyboard of the screen under it', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    emitKeyboardEvent('keyboardDidShow');
    await renderSheet(390);
    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });
});

test('a screen makes room for the keyboard', async () => {
  await renderAsync(<Screen footer={<Button label="Save" />} />);
  const shown = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  act(() => DeviceEventEmitter.emit(shown, { endCoordinates: { height: 300 } }));
  expect(screen.root).toHaveStyle({ paddingBottom: 300 });
});

function SheetWithToasts() {
  const toast = useToast();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button label="Toast" onPress={() => toast('Bought')} />
      <Button label="Open" onPress={() => setOpen(true)} />
      <Sheet open={isOpen} title="Item" onClose={() => setOpen(false)} />
    </>
  );
}

test.each([
  ['under a sheet that opens after it', ['Toast', 'Open'], 0],
  ['above a sheet that was already open', ['Open', 'Toast'], 1],
])('a toast is %s', async (_, buttonNames, expectedCount) => {
  await renderAsync(<SheetWithToasts />, { wrapper: FeedbackProvider });
  for (const name of buttonNames)
    await act(async () => fireEvent.press(screen.getByText(name, { includeHiddenElements: true })));
  const [overlay] = screen.UNSAFE_getAllByProps({ accessibilityViewIsModal: true });
  expect(within(overlay).queryAllByText('Bought')).toHaveLength(expectedCount);
});

function DeleteButton() {
  const confirm = useConfirm();
  const toast = useToast();
  const remove = async () => {
    if (await confirm({ title: 'Delete it?' }))
      toast('Deleted', { action: { label: 'Undo', onPress: onChange } });
  };
  return <Button label="Delete" onPress={remove} />;
}

test('a question can be declined or confirmed, and a toast offers its action once', async () => {
  await renderAsync(<DeleteButton />, { wrapper: FeedbackProvider });
  await press('button', 'Delete');
  await press('button', 'Cancel');
  expect(screen.queryByText('Deleted')).toBeNull();

  await press('button', 'Delete');
  await press('button', 'Confirm');
  await press('button', 'Undo');
  expect(onChange).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});

test.each([
  [0, 1],
  [5, 0],
])('a list cell at index %i of a one-row list forwards %i layout events', async (index, expectedCount) => {
  const layouts = [{ width: 390, height: 60 }];
  useFlashListContext.mockReturnValueOnce({ getRef: () => ({ getLayout: (rowIndex) => layouts[rowIndex] }) });
  const onLayout = jest.fn();
  await renderAsync(<ListCell testID="cell" index={index} onLayout={onLayout} />);
  fireEvent(screen.getByTestId('cell'), 'layout', {});
  expect(onLayout).toHaveBeenCalledTimes(expectedCount);
});

test('a list draws nothing for an index that only a discarded render had', async () => {
  const props = { data: [], isHeading: (item) => item.heading, renderItem: ({ item }) => item.content };
  await renderAsync(<List inCard {...props} />);
  const { keyExtractor, getItemType, renderItem } = screen.UNSAFE_getByType(FlashList).props;
  expect(keyExtractor(undefined, 3)).toBe('3');
  expect(getItemType(undefined, 3)).toBe('row');
  expect(renderItem({ item: undefined, index: 3 })).toBeNull();
});
