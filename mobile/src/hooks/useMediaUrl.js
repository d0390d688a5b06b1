import { selectKeptPicture } from '../store/guidebook/slice';
import { useParts } from './useParts';
import { usePocket } from './usePocket';

/**
 * Where to load a picture or film from: the phone's own copy, if it keeps one. The server's are
 * named by their path alone.
 */
export function useMediaUrl(url) {
  const { apiUrl, files } = useParts();
  const kept = usePocket((pocket) => selectKeptPicture(pocket, url));
  if (kept) return files.uriOf(kept);
  return url?.startsWith('/') ? apiUrl + url : url;
}
