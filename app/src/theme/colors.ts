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
  warningBorder: '#ECDFC3',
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
  literatureSurface: '#FBF7F1',
  literatureBorder: '#EEE3D2',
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
  warningBorder: '#494740',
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
  literatureSurface: '#211D19',
  literatureBorder: '#3A3128',
  onBrand: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.4)',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** For the slices of a chart, from the largest. The same in both schemes. */
export const CHART_COLORS = ['#2C67B4', '#3D9A9C', '#8B7BD8', '#D9A441', '#8A9BAD'];

export interface CoverPalette {
  sky: string;
  accent: string;
  far: string;
  middle: string;
  near: string;
}

/** For the artwork of a culture item that has no image. The same in both schemes. */
export const COVER_PALETTES: [CoverPalette, ...CoverPalette[]] = [
  { sky: '#F5DFC8', accent: '#E0825A', far: '#91A9C5', middle: '#4E73A3', near: '#1C3A62' },
  { sky: '#1F3554', accent: '#F6E7C1', far: '#35547D', middle: '#567AA6', near: '#12233A' },
  { sky: '#DEEBDD', accent: '#E3AE4F', far: '#A3C5AC', middle: '#639C7E', near: '#2A6650' },
  { sky: '#F7E4E2', accent: '#CF6670', far: '#DDB2B8', middle: '#A87C96', near: '#5B4163' },
  { sky: '#3B3062', accent: '#F7C9A0', far: '#57488F', middle: '#8672BD', near: '#241D42' },
  { sky: '#F6EDD8', accent: '#C2543A', far: '#E2C592', middle: '#BC8F55', near: '#65482E' },
  { sky: '#DCEDF0', accent: '#EE9B7A', far: '#9CC9CE', middle: '#529AA3', near: '#1F5560' },
];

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
