import { useEffect } from 'react';

import { announceLiveRegion } from '../utils/screenReader';

/** Announces `text` whenever it changes to a non-empty value. Pair it with `aria-live`. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) announceLiveRegion(text);
  }, [text]);
}
