export { default } from '../../src/screens/guidebook/GuidebookScreen';
