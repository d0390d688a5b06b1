export { default } from '../../src/screens/flights/FlightsScreen';
