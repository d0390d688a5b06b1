import { dayMark } from '@solferd/rules/flights.js';
import { StyleSheet } from 'react-native';

import { useWords } from '../../hooks/useWords';
import { spacing, typography } from '../../theme';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

// Both times share one row, which holds no larger type on a 320-point screen.
const MAX_TIME_SCALE = 1;

function Airport({ iata, city, time, scheduledTime, dayOffset, align }) {
  const { t } = useWords();
  return (
    <Column accessible grow gap="none">
      <Text variant="title" color="onNavy" align={align} maxFontSizeMultiplier={MAX_TIME_SCALE}>
        {time}
        <Text
          variant="label"
          color="gold"
          maxFontSizeMultiplier={MAX_TIME_SCALE}
          style={styles.dayMark}>
          {dayMark(dayOffset)}
        </Text>
      </Text>
      {time !== scheduledTime && (
        <Text variant="small" color="mutedOnNavy" align={align}>
          {`${t('flights.was')} `}
          <Text variant="small" color="mutedOnNavy" style={styles.strikethrough}>
            {scheduledTime}
          </Text>
        </Text>
      )}
      <Text variant="strong" color="gold" align={align}>
        {iata}
      </Text>
      <Text variant="small" color="mutedOnNavy" align={align}>
        {city}
      </Text>
    </Column>
  );
}

/** Departure and arrival on a navy background. `times` is the result of `legTimes`. */
export function LegRoute({ leg, times }) {
  return (
    <Row align="flex-start" gap="none">
      <Airport
        iata={leg.from_iata}
        city={leg.from_city}
        time={times.departs}
        scheduledTime={times.scheduledDeparts}
      />
      <Column style={styles.plane}>
        <Icon name="airplane" size={22} color="orange" />
      </Column>
      <Airport
        iata={leg.to_iata}
        city={leg.to_city}
        time={times.arrives}
        scheduledTime={times.scheduledArrives}
        dayOffset={times.daysLater}
        align="right"
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // On Android a nested text's smaller line height would clip the whole line.
  dayMark: { lineHeight: typography.title.lineHeight },
  plane: { marginTop: spacing.sm, transform: [{ rotate: '45deg' }] },
  strikethrough: { textDecorationLine: 'line-through' },
});
