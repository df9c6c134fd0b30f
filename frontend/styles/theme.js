import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { Platform } from 'react-native';

export const COLORS = {
  page: '#0B0F19',
  inset: '#111827',
  // The glass of a card, flattened onto the page so that joined rows show no seam.
  card: '#18202D',
  surface: '#1F2937',
  raised: '#374151',
  bar: '#0F172A',
  scrim: 'rgba(0, 0, 0, 0.7)',
  onPhoto: 'rgba(11, 15, 25, 0.85)',
  wash: 'rgba(255, 255, 255, 0.04)',
  // Not 'transparent': on Android its value, 0, means "unset", so text would be drawn black.
  clear: 'rgba(255, 255, 255, 0)',

  text: '#F9FAFB',
  soft: '#D1D5DB',
  muted: '#9CA3AF',
  // Too weak for text: outlines only.
  faint: '#6B7280',

  accent: '#10B981',
  accentBright: '#34D399',
  accentDeep: '#065F46',
  accentPale: '#A7F3D0',
  onAccent: '#04130D',

  line: 'rgba(255, 255, 255, 0.08)',
  lineStrong: 'rgba(255, 255, 255, 0.15)',
};

// A more opaque `fill` takes the contrast of `ink` below 4.5 on a hovered row.
const toneOf = (ink) => ({ ink, fill: `${ink}1A`, rim: `${ink}4D` });

/** What every `tone` prop names: `ink` for text and icons, `fill` behind them, `rim` around them. */
export const TONES = {
  emerald: toneOf(COLORS.accentBright),
  amber: toneOf('#FBBF24'),
  red: toneOf('#F87171'),
  blue: toneOf('#60A5FA'),
  violet: toneOf('#A78BFA'),
  cyan: toneOf('#22D3EE'),
  pink: toneOf('#F472B6'),
  grey: toneOf('#AEB4BF'),
};

/** The colour of text or an icon: a tone's ink, or a plain colour such as `muted` or `onAccent`. */
export const inkOf = (tone) => TONES[tone]?.ink ?? COLORS[tone];

export const GRADIENTS = {
  intoPage: [`${COLORS.page}00`, COLORS.page, COLORS.page],
};

export const SPACE = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 };

export const RADII = { tile: 12, control: 14, row: 16, card: 22, sheet: 28, pill: 999 };

export const LAYOUT = {
  gutter: SPACE.lg,
  touch: 44,
  control: 50,
  tabletFrom: 760,
  wideFrom: 900,
  threePanesFrom: 1360,
  narrow: 440,
  // Wider than a tablet held upright, so that every screen there has the same gutters.
  readable: 840,
  sidebar: 220,
  listPane: 400,
  asidePane: 310,
};

export const MOTION = { quick: 160, calm: 240 };

export const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

// A browser would draw the scripts that Inter lacks in a serif.
const family = (name) => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);

/** Each weight is a family of its own, so set `fontFamily` and never `fontWeight`. */
export const FONTS = {
  regular: family('Inter_400Regular'),
  semibold: family('Inter_600SemiBold'),
  bold: family('Inter_700Bold'),
};

export const TYPE = {
  display: { fontFamily: FONTS.bold, fontSize: 36, lineHeight: 44, letterSpacing: -1 },
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  heading: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  subheading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.25 },
  strong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  detail: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18, color: COLORS.muted },
  tag: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16, color: COLORS.muted },
  overline: {
    fontFamily: FONTS.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
    color: COLORS.muted,
  },
};

export const SHADOWS = {
  card: '0 6px 14px rgba(0, 0, 0, 0.28)',
  floating: '0 12px 28px rgba(0, 0, 0, 0.55)',
  glow: '0 4px 16px rgba(16, 185, 129, 0.3)',
  halo: '0 8px 44px rgba(16, 185, 129, 0.42)',
  focus: '0 0 0 3px rgba(16, 185, 129, 0.18)',
};

const BACKGROUND_IMAGE = Platform.OS === 'web' ? 'backgroundImage' : 'experimental_backgroundImage';

export const SURFACES = {
  accent: {
    backgroundColor: COLORS.accent,
    [BACKGROUND_IMAGE]: `linear-gradient(135deg, ${COLORS.accentBright}, ${COLORS.accent})`,
    boxShadow: SHADOWS.glow,
  },
  // As dark as a card, so that tinted pills and avatars on it keep a contrast of 4.5.
  selected: { backgroundColor: '#0A2725', boxShadow: `inset 3px 0 0 ${COLORS.accent}` },
  glass: {
    backgroundColor: COLORS.card,
    borderWidth: 1,
    borderColor: COLORS.line,
    boxShadow: `inset 1px 1px 0 ${COLORS.wash}, ${SHADOWS.card}`,
  },
  inset: { backgroundColor: COLORS.inset, borderWidth: 1, borderColor: 'rgba(255, 255, 255, 0.11)' },
};
