export { default } from '../../src/screens/tips/TipsScreen';
