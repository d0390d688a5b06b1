export { default } from '../../src/screens/product/ProductScreen';
