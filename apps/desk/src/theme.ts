import { createTheme } from '@mui/material';

export const theme = createTheme({
  palette: {
    primary: { main: '#1a237e' },
    secondary: { main: '#c2185b' },
    error: { main: '#b71c1c' },
    warning: { main: '#8a5300' },
    success: { main: '#1b6b34' },
    info: { main: '#1259a5' },
    text: { primary: '#172b4d', secondary: '#54627a' },
    background: { default: '#f4f6f8' },
  },
  shape: { borderRadius: 4 },
  typography: {
    fontFamily: 'Roboto, system-ui, sans-serif',
    h1: { fontSize: '1.5rem', fontWeight: 500 },
    h2: { fontSize: '1.0625rem', fontWeight: 500 },
    h3: { fontSize: '0.9375rem', fontWeight: 500 },
    button: { textTransform: 'none' },
  },
  components: {
    MuiButton: { defaultProps: { disableElevation: true } },
    MuiCard: { defaultProps: { variant: 'outlined' } },
    MuiChip: { defaultProps: { size: 'small' }, styleOverrides: { root: { borderRadius: 4 } } },
    MuiTabs: { defaultProps: { variant: 'scrollable', allowScrollButtonsMobile: true } },
    MuiTextField: { defaultProps: { size: 'small' } },
    MuiCssBaseline: { styleOverrides: { body: { fontVariantNumeric: 'tabular-nums', overflowWrap: 'break-word' } } },
  },
});
