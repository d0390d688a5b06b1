import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOnline } from '../hooks/useOnline';
import { useParts } from '../hooks/useParts';
import { colors, spacing } from '../theme';
import { Card } from './Card';
import { IconTile } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

// The map has no error event, so a load timeout counts as a failure.
const TILE_TIMEOUT_MS = 10_000;

function Tiles({ MapView, ...place }) {
  const [state, setState] = useState('loading');

  useEffect(() => {
    if (state !== 'loading') return undefined;
    const timer = setTimeout(() => setState('failed'), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [state]);

  if (state === 'failed') return null;
  return (
    <View style={styles.map}>
      <MapView {...place} onLoaded={() => setState('loaded')} />
    </View>
  );
}

/** A pin on the map, over the address and coordinates, which stand alone when there is no map. */
export function PlaceMap({ title, address, lat, lng }) {
  const { MapView } = useParts();
  const online = useOnline();
  return (
    <Card flush>
      {MapView && online && <Tiles MapView={MapView} title={title} lat={lat} lng={lng} />}
      <Row style={styles.address}>
        <IconTile name="map-marker-outline" tone="orange" />
        <Column grow gap="none">
          <Text variant="strong" selectable>
            {address}
          </Text>
          <Text
            variant="small"
            color="muted"
            selectable>{`${lat.toFixed(4)}, ${lng.toFixed(4)}`}</Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 200, backgroundColor: colors.navyTint },
  address: { padding: spacing.xl },
});
