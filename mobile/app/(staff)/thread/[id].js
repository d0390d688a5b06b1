export { default } from '../../../src/screens/chat/ThreadScreen';
