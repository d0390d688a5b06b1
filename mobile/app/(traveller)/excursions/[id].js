export { default } from '../../../src/screens/excursions/ExcursionScreen';
