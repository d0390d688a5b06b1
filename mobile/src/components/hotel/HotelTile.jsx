import { useTrip } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { TripTile } from '../trip/TripTile';

export function HotelTile() {
  const { t } = useWords();
  const { hotel } = useTrip();
  return (
    <TripTile
      icon="bed-outline"
      tone="good"
      title={t('hotel.title')}
      fact={hotel.name}
      href="/hotel"
    />
  );
}
