import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_PARTY } from '@solferd/rules/limits.js';
import { departureDays, SORTS } from '@solferd/rules/search.js';
import moment from 'moment';
import { useForm, useWatch } from 'react-hook-form';

import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { Button } from '../Button';
import { Choice } from '../Choice';
import { DateField, FormField } from '../Field';
import { Column } from '../Layout';
import { Sheet } from '../Sheet';
import { StepperRow } from '../StepperRow';
import { Text } from '../Text';

export function DatesSheet({ wish, onChange, onClose }) {
  const { t } = useWords();
  const tomorrow = moment(useNow()).add(1, 'day').format('YYYY-MM-DD');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(departureDays),
    defaultValues: { from: wish.from ?? '', to: wish.to ?? '' },
  });
  const earliest = useWatch({ control, name: 'from' });

  function choose({ from, to }) {
    onChange({ from, to });
    onClose();
  }

  return (
    <Sheet title={t('explore.when')} onClose={onClose}>
      <FormField
        control={control}
        name="from"
        as={DateField}
        label={t('explore.earliest')}
        min={tomorrow}
      />
      <FormField
        control={control}
        name="to"
        as={DateField}
        label={t('explore.latest')}
        min={earliest || tomorrow}
      />
      <Button label={t('common.done')} onPress={handleSubmit(choose)} />
      <Button variant="secondary" label={t('explore.anyTime')} onPress={() => choose({})} />
    </Sheet>
  );
}

export function PartySheet({ wish, onChange, onClose }) {
  const { t } = useWords();
  return (
    <Sheet title={t('explore.who')} onClose={onClose}>
      <StepperRow
        label={t('common.travellers')}
        value={wish.travellers}
        min={1}
        max={MAX_PARTY}
        onChange={(travellers) => onChange({ travellers })}
      />
      <Text variant="small" color="muted">
        {t('explore.partyHint', { max: MAX_PARTY })}
      </Text>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

export function SortSheet({ wish, onChange, onClose }) {
  const { t } = useWords();

  function choose(sort) {
    onChange({ sort });
    onClose();
  }

  return (
    <Sheet title={t('explore.sort')} onClose={onClose}>
      <Column gap="sm" role="radiogroup" aria-label={t('explore.sort')}>
        {SORTS.map((sort) => (
          <Choice
            key={sort}
            title={t(`explore.sorts.${sort}`)}
            selected={sort === wish.sort}
            onPress={() => choose(sort)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
