import { useWords } from '../../hooks/useWords';
import { Choice } from '../Choice';
import { Column } from '../Layout';
import { Notice } from '../Notice';
import { Section } from '../Section';
import { Segments } from '../Segments';
import { Text } from '../Text';
import { flightWords } from './flightWords';

const KINDS = ['everyone', 'hotels', 'flights'];

/** `value` is `{ kind, id }`, where `id` picks one of the `audiences` of that kind. */
export function AudienceChoice({ audiences, value: { kind, id }, onChange }) {
  const words = useWords();
  const { t } = words;
  const options = audiences[kind] ?? [];

  return (
    <Section overline={t('notice.to')}>
      <Segments
        options={KINDS.map((value) => ({ value, label: t(`notice.kinds.${value}`) }))}
        value={kind}
        onChange={(chosen) => onChange({ kind: chosen })}
      />
      {options.length === 0 ? (
        <Notice message={t(`notice.about.${kind}`, { count: audiences.bookings })} />
      ) : (
        <Column gap="sm" role="radiogroup" aria-label={t(`notice.kinds.${kind}`)}>
          {options.map((option) => (
            <Choice
              key={option.id}
              {...(kind === 'flights' ? flightWords(option, words) : { title: option.name })}
              selected={option.id === id}
              onPress={() => onChange({ kind, id: option.id })}>
              <Text variant="label" color="navy">
                {t('notice.bookings', { count: option.bookings })}
              </Text>
            </Choice>
          ))}
        </Column>
      )}
    </Section>
  );
}
