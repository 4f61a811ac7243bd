export const space = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radius = { sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, round: 999 };

export const size = { target: 44, control: 52, column: 640, wideColumn: 1120, tablet: 768 };

export const shadow = {
  card: { boxShadow: '0 2px 6px rgba(15,23,42,0.04)' },
  raised: { boxShadow: '0 6px 14px rgba(15,118,110,0.28)' },
  bar: { boxShadow: '0 -4px 12px rgba(15,23,42,0.06)' },
  floating: { boxShadow: '0 4px 16px rgba(15,23,42,0.18)' },
};

export const typeScale = {
  display: { weight: 'heavy', fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  title: { weight: 'heavy', fontSize: 24, lineHeight: 32, letterSpacing: -0.4 },
  heading: { weight: 'heavy', fontSize: 18, lineHeight: 26, letterSpacing: -0.2 },
  subheading: { weight: 'bold', fontSize: 16, lineHeight: 24 },
  strong: { weight: 'bold', fontSize: 15, lineHeight: 22 },
  body: { weight: 'regular', fontSize: 15, lineHeight: 22 },
  label: { weight: 'bold', fontSize: 13, lineHeight: 18 },
  caption: { weight: 'regular', fontSize: 13, lineHeight: 18 },
  overline: { weight: 'heavy', fontSize: 11, lineHeight: 16, letterSpacing: 0.7, textTransform: 'uppercase' },
  tiny: { weight: 'bold', fontSize: 11, lineHeight: 16 },
};
