import { openURL } from 'expo-linking';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FactRow } from '../../components/FactRow';
import { HotelLife } from '../../components/hotel/HotelLife';
import { Column } from '../../components/Layout';
import { Picture } from '../../components/Picture';
import { PlaceMap } from '../../components/PlaceMap';
import { ActivityStar } from '../../components/plan/ActivityStar';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useTrip } from '../../hooks/usePocket';
import { useTripRefresh } from '../../hooks/useTripRefresh';
import { useWords } from '../../hooks/useWords';
import { spacing } from '../../theme';

function Stay({ hotel, roomType }) {
  const { t } = useWords();
  return (
    <>
      <Card flush>
        {hotel.photo_url && <Picture url={hotel.photo_url} style={styles.picture} />}
        <Column gap="sm" style={styles.about}>
          <Text variant="section" role="heading" aria-level={2}>
            {hotel.name}
          </Text>
          <Text color="muted">{hotel.description}</Text>
        </Column>
      </Card>
      <Card variant="cream">
        <Text variant="overline" color="warning">
          {t('hotel.yourStay')}
        </Text>
        {roomType && <FactRow icon="bed-outline" label={t('trip.room')} value={roomType} />}
        <FactRow icon="login" label={t('hotel.checkIn')} value={hotel.check_in} />
        <FactRow icon="logout" label={t('hotel.checkOut')} value={hotel.check_out} />
      </Card>
      <HotelLife hotel={hotel} actionFor={(activity) => <ActivityStar activity={activity} />} />
      <Section title={t('hotel.location')}>
        <PlaceMap title={hotel.name} address={hotel.address} lat={hotel.lat} lng={hotel.lng} />
        {hotel.phone && (
          <Button
            variant="secondary"
            icon="phone-outline"
            label={t('hotel.call')}
            onPress={() => openURL(`tel:${hotel.phone}`)}
          />
        )}
      </Section>
    </>
  );
}

export default function HotelScreen() {
  const { t, dateRange } = useWords();
  const { hotel, booking } = useTrip();
  return (
    <Screen
      title={t('hotel.title')}
      subtitle={dateRange(booking.start_date, booking.end_date)}
      onRefresh={useTripRefresh()}>
      {hotel ? (
        <Stay hotel={hotel} roomType={booking.room_type} />
      ) : (
        <EmptyState icon="bed-outline" title={t('hotel.none')} message={t('trip.notIncluded')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 16 / 9 },
  about: { padding: spacing.xl },
});
