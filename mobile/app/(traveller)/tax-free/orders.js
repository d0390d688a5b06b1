export { default } from '../../../src/screens/taxFree/OrdersScreen';
