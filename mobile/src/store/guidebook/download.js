import { MAX_GUIDEBOOK_BYTES } from '@solferd/rules/guidebook.js';
import { randomUUID } from 'expo-crypto';

import { failure } from '../../api/client';
import { guidebookRequests } from '../../api/guidebook';
import { call } from '../call';
import { forAccount } from '../pocket';
import { enqueueFileTask } from './keptFiles';
import { downloadFinished, downloadProgressed } from './slice';
import { openZip, REFUSED } from './unzip';

export const STORAGE_FULL = 'storage_full';

const storageFull = (needed_bytes) => failure({ code: STORAGE_FULL, needed_bytes });

/** Unpacks beside the old copy, and only then makes the new one the guidebook. */
const unpack =
  (bytes, account, signal) =>
  async (dispatch, _getState, { files }) => {
    const { manifest, entries } = await openZip(bytes);
    const { destination_id, version, pictures } = manifest;
    const local_path = `guidebook-${randomUUID()}`;

    await enqueueFileTask(async () => {
      for (const entry of entries) {
        // Phones word a full disk in many ways, and little else stops a write in our own folder.
        await files
          .write(`${local_path}/${entry.name}`, await entry.async('uint8array'))
          .catch(() => {
            throw storageFull(bytes.length);
          });
        if (signal.aborted) return;
      }
      const downloaded_at = new Date().toISOString();
      const size_bytes = bytes.length;
      const download = { destination_id, downloaded_at, local_path, version, size_bytes, pictures };
      dispatch(forAccount(account, downloadFinished(download)));
    });
  };

/** One try at fetching and storing the guidebook. */
export const downloadGuidebook =
  (account, signal) =>
  async (dispatch, _getState, { files }) => {
    const ask = async (request) => (await dispatch(call({ ...request, signal }, account))).data;

    const { size_bytes: total } = await ask(guidebookRequests.edition());
    if (total > MAX_GUIDEBOOK_BYTES) throw failure(REFUSED);
    if ((await files.freeBytes()) < total) throw storageFull(total);

    const onDownloadProgress = ({ loaded }) =>
      signal.aborted || dispatch(forAccount(account, downloadProgressed({ loaded, total })));
    onDownloadProgress({ loaded: 0 });
    const zip = await ask({ ...guidebookRequests.zip(total), onDownloadProgress });
    await dispatch(unpack(new Uint8Array(zip), account, signal));
  };
