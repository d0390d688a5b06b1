export { default } from '../src/screens/signIn/SignInScreen';
