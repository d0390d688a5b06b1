import { usePocket } from '../../hooks/usePocket';
import { useDestinationToday } from '../../hooks/useTripToday';
import { useWords } from '../../hooks/useWords';
import { TripTile } from '../trip/TripTile';
import { describeDay } from './describeDay';
import { WEATHER_LOOKS } from './symbols';

function summariseDay(day, words) {
  const { sky, sea } = describeDay(day, words);
  const air = words.t('weather.now', {
    temperature: words.degrees(day.max_c),
    sky: sky.toLowerCase(),
  });
  return sea ? `${air}\n${sea}` : air;
}

export function WeatherTile() {
  const words = useWords();
  const { t } = words;
  const today = useDestinationToday();
  const day = usePocket((pocket) => pocket.weather.days.find(({ date }) => date === today));
  return (
    <TripTile
      {...WEATHER_LOOKS[day?.symbol ?? 'partly_cloudy']}
      title={t('weather.title')}
      fact={day ? summariseDay(day, words) : t('weather.fiveDays')}
      href="/weather"
    />
  );
}
