import { isFilm } from '@solferd/rules/search.js';

/** Returns the product's image URLs, or its destination's image if it has none. */
export function getPictureUrls({ media_urls, destination }) {
  const urls = media_urls.filter((url) => !isFilm(url));
  return urls.length > 0 ? urls : [destination.photo_url];
}
