import { signOut } from '@sfr/offline';

import { Button } from '../../../components';
import { useAppDispatch } from '../../../hooks';

export const SignOutButton = () => {
  const dispatch = useAppDispatch();
  return <Button mode="text" label="Sign out" onPress={() => void dispatch(signOut())} />;
};
