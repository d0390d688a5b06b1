import { shallowEqual } from 'react-redux';

import { usePocket } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { selectList, tally } from '../../store/lists/slice';
import { Column, Row } from '../Layout';
import { Meter } from '../Meter';
import { Text } from '../Text';

export function ListProgress({ list }) {
  const { t } = useWords();
  const { done, total } = usePocket((pocket) => tally(selectList(pocket, list)), shallowEqual);
  if (total === 0) return null;

  const progress = t(`lists.progress.${list}`, { done, total });
  const finished = done === total;
  return (
    <Column gap="sm">
      <Row spread wrap gap="xs">
        <Text variant="heading">{progress}</Text>
        <Text variant="label" color={finished ? 'good' : 'muted'}>
          {finished ? t('lists.ready') : t('lists.left', { left: total - done })}
        </Text>
      </Row>
      <Meter label={progress} value={done} max={total} />
    </Column>
  );
}
