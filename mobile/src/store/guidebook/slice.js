import { createSlice } from '@reduxjs/toolkit';

// - `download`: `{ destination_id, downloaded_at, local_path, version, size_bytes, pictures }`
// - `progress`: `{ loaded, total }` in bytes, for as long as a download runs
// - `tripPictures`: like a download's `pictures`, the file that is kept for each address
export const guidebookSlice = createSlice({
  name: 'guidebook',
  initialState: { download: null, progress: null, problem: null, tripPictures: {} },
  reducers: {
    downloadStarted(guidebook, { payload: total }) {
      guidebook.progress ??= { loaded: 0, total };
      guidebook.problem = null;
    },
    downloadProgressed(guidebook, { payload: progress }) {
      guidebook.progress &&= progress;
    },
    /** With no problem, it was cancelled. */
    downloadStopped(guidebook, { payload: problem = null }) {
      Object.assign(guidebook, { progress: null, problem });
    },
    downloadFinished(guidebook, { payload: download }) {
      Object.assign(guidebook, { progress: null, download });
    },
    /** With a problem, it could no longer be read. */
    downloadDeleted(guidebook, { payload: problem = null }) {
      Object.assign(guidebook, { progress: null, download: null, problem });
    },
    tripPicturesChanged(guidebook, { payload: tripPictures }) {
      guidebook.tripPictures = tripPictures;
    },
  },
});

export const {
  downloadStarted,
  downloadProgressed,
  downloadStopped,
  downloadFinished,
  downloadDeleted,
  tripPicturesChanged,
} = guidebookSlice.actions;

/** The path of the phone's own copy of a picture, if there is one. */
export function selectKeptPicture({ guidebook: { download, tripPictures } }, url) {
  const inGuidebook = download?.pictures[url];
  return inGuidebook ? `${download.local_path}/${inGuidebook}` : tripPictures[url];
}
