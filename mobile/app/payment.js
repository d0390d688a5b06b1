export { default } from '../src/screens/payment/PaymentScreen';
