export { default } from '../../src/screens/weather/WeatherScreen';
