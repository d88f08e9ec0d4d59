export * from './ChangePasswordScreen';
export * from './CompanyPickScreen';
export * from './FirstPasswordScreen';
export * from './SignInAgainScreen';
export * from './SignInScreen';
