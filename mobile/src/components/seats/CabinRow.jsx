import { placeInRow } from '@solferd/rules/cabin.js';
import { StyleSheet } from 'react-native';

import { useWords } from '../../hooks/useWords';
import { colors, radii, sizes, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Seat } from './Seat';

const AISLE = 26;

export const widthOf = (letters) =>
  [...letters].reduce((width, letter) => width + (letter === ' ' ? AISLE : sizes.touch), 0);

function Marking({ width, ...props }) {
  return (
    <Text
      variant="caption"
      color="muted"
      align="center"
      maxFontSizeMultiplier={1.3}
      style={{ width }}
      {...props}
    />
  );
}

export function LetterRow({ layout }) {
  return (
    <Row aria-hidden gap="none">
      {[...layout.letters].map((letter, at) => (
        <Marking key={at} width={widthOf(letter)}>
          {letter}
        </Marking>
      ))}
    </Row>
  );
}

export function Exits() {
  const { t } = useWords();
  return (
    <Row spread>
      {['left', 'right'].map((side) => (
        <Row key={side} gap="none" style={[styles.exit, side === 'right' && styles.mirrored]}>
          <Icon name={`chevron-double-${side}`} size={16} color="good" />
          <Marking color="good">{t('seats.exit')}</Marking>
        </Row>
      ))}
    </Row>
  );
}

/** `seats` has each seat's `look`, `price` and `sitter` by its code. */
export function CabinRow({ layout, row, seats, ...shared }) {
  return (
    <Row gap="none">
      {[...layout.letters].map((letter, at) => {
        const code = row + letter;
        return letter === ' ' ? (
          <Marking key={at} aria-hidden width={AISLE}>
            {row}
          </Marking>
        ) : (
          <Seat
            key={at}
            code={code}
            place={placeInRow(layout, code)}
            {...seats[code]}
            {...shared}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  exit: { padding: spacing.xs, borderRadius: radii.sm, backgroundColor: colors.goodTint },
  mirrored: { flexDirection: 'row-reverse' },
});
