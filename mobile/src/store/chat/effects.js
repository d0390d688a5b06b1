import { isAnyOf } from '@reduxjs/toolkit';
import { EVENTS } from '@solferd/rules/events.js';

import { OWN_THREAD } from '../../api/chat';
import { problemOf } from '../../api/client';
import { selectAccount } from '../accounts/slice';
import { frameOf } from '../connection/slice';
import { forAccount, refreshRequested, selectPocket } from '../pocket';
import { EMPTY_POCKET } from '../pockets';
import { selectGap, selectMessages, threadDropped, threadFailed, threadRequested } from './slice';
import { fetchMessages, inboxOutdated, takeNews } from './thunks';

const INBOX_PACE = 300;

const isNews = isAnyOf(
  ...[
    EVENTS.messageNew,
    EVENTS.threadAnswered,
    EVENTS.threadChanged,
    EVENTS.threadClosed,
    EVENTS.threadEscalated,
  ].map(frameOf),
);

const isGuide = (state, account) => selectAccount(state, account)?.role === 'guide';
const pocketOf = (state, account) => selectPocket(state, account) ?? EMPTY_POCKET;

export function watchChat(listen) {
  // Each account's latest `threadRequested`. A guide's phone follows only that thread.
  const latestRequests = {};
  const followedBy = (state, account) =>
    isGuide(state, account) ? latestRequests[account]?.payload.key : OWN_THREAD;

  let inboxTimer;
  function renewInbox(dispatch) {
    inboxTimer ??= setTimeout(() => {
      inboxTimer = undefined;
      dispatch(inboxOutdated());
    }, INBOX_PACE);
  }

  listen({
    actionCreator: threadRequested,
    async effect(request, { dispatch, getState }) {
      const { key } = request.payload;
      const { account } = request.meta;
      latestRequests[account] = request;
      const asked = new Set();
      let after = selectMessages(pocketOf(getState(), account), key)[0]?.number;
      try {
        while (after !== null && !asked.has(after) && latestRequests[account] === request) {
          asked.add(after);
          await dispatch(fetchMessages(key, after, account));
          after = selectGap(pocketOf(getState(), account), key);
        }
      } catch (error) {
        const problem = problemOf(error);
        if (problem.code === 'not_found') dispatch(forAccount(account, threadDropped({ key })));
        if (latestRequests[account] === request)
          dispatch(forAccount(account, threadFailed({ key, problem })));
      }
    },
  });

  listen({
    actionCreator: refreshRequested,
    effect({ meta: { account } }, { dispatch, getState }) {
      const key = followedBy(getState(), account);
      if (key) dispatch(forAccount(account, threadRequested({ key })));
      if (isGuide(getState(), account)) renewInbox(dispatch);
    },
  });

  listen({
    matcher: isNews,
    effect({ payload: news, meta: { account } }, { dispatch, getState }) {
      if (isGuide(getState(), account)) renewInbox(dispatch);
      const key = followedBy(getState(), account);
      if (key !== OWN_THREAD && key !== news.thread.id) return;
      dispatch(takeNews(key, news, account));
      if (selectGap(pocketOf(getState(), account), key) !== null)
        dispatch(forAccount(account, threadRequested({ key })));
    },
  });
}
