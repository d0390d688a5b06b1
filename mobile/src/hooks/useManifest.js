import { guidebookManifest, MANIFEST } from '@solferd/rules/guidebook.js';
import { useEffect, useState } from 'react';

import { downloadDeleted } from '../store/guidebook/slice';
import { DAMAGED } from '../store/guidebook/unzip';
import { useParts } from './useParts';
import { usePocketDispatch } from './usePocket';

/** The words of the guidebook in this folder, once read. A copy that can't be read is deleted. */
export function useManifest(folder) {
  const { files } = useParts();
  const dispatch = usePocketDispatch();
  const [manifest, setManifest] = useState(null);
  const [unreadable, setUnreadable] = useState(false);

  useEffect(() => {
    let wanted = true;
    files
      .readText(`${folder}/${MANIFEST}`)
      .then((text) => wanted && setManifest(guidebookManifest.parse(JSON.parse(text))))
      .catch(() => wanted && setUnreadable(true));
    return () => {
      wanted = false;
    };
  }, [files, folder]);

  useEffect(() => {
    if (unreadable) dispatch(downloadDeleted(DAMAGED));
  }, [unreadable, dispatch]);

  return manifest;
}
