import { SORTS, USUAL_PARTY } from '@solferd/rules/search.js';
import { useEffect, useState } from 'react';

import { catalogueRequests } from '../api/catalogue';
import { flattenPages } from '../utils/pages';
import { useRemotePages } from './useRemote';

const TYPING_PAUSE = 200;

/** A wish may also have `type`, `from`, `to`, and a `topic`: `{ kind, id, name }`. */
export const ANY_HOLIDAY = { text: '', travellers: USUAL_PARTY, sort: SORTS[0] };

function useAfterPause(text) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [text]);
  return text && settled;
}

/** Answers a function that asks for the next page, which waits for any fetch that is under way. */
function useNextPage({ currentData, isFetching, isError, fetchNextPage }) {
  const [wanted, setWanted] = useState(null);
  const cursor = currentData?.pages.at(-1).next_cursor;
  const due = Boolean(cursor) && cursor === wanted && !isFetching && !isError;
  useEffect(() => {
    if (due) fetchNextPage();
  }, [due, fetchNextPage]);
  return () => setWanted(cursor);
}

/** The `products` found so far. While a new wish loads, the last one's stay, marked `outdated`. */
export function useSearch({ text, topic, ...filters }) {
  const q = useAfterPause(text.trim());
  const query = useRemotePages(
    catalogueRequests.search({ q, ...filters, ...(topic && { [topic.kind]: topic.id }) }),
  );
  const products = flattenPages(query.isError ? query.currentData : query.data);
  return { query, products, outdated: !query.currentData, loadMore: useNextPage(query) };
}
