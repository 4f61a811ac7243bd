import CodeScreen from './CodeScreen';
import SignInScreen from './SignInScreen';

// Neither has a path, since the address is kept for the screen that opens after signing in.
export default [
  { name: 'SignIn', roles: ['visitor'], screen: SignInScreen },
  { name: 'SignInCode', roles: ['visitor'], screen: CodeScreen },
];
