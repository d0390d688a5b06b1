import { minutesUntil, splitMinutes } from '@solferd/rules/countdown.js';
import { Fragment } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useMinute } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { typography } from '../../theme';
import { Column } from '../Layout';
import { Text } from '../Text';

// Shared by figures and units, so that large text keeps their proportions.
const MAX_SCALE = 1.2;
// Keeps "200 d 20 h 40 min" on one line on a narrow phone.
const FONT_SIZE_TO_WIDTH_RATIO = 0.113;

export function Countdown({ to, label }) {
  const { t } = useWords();
  const { width } = useWindowDimensions();
  const fontSize = Math.min(typography.figure.fontSize, width * FONT_SIZE_TO_WIDTH_RATIO);
  const parts = Object.entries(splitMinutes(minutesUntil(to, useMinute(to)))).filter(
    ([unit, count]) => unit !== 'days' || count > 0,
  );
  const spoken = parts.map(([unit, count]) => t(`spokenUnits.${unit}`, { count })).join(', ');

  return (
    <Column gap="none">
      <Text variant="overline" color="gold">
        {label}
      </Text>
      <Text
        role="timer"
        aria-label={spoken}
        variant="figure"
        color="onNavy"
        maxFontSizeMultiplier={MAX_SCALE}
        style={{ fontSize }}>
        {parts.map(([unit, count]) => (
          <Fragment key={unit}>
            {unit === 'minutes' ? String(count).padStart(2, '0') : count}
            <Text
              variant="heading"
              color="mutedOnNavy"
              maxFontSizeMultiplier={MAX_SCALE}
              style={styles.unit}>
              {`\u00a0${t(`units.${unit}`)}`}
              {unit !== 'minutes' && '\u2003'}
            </Text>
          </Fragment>
        ))}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  // On Android a nested text's smaller line height would clip the figures.
  unit: { lineHeight: typography.figure.lineHeight },
});
