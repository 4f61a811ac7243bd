import { formatMoney } from '@doorstep/core/money';
import { useTranslation } from 'react-i18next';
import { Card, Row, Stack, Text } from '../../components';

/** One class's price, before and after. */
export function PriceMove({ name, change: { carClass, from, to }, children }) {
  const { t } = useTranslation();
  const priceText = (paise) => (paise === null ? t('catalogue.notOffered') : formatMoney(paise));
  return (
    <Card pad="md" gap="xs">
      <Row wrap justify="between" gap="xs">
        <Text variant="strong">{`${name} · ${t(`garage.classes.${carClass}`)}`}</Text>
        <Text variant="strong">
          <Text color="muted">{`${priceText(from)} → `}</Text>
          {priceText(to)}
        </Text>
      </Row>
      {children ? <Stack align="start">{children}</Stack> : null}
    </Card>
  );
}
