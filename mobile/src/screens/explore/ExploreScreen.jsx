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
  const list = useRef(null);
  // Until the visitor asks for something, the screen is for dreaming.
  const [asked, setAsked] = useState(null);
  const wish = asked ?? ANY_HOLIDAY;
  const { travellers, from, to } = wish;
  const { query, products, outdated, loadMore } = useSearch(wish);
  const inspiration = useRemote(catalogueRequests.inspiration());

  function ask(next) {
    setAsked(next);
    list.current.scrollToOffset({ offset: 0, animated: false });
  }

  function startOver() {
    Keyboard.dismiss();
    ask(null);
  }

  const change = (changes) => ask({ ...wish, ...changes });
  const browse =
    (kind) =>
    ({ id, name }) =>
      change({ topic: { kind, id, name } });
  const open = ({ id }) =>
    router.push({ pathname: `/product/${id}`, params: { travellers, from, to } });

  const top = (
    <>
      {asked ? (
        <SearchTop wish={wish} onChange={change} onBack={startOver} />
      ) : (
        <FeaturedPlaces
          places={inspiration.data?.places}
          loading={inspiration.isLoading}
          onChoose={browse('destination')}
        />
      )}
      <Overlap>
        <SearchCard wish={wish} onChange={change} onFocus={() => ask(wish)} />
        {!asked && (
          <>
            <ResumeBooking />
            <ShortlistShelf onOpen={open} />
            <ThemeShelf themes={inspiration.data?.themes} onChoose={browse('theme')} />
            <Section title={t('explore.recommended')} />
          </>
        )}
        <TypeChips wish={wish} onChange={change} />
      </Overlap>
    </>
  );

  return (
    <Screen navy scroll={false} offline={t('explore.offline')}>
      <FlatList
        ref={list}
        data={products}
        renderItem={({ item }) => <ResultCard product={item} outdated={outdated} onOpen={open} />}
        ListHeaderComponent={top}
        ListFooterComponent={
          <ResultsEnd query={query} empty={products.length === 0} onStartOver={startOver} />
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
