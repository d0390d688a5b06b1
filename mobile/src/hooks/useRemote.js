import { skipToken } from '@reduxjs/toolkit/query/react';
import { useSelector } from 'react-redux';

import { remote } from '../store/remote';
import { selectLanguage } from '../store/settings/slice';

const { useReadQuery, usePagesInfiniteQuery } = remote;

function useCacheKey(request) {
  const account = useSelector((state) => state.accounts.activeId);
  const language = useSelector(selectLanguage);
  return request ? { request, account, language } : skipToken;
}

/** RTK Query's result for a request from `api/`. With no request, nothing is asked. */
export const useRemote = (request, options) => useReadQuery(useCacheKey(request), options);

/** The same for an answer that comes in pages of `{ items, next_cursor }`. */
export const useRemotePages = (request, options) =>
  usePagesInfiniteQuery(useCacheKey(request), options);
