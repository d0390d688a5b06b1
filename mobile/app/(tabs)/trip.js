export { default } from '../../src/screens/trip/MyTripScreen';
