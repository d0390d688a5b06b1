import { rowNumbers, rowOf } from '@solferd/rules/cabin.js';
import { useDeferredValue, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useWords } from '../../hooks/useWords';
import { sizes, spacing } from '../../theme';
import { Column } from '../Layout';
import { Text } from '../Text';
import { Airframe } from './Airframe';
import { CabinRow, Exits, LetterRow, widthOf } from './CabinRow';

// Drawn first, so that the map shows before the rest is ready.
const FRONT_ROWS = 10;

function appearance(seat, sitters) {
  const { code, price } = seat;
  const sitter = sitters.find((one) => one.code === code);
  if (sitter) return { look: sitter.bought === code ? 'bought' : 'picked', sitter: sitter.name };
  const taken = seat.taken && !sitters.some((one) => one.bought === code);
  return { look: taken ? 'taken' : seat.class, price };
}

/**
 * Seats keep a thumb's size, so a wide cabin scrolls sideways. `found` is a pick to bring into
 * view, and `pageRef` the scroll view that the cabin stands in.
 */
export function Cabin({ map: { layout, seats }, sitters, found, pageRef, disabled, act }) {
  const { t } = useWords();
  const animated = !useReducedMotion();
  const sideways = useRef(null);
  const tops = useRef(new Map());
  const windowWidth = useWindowDimensions().width;
  // Starting from the window's width keeps the swipe hint from shifting the seats after layout.
  const [availableWidth, setAvailableWidth] = useState(windowWidth);
  const rowsDrawn = useDeferredValue(Infinity, FRONT_ROWS);
  const { letters } = layout;
  const byCode = Object.fromEntries(seats.map((seat) => [seat.code, appearance(seat, sitters)]));

  useEffect(() => {
    const rowTop = found && tops.current.get(rowOf(found.code));
    if (!rowTop) return;
    const [leftOfIt] = letters.split(found.code.at(-1));
    sideways.current.scrollTo({ x: widthOf(leftOfIt), animated });
    pageRef.current.scrollTo({ y: tops.current.get('cabin') + rowTop - 2 * sizes.touch, animated });
  }, [found, letters, pageRef, animated]);

  function measure({ nativeEvent }) {
    tops.current.set('cabin', nativeEvent.layout.y);
    setAvailableWidth(nativeEvent.layout.width);
  }

  return (
    <Column gap="sm" onLayout={measure} style={styles.bleed}>
      {widthOf(letters) > availableWidth && (
        <Text variant="small" color="muted" align="center">
          {t('seats.swipe')}
        </Text>
      )}
      <ScrollView ref={sideways} horizontal tabIndex={0} contentContainerStyle={styles.fill}>
        <Airframe name={layout.aircraft} width={widthOf(letters)}>
          {rowNumbers(layout).map((row, at) => (
            <View
              key={row}
              style={[styles.row, layout.legroom_rows.includes(row) && styles.roomy]}
              onLayout={({ nativeEvent }) => tops.current.set(row, nativeEvent.layout.y)}>
              {layout.exit_rows.includes(row) && <Exits />}
              {at === 0 && <LetterRow layout={layout} />}
              {at < rowsDrawn && (
                <CabinRow layout={layout} row={row} seats={byCode} disabled={disabled} act={act} />
              )}
            </View>
          ))}
        </Airframe>
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -spacing.lg },
  fill: { flexGrow: 1 },
  row: { minHeight: sizes.touch, gap: spacing.xs },
  roomy: { marginTop: spacing.sm },
});
