import { addListener, isAnyOf } from '@reduxjs/toolkit';
import { EVENTS } from '@solferd/rules/events.js';

import { chatRequests, OWN_THREAD } from '../../api/chat';
import { failure, UNREACHABLE } from '../../api/client';
import { LINK_LOST } from '../../api/realtime';
import { call } from '../call';
import { frameOf } from '../connection/slice';
import { forAccount, selectPocket } from '../pocket';
import { entryMarked } from '../queue/slice';
import { outdated } from '../remote';
import { threadDropped, threadReceived, threadRequested } from './slice';

const RECEIPT_WITHIN = 8000;

const delivered = frameOf(EVENTS.messageDelivered);
const refused = frameOf(EVENTS.error);
const linkLost = frameOf(LINK_LOST);

const heldId = (state, key, account) => selectPocket(state, account)?.threads[key]?.thread?.id;

export const inboxOutdated = () => outdated(chatRequests.inbox(), chatRequests.threads());

/** Takes in a frame or a receipt: the `thread` as it now is, and maybe one of its messages. */
export const takeNews =
  (key, { thread, ...message }, account) =>
  (dispatch, getState) => {
    const isSameThread = (heldId(getState(), key, account) ?? thread.id) === thread.id;
    const items = message.number ? [message] : [];
    dispatch(
      forAccount(
        account,
        isSameThread ? threadReceived({ key, thread, items }) : threadRequested({ key }),
      ),
    );
  };

export const fetchMessages = (key, after, account) => async (dispatch, getState) => {
  const expected = heldId(getState(), key, account);
  const { data } = await dispatch(call(chatRequests.messages(key, after), account));
  if (!Array.isArray(data?.items)) throw failure({ code: UNREACHABLE });
  // "Delete my data" on another phone ends a thread, and the next one counts from 1 again.
  if (expected && expected !== data.thread?.id)
    dispatch(forAccount(account, threadDropped({ key })));
  dispatch(forAccount(account, threadReceived({ key, ...data })));
};

/** Answers the receipt, or nothing if this account has no link or it gave no answer. */
const sendByLink =
  (message, account) =>
  (dispatch, _getState, { link }) => {
    if (link?.account !== account) return undefined;
    let stopListening;
    let timer;
    return new Promise((resolve, reject) => {
      timer = setTimeout(resolve, RECEIPT_WITHIN);
      stopListening = dispatch(
        addListener({
          matcher: isAnyOf(delivered, refused, linkLost),
          effect(frame) {
            if (linkLost.match(frame)) resolve();
            if (frame.payload.client_id !== message.client_id) return;
            if (delivered.match(frame)) resolve(frame.payload);
            else reject(failure(frame.payload));
          },
        }),
      );
      if (!link.send(EVENTS.messageSend, message)) resolve();
    }).finally(() => {
      clearTimeout(timer);
      stopListening();
    });
  };

export const sendMessage =
  ({ client_id, data: { key, text } }, account) =>
  async (dispatch) => {
    const mark = (sent) => dispatch(forAccount(account, entryMarked({ client_id, sent })));
    const message = { client_id, text, thread_id: key === OWN_THREAD ? undefined : key };
    mark(true);
    try {
      const receipt =
        (await dispatch(sendByLink(message, account))) ??
        (await dispatch(call(chatRequests.send(key, message), account))).data;
      dispatch(takeNews(key, receipt, account));
      if (message.thread_id) dispatch(inboxOutdated());
    } catch (error) {
      mark(false);
      throw error;
    }
  };

/** `seen_number` is that of the last message that the guide had before them. */
export const closeThread = (key, seen_number, account) => async (dispatch) => {
  try {
    await dispatch(call(chatRequests.close(key, { seen_number }), account));
  } finally {
    dispatch(forAccount(account, threadRequested({ key })));
    dispatch(inboxOutdated());
  }
};
