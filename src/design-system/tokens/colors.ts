export type ColorScheme = 'light' | 'dark';

/** Colours that are equal in both schemes: verdicts, paper, and content over the header or camera. */
const FIXED_COLORS = {
  valid: '#15703C',
  onValid: '#FFFFFF',
  used: '#F6B23A',
  onUsed: '#2E1A00',
  invalid: '#B42318',
  onInvalid: '#FFFFFF',
  unconfirmed: '#1D4F9E',
  onUnconfirmed: '#FFFFFF',
  paper: '#FFFFFF',
  onPaper: '#000000',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#F0F9F4',
  headerControl: 'rgba(0, 0, 0, 0.22)',
  camera: '#101613',
  cameraControl: 'rgba(12, 16, 14, 0.78)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  chartCash: '#8FE3BD',
  chartDigital: '#F6B23A',
  transparent: 'transparent',
};

const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#FAF8F3',
  card: '#FFFFFF',
  tint: '#E9F4EE',
  text: '#14201A',
  muted: '#55625B',
  border: '#E3E2DA',
  outline: '#7F8B84',
  primary: '#1F6B4F',
  onPrimary: '#FFFFFF',
  headerStart: '#14503B',
  headerEnd: '#2A7D5C',
  neutralSurface: '#EFEEE7',
  success: '#14592F',
  successSurface: '#DAF6E3',
  warning: '#6B4200',
  warningSurface: '#FDEFC8',
  danger: '#B42318',
  dangerSurface: '#FDE9E6',
  onDanger: '#FFFFFF',
  info: '#1D4F9E',
  infoSurface: '#E4EDFB',
  toast: '#14201A',
  onToast: '#FFFFFF',
  toastAction: '#8FE3BD',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  background: '#0D1411',
  card: '#17211C',
  tint: '#1B3329',
  text: '#EDF3EF',
  muted: '#A5B4AB',
  border: '#27352E',
  outline: '#71827A',
  primary: '#62CFA0',
  onPrimary: '#062217',
  headerStart: '#0F3326',
  headerEnd: '#17503B',
  neutralSurface: '#232F29',
  success: '#8BE3AE',
  successSurface: '#14351F',
  warning: '#F8CD7C',
  warningSurface: '#3B2C0D',
  danger: '#FF9C90',
  dangerSurface: '#421A16',
  onDanger: '#3A0904',
  info: '#A3C4FA',
  infoSurface: '#172B4B',
  toast: '#2F4037',
  onToast: '#FFFFFF',
  toastAction: '#8FE3BD',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export interface ColorPair {
  foreground: string;
  background: string;
}

export type Tone = 'primary' | 'neutral' | 'success' | 'warning' | 'danger' | 'info';

export function createTones(colors: Colors): Record<Tone, ColorPair> {
  return {
    primary: { foreground: colors.primary, background: colors.tint },
    neutral: { foreground: colors.muted, background: colors.neutralSurface },
    success: { foreground: colors.success, background: colors.successSurface },
    warning: { foreground: colors.warning, background: colors.warningSurface },
    danger: { foreground: colors.danger, background: colors.dangerSurface },
    info: { foreground: colors.info, background: colors.infoSurface },
  };
}
