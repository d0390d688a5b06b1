import { useWords } from '../../hooks/useWords';
import { Card } from '../Card';
import { IconTile } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { CATEGORY_LOOKS } from './categories';

export function TipCard({ tip, children }) {
  const { t, date, facts } = useWords();
  const { icon, tone } = CATEGORY_LOOKS[tip.category];
  return (
    <Card role="article">
      <Row>
        <IconTile name={icon} tone={tone} />
        <Column grow gap="none">
          <Text variant="strong">{tip.author_label}</Text>
          <Text variant="small" color="muted">
            {facts(t(`tips.category.${tip.category}`), date(tip.created_at, 'month'))}
          </Text>
        </Column>
      </Row>
      <Text>{tip.text}</Text>
      {children}
    </Card>
  );
}
