export { AuthCallbackScreen } from './AuthCallbackScreen';
export { ChooseOfficeScreen } from './ChooseOfficeScreen';
export { CreateOfficeScreen } from './CreateOfficeScreen';
export { SignInScreen } from './SignInScreen';
export { WaitingScreen } from './WaitingScreen';
