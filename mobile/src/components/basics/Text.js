import { Text as NativeText } from 'react-native';
import { fonts, typeScale, useColor } from '../../theme';
import { sharedStyle } from './shared-style';

const textStyle = sharedStyle((variant, color, textAlign, flex, strike) => {
  const { weight, ...metrics } = typeScale[variant];
  return {
    ...fonts[weight],
    ...metrics,
    color,
    textAlign,
    flexShrink: 1,
    ...(flex && { flex: 1, minWidth: 0 }),
    ...(strike && { textDecorationLine: 'line-through' }),
  };
});

export function Text({ variant = 'body', color = 'text', align, flex, strike, style, ...rest }) {
  const own = textStyle(variant, useColor(color), align, flex, strike);
  return <NativeText maxFontSizeMultiplier={1.8} style={[own, style]} {...rest} />;
}
