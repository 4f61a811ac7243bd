import { formatMoney } from '@doorstep/core/money';
import { useTranslation } from 'react-i18next';
import { Card, Icon, IconTile, Row, Stack, Text } from '../../components';
import { CATEGORY_LOOK } from './category-look';
import { lowestPrice, useDuration } from './wording';

export function ServiceCard({ service, onPress }) {
  const { t } = useTranslation();
  const duration = useDuration();
  const isForCar = service.price !== null;
  return (
    <Card pad="md" gap="sm" onPress={onPress}>
      <Row gap="md" align="start">
        <IconTile {...CATEGORY_LOOK[service.category]} />
        <Stack gap="xxs" flex>
          <Text variant="strong">{service.name}</Text>
          <Row gap="xs">
            <Icon name="clock-outline" size={14} color="muted" />
            <Text variant="caption" color="muted">
              {duration(service.durationMin)}
            </Text>
          </Row>
        </Stack>
        <Stack gap="none" align="end">
          <Text variant="subheading" color="brand">
            {formatMoney(isForCar ? service.price : lowestPrice(service))}
          </Text>
          <Text variant="caption" color="muted">
            {t(isForCar ? 'services.labourTag' : 'services.onwards')}
          </Text>
        </Stack>
      </Row>
      {service.summary ? (
        <Text variant="caption" color="muted" numberOfLines={2}>
          {service.summary}
        </Text>
      ) : null}
    </Card>
  );
}
