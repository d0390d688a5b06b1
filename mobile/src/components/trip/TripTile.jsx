import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing, tones } from '../../theme';
import { Card } from '../Card';
import { Icon, IconTile } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

const LARGE_TEXT = 1.3;

/** One of My Trip's cards, showing its live `fact`. A `flag` tone makes the fact stand out. */
export function TripTile({ icon, tone, title, fact, flag, href }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      gap="sm"
      onPress={() => router.navigate(href)}
      style={[styles.tile, fontScale > LARGE_TEXT && styles.alone]}>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', padding: spacing.lg },
  alone: { flexBasis: '100%' },
});
