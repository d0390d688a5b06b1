export { default } from '../src/screens/signIn/StaffSignInScreen';
