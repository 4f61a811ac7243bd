import { Text as NativeText } from 'react-native';
import { fonts, typeScale, useColor } from '../../theme';

const styles = Object.fromEntries(
  Object.entries(typeScale).map(([variant, { weight, ...metrics }]) => [variant, { ...fonts[weight], ...metrics }]),
);

export function Text({ variant = 'body', color = 'text', align, flex, strike, style, ...rest }) {
  return (
    <NativeText
      maxFontSizeMultiplier={1.8}
      style={[
        styles[variant],
        { color: useColor(color), textAlign: align, flexShrink: 1 },
        flex && { flex: 1, minWidth: 0 },
        strike && { textDecorationLine: 'line-through' },
        style,
      ]}
      {...rest}
    />
  );
}
