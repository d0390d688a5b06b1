import { useDestinationToday } from '../../hooks/useTripToday';
import { usePocket } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { TripTile } from '../trip/TripTile';
import { WEATHER_LOOKS } from './symbols';

export function WeatherTile() {
  const { t, degrees } = useWords();
  const today = useDestinationToday();
  const day = usePocket((pocket) => pocket.weather.days.find(({ date }) => date === today));
  const fact = day
    ? t('weather.now', {
        temperature: degrees(day.max_c),
        sky: t(`weather.symbols.${day.symbol}`).toLowerCase(),
      })
    : t('weather.fiveDays');
  return (
    <TripTile
      {...WEATHER_LOOKS[day?.symbol ?? 'partly_cloudy']}
      title={t('weather.title')}
      fact={fact}
      href="/weather"
    />
  );
}
