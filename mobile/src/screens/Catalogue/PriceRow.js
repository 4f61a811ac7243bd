import { CAR_CLASSES } from '@doorstep/core/cars';
import { formatMoney } from '@doorstep/core/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, IconTile, Row, Stack, Text, Touchable, useIsTablet } from '../../components';
import { CATEGORY_LOOK } from '../Services/category-look';

/** A service or part with its four prices: one line of a grid on a tablet, two on a phone. */
export function PriceRow({ entry, note, trailing, onPress }) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();

  const title = (
    <Row gap="md" flex={isTablet && 1.3} style={trailing && !isTablet && styles.clearOfCorner}>
      <IconTile {...CATEGORY_LOOK[entry.category]} size={40} />
      <Stack gap="xxs" flex>
        <Text variant="strong">{entry.name}</Text>
        <Row wrap gap="xs">
          <Text variant="caption" color="muted">
            {note}
          </Text>
          {entry.active ? null : <Badge tone="neutral" icon="eye-off-outline" label={t('catalogue.hidden')} />}
          {entry.sample ? <Badge tone="warning" label={t('catalogue.sample')} /> : null}
        </Row>
      </Stack>
    </Row>
  );
  const prices = (
    <Row gap="xs" flex={isTablet}>
      {CAR_CLASSES.map((carClass) => {
        const price = entry.prices[carClass];
        return (
          <Stack key={carClass} gap="none" align={isTablet ? 'end' : 'start'} flex>
            <Text variant="tiny" color="muted" numberOfLines={1}>
              {t(`catalogue.classes.${carClass}`)}
            </Text>
            <Text variant={isTablet ? 'strong' : 'label'} color={price === undefined ? 'muted' : 'text'}>
              {price === undefined ? '—' : formatMoney(price)}
            </Text>
          </Stack>
        );
      })}
    </Row>
  );

  return (
    <Card pad="md">
      <Row gap="xl">
        <Touchable onPress={onPress} style={{ flex: 1 }}>
          <Stack gap="sm" style={isTablet && { flexDirection: 'row', minHeight: 44 }}>
            {title}
            {prices}
          </Stack>
        </Touchable>
        {trailing ? <View style={!isTablet && styles.corner}>{trailing}</View> : null}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: 0 },
  clearOfCorner: { paddingRight: 56 },
});
