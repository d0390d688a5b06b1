import { colors, fonts } from '@solferd/mobile/src/theme';
import { View } from 'react-native';

const INPUT = {
  flex: 1,
  width: '100%',
  minWidth: 0,
  padding: 0,
  border: 0,
  background: 'none',
  color: colors.text,
  font: `16px ${fonts.regular}`,
  outline: 0,
};

export function DatePicker({ label, value, onChange, min, max = '2199-12-31', style }) {
  return (
    <View style={style}>
      <input
        type="date"
        aria-label={label}
        value={value ?? ''}
        min={min}
        max={max}
        onChange={({ target }) => onChange(target.value)}
        style={INPUT}
      />
    </View>
  );
}
