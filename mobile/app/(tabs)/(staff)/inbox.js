export { default } from '../../../src/screens/chat/InboxScreen';
