import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {AndroidDatePicker} from './AndroidDatePicker';
import {IosDatePicker} from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const props = {
  value: '2027-01-10',
  minimumDate: '2027-01-07',
  locale: 'en-IN',
  colorScheme: 'light',
  confirmLabel: 'Done',
  cancelLabel: 'Cancel',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
} as const;

beforeEach(() => jest.clearAllMocks());

describe('Android', () => {
  function openDialog() {
    render(<AndroidDatePicker {...props} />);
    return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
  }

  test('passes the dates as local midnights', () => {
    expect(openDialog()).toMatchObject({
      value: new Date(2027, 0, 10),
      minimumDate: new Date(2027, 0, 7),
    });
  });

  test('confirms the selected calendar date', () => {
    openDialog().onValueChange({}, new Date(2027, 0, 31));

    expect(props.onConfirm).toHaveBeenCalledWith('2027-01-31');
  });

  test.each(['onDismiss', 'onError'])('cancels after %s', callbackName => {
    openDialog()[callbackName]();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  test('does not reopen when a callback changes', () => {
    openDialog();

    screen.rerender(<AndroidDatePicker {...props} onConfirm={() => {}} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('closes when it unmounts', () => {
    openDialog();

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('iOS', () => {
  test('confirms the selected calendar date', () => {
    render(<IosDatePicker {...props} />);
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2027, 0, 31));

    fireEvent.press(screen.getByRole('button', {name: 'Done'}));

    expect(props.onConfirm).toHaveBeenCalledWith('2027-01-31');
  });

  test('cancels', () => {
    render(<IosDatePicker {...props} />);

    fireEvent.press(screen.getByRole('button', {name: 'Cancel'}));

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });
});
