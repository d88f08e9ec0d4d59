import { signOut } from '@sfr/offline';

import { Button } from '../../../components';
import { useAppDispatch, useT } from '../../../hooks';
import { signInWords } from '../words';

export const SignOutButton = () => {
  const t = useT();
  const dispatch = useAppDispatch();
  return <Button mode="text" label={t(signInWords.signOut)} onPress={() => void dispatch(signOut())} />;
};
