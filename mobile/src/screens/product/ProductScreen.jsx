import { id as productId } from '@solferd/rules/fields.js';
import { partyAndDates } from '@solferd/rules/search.js';
import { createURL } from 'expo-linking';
import { useLocalSearchParams } from 'expo-router';

import { catalogueRequests } from '../../api/catalogue';
import { Button, IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';
import { Notice, ProblemNotice } from '../../components/Notice';
import { PriceBar } from '../../components/Price';
import { Departures } from '../../components/product/Departures';
import { Films } from '../../components/product/Films';
import { Presentation } from '../../components/product/Presentation';
import { Surroundings } from '../../components/product/Surroundings';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useDepartureChoice } from '../../hooks/useDepartureChoice';
import { useStartBooking } from '../../hooks/useDraft';
import { useParts } from '../../hooks/useParts';
import { useRemote } from '../../hooks/useRemote';
import { useTask } from '../../hooks/useTask';
import { useWords } from '../../hooks/useWords';
import { startOverAt } from '../../utils/navigation';

function Gone() {
  const { t } = useWords();
  return (
    <Screen title={t('product.title')}>
      <EmptyState
        icon="map-search-outline"
        title={t('product.gone')}
        message={t('product.goneAdvice')}>
        <Button label={t('product.findAnother')} onPress={() => startOverAt('/explore')} />
      </EmptyState>
    </Screen>
  );
}

function BookBar({ product, choice: { query, selected, wish } }) {
  const { t, date } = useWords();
  const startBooking = useStartBooking();
  if (query.currentData && !selected)
    return (
      <Notice tone="warning" icon="calendar-remove-outline" title={t('product.unavailable')} />
    );
  return (
    <PriceBar
      caption={selected && t('product.eachOn', { date: date(selected.date, 'short') })}
      amount={selected?.price_each}
      label={t('product.book')}
      disabled={!selected}
      onPress={() =>
        startBooking(product, { departureId: selected?.id, partySize: wish.travellers })
      }
    />
  );
}

function Product({ id, wish }) {
  const { t } = useWords();
  const { sharing } = useParts();
  const query = useRemote(catalogueRequests.product(id));
  const choice = useDepartureChoice(id, wish);
  const product = query.currentData;
  const share = useTask((title) => sharing.shareLink({ title, url: createURL(`product/${id}`) }));
  if (query.error?.code === 'not_found') return <Gone />;

  return (
    <Screen
      title={t(product ? `productTypes.${product.type}` : 'product.title')}
      offline={t('product.offline')}
      action={
        product && (
          <IconButton
            icon="share-variant-outline"
            label={t('product.share')}
            onPress={() => share.run(product.name)}
          />
        )
      }
      footer={product && <BookBar product={product} choice={choice} />}>
      <ProblemNotice problem={share.problem} />
      <Loaded query={query} skeleton={<Skeleton cards={1} lines={6} picture={260} />}>
        {() => (
          <Column gap="xxl">
            <Presentation product={product} />
            <Films product={product} />
            <Departures choice={choice} />
            <Surroundings product={product} date={choice.selected?.date} />
          </Column>
        )}
      </Loaded>
    </Screen>
  );
}

// The address may come from a link, with anything in it.
export default function ProductScreen() {
  const params = useLocalSearchParams();
  const id = productId.safeParse(params.id).data;
  const wish = partyAndDates.safeParse(params).data ?? partyAndDates.parse({});
  return id ? <Product key={id} id={id} wish={wish} /> : <Gone />;
}
