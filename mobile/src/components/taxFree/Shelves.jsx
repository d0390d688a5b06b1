import { CATEGORIES, drinkOf } from '@solferd/rules/taxFree.js';
import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { usePocketDispatch } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { askerChanged } from '../../store/taxFree/slice';
import { Button } from '../Button';
import { Chips } from '../Chip';
import { EmptyState } from '../EmptyState';
import { Column } from '../Layout';
import { Loaded } from '../Loaded';
import { screenContent } from '../Screen';
import { Skeleton } from '../Skeleton';
import { AlcoholRequest } from './AlcoholRequest';
import { GoodsCard } from './GoodsCard';
import { QuotaMeter } from './QuotaMeter';

const ROOM_FOR_TWO = 360;

// Alcohol has a shelf of its own, and is on no other.
const isOn = (shelf, product) =>
  drinkOf(product) ? shelf === 'alcohol' : [product.category, 'all'].includes(shelf);

const byCategory = (a, b) => CATEGORIES.indexOf(a.category) - CATEGORIES.indexOf(b.category);

/** The catalogue by category, under `children`. */
export function Shelves({ cart, children }) {
  const { t } = useWords();
  const dispatch = usePocketDispatch();
  const { width, fontScale } = useWindowDimensions();
  const [shelf, setShelf] = useState('all');
  const { catalogue, products, askerId, canOrder, setQuantity } = cart;
  const twoAcross = width / fontScale >= ROOM_FOR_TWO;
  const stocked = CATEGORIES.filter((name) =>
    catalogue.data?.items.some((item) => isOn(name, item)),
  );

  const header = (
    <Column gap="lg">
      {children}
      {catalogue.data && (
        <Chips
          label={t('taxFree.category')}
          options={['all', ...stocked, 'alcohol'].map((value) => ({
            value,
            label: t(`taxFree.categories.${value}`),
          }))}
          value={shelf}
          onChange={setShelf}
        />
      )}
      {shelf === 'alcohol' && askerId && (
        <>
          <QuotaMeter cart={cart} />
          <Button
            compact
            variant="secondary"
            icon="eye-off-outline"
            label={t(cart.lines.some(drinkOf) ? 'taxFree.hideAndRemove' : 'taxFree.hide')}
            onPress={() => dispatch(askerChanged())}
          />
        </>
      )}
    </Column>
  );

  const nothing = () =>
    shelf === 'alcohol' && !askerId ? (
      <AlcoholRequest disabled={!canOrder} />
    ) : (
      <EmptyState icon="shopping-outline" title={t('taxFree.none')} message={t('taxFree.later')} />
    );

  return (
    <FlatList
      key={twoAcross}
      data={products.filter((product) => isOn(shelf, product)).sort(byCategory)}
      numColumns={twoAcross ? 2 : 1}
      columnWrapperStyle={twoAcross ? styles.pair : undefined}
      contentContainerStyle={screenContent}
      initialNumToRender={6}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Loaded query={catalogue} skeleton={<Skeleton picture={120} />}>
          {nothing}
        </Loaded>
      }
      renderItem={({ item }) => (
        <GoodsCard product={item} upright={twoAcross} disabled={!canOrder} onChange={setQuantity} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  pair: { justifyContent: 'space-between' },
});
