export { default } from '../../../src/screens/taxFree/CartScreen';
