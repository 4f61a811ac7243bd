export { fonts, useAppFonts } from './fonts';
export { statusLook } from './statusLook';
export { Ground, THEME_MODES, ThemeProvider, useColor, useTheme } from './ThemeProvider';
export { radius, shadow, size, space, typeScale } from './tokens';
