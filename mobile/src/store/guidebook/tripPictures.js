import { pictureFormat } from '@solferd/rules/pictures.js';
import { randomUUID } from 'expo-crypto';

import { guidebookRequests } from '../../api/guidebook';
import { call } from '../call';
import { forAccount, selectPocket } from '../pocket';
import { EMPTY_POCKET } from '../pockets';
import { enqueueFileTask } from './keptFiles';
import { tripPicturesChanged } from './slice';

/** The pictures that a pocket's trip shows: those that are `kept`, and those still `missing`. */
function picturesOf({ trip: { data }, guidebook: { tripPictures } } = EMPTY_POCKET) {
  const wanted = new Set([data?.destination.photo_url, data?.hotel?.photo_url]);
  return {
    kept: Object.fromEntries(Object.entries(tripPictures).filter(([url]) => wanted.has(url))),
    missing: [...wanted].filter((url) => url && !tripPictures[url]),
  };
}

/** Keeps the destination's and the hotel's picture. One that fails is tried at the next refresh. */
export const keepTripPictures =
  (account) =>
  (dispatch, getState, { files }) => {
    const current = () => picturesOf(selectPocket(getState(), account));

    async function keep(url) {
      // Asked as a visitor, since the address may be another host's.
      const bytes = new Uint8Array((await dispatch(call(guidebookRequests.picture(url)))).data);
      const format = pictureFormat(bytes);
      await enqueueFileTask(async () => {
        if (!format || !current().missing.includes(url)) return;
        const name = `picture-${randomUUID()}.${format}`;
        await files.write(name, bytes);
        dispatch(forAccount(account, tripPicturesChanged({ ...current().kept, [url]: name })));
      });
    }

    return Promise.allSettled(current().missing.map(keep));
  };
