import { createSerialQueue } from '../../utils/serialQueue';
import { forAccount } from '../pocket';
import { downloadDeleted, tripPicturesChanged } from './slice';

/** Serial, so that cleanup never deletes a file that is written but not yet in the store. */
export const enqueueFileTask = createSerialQueue();

const namesIn = ({ guidebook }) => [
  guidebook.download?.local_path,
  ...Object.values(guidebook.tripPictures),
];

/** Removes whatever no pocket names: old copies, failed downloads, a signed-out booking's files. */
export const removeUnnamedFiles =
  () =>
  (_dispatch, getState, { files, persistence }) =>
    enqueueFileTask(async () => {
      await persistence.flush();
      const named = Object.values(getState().pockets).flatMap(namesIn);
      const unnamed = (await files.list()).filter((name) => !named.includes(name));
      // One that won't go now is tried again at the next start.
      await Promise.allSettled(unnamed.map((name) => files.remove(name)));
    });

/** A phone that is restored from a backup can have the names without the files. */
export const forgetMissingFiles =
  () =>
  (dispatch, getState, { files }) =>
    enqueueFileTask(async () => {
      const found = await files.list();
      for (const [account, { guidebook }] of Object.entries(getState().pockets)) {
        const { download, tripPictures } = guidebook;
        if (download && !found.includes(download.local_path))
          dispatch(forAccount(account, downloadDeleted()));
        if (Object.values(tripPictures).some((name) => !found.includes(name)))
          dispatch(forAccount(account, tripPicturesChanged({})));
      }
    });
