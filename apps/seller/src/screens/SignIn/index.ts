export * from './ChangePasswordScreen';
export * from './CompanyPickScreen';
export * from './FirstPasswordScreen';
export * from './LockedScreen';
export * from './SignInAgainScreen';
export * from './SignInScreen';
