// A tone is a meaning: `ink` for text and icons, `tint` behind them, `line` around them.
const light = {
  dark: false,
  colors: {
    page: '#F8FAFC',
    card: '#FFFFFF',
    sunken: '#F1F5F9',
    text: '#0F172A',
    muted: '#5B6A80',
    border: '#E2E8F0',
    outline: '#8795AB',
    brand: '#0F766E',
    onBrand: '#FFFFFF',
    inverse: '#0F172A',
    onInverse: '#F8FAFC',
    star: '#D97706',
    knob: '#FFFFFF',
    alert: '#DC2626',
    scrim: 'rgba(15,23,42,0.55)',
  },
  tones: {
    brand: { ink: '#0F766E', tint: '#E9FAF6', line: '#99E6DA' },
    info: { ink: '#1D4ED8', tint: '#EFF6FF', line: '#BFDBFE' },
    accent: { ink: '#6D28D9', tint: '#F5F3FF', line: '#DDD6FE' },
    success: { ink: '#15803D', tint: '#F0FDF4', line: '#BBF7D0' },
    warning: { ink: '#B45309', tint: '#FFFBEB', line: '#FDE68A' },
    danger: { ink: '#B91C1C', tint: '#FEF2F2', line: '#FECACA' },
    neutral: { ink: '#475569', tint: '#F1F5F9', line: '#E2E8F0' },
  },
  gradient: ['#0F766E', '#1D4ED8'],
  map: {
    land: '#E9EEF2',
    area: '#FBFDFC',
    line: '#C5D0DB',
    road: '#B4C1CF',
    label: '#475569',
    districts: ['#E2F1EC', '#E5EDF8', '#EEF0E6', '#E8EDF1', '#ECEBF6'],
  },
};

const dark = {
  dark: true,
  colors: {
    page: '#0B1120',
    card: '#131C2E',
    sunken: '#1E293B',
    text: '#F9FAFB',
    muted: '#A3ADBD',
    border: '#243044',
    outline: '#64748B',
    brand: '#14B8A6',
    onBrand: '#0B1120',
    inverse: '#E2E8F0',
    onInverse: '#0F172A',
    star: '#FBBF24',
    knob: '#FFFFFF',
    alert: '#DC2626',
    scrim: 'rgba(2,6,16,0.75)',
  },
  tones: {
    brand: { ink: '#2DD4BF', tint: '#10303A', line: '#155E5B' },
    info: { ink: '#7DB4FC', tint: '#162848', line: '#24467F' },
    accent: { ink: '#C4B5FD', tint: '#25224A', line: '#473B8C' },
    success: { ink: '#4ADE80', tint: '#12302A', line: '#1A5C3A' },
    warning: { ink: '#FBBF24', tint: '#322A1A', line: '#6B5016' },
    danger: { ink: '#FCA5A5', tint: '#361D29', line: '#7A2A32' },
    neutral: { ink: '#CBD5E1', tint: '#1E293B', line: '#334155' },
  },
  gradient: ['#0F4C4A', '#1E3A5F'],
  map: {
    land: '#0D1524',
    area: '#121C2E',
    line: '#2B3A52',
    road: '#3A4C68',
    label: '#A9B6C9',
    districts: ['#162F38', '#1A2A47', '#202D3A', '#1D2940', '#222848'],
  },
};

const GLASS = { ink: '#FFFFFF', tint: 'rgba(8,20,45,0.26)', line: 'rgba(255,255,255,0.3)' };

// What sits on the gradient is drawn in white, so the same components work there unchanged.
const overGradient = (base) => ({
  ...base,
  colors: {
    ...base.colors,
    card: GLASS.tint,
    sunken: GLASS.tint,
    text: '#FFFFFF',
    muted: '#DDF1F4',
    border: GLASS.line,
    outline: 'rgba(255,255,255,0.62)',
    brand: '#FFFFFF',
    onBrand: '#0F5F59',
  },
  tones: {
    ...Object.fromEntries(Object.keys(base.tones).map((tone) => [tone, GLASS])),
    danger: { ...GLASS, ink: '#FFE9EA', line: '#FECACA' },
  },
});

export const palettes = {
  light: { page: light, gradient: overGradient(light) },
  dark: { page: dark, gradient: overGradient(dark) },
};
