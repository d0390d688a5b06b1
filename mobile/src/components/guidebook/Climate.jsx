import { StyleSheet, View } from 'react-native';

import { useTrip } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { colors, radii } from '../../theme';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { Section } from '../Section';
import { Text } from '../Text';

const SHORTEST_BAR = 20;
const TALLEST_BAR = 84;

const firstOf = (month) => `2000-${String(month + 1).padStart(2, '0')}-01`;

/** The year's usual temperatures, with the month of the trip picked out. */
export function Climate() {
  const { t, date, degrees } = useWords();
  const { booking, destination } = useTrip();
  const { air_c, sea_c } = destination;
  if (!air_c) return null;

  const tripMonth = new Date(booking.start_date).getUTCMonth();
  const nameOf = (month) => date(firstOf(month), 'monthName');
  const coldest = Math.min(...air_c);
  const span = Math.max(10, Math.max(...air_c) - coldest);
  const heightOf = (air) => SHORTEST_BAR + ((air - coldest) / span) * (TALLEST_BAR - SHORTEST_BAR);

  return (
    <Card gap="lg">
      <Section overline={t('guidebook.climate')} title={t('guidebook.throughTheYear')} />
      <Row
        accessible
        role="img"
        aria-label={air_c.map((air, month) => `${nameOf(month)} ${degrees(air)}`).join(', ')}
        gap="none"
        align="flex-end">
        {air_c.map((air, month) => {
          const ink = month === tripMonth ? 'text' : 'muted';
          return (
            <Column key={month} grow gap="xs" align="center">
              <Text variant="caption" color={ink} maxFontSizeMultiplier={1}>
                {Math.round(air)}
              </Text>
              <View
                style={[
                  styles.bar,
                  month === tripMonth && styles.picked,
                  { height: heightOf(air) },
                ]}
              />
              <Text variant="caption" color={ink} maxFontSizeMultiplier={1}>
                {nameOf(month)[0].toUpperCase()}
              </Text>
            </Column>
          );
        })}
      </Row>
      <Text color="muted">
        {t(sea_c ? 'guidebook.usualWithSea' : 'guidebook.usual', {
          month: nameOf(tripMonth),
          air: degrees(air_c[tripMonth]),
          sea: sea_c && degrees(sea_c[tripMonth]),
        })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { width: '60%', borderRadius: radii.sm, backgroundColor: colors.hairline },
  picked: { backgroundColor: colors.navy },
});
