import { isAnyOf } from '@reduxjs/toolkit';

import { isFinal, problemOf } from '../../api/client';
import { guidebookRequests } from '../../api/guidebook';
import { accountRemoved } from '../accounts/slice';
import { restored } from '../persistence';
import { copiesDropped, forAccount, selectPocket } from '../pocket';
import { outdated } from '../remote';
import { tripProblemChanged, tripReceived } from '../trip/slice';
import { downloadGuidebook, STORAGE_FULL } from './download';
import { forgetMissingFiles, removeUnnamedFiles } from './keptFiles';
import {
  downloadDeleted,
  downloadFinished,
  downloadStarted,
  downloadStopped,
  tripPicturesChanged,
} from './slice';
import { keepTripPictures } from './tripPictures';
import { REFUSED } from './unzip';

const PAUSES_BEFORE_TRIES = [0, 1000, 3000];

const isHopeless = (problem) =>
  isFinal(problem) || [STORAGE_FULL, REFUSED.code].includes(problem.code);

const isDownloading = (state, account) => Boolean(selectPocket(state, account)?.guidebook.progress);

async function tryAFewTimes(account, dispatch, { signal, delay, pause }) {
  let problem;
  for (const wait of PAUSES_BEFORE_TRIES) {
    await delay(wait);
    problem = await pause(dispatch(downloadGuidebook(account, signal)).catch(problemOf));
    if (!problem) return;
    if (isHopeless(problem)) break;
  }
  dispatch(forAccount(account, downloadStopped(problem)));
}

async function runDownload({ meta: { account } }, { dispatch, getOriginalState, fork, condition }) {
  if (isDownloading(getOriginalState(), account)) return;
  const download = fork((task) => tryAFewTimes(account, dispatch, task));
  // Whatever ends the progress, be it Cancel or signing out, ends the download too.
  await condition((_action, state) => !isDownloading(state, account));
  download.cancel();
}

function tidyAtStart(_action, { dispatch, getState }) {
  for (const { id } of getState().accounts.all) dispatch(forAccount(id, downloadStopped()));
  return Promise.all([dispatch(forgetMissingFiles()), dispatch(removeUnnamedFiles())]);
}

export function watchGuidebook(listen) {
  listen({ actionCreator: restored, effect: tidyAtStart });
  listen({ actionCreator: downloadStarted, effect: runDownload });
  listen({
    // The download may be newer than the edition that the screen asked about.
    actionCreator: downloadFinished,
    effect: (_action, { dispatch }) => dispatch(outdated(guidebookRequests.edition())),
  });
  listen({
    matcher: isAnyOf(
      downloadStopped,
      downloadFinished,
      downloadDeleted,
      tripPicturesChanged,
      accountRemoved,
      copiesDropped,
    ),
    effect: (_action, { dispatch }) => dispatch(removeUnnamedFiles()),
  });
  listen({
    predicate: (action) =>
      tripReceived.match(action) || (tripProblemChanged.match(action) && !action.payload),
    effect: ({ meta }, { dispatch }) => dispatch(keepTripPictures(meta.account)),
  });
}
