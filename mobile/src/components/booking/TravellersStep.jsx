import { travellerDetails } from '@solferd/rules/checkout.js';
import { addDays } from '@solferd/rules/dates.js';
import { MAX_PARTY } from '@solferd/rules/limits.js';
import { ageGroup, partyProblem } from '@solferd/rules/party.js';
import moment from 'moment';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { useDraft, useDraftForm } from '../../hooks/useDraft';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { NEW_TRAVELLER, partyResized } from '../../store/booking/slice';
import { IconButton } from '../Button';
import { Card } from '../Card';
import { DateField, FormField } from '../Field';
import { Row } from '../Layout';
import { Notice } from '../Notice';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { PartySize } from './PartySize';
import { WizardStep } from './WizardStep';

const LIKELY_AGE_IN_DAYS = 35 * 365;

function TravellerFields({ control, index, birthDate, departure, today, onRemove }) {
  const { t } = useWords();
  const title = t('booking.traveller', { number: index + 1 });
  const group = birthDate ? ageGroup(birthDate, departure.end_date) : null;
  const changesAgeGroup = group && group !== ageGroup(birthDate, departure.date);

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
        name={`travellers.${index}.name`}
        label={t('booking.name')}
        hint={t('booking.nameHint')}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete={index === 0 ? 'name' : 'off'}
      />
      <FormField
        as={DateField}
        control={control}
        name={`travellers.${index}.birth_date`}
        label={t('booking.birthDate')}
        max={today}
        opensAt={addDays(today, -LIKELY_AGE_IN_DAYS)}
      />
      {changesAgeGroup && <Notice message={t(`booking.becomes.${group}`)} />}
    </Card>
  );
}

export function TravellersStep({ departure }) {
  const dispatch = useDispatch();
  const { travellers, removedTravellers } = useDraft();
  const today = moment(useNow()).format('YYYY-MM-DD');
  const { control, handleSubmit } = useDraftForm(travellerDetails);
  const { fields, append, remove } = useFieldArray({ control, name: 'travellers' });
  const isGroup = fields.length > MAX_PARTY;
  const { isSubmitted } = useFormState({ control });
  const hasBirthDates = travellers.every(({ birth_date }) => birth_date);
  const partyErrorCode = hasBirthDates && partyProblem(travellers, departure.end_date, today);
  // A date field can't take focus, so its own error may be scrolled out of view.
  const errorCode = isSubmitted && !hasBirthDates ? 'birth_date_missing' : partyErrorCode;

  function resizeParty(size) {
    dispatch(partyResized(size));
    if (size < fields.length) remove(size);
    else append(removedTravellers?.[0] ?? NEW_TRAVELLER, { shouldFocus: false });
  }

  return (
    <WizardStep
      step="travellers"
      trip={departure}
      guard={handleSubmit}
      problem={errorCode && !isGroup ? { code: errorCode } : null}
      bar={{ disabled: isGroup || Boolean(partyErrorCode) }}>
      <PartySize size={fields.length} onChange={resizeParty} />
      {!isGroup &&
        fields.map((field, index) => (
          <TravellerFields
            key={field.id}
            {...{ control, index, departure, today }}
            birthDate={travellers[index]?.birth_date}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          />
        ))}
    </WizardStep>
  );
}
