export const colors = {
  primary: '#3e60ab',
  primaryDark: '#243a75',
  primaryTint: '#f0f4fc',
  onPrimary: '#ffffff',
  onPrimaryMuted: '#e1e9f9',
  page: '#f9fafb',
  card: '#ffffff',
  well: '#f3f4f6',
  text: '#111827',
  label: '#374151',
  muted: '#6b7280',
  line: '#e5e7eb',
  inputLine: '#d1d5db',
  danger: '#dc2626',
  success: '#047857',
  scrim: 'rgba(17, 24, 39, 0.5)',
};

/** Text and ground that reach 4.5:1 together, with a border and a solid fill to match. */
export const tones = {
  primary: {
    text: colors.primaryDark,
    ground: colors.primaryTint,
    line: '#c3d3f3',
    solid: colors.primary,
  },
  // The solid red falls just short of 4.5:1 on its own tint, so text there is a shade darker.
  danger: { text: '#b91c1c', ground: '#fef2f2', line: '#fecaca', solid: colors.danger },
  success: { text: colors.success, ground: '#ecfdf5', line: '#a7f3d0', solid: colors.success },
  warning: { text: '#92400e', ground: '#fffbeb', line: '#fde68a', solid: '#b45309' },
  neutral: { text: colors.label, ground: colors.well, line: colors.inputLine, solid: colors.label },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { badge: 4, control: 8, card: 12, sheet: 20, round: 999 };

export const TOUCH_SIZE = 48;
export const MAX_SHEET_WIDTH = 480;

export const cardShadow = { boxShadow: '0 1px 3px rgba(17, 24, 39, 0.12)' };

// Lines are one and a half times the size, since vowel signs reach far above and below a letter.
const size = (fontSize, strong = false) => ({
  fontSize,
  lineHeight: Math.round(fontSize * 1.5),
  strong,
});

export const typeScale = {
  figure: size(34, true),
  h1: size(28, true),
  h2: size(24, true),
  h3: size(20, true),
  h4: size(18, true),
  h5: size(16, true),
  input: size(16),
  body: size(15),
  label: size(14, true),
  small: size(14),
  caption: size(12),
  tab: size(11, true),
};
