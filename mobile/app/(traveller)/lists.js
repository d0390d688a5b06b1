export { default } from '../../src/screens/lists/ListsScreen';
