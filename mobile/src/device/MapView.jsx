import { StyleSheet } from 'react-native';
import GoogleMap, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

const SPAN = { latitudeDelta: 0.04, longitudeDelta: 0.04 };

export function MapView({ lat, lng, title, onLoaded }) {
  const coordinate = { latitude: lat, longitude: lng };
  return (
    <GoogleMap
      provider={PROVIDER_GOOGLE}
      initialRegion={{ ...coordinate, ...SPAN }}
      onMapLoaded={onLoaded}
      scrollEnabled={false}
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}>
      <Marker coordinate={coordinate} title={title} />
    </GoogleMap>
  );
}
