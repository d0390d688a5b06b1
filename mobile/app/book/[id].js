export { default } from '../../src/screens/booking/BookingWizardScreen';
