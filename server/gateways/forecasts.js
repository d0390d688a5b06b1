import { mean, round } from 'es-toolkit';
import { z } from 'zod';

import { createHttpClient } from './http.js';

const DAYS = 5;

// Each symbol stands for the WMO weather codes up to its number.
const SYMBOLS = [
  [1, 'sun'],
  [2, 'partly_cloudy'],
  [3, 'cloud'],
  [48, 'fog'],
  [67, 'rain'],
  [77, 'snow'],
  [82, 'rain'],
  [86, 'snow'],
  [99, 'thunder'],
];

const eachDay = (value) => z.array(value).length(DAYS);

const airAnswer = z.object({
  daily: z.object({
    time: eachDay(z.iso.date()),
    temperature_2m_min: eachDay(z.number()),
    temperature_2m_max: eachDay(z.number()),
    weather_code: eachDay(z.int().min(0).max(99)),
  }),
});

const seaAnswer = z.object({
  hourly: z.object({
    time: z.array(z.string()),
    sea_surface_temperature: z.array(z.number().nullable()),
  }),
});

function seaTemperatureOn(date, hourly) {
  const readings = hourly?.sea_surface_temperature.filter(
    (reading, hour) => reading !== null && hourly.time[hour]?.startsWith(date),
  );
  return readings?.length ? round(mean(readings), 1) : null;
}

/** Open-Meteo's forecast and marine formats. An answer with holes in it is a failure. */
export function createForecastGateway({ FORECAST_URL, MARINE_URL }) {
  const client = createHttpClient('Forecast', { timeout: 5000 });

  return {
    async fiveDays({ lat, lng, time_zone }) {
      const place = { latitude: lat, longitude: lng, timezone: time_zone, forecast_days: DAYS };
      const ask = async (url, wanted, schema) =>
        schema.parse((await client.get(url, { params: { ...place, ...wanted } })).data);

      const [{ daily }, sea] = await Promise.all([
        ask(
          FORECAST_URL,
          { daily: 'temperature_2m_min,temperature_2m_max,weather_code' },
          airAnswer,
        ),
        // Inland places answer 400, and a forecast is worth having without the sea.
        MARINE_URL &&
          ask(MARINE_URL, { hourly: 'sea_surface_temperature' }, seaAnswer).catch(() => null),
      ]);

      return daily.time.map((date, day) => ({
        date,
        min_c: daily.temperature_2m_min[day],
        max_c: daily.temperature_2m_max[day],
        symbol: SYMBOLS.find(([upTo]) => daily.weather_code[day] <= upTo)[1],
        sea_c: seaTemperatureOn(date, sea?.hourly),
      }));
    },
  };
}
