import { useWords } from '../../hooks/useWords';
import { HotelLife } from '../hotel/HotelLife';
import { PlaceMap } from '../PlaceMap';
import { Section } from '../Section';
import { Text } from '../Text';
import { TipsPreview } from '../tips/TipsPreview';
import { TypicalWeather } from '../weather/TypicalWeather';

/** The hotel, if there is one, and the destination with its weather around `date`. */
export function Surroundings({ product: { hotel, destination }, date }) {
  const { t } = useWords();
  const { name, lat, lng, address = `${name}, ${destination.country}` } = hotel ?? destination;
  return (
    <>
      {hotel && (
        <>
          <Section title={t('product.aboutHotel')}>
            <Text>{hotel.description}</Text>
          </Section>
          <HotelLife hotel={hotel} />
        </>
      )}
      <TypicalWeather destination={destination} date={date} />
      <TipsPreview destination={destination} />
      <Section title={t('hotel.location')}>
        <PlaceMap title={name} address={address} lat={lat} lng={lng} />
      </Section>
    </>
  );
}
