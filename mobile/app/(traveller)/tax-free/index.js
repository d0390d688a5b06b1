export { default } from '../../../src/screens/taxFree/TaxFreeScreen';
