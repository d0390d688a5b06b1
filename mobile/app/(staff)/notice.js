export { default } from '../../src/screens/chat/NoticeScreen';
