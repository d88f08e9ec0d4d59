import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { ThemeContext, THEMES } from '../theme';

import { Icon, type IconName } from './Icon';

const PAPER_SETTINGS = {
  icon: ({ name, color, size }: { name: string; color?: string; size: number }) => (
    <Icon name={name as IconName} color={color} size={size} />
  ),
};

export const ThemeProvider = ({ children }: { children: ReactNode }) => {
  const theme = THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={theme.paper} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
    </ThemeContext>
  );
};
