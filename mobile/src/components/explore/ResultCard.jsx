import { StyleSheet, View } from 'react-native';

import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useWords } from '../../hooks/useWords';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { Column, Divider, Row } from '../Layout';
import { Picture } from '../Picture';
import { Heart } from '../product/Heart';
import { PlaceAndRating, TypeLabel } from '../product/Labels';
import { Text } from '../Text';

export function ResultCard({ product, outdated, onOpen }) {
  const { t, money, date } = useWords();
  // A short screen gets a lower card, so that the first result's price is visible without scrolling.
  const isShortScreen = useIsShortScreen();
  return (
    <View aria-busy={outdated} style={[styles.result, outdated && styles.outdated]}>
      <Card flush role="link" onPress={() => onOpen(product)}>
        <Picture url={product.photo_url} style={{ aspectRatio: isShortScreen ? 3 : 16 / 9 }} />
        <Column gap={isShortScreen ? 'xs' : 'sm'} style={styles.details}>
          <Column gap="none">
            <Text variant="heading">{product.name}</Text>
            <PlaceAndRating
              place={product.destination_name}
              country={product.country}
              rating={product.rating}
            />
          </Column>
          <Divider />
          <Row spread wrap gap="sm">
            <Column gap="none">
              <Text variant="label">{t('common.nights', { count: product.nights })}</Text>
              <Text variant="small" color="muted">
                {date(product.date, 'shortHeading')}
              </Text>
            </Column>
            <Column gap="none" align="flex-end">
              <Text variant="small" color="muted">
                {t('booking.eachFrom')}
              </Text>
              <Text variant="section" color="navy">
                {money(product.price_from)}
              </Text>
            </Column>
          </Row>
        </Column>
        <TypeLabel type={product.type} />
      </Card>
      <Heart product={product} />
    </View>
  );
}

const styles = StyleSheet.create({
  result: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
  outdated: { opacity: 0.6 },
  details: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
