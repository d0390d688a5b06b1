import { StyleSheet } from 'react-native';

import { useWords } from '../../hooks/useWords';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { getInitials } from './initials';
import { SeatShape } from './SeatShape';

export function Legend({ layout, sitters }) {
  const { t, money } = useWords();
  const owner = sitters.find((sitter) => sitter.bought);
  const entries = [
    { look: 'standard', mark: layout.letters[0], price: money(layout.standard_price) },
    layout.legroom_rows.length > 0 && { look: 'extra_legroom', price: money(layout.legroom_price) },
    { look: 'taken' },
    { look: 'picked', mark: getInitials(sitters[0].name) },
    owner && { look: 'bought', mark: getInitials(owner.name) },
  ];

  return (
    <Row wrap role="group" aria-label={t('seats.legend')} gap="sm" align="flex-start">
      {entries.filter(Boolean).map(({ look, mark, price }) => (
        <Column key={look} gap="xs" align="center" style={styles.entry}>
          <SeatShape look={look} mark={mark} size={30} />
          <Text variant="caption" color="muted" align="center">
            {t(`seats.looks.${look}`)}
            {price && <Text variant="caption">{`\n${price}`}</Text>}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  entry: { flexGrow: 1 },
});
