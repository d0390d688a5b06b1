import { createApi } from '@reduxjs/toolkit/query/react';

import { problemOf } from '../api/client';
import { call } from './call';

const baseQuery = ({ request, account }, { dispatch, signal }) =>
  dispatch(call({ ...request, signal }, account)).then(
    ({ data }) => ({ data }),
    (error) => ({ error: problemOf(error) }),
  );

const tagOf = (request) => ({ type: 'answer', id: request.url });
const providesTags = (_data, _error, { request }) => [tagOf(request)];

/**
 * Answers that need a connection and are never stored. Each is cached by its request, account and
 * language, so a slow answer can only ever land in its own place.
 */
export const remote = createApi({
  reducerPath: 'remote',
  baseQuery,
  tagTypes: ['answer'],
  refetchOnMountOrArgChange: true,
  endpoints: (build) => ({
    read: build.query({ query: (args) => args, providesTags }),
    pages: build.infiniteQuery({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.next_cursor },
      query: ({ queryArg: { request, account }, pageParam }) => ({
        account,
        request: { ...request, params: { ...request.params, cursor: pageParam || undefined } },
      }),
      providesTags,
    }),
  }),
});

export const everythingOutdated = () => remote.util.invalidateTags(['answer']);

/** Makes the screens that show these requests' addresses fetch them again. */
export const outdated = (...requests) => remote.util.invalidateTags(requests.map(tagOf));
