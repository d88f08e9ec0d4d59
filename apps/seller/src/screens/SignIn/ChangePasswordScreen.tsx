import { Column, Screen, useSnackbar } from '../../components';
import { useAppNavigation } from '../../hooks';

import { PasswordForm } from './components/PasswordForm';

export const ChangePasswordScreen = () => {
  const navigation = useAppNavigation();
  const showMessage = useSnackbar();

  const leave = () => {
    showMessage('Password changed');
    navigation.goBack();
  };

  return (
    <Screen title="Change password" scroll>
      <Column padded>
        <PasswordForm asksCurrent onSaved={leave} />
      </Column>
    </Screen>
  );
};
