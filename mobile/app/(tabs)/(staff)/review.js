export { default } from '../../../src/screens/tips/TipQueueScreen';
