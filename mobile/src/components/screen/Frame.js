import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useContext, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { Row, Stack } from '../basics/layout';
import { Text } from '../basics/Text';
import { useOnline } from '../feedback/useOnline';
import { Gradient } from '../surfaces/Gradient';
import { column } from './column';
import { Header } from './headers';
import { KeyboardStickyView } from './keyboard';

/** Like the navigator's own `useIsFocused`, but it also works outside one, as on the crash screen. */
export function useIsShowing() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener) => {
      const stops = ['focus', 'blur'].map((event) => navigation?.addListener(event, listener));
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** Room to leave under the content: for the home bar, or for the tab bar's raised button. */
export function useBottomClearance() {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : space.lg;
}

/** Spins for a pull only, not for a poll in the background. */
export function usePullToRefresh(onRefresh) {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  const refresh = () => {
    setRefreshing(true);
    Promise.allSettled([onRefresh()]).then(() => setRefreshing(false));
  };
  return (
    <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={colors.brand} colors={[colors.brand]} />
  );
}

/** What every screen has around its content: the header, the offline strip and the footer. */
export function Frame({ header, footer, gradient, wide, onFooterHeight, children, ...bar }) {
  const { colors, dark } = useTheme();
  const { left, right } = useSafeAreaInsets();
  const showing = useIsShowing();
  const scrollbars = Platform.select({ web: { colorScheme: dark ? 'dark' : 'light' } });
  const Ground = gradient ? Gradient : View;
  return (
    <Ground
      role="main"
      style={[styles.fill, scrollbars, { backgroundColor: colors.page, paddingLeft: left, paddingRight: right }]}
    >
      {showing ? <StatusBar style={dark || gradient || header ? 'light' : 'dark'} /> : null}
      {header ?? <Header wide={wide} {...bar} />}
      {showing ? <OfflineStrip /> : null}
      {children}
      {footer ? (
        <Footer wide={wide} plain={gradient} onHeight={onFooterHeight}>
          {footer}
        </Footer>
      ) : null}
    </Ground>
  );
}

function OfflineStrip() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (useOnline()) return null;
  return (
    <Row role="status" justify="center" pad="sm" style={{ backgroundColor: colors.inverse }}>
      <Icon name="wifi-off" size={16} color="onInverse" />
      <Text variant="label" color="onInverse">
        {t('kit.noConnection')}
      </Text>
    </Row>
  );
}

function Footer({ wide, plain, onHeight, children }) {
  const { colors } = useTheme();
  const clearance = useBottomClearance();
  const surface = { backgroundColor: colors.card, borderTopColor: colors.border, borderTopWidth: 1 };
  return (
    <KeyboardStickyView offset={{ opened: clearance }} style={!plain && surface}>
      <Stack
        gap="sm"
        onLayout={(event) => onHeight?.(event.nativeEvent.layout.height)}
        style={[column(wide), { paddingTop: space.md, paddingBottom: space.md + clearance }]}
      >
        {children}
      </Stack>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
