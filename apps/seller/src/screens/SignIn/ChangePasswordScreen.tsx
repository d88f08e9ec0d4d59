import { Column, Screen, useSnackbar } from '../../components';
import { useAppNavigation, useT } from '../../hooks';

import { PasswordForm } from './components/PasswordForm';
import { signInWords } from './words';

export const ChangePasswordScreen = () => {
  const t = useT();
  const navigation = useAppNavigation();
  const showMessage = useSnackbar();

  const leave = () => {
    showMessage(t(signInWords.passwordChanged));
    navigation.goBack();
  };

  return (
    <Screen title={t(signInWords.changePassword)} scroll>
      <Column padded>
        <PasswordForm asksCurrent onSaved={leave} />
      </Column>
    </Screen>
  );
};
