import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useWords } from '../../hooks/useWords';
import { colors, navyFade, radii, sizes, spacing } from '../../theme';
import { Button } from '../Button';
import { Column, Row } from '../Layout';
import { NavyPanel } from '../NavyPanel';
import { Slides } from '../Slides';
import { Text } from '../Text';
import { Wordmark } from '../Wordmark';

// On a short phone, this leaves room for the search card.
const SHARE_OF_SCREEN = 0.38;
const CAPTION_OVERLAP = 64;

/** Explore's header. It keeps its height while `loading`, and shows a greeting if `places` is empty. */
export function FeaturedPlaces({ places = [], loading, onChoose }) {
  const { t } = useWords();
  const [index, setIndex] = useState(0);
  const height = Math.round(useWindowDimensions().height * SHARE_OF_SCREEN);
  const place = places[index] ?? places[0];
  const reservesImageSpace = Boolean(place) || loading;
  const captionTop = reservesImageSpace ? height - CAPTION_OVERLAP : sizes.touch + spacing.xxxl;

  return (
    <NavyPanel style={{ paddingTop: captionTop }}>
      {place && (
        <Slides
          urls={places.map(({ photo_url }) => photo_url)}
          index={index}
          onChange={setIndex}
          style={[styles.slides, { height }]}
          arrowsStyle={styles.arrows}>
          <LinearGradient colors={navyFade} locations={[0, 0.58, 1]} style={styles.fade} />
        </Slides>
      )}
      <View style={styles.brand}>
        <Wordmark />
      </View>
      <Column gap="xs" aria-live="polite" style={styles.caption}>
        <Text variant="title" color="onNavy" role="heading" aria-level={1}>
          {place?.name ?? t('explore.greeting')}
        </Text>
        <Row wrap align="flex-start" style={reservesImageSpace && styles.actionRow}>
          <Text variant="small" color="mutedOnNavy" style={styles.tagline}>
            {place ? (place.tagline ?? place.country) : t('explore.promise')}
          </Text>
          {place && (
            <Button compact label={t('explore.seeTrips')} onPress={() => onChoose(place)} />
          )}
        </Row>
      </Column>
    </NavyPanel>
  );
}

const styles = StyleSheet.create({
  slides: { position: 'absolute', top: 0, right: 0, left: 0 },
  fade: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: 2 * CAPTION_OVERLAP,
    pointerEvents: 'none',
  },
  arrows: { top: spacing.lg, right: spacing.lg },
  brand: {
    position: 'absolute',
    top: spacing.lg,
    left: spacing.lg,
    justifyContent: 'center',
    minHeight: sizes.touch,
    paddingRight: spacing.lg,
    paddingLeft: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.navy,
  },
  caption: { pointerEvents: 'box-none' },
  actionRow: { minHeight: sizes.touch },
  tagline: { flexGrow: 1, flexBasis: 130 },
});
