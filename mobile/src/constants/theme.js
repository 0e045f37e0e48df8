import { Platform } from 'react-native';

export const colors = {
  text: '#1A1A1A',
  secondary: '#707070',
  inactive: '#737373',
  onAccent: '#FFFFFF',
  page: '#F5F5F5',
  card: '#FFFFFF',
  field: '#FAFAFA',
  border: '#E5E5E5',
  strongBorder: '#D4D4D4',
  divider: '#F0F0F0',
  switchOff: '#949494',
  danger: '#D81A0C',
  success: '#377E3A',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  desk: '#E9EBEE',
  sky: '#E3EFFF',
  paleSky: '#F2F9FF',
};

/** `color` keeps a contrast of 4.5 on `tint`, on the page and under white text. `soft` is for charts. */
export const accents = {
  retailer: { color: '#DB202E', tint: '#FEF4F5', soft: '#EF9BA1' },
  distributor: { color: '#047B90', tint: '#EDF8FA', soft: '#8EC4CD' },
  signedOut: { color: '#1167F4', tint: '#F1F6FF', soft: '#94BBFA' },
};

export const tones = {
  pending: { color: '#A36100', tint: '#FFF5E6' },
  info: { color: '#0B71C3', tint: '#E9F4FE' },
  success: { color: colors.success, tint: '#EDF7EE' },
  danger: { color: colors.danger, tint: '#FEECEB' },
  neutral: { color: '#5F6368', tint: '#F0F0F0' },
  notice: { color: '#92400E', tint: '#FFFAEB' },
  error: { color: '#7F1D1D', tint: '#FEE2E2' },
};

// Each file of Inter is a family of its own, which Android drops when it is also given a weight.
// A browser needs the weight, for the scripts that Inter lacks and while Inter loads.
const face = (family, fontWeight) =>
  Platform.select({
    web: { fontFamily: `${family}, system-ui, "Noto Sans Devanagari", sans-serif`, fontWeight },
    default: { fontFamily: family },
  });

export const fonts = {
  regular: face('Inter_400Regular', '400'),
  semibold: face('Inter_600SemiBold', '600'),
  bold: face('Inter_700Bold', '700'),
};

export const type = {
  display: { ...fonts.bold, fontSize: 28, lineHeight: 36 },
  title: { ...fonts.bold, fontSize: 24, lineHeight: 32 },
  total: { ...fonts.bold, fontSize: 22, lineHeight: 28 },
  section: { ...fonts.bold, fontSize: 18, lineHeight: 24 },
  cardTitle: { ...fonts.bold, fontSize: 16, lineHeight: 22 },
  button: { ...fonts.bold, fontSize: 15, lineHeight: 20 },
  large: { ...fonts.regular, fontSize: 16, lineHeight: 22 },
  body: { ...fonts.regular, fontSize: 14, lineHeight: 20 },
  strong: { ...fonts.bold, fontSize: 14, lineHeight: 20 },
  label: { ...fonts.semibold, fontSize: 14, lineHeight: 20 },
  meta: { ...fonts.regular, fontSize: 13, lineHeight: 18 },
  chip: { ...fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { ...fonts.regular, fontSize: 12, lineHeight: 16 },
  tag: { ...fonts.semibold, fontSize: 12, lineHeight: 16 },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, gutter: 16 };

export const radius = { control: 8, button: 12, card: 16, pill: 20, sheet: 24, hero: 28, round: 999 };

/** `barZone` is the foot of a screen, which holds its tab bar and the buttons of its footer. */
export const size = { barZone: 176, touch: 44, control: 48, header: 64, column: 520 };

/**
 * For the main part of a row that wraps: it takes the spare room, and below its `flexBasis` sends the rest to
 * the next line. With `flexShrink`, a phone ignores the basis of a row's one flexible part, and never wraps.
 */
export const mainPart = { flexGrow: 1, maxWidth: '100%' };

export const shadows = {
  card: { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.1)' },
  bar: { boxShadow: '0 -2px 6px rgba(0, 0, 0, 0.08)' },
  raised: { boxShadow: '0 6px 20px rgba(0, 0, 0, 0.22)' },
  glow: (color) => ({ boxShadow: `0 4px 8px ${color}40` }),
};
