export { ChangePasswordScreen } from './ChangePasswordScreen';
export { CompanyPickScreen } from './CompanyPickScreen';
export { FirstPasswordScreen } from './FirstPasswordScreen';
export { LockedScreen } from './LockedScreen';
export { SignInAgainScreen } from './SignInAgainScreen';
export { SignInScreen } from './SignInScreen';
