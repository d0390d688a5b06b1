import { StyleSheet } from 'react-native';

import { useWords } from '../../hooks/useWords';
import { spacing } from '../../theme';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Pill } from '../Pill';
import { Text } from '../Text';

const TYPE_ICONS = {
  package: 'beach',
  hotel: 'bed-outline',
  flight: 'airplane',
  cruise: 'ferry',
};

/** It stands in the top corner of a picture. */
export function TypeLabel({ type }) {
  const { t } = useWords();
  return (
    <Pill
      tone="plain"
      icon={TYPE_ICONS[type]}
      label={t(`productTypes.${type}`)}
      style={styles.corner}
    />
  );
}

export function PlaceAndRating({ place, country, rating }) {
  const { t } = useWords();
  const [whole, tenths] = rating.toFixed(1).split('.');
  const stars = t('product.stars', { whole, tenths });
  return (
    <Row gap="xs">
      <Icon name="map-marker-outline" size={16} color="muted" />
      <Text grow variant="small" color="muted">
        {place === country ? place : `${place}, ${country}`}
      </Text>
      {rating > 0 && (
        <Row accessible role="img" aria-label={t('product.rated', { stars })} gap="xs">
          <Icon name="star" size={18} color="orange" />
          <Text variant="strong">{stars}</Text>
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: spacing.md, left: spacing.md },
});
