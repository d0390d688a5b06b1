export { default } from '../../src/screens/explore/ExploreScreen';
