import { fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PhoneDateTimePicker } from './PhoneDateTimePicker';

// Only the native module is replaced, so that the library's own event handling runs.
const mockOpenDialog = jest.fn();
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: (options) => mockOpenDialog(options),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({
  open: (options) => mockOpenDialog(options),
}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

const INITIAL_VALUE = new Date('2027-01-10T12:00');
const SELECTED_VALUE = new Date('2027-02-14T21:30');

const onChange = jest.fn();
const onClose = jest.fn();

function createPicker(mode = 'date') {
  return (
    <PhoneDateTimePicker
      mode={mode}
      label="Sail date"
      value={INITIAL_VALUE}
      colorScheme="dark"
      onChange={onChange}
      onClose={() => onClose()}
    />
  );
}

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === 'android') {
  test.each(['date', 'time'])('reports the selected %s, then closes', async (mode) => {
    mockOpenDialog.mockResolvedValue({
      action: `${mode}SetAction`,
      timestamp: SELECTED_VALUE.getTime(),
    });
    await renderAsync(createPicker(mode));
    await waitFor(() => expect(onClose).toHaveBeenCalled());

    expect(onChange.mock.calls).toEqual([[SELECTED_VALUE]]);
  });

  test.each([
    ['is dismissed', async () => ({ action: 'dismissedAction' })],
    ['cannot open', () => Promise.reject(new Error('E_NO_ACTIVITY'))],
  ])('closes without a change if the dialog %s', async (_description, openDialog) => {
    mockOpenDialog.mockImplementation(openDialog);
    await renderAsync(createPicker());
    await waitFor(() => expect(onClose).toHaveBeenCalled());

    expect(onChange).not.toHaveBeenCalled();
  });

  test('does not reopen the dialog on a later render', async () => {
    mockOpenDialog.mockReturnValue(new Promise(() => {}));
    await renderAsync(createPicker());
    await screen.rerenderAsync(createPicker());

    expect(mockOpenDialog).toHaveBeenCalledTimes(1);
  });
} else {
  test('reports a change and stays open, since turning the month wheel is a change too', async () => {
    await renderAsync(createPicker());

    fireEvent(screen.getByLabelText('Sail date'), 'change', {
      nativeEvent: { timestamp: SELECTED_VALUE.getTime() },
    });

    expect(onChange.mock.calls).toEqual([[SELECTED_VALUE]]);
    expect(onClose).not.toHaveBeenCalled();
  });

  test('reports the preselected value on Done', async () => {
    await renderAsync(createPicker());

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onChange.mock.calls).toEqual([[INITIAL_VALUE]]);
  });

  test('follows the app’s theme, which can differ from the system’s', async () => {
    await renderAsync(createPicker());

    expect(screen.getByLabelText('Sail date')).toHaveProp('themeVariant', 'dark');
  });
}
