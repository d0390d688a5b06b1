import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useWords } from '../../hooks/useWords';
import { heartPressed, selectIsShortlisted } from '../../store/shortlist/slice';
import { spacing } from '../../theme';
import { haptics } from '../../utils/haptics';
import { IconButton } from '../Button';

/** Puts a product on the shortlist or takes it off. It stands in the top corner of a picture. */
export function Heart({ product }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const saved = useSelector((state) => selectIsShortlisted(state, product.id));

  function toggle() {
    haptics.pick();
    dispatch(heartPressed(product));
  }

  return (
    <IconButton
      icon={saved ? 'heart' : 'heart-outline'}
      color={saved ? 'bad' : 'navy'}
      label={t(saved ? 'shortlist.remove' : 'shortlist.add', { name: product.name })}
      onPress={toggle}
      style={styles.corner}
    />
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: spacing.md, right: spacing.md },
});
