export { default } from '../../../src/screens/chat/AskScreen';
