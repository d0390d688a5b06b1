import { formatPhoneNumber } from '@solferd/rules/contact.js';

import { Card } from '../../components/Card';
import { AskGuideState } from '../../components/chat/AskGuideState';
import { HotelLife } from '../../components/hotel/HotelLife';
import { StayCard } from '../../components/hotel/StayCard';
import { Column } from '../../components/Layout';
import { PlaceMap } from '../../components/PlaceMap';
import { ActivityStar } from '../../components/plan/ActivityStar';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { CallRow } from '../../components/trip/CallRow';
import { StaleNotice } from '../../components/trip/StaleNotice';
import { usePlan } from '../../hooks/usePlan';
import { useTrip } from '../../hooks/usePocket';
import { useTripRefresh } from '../../hooks/useTripRefresh';
import { useWords } from '../../hooks/useWords';

function HotelContent({ hotel, roomType }) {
  const { t } = useWords();
  const phoneNumber = hotel.phone && formatPhoneNumber(hotel.phone);
  return (
    <Column gap="xxl">
      <StayCard hotel={hotel} roomType={roomType} />
      <Section title={t('product.aboutHotel')}>
        <Text>{hotel.description}</Text>
      </Section>
      <HotelLife hotel={hotel} actionFor={(activity) => <ActivityStar activity={activity} />} />
      <Section title={t('hotel.location')}>
        <PlaceMap title={hotel.name} address={hotel.address} lat={hotel.lat} lng={hotel.lng} />
        {phoneNumber && (
          <Card>
            <CallRow number={phoneNumber} title={t('hotel.call')} detail={phoneNumber} />
          </Card>
        )}
      </Section>
    </Column>
  );
}

export default function HotelScreen() {
  const { t, dateRange } = useWords();
  const { hotel, booking } = useTrip();
  // With a night flight, the stay is shorter than the trip.
  const { entries } = usePlan();
  const checkIn = entries.find(({ kind }) => kind === 'checkIn');
  const checkOut = entries.find(({ kind }) => kind === 'checkOut');

  return (
    <Screen
      title={t('hotel.title')}
      subtitle={checkIn && dateRange(checkIn.date, checkOut.date)}
      onRefresh={useTripRefresh()}>
      <StaleNotice />
      {hotel ? (
        <HotelContent hotel={hotel} roomType={booking.room_type} />
      ) : (
        <AskGuideState icon="bed-outline" title={t('hotel.none')} message={t('trip.notIncluded')} />
      )}
    </Screen>
  );
}
