import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { FlatList, Keyboard } from 'react-native';

import { catalogueRequests } from '../../api/catalogue';
import { ResumeBooking } from '../../components/booking/ResumeBooking';
import { FeaturedPlaces } from '../../components/explore/FeaturedPlaces';
import { ResultCard } from '../../components/explore/ResultCard';
import { ResultsEnd } from '../../components/explore/ResultsEnd';
import { SearchCard } from '../../components/explore/SearchCard';
import { SearchTop } from '../../components/explore/SearchTop';
import { ShortlistShelf, ThemeShelf } from '../../components/explore/Shelves';
import { TypeChips } from '../../components/explore/TypeChips';
import { Overlap } from '../../components/NavyPanel';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useRemote } from '../../hooks/useRemote';
import { ANY_HOLIDAY, useSearch } from '../../hooks/useSearch';
import { useWords } from '../../hooks/useWords';

export default function ExploreScreen() {
  const { t } = useWords();
  const listRef = useRef(null);
  // While this is null, the screen shows featured places and themes.
  const [activeSearch, setActiveSearch] = useState(null);
  const wish = activeSearch ?? ANY_HOLIDAY;
  const { travellers, from, to } = wish;
  const { query, products, outdated, loadMore } = useSearch(wish);
  const inspiration = useRemote(catalogueRequests.inspiration());
  const hasFailed = query.isError && products.length === 0;

  function applySearch(search) {
    setActiveSearch(search);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  function resetSearch() {
    Keyboard.dismiss();
    applySearch(null);
  }

  function refetchAll() {
    query.refetch();
    inspiration.refetch();
  }

  const updateSearch = (changes) => applySearch({ ...wish, ...changes });
  const selectTopic = (kind, { id, name }) => updateSearch({ topic: { kind, id, name } });
  const openProduct = ({ id }) =>
    router.push({ pathname: `/product/${id}`, params: { travellers, from, to } });

  const header = (
    <>
      {activeSearch ? (
        <SearchTop wish={wish} onChange={updateSearch} onBack={resetSearch} />
      ) : (
        <FeaturedPlaces
          places={inspiration.data?.places}
          loading={inspiration.isLoading}
          onChoose={(place) => selectTopic('destination', place)}
        />
      )}
      <Overlap>
        <SearchCard wish={wish} onChange={updateSearch} onFocus={() => applySearch(wish)} />
        {!hasFailed && <TypeChips wish={wish} onChange={updateSearch} />}
        {!activeSearch && (
          <>
            <ResumeBooking />
            <ShortlistShelf onOpen={openProduct} />
            <ThemeShelf
              themes={inspiration.data?.themes}
              onChoose={(theme) => selectTopic('theme', theme)}
            />
            {!hasFailed && <Section title={t('explore.recommended')} />}
          </>
        )}
      </Overlap>
    </>
  );

  return (
    <Screen navy scroll={false} offline={t('explore.offline')}>
      <FlatList
        ref={listRef}
        data={products}
        renderItem={({ item }) => (
          <ResultCard product={item} outdated={outdated} onOpen={openProduct} />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={
          <ResultsEnd
            query={query}
            empty={products.length === 0}
            onRetry={refetchAll}
            onReset={resetSearch}
          />
        }
        initialNumToRender={4}
        windowSize={7}
        onEndReached={loadMore}
        onEndReachedThreshold={2}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
      />
    </Screen>
  );
}
