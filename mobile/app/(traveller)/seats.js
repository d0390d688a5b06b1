export { default } from '../../src/screens/seats/SeatMapScreen';
