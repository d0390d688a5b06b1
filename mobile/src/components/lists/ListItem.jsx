import { Checkbox } from 'expo-checkbox';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { SwipeRow } from 'react-native-swipe-list-view';
import { shallowEqual } from 'react-redux';

import { useListEdits } from '../../hooks/useListEdits';
import { usePocket } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { selectItem } from '../../store/lists/slice';
import { colors, radii, sizes, spacing } from '../../theme';
import { haptics } from '../../utils/haptics';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { ItemEditor } from './ItemEditor';

const SWIPE_STARTS_AT = 12;
const SWIPE_DELETES_AT = 96;

function Tick({ item }) {
  const edits = useListEdits();

  function toggle() {
    haptics.pick();
    edits.change(item, { done: !item.done });
  }

  // The box alone is too small for a thumb, so what surrounds it is the control.
  return (
    <Tap
      role="checkbox"
      aria-checked={item.done}
      aria-label={item.text}
      onPress={toggle}
      style={styles.end}>
      <View inert aria-hidden style={styles.untouchable}>
        <Checkbox
          value={item.done}
          color={item.done ? colors.good : colors.outline}
          style={styles.box}
        />
      </View>
    </Tap>
  );
}

export function ListItem({ id, index, edited, onEdit, onDelete, setScrollable }) {
  const { t } = useWords();
  const item = usePocket((pocket) => selectItem(pocket, id), shallowEqual);
  if (!item) return null;
  if (edited)
    return (
      <ItemEditor item={item} index={index} onDelete={onDelete} onClose={() => onEdit(null)} />
    );

  return (
    <SwipeRow
      disableRightSwipe
      disableHiddenLayoutCalculation
      closeOnRowPress={false}
      useNativeDriver={false}
      directionalDistanceChangeThreshold={SWIPE_STARTS_AT}
      setScrollEnabled={setScrollable}
      swipeGestureEnded={(_key, { translateX }) => translateX < -SWIPE_DELETES_AT && onDelete(item)}
      style={styles.frame}>
      <View style={styles.behind}>
        <Icon name="trash-can-outline" size={24} color="bad" />
      </View>
      <Row gap="none" align="stretch" style={styles.row}>
        <Tick item={item} />
        <Tap
          aria-label={t('lists.edit', { text: item.text })}
          onPress={() => onEdit(id)}
          style={styles.words}>
          <Text color={item.done ? 'muted' : 'text'} style={item.done && styles.struck}>
            {item.text}
          </Text>
        </Tap>
        <Sortable.Handle style={styles.end}>
          <Icon name="drag-horizontal-variant" size={22} color="outline" />
        </Sortable.Handle>
      </Row>
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.lg,
  },
  behind: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.xl,
    backgroundColor: colors.badTint,
  },
  row: { minHeight: sizes.control, backgroundColor: colors.card, userSelect: 'none' },
  end: { alignItems: 'center', justifyContent: 'center', width: sizes.control },
  untouchable: { pointerEvents: 'none' },
  box: { width: 22, height: 22, borderRadius: spacing.xs },
  words: { flex: 1, paddingVertical: spacing.sm },
  struck: { textDecorationLine: 'line-through' },
});
