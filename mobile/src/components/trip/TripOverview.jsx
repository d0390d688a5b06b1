import { useBookingStatus } from '../../hooks/useBookingStatus';
import { useTrip } from '../../hooks/usePocket';
import { useTripRefresh } from '../../hooks/useTripRefresh';
import { AskTile } from '../chat/AskTile';
import { ExcursionsTile } from '../excursions/ExcursionsTile';
import { FlightsTile } from '../flights/FlightsTile';
import { GuidebookTile } from '../guidebook/GuidebookTile';
import { HotelTile } from '../hotel/HotelTile';
import { Row } from '../Layout';
import { ListsTile } from '../lists/ListsTile';
import { Overlap } from '../NavyPanel';
import { NotificationOffer } from '../notifications/NotificationOffer';
import { PaymentTile } from '../payment/PaymentTile';
import { OnTheGround } from '../plan/OnTheGround';
import { Screen } from '../Screen';
import { SeatsTile } from '../seats/SeatsTile';
import { TaxFreeTile } from '../taxFree/TaxFreeTile';
import { TipsLink } from '../tips/TipsLink';
import { WeatherTile } from '../weather/WeatherTile';
import { BookingFacts } from './BookingFacts';
import { StaleNotice } from './StaleNotice';
import { TripHero } from './TripHero';

export function TripOverview() {
  const { booking, legs, hotel } = useTrip();
  const status = useBookingStatus(booking);
  const ahead = status !== 'completed' && status !== 'cancelled';
  const flies = legs.length > 0 && status !== 'cancelled';

  return (
    <Screen navy flush onRefresh={useTripRefresh()}>
      <TripHero status={status} />
      <Overlap>
        <Row wrap align="stretch">
          {flies && <FlightsTile />}
          {ahead && <WeatherTile />}
          {hotel && status !== 'cancelled' && <HotelTile />}
          {ahead && <ListsTile />}
          {status !== 'cancelled' && <GuidebookTile />}
          <AskTile />
          {ahead && <ExcursionsTile />}
          {ahead && flies && <SeatsTile />}
          {ahead && flies && <TaxFreeTile />}
          <PaymentTile />
        </Row>
        <StaleNotice />
        {ahead && <NotificationOffer />}
        {ahead && <OnTheGround />}
        {status !== 'cancelled' && <TipsLink />}
        <BookingFacts />
      </Overlap>
    </Screen>
  );
}
