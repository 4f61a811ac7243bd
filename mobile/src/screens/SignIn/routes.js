import SignInScreen from './SignInScreen';

export default [{ name: 'SignIn', path: 'sign-in', roles: ['visitor'], screen: SignInScreen }];
