import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../../theme';
import { Row, Stack } from '../basics/layout';
import { Text } from '../basics/Text';
import { IconButton } from '../controls/Button';
import { Gradient } from '../surfaces/Gradient';
import { column } from './column';

function useGoBack(back) {
  const navigation = useContext(NavigationContext);
  if (back !== undefined && back !== true) return back;
  return navigation?.getState().type === 'stack' && navigation.canGoBack() ? () => navigation.goBack() : null;
}

/** A pushed screen gets a back button and a small title; a tab gets a large title. */
export function Header({ title, subtitle, back, actions, wide }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const goBack = useGoBack(back);
  if (!title && !goBack && !actions) return <View style={{ height: top + space.lg }} />;
  return (
    <Row gap="md" style={[column(wide), styles.bar, { marginTop: top }]}>
      {goBack ? <IconButton icon="arrow-left" label={t('kit.back')} onPress={goBack} /> : null}
      <Stack gap="none" flex>
        {title ? (
          <Text variant={goBack ? 'heading' : 'title'} role="heading" aria-level={1} numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {actions ? <Row>{actions}</Row> : null}
    </Row>
  );
}

/** Pass it to a Screen as `header`. Its children sit under the title, on the gradient. */
export function GradientHeader({ children, ...header }) {
  return (
    <Gradient style={styles.gradient}>
      <Header {...header} />
      {children ? <Stack style={column(header.wide)}>{children}</Stack> : null}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 68, paddingVertical: space.md },
  gradient: { paddingBottom: space.xl, borderBottomLeftRadius: radius.xxl, borderBottomRightRadius: radius.xxl },
});
