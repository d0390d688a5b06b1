import { isFilm } from '@solferd/rules/search.js';

import { useWords } from '../../hooks/useWords';
import { Section } from '../Section';
import { Film } from './Film';
import { getPictureUrls } from './pictureUrls';

export function Films({ product }) {
  const { t } = useWords();
  const filmUrls = product.media_urls.filter(isFilm);
  const pictureUrls = getPictureUrls(product);
  if (filmUrls.length === 0) return null;
  return (
    <Section title={t('product.films', { count: filmUrls.length })}>
      {filmUrls.map((url, index) => (
        <Film key={index} url={url} poster={pictureUrls[(index + 1) % pictureUrls.length]} />
      ))}
    </Section>
  );
}
