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
import { AlcoholRequest } from './AlcoholRequest';
import { GoodsCard } from './GoodsCard';
import { GoodsSkeleton } from './GoodsSkeleton';
import { QuotaMeter } from './QuotaMeter';

const MIN_TWO_COLUMN_WIDTH = 360;

// Alcohol is listed only in its own category, never in 'all'.
const isInCategory = (category, product) =>
  drinkOf(product) ? category === 'alcohol' : [product.category, 'all'].includes(category);

const compareCategories = (a, b) => CATEGORIES.indexOf(a.category) - CATEGORIES.indexOf(b.category);

/** The catalogue by category, under `children`. */
export function GoodsList({ cart, children }) {
  const { t } = useWords();
  const dispatch = usePocketDispatch();
  const { width, fontScale } = useWindowDimensions();
  const [category, setCategory] = useState('all');
  const { catalogue, products, askerId, canOrder, setQuantity } = cart;
  const hasTwoColumns = width / fontScale >= MIN_TWO_COLUMN_WIDTH;
  const availableCategories = CATEGORIES.filter((name) =>
    catalogue.data?.items.some((item) => isInCategory(name, item)),
  );

  const header = (
    <Column gap="lg">
      {children}
      {catalogue.data && (
        <Chips
          label={t('taxFree.category')}
          options={['all', ...availableCategories, 'alcohol'].map((value) => ({
            value,
            label: t(`taxFree.categories.${value}`),
          }))}
          value={category}
          onChange={setCategory}
        />
      )}
      {category === 'alcohol' && askerId && (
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

  const renderEmptyState = () =>
    category === 'alcohol' && !askerId ? (
      <AlcoholRequest disabled={!canOrder} />
    ) : (
      <EmptyState icon="shopping-outline" title={t('taxFree.none')} message={t('taxFree.later')} />
    );

  return (
    <FlatList
      key={hasTwoColumns}
      data={products.filter((product) => isInCategory(category, product)).sort(compareCategories)}
      numColumns={hasTwoColumns ? 2 : 1}
      columnWrapperStyle={hasTwoColumns ? styles.row : undefined}
      contentContainerStyle={screenContent}
      initialNumToRender={6}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Loaded query={catalogue} skeleton={<GoodsSkeleton vertical={hasTwoColumns} />}>
          {renderEmptyState}
        </Loaded>
      }
      renderItem={({ item }) => (
        <GoodsCard
          product={item}
          vertical={hasTwoColumns}
          disabled={!canOrder}
          onChange={setQuantity}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
});
