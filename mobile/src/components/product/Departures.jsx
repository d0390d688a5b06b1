import { useWords } from '../../hooks/useWords';
import { DeparturePicker } from '../booking/DeparturePicker';
import { DatesAndParty } from '../explore/DatesAndParty';
import { Loaded } from '../Loaded';
import { Notice } from '../Notice';
import { Section } from '../Section';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';

/** `choice` is from `useDepartureChoice`. */
export function Departures({ choice: { query, wish, change, bookable, selected, pick } }) {
  const { t } = useWords();
  return (
    <Section title={t('product.departures')}>
      <DatesAndParty wish={wish} onChange={change} variant="secondary" />
      <Loaded query={query} skeleton={<Skeleton lines={1} />}>
        {(listing) =>
          selected ? (
            <>
              {/* A new wish starts the picker again, at the month of its selected departure. */}
              <DeparturePicker
                key={JSON.stringify(wish)}
                {...{ listing, bookable, selected }}
                onSelect={pick}
              />
              <Text variant="small" color="muted">
                {t('product.priceBasis', { context: listing.type })}
              </Text>
            </>
          ) : (
            <Notice
              tone="warning"
              title={t('product.noDepartures')}
              message={t('product.noDeparturesAdvice')}
            />
          )
        }
      </Loaded>
    </Section>
  );
}
