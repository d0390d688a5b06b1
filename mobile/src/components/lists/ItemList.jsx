import { useState } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { shallowEqual } from 'react-redux';

import { useListEdits } from '../../hooks/useListEdits';
import { usePocket } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { selectList } from '../../store/lists/slice';
import { sizes, spacing } from '../../theme';
import { haptics } from '../../utils/haptics';
import { EmptyState } from '../EmptyState';
import { screenContent } from '../Screen';
import { ListItem } from './ListItem';

const ICONS = { check: 'clipboard-check-outline', pack: 'bag-suitcase-outline' };

// A sortable grid draws every row that it is given, so it gets them as they are scrolled to.
const ROWS_AT_A_TIME = 25;

// The editor's buttons and the field for new items stand between a row's text and the keyboard.
const BELOW_EDITED_TEXT = 3 * sizes.control;

const idsIn = (pocket, list) => selectList(pocket, list).map(({ id }) => id);

/** Lets both the keyboard and a drag scroll the same view. */
function SharedScrollView({ ref, scroller, ...props }) {
  function share(view) {
    ref(view);
    scroller(view);
  }
  return <Animated.ScrollView ref={share} {...props} />;
}

/** One list's rows, under `children`. It knows only their order, so a tick doesn't redraw it. */
export function ItemList({ list, scroller, onDelete, children }) {
  const { t } = useWords();
  const edits = useListEdits();
  const [reach, setReach] = useState({});
  const [editedId, setEditedId] = useState(null);
  const [scrollable, setScrollable] = useState(true);
  const rows = reach[list] ?? ROWS_AT_A_TIME;
  const ids = usePocket((pocket) => idsIn(pocket, list).slice(0, rows), shallowEqual);

  function drawAhead({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const nearEnd = contentOffset.y + 2 * layoutMeasurement.height > contentSize.height;
    const laidOut = contentSize.height > rows * sizes.control;
    if (nearEnd && laidOut && ids.length === rows) setReach({ [list]: rows + ROWS_AT_A_TIME });
  }

  return (
    <KeyboardAwareScrollView
      ScrollViewComponent={SharedScrollView}
      scroller={scroller}
      scrollEnabled={scrollable}
      bottomOffset={BELOW_EDITED_TEXT}
      keyboardShouldPersistTaps="handled"
      onScroll={drawAhead}
      contentContainerStyle={screenContent}>
      {children}
      {ids.length === 0 ? (
        <EmptyState
          icon={ICONS[list]}
          title={t(`lists.empty.${list}`)}
          message={t('lists.emptyHint')}
        />
      ) : (
        <Sortable.Grid
          key={list}
          customHandle
          data={ids}
          rowGap={spacing.sm}
          scrollableRef={scroller}
          overDrag="vertical"
          activeItemScale={1.02}
          inactiveItemOpacity={1}
          dragActivationDelay={0}
          dragActivationFailOffset={Infinity}
          enableActiveItemSnap={false}
          onDragStart={haptics.pick}
          onDragEnd={({ key, toIndex }) => edits.move({ id: key, list }, toIndex)}
          renderItem={({ item: id, index }) => (
            <ListItem
              id={id}
              index={index}
              edited={id === editedId}
              onEdit={setEditedId}
              onDelete={onDelete}
              setScrollable={setScrollable}
            />
          )}
        />
      )}
    </KeyboardAwareScrollView>
  );
}
