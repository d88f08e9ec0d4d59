export * from './ChangePasswordDialog';
export * from './ChoosePasswordPage';
export * from './SignInPage';
