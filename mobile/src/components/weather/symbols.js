export const WEATHER_LOOKS = {
  sun: { icon: 'weather-sunny', tone: 'orange' },
  partly_cloudy: { icon: 'weather-partly-cloudy', tone: 'orange' },
  cloud: { icon: 'weather-cloudy', tone: 'navy' },
  fog: { icon: 'weather-fog', tone: 'navy' },
  rain: { icon: 'weather-pouring', tone: 'navy' },
  snow: { icon: 'weather-snowy', tone: 'navy' },
  thunder: { icon: 'weather-lightning', tone: 'warning' },
};
