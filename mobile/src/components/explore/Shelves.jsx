import { LinearGradient } from 'expo-linear-gradient';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useWords } from '../../hooks/useWords';
import { selectShortlist } from '../../store/shortlist/slice';
import { navyFade, radii, spacing } from '../../theme';
import { Column } from '../Layout';
import { Picture } from '../Picture';
import { Heart } from '../product/Heart';
import { Section } from '../Section';
import { Tap } from '../Tap';
import { Text } from '../Text';

/** A row that scrolls sideways, left out while it has no `items`. They widen with the text. */
function Shelf({ items = [], width, children, ...heading }) {
  const { fontScale } = useWindowDimensions();
  const size = { width: width * Math.min(fontScale, 1.6) };
  if (items.length === 0) return null;
  return (
    <Section {...heading}>
      <FlatList
        horizontal
        data={items}
        renderItem={({ item }) => <View style={size}>{children(item)}</View>}
        showsHorizontalScrollIndicator={false}
        style={styles.shelf}
        contentContainerStyle={styles.items}
      />
    </Section>
  );
}

export function ThemeShelf({ themes, onChoose }) {
  const { t } = useWords();
  return (
    <Shelf title={t('explore.themes')} items={themes} width={148}>
      {(theme) => (
        <Tap onPress={() => onChoose(theme)}>
          <Picture url={theme.photo_url} style={styles.theme}>
            <LinearGradient colors={navyFade} locations={[0, 0.55, 1]} style={styles.themeName}>
              <Text variant="strong" color="onNavy">
                {theme.name}
              </Text>
            </LinearGradient>
          </Picture>
        </Tap>
      )}
    </Shelf>
  );
}

export function ShortlistShelf({ onOpen }) {
  const { t } = useWords();
  return (
    <Shelf title={t('shortlist.title')} items={useSelector(selectShortlist)} width={200}>
      {(product) => (
        <>
          <Tap onPress={() => onOpen(product)} style={styles.saved}>
            <Picture url={product.photo_url} style={styles.savedPicture} />
            <Column gap="none">
              <Text variant="strong" numberOfLines={2}>
                {product.name}
              </Text>
              <Text variant="small" color="muted">
                {product.destination_name}
              </Text>
            </Column>
          </Tap>
          <Heart product={product} />
        </>
      )}
    </Shelf>
  );
}

const styles = StyleSheet.create({
  shelf: { marginHorizontal: -spacing.lg },
  items: { gap: spacing.md, paddingHorizontal: spacing.lg },
  theme: { justifyContent: 'flex-end', aspectRatio: 1, borderRadius: radii.lg },
  themeName: { padding: spacing.md, paddingTop: spacing.xxxl },
  saved: { gap: spacing.sm },
  savedPicture: { aspectRatio: 3 / 2, borderRadius: radii.lg },
});
