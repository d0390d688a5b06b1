import { StyleSheet, View } from 'react-native';

import { useWords } from '../../hooks/useWords';
import { colors, radii, spacing } from '../../theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Pill } from '../Pill';
import { Section } from '../Section';
import { Text } from '../Text';

const MONTHS = Array.from({ length: 12 }, (_, at) => `2001-${String(at + 1).padStart(2, '0')}-01`);
const BAR_HEIGHT = { least: 8, most: 84 };
const SERIES = [
  { name: 'air_c', icon: 'white-balance-sunny', tone: 'orange', ink: 'orangeText' },
  { name: 'sea_c', icon: 'waves', tone: 'navy', ink: 'navy' },
];

// Twelve columns have no room for larger text; the pills and the spoken label carry the figures.
const Figure = (props) => (
  <Text
    variant="caption"
    maxFontSizeMultiplier={1}
    align="center"
    style={styles.figure}
    {...props}
  />
);

function Month({ name, readings, heightOf, marked }) {
  const { degrees } = useWords();
  return (
    <Column grow gap="xs" align="center" style={[styles.month, marked && styles.marked]}>
      <Row align="flex-end" style={styles.bars}>
        {readings.map(({ tone, celsius }) => (
          <View
            key={tone}
            style={[styles.bar, { height: heightOf(celsius), backgroundColor: colors[tone] }]}
          />
        ))}
      </Row>
      <Figure>{name[0].toUpperCase()}</Figure>
      {readings.map(({ ink, celsius }) => (
        <Figure key={ink} color={ink}>
          {degrees(celsius).replace('°', '')}
        </Figure>
      ))}
    </Column>
  );
}

/** A destination's air and sea temperatures through the year, marking the month of any `date`. */
export function TypicalWeather({ destination, date }) {
  const { t, degrees, date: inWords } = useWords();
  const series = SERIES.filter(({ name }) => destination[name]);
  if (series.length === 0) return null;

  const all = series.flatMap(({ name }) => destination[name]);
  const low = Math.min(0, ...all);
  const perDegree = (BAR_HEIGHT.most - BAR_HEIGHT.least) / (Math.max(1, ...all) - low);
  const heightOf = (celsius) => BAR_HEIGHT.least + (celsius - low) * perDegree;

  const months = MONTHS.map((month, at) => ({
    name: inWords(month, 'monthName'),
    marked: month.slice(5, 7) === date?.slice(5, 7),
    readings: series.map((one) => ({ ...one, celsius: destination[one.name][at] })),
  }));
  const chosen = months.find(({ marked }) => marked);
  const labelOf = ({ name, celsius }) =>
    celsius === undefined ? t(`typical.${name}`) : `${t(`typical.${name}`)} ${degrees(celsius)}`;
  const spoken = months.map(({ name, readings }) => `${name}: ${readings.map(labelOf).join(', ')}`);

  return (
    <Section title={t('typical.title')}>
      <Card>
        <Row wrap spread gap="sm">
          <Text variant="strong">
            {chosen ? t('typical.inMonth', { month: chosen.name }) : t('typical.allYear')}
          </Text>
          <Row wrap gap="sm" style={styles.legend}>
            {(chosen?.readings ?? series).map((reading) => (
              <Pill
                key={reading.name}
                icon={reading.icon}
                tone={reading.tone}
                label={labelOf(reading)}
              />
            ))}
          </Row>
        </Row>
        <Row
          accessible
          role="img"
          aria-label={spoken.join('. ')}
          gap="none"
          align="flex-end"
          style={styles.chart}>
          <Column gap="xs" style={styles.month}>
            {series.map(({ icon, ink }) => (
              <Icon key={icon} name={icon} size={16} color={ink} />
            ))}
          </Column>
          {months.map((month) => (
            <Month key={month.name} {...month} heightOf={heightOf} />
          ))}
        </Row>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  legend: { maxWidth: '100%' },
  chart: { marginHorizontal: -spacing.md },
  month: { paddingVertical: spacing.sm, borderRadius: radii.sm },
  marked: {
    backgroundColor: colors.cream,
    outlineColor: colors.warning,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  bars: { alignSelf: 'stretch', justifyContent: 'center', columnGap: 1, height: BAR_HEIGHT.most },
  figure: { minWidth: spacing.xxxl },
  bar: { width: '28%', borderRadius: radii.pill },
});
