import { useParts } from './useParts';

/** Where to load a picture or film from. The server's own are named by their path alone. */
export function useMediaUrl(url) {
  const { apiUrl } = useParts();
  return url?.startsWith('/') ? apiUrl + url : url;
}
