import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column, Divider, Row } from '../Layout';
import { Slides } from '../Slides';
import { Text } from '../Text';
import { Heart } from './Heart';
import { PlaceAndRating } from './Labels';
import { getPictureUrls } from './pictureUrls';

/** The pictures, the name and the facts. */
export function Presentation({ product }) {
  const { id, name, rating, destination } = product;
  const [index, setIndex] = useState(0);
  const pictures = getPictureUrls(product);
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
          {facts.map((fact, factIndex) => (
            <Row key={factIndex} role="listitem" gap="sm" align="flex-start">
              <Icon name="check-circle-outline" size={22} color="orangeText" />
              <Text grow>{fact}</Text>
            </Row>
          ))}
        </Column>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  pictures: { aspectRatio: 4 / 3 },
  arrows: { right: spacing.md, bottom: spacing.md },
  about: { padding: spacing.xl },
});
