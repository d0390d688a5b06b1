import { travellerDetails } from '@solferd/rules/checkout.js';
import { addDays } from '@solferd/rules/dates.js';
import { MAX_PARTY } from '@solferd/rules/limits.js';
import { ageGroup, partyProblem } from '@solferd/rules/party.js';
import moment from 'moment';
import { useFieldArray } from 'react-hook-form';

import { useDraft, useDraftForm } from '../../hooks/useDraft';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { NEW_TRAVELLER } from '../../store/booking/slice';
import { IconButton } from '../Button';
import { Card } from '../Card';
import { DateField, FormField } from '../Field';
import { Row } from '../Layout';
import { Notice, ProblemNotice } from '../Notice';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { PartySize } from './PartySize';
import { WizardStep } from './WizardStep';

const LIKELY_AGE_IN_DAYS = 35 * 365;

function TravellerFields({ control, at, birthDate, departure, today, onRemove }) {
  const { t } = useWords();
  const title = t('booking.traveller', { number: at + 1 });
  const group = birthDate ? ageGroup(birthDate, departure.end_date) : null;
  const growsUp = group && group !== ageGroup(birthDate, departure.date);

  return (
    <Card role="group" aria-label={title}>
      <Row>
        <Row grow wrap gap="sm">
          <Text variant="heading">{title}</Text>
          {group && <Pill label={t(`booking.ageGroups.${group}`)} />}
        </Row>
        {onRemove && (
          <IconButton
            icon="close"
            variant="quiet"
            label={t('booking.remove', { traveller: title })}
            onPress={onRemove}
          />
        )}
      </Row>
      <FormField
        control={control}
        name={`travellers.${at}.name`}
        label={t('booking.name')}
        hint={t('booking.nameHint')}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete={at === 0 ? 'name' : 'off'}
      />
      <FormField
        as={DateField}
        control={control}
        name={`travellers.${at}.birth_date`}
        label={t('booking.birthDate')}
        max={today}
        opensAt={addDays(today, -LIKELY_AGE_IN_DAYS)}
      />
      {growsUp && <Notice message={t(`booking.becomes.${group}`)} />}
    </Card>
  );
}

export function TravellersStep({ departure }) {
  const { travellers } = useDraft();
  const today = moment(useNow()).format('YYYY-MM-DD');
  const { control, handleSubmit } = useDraftForm(travellerDetails);
  const { fields, append, remove } = useFieldArray({ control, name: 'travellers' });
  const isGroup = fields.length > MAX_PARTY;
  const code =
    travellers.every(({ birth_date }) => birth_date) &&
    partyProblem(travellers, departure.end_date, today);

  const resize = (size) =>
    size > fields.length ? append(NEW_TRAVELLER, { shouldFocus: false }) : remove(size);

  return (
    <WizardStep
      step="travellers"
      trip={departure}
      guard={handleSubmit}
      bar={{ disabled: isGroup || Boolean(code) }}>
      <PartySize size={fields.length} onChange={resize} />
      {!isGroup &&
        fields.map((field, at) => (
          <TravellerFields
            key={field.id}
            {...{ control, at, departure, today }}
            birthDate={travellers[at]?.birth_date}
            onRemove={fields.length > 1 ? () => remove(at) : undefined}
          />
        ))}
      {code && !isGroup && <ProblemNotice problem={{ code }} />}
    </WizardStep>
  );
}
