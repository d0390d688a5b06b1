import { useBookingStatus } from '../../hooks/useBookingStatus';
import { useTrip } from '../../hooks/usePocket';
import { useTripRefresh } from '../../hooks/useTripRefresh';
import { Card } from '../Card';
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
import { Screen } from '../Screen';
import { SeatsTile } from '../seats/SeatsTile';
import { TaxFreeTile } from '../taxFree/TaxFreeTile';
import { TipsLink } from '../tips/TipsLink';
import { WeatherTile } from '../weather/WeatherTile';
import { BookingFacts } from './BookingFacts';
import { StaleNotice } from './StaleNotice';
import { TripHero } from './TripHero';
import { TripLinks } from './TripLinks';

export function TripOverview() {
  const { booking, legs, hotel } = useTrip();
  const status = useBookingStatus(booking);
  const cancelled = status === 'cancelled';
  const active = !cancelled && status !== 'completed';
  const hasFlights = legs.length > 0;

  return (
    <Screen navy flush onRefresh={useTripRefresh()}>
      <TripHero status={status} />
      <Overlap>
        <StaleNotice />
        <Row wrap align="stretch">
          {!cancelled && hasFlights && <FlightsTile />}
          {active && <WeatherTile />}
          {!cancelled && hotel && <HotelTile />}
          {active && <ListsTile />}
          {!cancelled && <GuidebookTile />}
          <AskTile />
          {active && <ExcursionsTile />}
          {active && hasFlights && <SeatsTile />}
          {active && hasFlights && <TaxFreeTile />}
          <PaymentTile />
        </Row>
        {active && <NotificationOffer />}
        {active && <TripLinks />}
        {status === 'completed' && (
          <Card>
            <TipsLink />
          </Card>
        )}
        <BookingFacts />
      </Overlap>
    </Screen>
  );
}
