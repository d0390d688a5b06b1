import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import { Platform } from 'react-native';

import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { Row } from '../components/Layout';
import { Sheet } from '../components/Sheet';
import { Tap } from '../components/Tap';
import { Text } from '../components/Text';
import { useWords } from '../hooks/useWords';

// The pickers work on the phone's own calendar, so a date never passes through UTC.
const atNoon = (date) => (date ? moment(date).hour(12).toDate() : undefined);
const asDate = (picked) => moment(picked).format('YYYY-MM-DD');

export function DatePicker({ label, value, onChange, min, max, opensAt, style }) {
  const { t, date, language } = useWords();
  const [turnedTo, setTurnedTo] = useState(null);
  const limits = { minimumDate: atNoon(min), maximumDate: atNoon(max) };

  function open() {
    const start = atNoon(value || opensAt || min) ?? new Date();
    if (Platform.OS === 'ios') return setTurnedTo(start);
    return DateTimePickerAndroid.open({
      ...limits,
      value: start,
      startOnYearSelection: Boolean(opensAt),
      onChange: ({ type }, picked) => type === 'set' && onChange(asDate(picked)),
    });
  }

  function accept() {
    onChange(asDate(turnedTo));
    setTurnedTo(null);
  }

  const shown = value ? date(value) : t('common.chooseDate');
  return (
    <>
      <Tap aria-label={`${label}, ${shown}`} onPress={open} style={style}>
        <Row>
          <Text grow color={value ? 'text' : 'muted'}>
            {shown}
          </Text>
          <Icon name="calendar-outline" />
        </Row>
      </Tap>
      {turnedTo && (
        <Sheet title={label} onClose={() => setTurnedTo(null)}>
          <DateTimePicker
            {...limits}
            value={turnedTo}
            display="spinner"
            locale={language}
            themeVariant="light"
            onChange={(_event, picked) => setTurnedTo(picked)}
          />
          <Button label={t('common.done')} onPress={accept} />
        </Sheet>
      )}
    </>
  );
}
