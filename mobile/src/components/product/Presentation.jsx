import { isFilm } from '@solferd/rules/search.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useWords } from '../../hooks/useWords';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column, Divider, Row } from '../Layout';
import { Section } from '../Section';
import { Slides } from '../Slides';
import { Text } from '../Text';
import { Film } from './Film';
import { Heart } from './Heart';
import { PlaceAndRating } from './Labels';

function picturesOf({ media_urls, destination }) {
  const own = media_urls.filter((url) => !isFilm(url));
  return own.length > 0 ? own : [destination.photo_url];
}

/** The pictures, the name and the facts. */
export function Presentation({ product }) {
  const { id, name, rating, destination } = product;
  const [index, setIndex] = useState(0);
  const pictures = picturesOf(product);
  const facts = product.facts.split(/\s*\n\s*/);

  return (
    <Card flush>
      <Slides
        urls={pictures}
        index={index}
        onChange={setIndex}
        style={styles.pictures}
        arrowsStyle={styles.arrows}>
        <Heart product={{ id, name, destination_name: destination.name, photo_url: pictures[0] }} />
      </Slides>
      <Column style={styles.about}>
        <Column gap="xs">
          <Text variant="section" role="heading" aria-level={2}>
            {name}
          </Text>
          <PlaceAndRating place={destination.name} country={destination.country} rating={rating} />
        </Column>
        <Divider />
        <Column gap="sm" role="list">
          {facts.map((fact, at) => (
            <Row key={at} role="listitem" gap="sm" align="flex-start">
              <Icon name="check-circle-outline" size={22} color="orangeText" />
              <Text grow>{fact}</Text>
            </Row>
          ))}
        </Column>
      </Column>
    </Card>
  );
}

export function Films({ product }) {
  const { t } = useWords();
  const films = product.media_urls.filter(isFilm);
  const pictures = picturesOf(product);
  if (films.length === 0) return null;
  return (
    <Section title={t('product.films', { count: films.length })}>
      {films.map((url, at) => (
        <Film key={at} url={url} poster={pictures[(at + 1) % pictures.length]} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  pictures: { aspectRatio: 4 / 3 },
  arrows: { right: spacing.md, bottom: spacing.md },
  about: { padding: spacing.xl },
});
