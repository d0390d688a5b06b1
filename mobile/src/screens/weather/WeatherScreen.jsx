import { daysBetween } from '@solferd/rules/dates.js';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { ErrorState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { StaleNotice } from '../../components/trip/StaleNotice';
import { Forecast } from '../../components/weather/Forecast';
import { TypicalWeather } from '../../components/weather/TypicalWeather';
import { useDestinationToday } from '../../hooks/useTripToday';
import { usePocket, useTrip } from '../../hooks/usePocket';
import { useTask } from '../../hooks/useTask';
import { useWords } from '../../hooks/useWords';
import { refreshWeather } from '../../store/trip/thunks';

const FORECAST_DAYS = 5;

export default function WeatherScreen() {
  const { t } = useWords();
  const dispatch = useDispatch();
  const { booking, destination } = useTrip();
  const { days, problem } = usePocket((pocket) => pocket.weather);
  const farOff = daysBetween(useDestinationToday(), booking.start_date) >= FORECAST_DAYS;
  const refresh = useTask(() => dispatch(refreshWeather(booking.id)));

  useEffect(() => {
    dispatch(refreshWeather(booking.id));
  }, [dispatch, booking.id]);

  const waiting = problem ? (
    <ErrorState problem={problem} busy={refresh.busy} onRetry={refresh.run} />
  ) : (
    <Skeleton cards={2} lines={5} />
  );
  return (
    <Screen
      title={t('weather.title')}
      subtitle={destination.name}
      offline={t('weather.offline')}
      onRefresh={refresh.run}>
      {days.length > 0 && <StaleNotice part="weather" />}
      {days.length > 0 ? <Forecast days={days} /> : waiting}
      {farOff && <TypicalWeather destination={destination} date={booking.start_date} />}
    </Screen>
  );
}
