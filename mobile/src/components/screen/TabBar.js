import { PixelRatio, StyleSheet, View } from 'react-native';
import { radius, shadow, size, space, useTheme } from '../../theme';
import { CountDot } from '../basics/Badge';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';

/** Reads each tab's options: `title`, `icon`, `activeIcon`, `raised` and `tabBarBadge`. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const { colors } = useTheme();
  // In large text a long title borrows room from a short one, unless a raised button has to stay in the middle.
  const isEven = PixelRatio.getFontScale() <= 1 || state.routes.some(({ key }) => descriptors[key].options.raised);

  function open(route, focused) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!focused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View role="navigation" style={{ backgroundColor: colors.page }}>
      <View style={[styles.bar, { backgroundColor: colors.card, paddingBottom: insets.bottom }]}>
        <View role="tablist" style={styles.tabs}>
          {state.routes.map((route, index) => (
            <Tab
              key={route.key}
              options={descriptors[route.key].options}
              style={isEven ? styles.even : styles.fitted}
              focused={index === state.index}
              onPress={() => open(route, index === state.index)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

function Tab({ options: { title, icon, activeIcon = icon, raised, tabBarBadge }, focused, style, onPress }) {
  const { colors } = useTheme();
  const ink = focused ? 'brand' : 'muted';
  return (
    <Touchable role="tab" label={title} aria-selected={focused} onPress={onPress} style={[styles.tab, style]}>
      {raised ? (
        <View style={[styles.raised, { backgroundColor: colors.brand, borderColor: colors.card }]}>
          <Icon name={icon} size={26} color="onBrand" />
        </View>
      ) : (
        <View>
          <Icon name={focused ? activeIcon : icon} size={24} color={ink} />
          <CountDot count={tabBarBadge} style={styles.count} />
        </View>
      )}
      <Text variant="tiny" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopLeftRadius: radius.xxl, borderTopRightRadius: radius.xxl, ...shadow.bar },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: size.column, height: 66, alignSelf: 'center' },
  even: { flex: 1 },
  fitted: { flexGrow: 1, flexShrink: 1 },
  tab: { alignItems: 'center', justifyContent: 'flex-end', gap: space.xxs, paddingBottom: 10 },
  raised: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radius.round,
    ...shadow.raised,
  },
  title: { flexShrink: 0 },
  count: { top: -5, right: -10 },
});
