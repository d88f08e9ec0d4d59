import type { ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';

import { useAppTheme } from '../theme';

import { Icon, type IconName } from './Icon';

const PAPER_SETTINGS = {
  icon: ({ name, color, size }: { name: string; color?: string; size: number }) => (
    <Icon name={name as IconName} color={color} size={size} />
  ),
};

export const ThemeProvider = ({ children }: { children: ReactNode }) => (
  <PaperProvider theme={useAppTheme().paper} settings={PAPER_SETTINGS}>
    {children}
  </PaperProvider>
);
