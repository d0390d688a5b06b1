import { minutesUntil, splitMinutes } from '@solferd/rules/countdown.js';
import { Fragment } from 'react';

import { useMinute } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { Column } from '../Layout';
import { Text } from '../Text';

export function Countdown({ to, label }) {
  const { t } = useWords();
  const parts = Object.entries(splitMinutes(minutesUntil(to, useMinute(to)))).filter(
    ([unit, count]) => unit !== 'days' || count > 0,
  );
  const spoken = parts.map(([unit, count]) => t(`spokenUnits.${unit}`, { count })).join(', ');

  return (
    <Column gap="none">
      <Text variant="overline" color="gold">
        {label}
      </Text>
      <Text role="timer" aria-label={spoken} variant="figure" color="onNavy">
        {parts.map(([unit, count]) => (
          <Fragment key={unit}>
            {unit === 'minutes' ? String(count).padStart(2, '0') : count}
            <Text variant="heading" color="mutedOnNavy">{`\u00a0${t(`units.${unit}`)}\u2002`}</Text>
          </Fragment>
        ))}
      </Text>
    </Column>
  );
}
