const lightColors = {
  background: '#F6F8F9',
  surface: '#FFFFFF',
  surfaceVariant: '#EDF1F4',
  border: '#E3E9EE',
  outline: '#8292A3',
  onSurface: '#1C2B3A',
  onSurfaceVariant: '#3E5266',
  caption: '#52667A',
  disabled: '#8A9BAD',
  heading: '#14335C',
  amount: '#1B4177',
  primary: '#2C67B4',
  primaryContainer: '#E3EDF9',
  onPrimary: '#FFFFFF',
  success: '#1E7A55',
  successContainer: '#E6F1EB',
  warning: '#8A5E14',
  warningContainer: '#FAF3E4',
  error: '#8C4A3B',
  errorContainer: '#F7ECE8',
  pension: '#1F6B6E',
  pensionContainer: '#E3F0F0',
  investment: '#5A4A8C',
  investmentContainer: '#EDEAF6',
  neutral: '#3E5266',
  neutralContainer: '#EDF1F4',
  unread: '#C8602B',
  debt: '#C98F2B',
  headerCardBorder: '#D9E5F2',
  onBrand: '#FFFFFF',
  scrim: 'rgba(15, 23, 34, 0.4)',
  shadow: 'rgba(20, 51, 92, 0.14)',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

/** A color that has a matching `<tone>Container` background. */
export type Tone = 'primary' | 'success' | 'warning' | 'error' | 'pension' | 'investment' | 'neutral';

const darkColors: Colors = {
  background: '#0F1722',
  surface: '#16202C',
  surfaceVariant: '#1D2936',
  border: '#24313F',
  outline: '#64778B',
  onSurface: '#EAF1F7',
  onSurfaceVariant: '#A9BACB',
  caption: '#8FA0B1',
  disabled: '#64778B',
  heading: '#DCE9F8',
  amount: '#BFD7F2',
  primary: '#7FACE0',
  primaryContainer: '#213348',
  onPrimary: '#0F1722',
  success: '#7FC7A4',
  successContainer: '#1F373A',
  warning: '#E3B877',
  warningContainer: '#323436',
  error: '#E09C8A',
  errorContainer: '#312F37',
  pension: '#7FC2C4',
  pensionContainer: '#273A44',
  investment: '#AEA2D9',
  investmentContainer: '#2E3548',
  neutral: '#A9BACB',
  neutralContainer: '#1D2936',
  unread: '#F0935F',
  debt: '#D9A441',
  headerCardBorder: '#2A3B50',
  onBrand: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.4)',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** For the slices of a chart, from the largest. The same in both schemes. */
export const CHART_COLORS = ['#2C67B4', '#3D9A9C', '#8B7BD8', '#D9A441', '#8A9BAD'];

export type Gradients = Record<'homeHeader' | 'headerCard' | 'brand', [string, string, ...string[]]>;

export const GRADIENTS: Record<ColorScheme, Gradients> = {
  light: {
    homeHeader: ['#DCE9F8', '#E7F2F5', '#F6F8F9'],
    headerCard: ['#FFFFFF', '#F3F8FD', '#E7F0FA'],
    brand: ['#3D79C6', '#23539A'],
  },
  dark: {
    homeHeader: ['#16243A', '#131C2B', '#0F1722'],
    headerCard: ['#1B2A3E', '#16202C'],
    brand: ['#3D79C6', '#23539A'],
  },
};
