export { default } from '../../../src/screens/excursions/ExcursionsScreen';
