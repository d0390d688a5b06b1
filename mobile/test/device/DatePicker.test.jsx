import '../../src/i18n';

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from '../../src/device/DatePicker';

const PICKERS = {
  android() {
    const [props] = DateTimePickerAndroid.open.mock.lastCall;
    return {
      props,
      pick: (date) => props.onChange({ type: 'set' }, date),
      dismiss: () => props.onChange({ type: 'dismissed' }, props.value),
    };
  },
  ios() {
    const wheel = screen.UNSAFE_getByType('DateTimePicker');
    return {
      props: wheel.props,
      pick(date) {
        fireEvent(wheel, 'change', { type: 'set' }, date);
        fireEvent.press(screen.getByRole('button', { name: 'Done' }));
      },
      dismiss: () => fireEvent.press(screen.getByRole('button', { name: 'Close' })),
    };
  },
};

function openPicker(value) {
  const onChange = jest.fn();
  render(<DatePicker label="Birth date" value={value} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: /^Birth date/ }));
  return { onChange, ...PICKERS[Platform.OS]() };
}

test("case 4: a day picked at 00:30 on the phone's clock is that day", () => {
  const halfPastMidnight = new Date(2015, 2, 15, 0, 30);
  expect(halfPastMidnight.getUTCDate()).toBe(14);
  const { pick, onChange } = openPicker('');
  pick(halfPastMidnight);
  expect(onChange.mock.calls).toEqual([['2015-03-15']]);
});

test('the picker opens at the chosen day, and dismissing it changes nothing', () => {
  const { props, dismiss, onChange } = openPicker('2015-03-15');
  expect(props.value.toDateString()).toBe('Sun Mar 15 2015');
  dismiss();
  expect(onChange).not.toHaveBeenCalled();
});
