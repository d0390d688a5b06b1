// Every action here names its thread by `key` (see api/chat.js).
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { MESSAGES_PER_PAGE, nextGap } from '@solferd/rules/messages.js';

// `seen` is the number of the last message that was read on this phone.
const UNOPENED = { thread: null, loaded: false, problem: null, seen: 0, draft: '' };

const changing =
  (change) =>
  (conversations, { payload }) => {
    const before = conversations[payload.key] ?? UNOPENED;
    conversations[payload.key] = { ...before, ...change(payload, before) };
  };

export const threadsSlice = createSlice({
  name: 'threads',
  initialState: {},
  reducers: {
    threadRequested: changing(() => ({ problem: null })),
    threadReceived: changing(({ thread }, before) => ({
      loaded: true,
      thread: thread?.revision > (before.thread?.revision ?? 0) ? thread : before.thread,
      // On a new phone, what came before the traveller's own last message counts as read.
      seen: before.thread ? before.seen : (thread?.asked_number ?? 0),
    })),
    threadFailed: changing(({ problem }) => ({ problem })),
    threadDropped: changing((_payload, { draft }) => ({ ...UNOPENED, draft })),
    threadRead: changing(({ seen }) => ({ seen })),
    messageDrafted: changing(({ draft }) => ({ draft })),
  },
});

export const {
  threadRequested,
  threadReceived,
  threadFailed,
  threadDropped,
  threadRead,
  messageDrafted,
} = threadsSlice.actions;

const pageKeysOf = (pages, key) => Object.keys(pages).filter((page) => page.startsWith(`${key}/`));

// In pages, so that a new message rewrites only a small entry of the phone's storage.
export const messagePagesSlice = createSlice({
  name: 'messagePages',
  initialState: {},
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(threadReceived, (pages, { payload: { key, items = [] } }) => {
        for (const message of items) {
          const page = (pages[`${key}/${Math.ceil(message.number / MESSAGES_PER_PAGE)}`] ??= []);
          if (!page.some(({ number }) => number === message.number)) page.push(message);
        }
      })
      .addCase(threadDropped, (pages, { payload: { key } }) => {
        for (const page of pageKeysOf(pages, key)) delete pages[page];
      }),
});

export const selectConversation = (pocket, key) => pocket.threads[key] ?? UNOPENED;

/** `pocket.threads` reduced to the unsent drafts. */
export const selectDraftThreads = createSelector(
  (pocket) => pocket.threads,
  (threads) =>
    Object.fromEntries(
      Object.entries(threads)
        .filter(([, { draft }]) => draft !== '')
        .map(([key, { draft }]) => [key, { ...UNOPENED, draft }]),
    ),
);

/** Newest first. */
export const selectMessages = createSelector(
  [(pocket) => pocket.messagePages, (_pocket, key) => key],
  (pages, key) =>
    pageKeysOf(pages, key)
      .flatMap((page) => pages[page])
      .sort((a, b) => b.number - a.number),
);

/** The thread's entries in the queue, newest first, but for any whose receipt alone was lost. */
export const selectUnsent = createSelector(
  [(pocket) => pocket.queue, selectMessages, (_pocket, key) => key],
  (queue, messages, key) =>
    queue
      .filter(({ kind, data }) => kind === 'message' && data.key === key)
      .filter((entry) => !messages.some(({ client_id }) => client_id === entry.client_id))
      .reverse(),
);

export const selectGap = (pocket, key) =>
  nextGap(selectMessages(pocket, key), selectConversation(pocket, key).thread?.last_number ?? 0);

export const selectUnread = createSelector(
  [selectMessages, (pocket, key) => selectConversation(pocket, key).seen],
  (messages, seen) =>
    messages.filter(({ number, sender_role }) => number > seen && sender_role === 'guide').length,
);
