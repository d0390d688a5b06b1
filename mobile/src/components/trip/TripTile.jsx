import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing, tones } from '../../theme';
import { Card } from '../Card';
import { Icon, IconTile } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

/** A card in My Trip's grid, which has one column at large font scales and otherwise two. */
export function TileCard(props) {
  const { fontScale } = useWindowDimensions();
  const isFullWidth = fontScale > MAX_TWO_COLUMN_FONT_SCALE;
  return <Card gap="sm" style={[styles.tile, isFullWidth && styles.fullWidth]} {...props} />;
}

/** One of My Trip's cards, showing its live `fact`. A `flag` tone makes the fact stand out. */
export function TripTile({ icon, tone, title, fact, flag, href }) {
  return (
    <TileCard onPress={() => router.navigate(href)}>
      <Row spread>
        <IconTile name={icon} tone={flag ?? tone} />
        <Icon name="chevron-right" color="outline" />
      </Row>
      <Column gap="none">
        <Text variant="strong">{title}</Text>
        <Text variant={flag ? 'label' : 'small'} color={flag ? tones[flag].ink : 'muted'}>
          {fact}
        </Text>
      </Column>
    </TileCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', padding: spacing.lg },
  fullWidth: { flexBasis: '100%' },
});
