import { likelyTotal } from '@doorstep/core/estimate';
import { formatMoney } from '@doorstep/core/money';
import { useTranslation } from 'react-i18next';
import { AmountRow, Badge, Card, Divider, Row, Section, Stack, Text } from '../../components';
import { usePartFacts } from './wording';

/** Parts that the job usually needs, kept apart from `total`, which is what the owner agrees to now. */
export function EstimatedParts({ parts, total }) {
  const { t } = useTranslation();
  const factsOf = usePartFacts();
  if (parts.length === 0) return null;

  const quantityOf = ({ quantity, unit, unitPrice }) =>
    `${t(`services.units.${unit}`, { count: quantity })}${quantity === 1 ? '' : ` × ${formatMoney(unitPrice)}`}`;

  return (
    <Section title={t('services.parts.title')} note={t('services.parts.note')}>
      <Card>
        {parts.map((part) => (
          <Stack key={part.partId} gap="xs">
            <AmountRow label={part.name} note={factsOf(part)} amount={part.price} color="muted" />
            <Row justify="between" wrap>
              <Badge tone="accent" icon="timer-sand" label={t('services.parts.awaiting')} />
              <Text variant="caption" color="muted">
                {quantityOf(part)}
              </Text>
            </Row>
          </Stack>
        ))}
        <Divider />
        <AmountRow
          label={t('services.parts.likelyTotal')}
          note={t('services.parts.likelyNote')}
          amount={likelyTotal(total, parts)}
          color="accent"
        />
      </Card>
    </Section>
  );
}
