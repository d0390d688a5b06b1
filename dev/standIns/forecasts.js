import { range, round } from 'es-toolkit';
import moment from 'moment-timezone';

const SKIES = ['sun', 'sun', 'partly_cloudy', 'sun', 'sun', 'cloud', 'partly_cloudy', 'rain'];

function weatherOn(day, { lat, lng }) {
  const latitude = Math.abs(lat);
  const summer = Math.sign(lat) * Math.cos(((day.dayOfYear() - 208) / 365) * 2 * Math.PI);
  const pastTropics = Math.max(0, latitude - 20);
  const usual = 31 - pastTropics * 0.52 + summer * Math.min(9, pastTropics * 0.5);
  const luck = Math.abs(day.dayOfYear() * 3 + Math.round(lng)) % SKIES.length;
  const max = round(usual + 2 - luck / 2);
  return {
    date: day.format('YYYY-MM-DD'),
    min_c: max - 6 - (luck % 2),
    max_c: max,
    symbol: SKIES[luck] === 'rain' && max < 2 ? 'snow' : SKIES[luck],
    sea_c: latitude < 45 ? round(usual * 0.6 + 7) : null,
  };
}

/** Plausible weather for the latitude and the season. */
export const createForecasts = (clock) => ({
  fiveDays: async (place) =>
    range(5).map((ahead) =>
      weatherOn(moment.tz(clock.now(), place.time_zone).add(ahead, 'days'), place),
    ),
});
