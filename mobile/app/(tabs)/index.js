export { Home as default } from '../../src/components/shell/Home';
