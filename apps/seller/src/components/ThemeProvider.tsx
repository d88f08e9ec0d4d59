import type { ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { ThemeContext, THEMES } from '../theme';

import { Icon, type IconName } from './Icon';
import { IsTextLarge } from './textSize';

const LARGE_FONT_SCALE = 1.25;

const PAPER_SETTINGS = {
  icon: ({ name, color, size }: { name: string; color?: string; size: number }) => (
    <Icon name={name as IconName} color={color} size={size} />
  ),
};

export const ThemeProvider = ({ children }: { children: ReactNode }) => {
  const theme = THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const { fontScale } = useWindowDimensions();

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={theme.paper} settings={PAPER_SETTINGS}>
        <IsTextLarge value={fontScale >= LARGE_FONT_SCALE}>{children}</IsTextLarge>
      </PaperProvider>
    </ThemeContext>
  );
};
