import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

import type { StackParams } from '../navigation/params';

export const useAppNavigation = () => useNavigation<StackNavigationProp<StackParams>>();
