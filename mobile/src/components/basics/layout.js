import { Children, useState } from 'react';
import { PixelRatio, useWindowDimensions, View } from 'react-native';
import { size, space, useTheme } from '../../theme';
import { sharedStyle } from './shared-style';

const EDGES = { start: 'flex-start', end: 'flex-end', between: 'space-between' };

const stackStyle = sharedStyle((gap, pad, align, justify, flex) => ({
  gap: space[gap],
  padding: space[pad],
  alignItems: EDGES[align] ?? align,
  justifyContent: EDGES[justify] ?? justify,
  ...(flex && { flex: Number(flex), minWidth: 0 }),
}));

const rowStyle = sharedStyle((wrap) => ({ flexDirection: 'row', ...(wrap && { flexWrap: 'wrap' }) }));

export function Stack({ gap = 'md', align, justify, pad, flex, style, ...rest }) {
  return <View style={[stackStyle(gap, pad, align, justify, flex), style]} {...rest} />;
}

export function Row({ gap = 'sm', align = 'center', wrap, style, ...rest }) {
  return <Stack gap={gap} align={align} style={[rowStyle(wrap), style]} {...rest} />;
}

/** Words with a figure at their side. Where that would leave them less than `least` to wrap in, it goes under them. */
export function Beside({ aside, least = 104, align, flex, children }) {
  const words = aside ? { flexGrow: 1, flexShrink: 1, flexBasis: least * PixelRatio.getFontScale() } : { flex: 1 };
  return (
    <Row wrap gap="md" align={align} flex={flex} style={{ rowGap: space.xxs }}>
      <View style={words}>{children}</View>
      {aside}
    </Row>
  );
}

/** Side by side on a tablet and stacked on a phone. It stays one element, so turning the device loses no typed text. */
export function Columns({ children }) {
  const style = useIsTablet() && { flexDirection: 'row', alignItems: 'flex-start' };
  return (
    <Stack gap="lg" style={style}>
      {children}
    </Stack>
  );
}

/** Equal columns: `columns` of them, or as many as fit at `minWidth`. */
export function Grid({ columns, minWidth = 150, gap = 'md', children }) {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(Math.min(window.width, size.column) - 2 * space.lg);
  const count = columns ?? Math.max(1, Math.floor((width + space[gap]) / (minWidth + space[gap])));
  const half = space[gap] / 2;
  return (
    // A covered screen measures 0 wide in a browser, which must not reflow it.
    <View onLayout={({ nativeEvent }) => setWidth((known) => nativeEvent.layout.width || known)}>
      <View style={{ flexDirection: 'row', flexWrap: 'wrap', margin: -half }}>
        {Children.toArray(children).map((child) => (
          <View key={child.key} style={{ width: `${Math.floor(1e4 / count) / 100}%`, padding: half }}>
            {child}
          </View>
        ))}
      </View>
    </View>
  );
}

export function Divider() {
  return <View style={{ height: 1, alignSelf: 'stretch', backgroundColor: useTheme().colors.border }} />;
}

export const useIsTablet = () => useWindowDimensions().width >= size.tablet;
