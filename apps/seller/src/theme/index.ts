import { createContext, use } from 'react';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

const LIGHT = {
  primary: '#18435A',
  text: '#13293D',
  muted: '#4F6272',
  page: '#F2F2F2',
  surface: '#FFFFFF',
  line: '#D8D8D8',
  mark: '#C2185B',
  danger: '#B71C1C',
  warning: '#8A5300',
  success: '#1B6B34',
  info: '#1259A5',
  /** Text and icons on any of the strong colours. */
  onFill: '#FFFFFF',
};

export type Colors = typeof LIGHT;

const DARK: Colors = {
  primary: '#9CC9E4',
  text: '#E8EEF3',
  muted: '#A9B8C4',
  page: '#0F1A22',
  surface: '#182833',
  line: '#31444F',
  mark: '#F48FB1',
  danger: '#FF9A94',
  warning: '#FFC46B',
  success: '#8AD6A0',
  info: '#8EC2FF',
  onFill: '#0F1A22',
};

/** The colours that carry meaning. Each reads at 4.5:1 on the page, on a surface and on its own tint. */
export type Tone = keyof Omit<Colors, 'page' | 'surface' | 'line' | 'onFill'>;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const CORNER = 4;
export const TARGET = 48;
export const MARK_SIZE = 32;

export const TYPE = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  total: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '500' },
  name: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const;

/** A faint wash of a colour, to lie behind text of that colour. */
export const tintOf = (color: string): string => `${color}14`;

const paperThemeOf = (base: MD3Theme, colors: Colors): MD3Theme => ({
  ...base,
  roundness: CORNER,
  colors: {
    ...base.colors,
    primary: colors.primary,
    onPrimary: colors.onFill,
    error: colors.danger,
    background: colors.page,
    surface: colors.surface,
    surfaceVariant: colors.line,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    outline: colors.muted,
    outlineVariant: colors.line,
    inverseSurface: colors.text,
    inverseOnSurface: colors.page,
    inversePrimary: base.dark ? LIGHT.primary : DARK.primary,
    backdrop: base.dark ? '#000000B3' : '#0F1A2299',
  },
});

export const THEMES = {
  light: { colors: LIGHT, paper: paperThemeOf(MD3LightTheme, LIGHT) },
  dark: { colors: DARK, paper: paperThemeOf(MD3DarkTheme, DARK) },
};

/** Nearly every component asks for its colours, so only the provider listens to the system. */
export const ThemeContext = createContext(THEMES.light);

export const useAppTheme = () => use(ThemeContext);

export const useColors = (): Colors => useAppTheme().colors;
