export { default } from '../../src/screens/hotel/HotelScreen';
