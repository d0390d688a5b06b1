export { default } from '../../src/screens/payment/PaymentStatusScreen';
