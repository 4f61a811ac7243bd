import { formatMoney, sum } from '@doorstep/core/money';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, Row, Stack, Text } from '../../components';

const STAGES = { waiting: 'warning', assigned: 'accent', underWay: 'info', finished: 'success', cancelled: 'danger' };

export const totalOf = (cities) =>
  Object.fromEntries(
    [...Object.keys(STAGES), 'billed', 'onDuty'].map((figure) => [figure, sum(cities.map((city) => city[figure]))]),
  );

/** Today's figures for a city, or for all of them. With `onOpen`, it leads to that city's board. */
export function DayFigures({ name, figures, flex, onOpen }) {
  const { t } = useTranslation();
  return (
    <Card flex={flex} role="group" aria-label={name}>
      <Row align="start">
        <Stack gap="none" flex>
          <Text variant="subheading">{name}</Text>
          <Text variant="caption" color="muted">
            {t('operations.today.onDuty', { count: figures.onDuty })}
          </Text>
        </Stack>
        <Stack gap="none" align="end">
          <Text variant="subheading">{formatMoney(figures.billed)}</Text>
          <Text variant="caption" color="muted">
            {t('operations.today.billed')}
          </Text>
        </Stack>
        {onOpen ? (
          <IconButton icon="chevron-right" label={t('operations.today.board', { name })} onPress={onOpen} />
        ) : null}
      </Row>
      <Row justify="between" align="start" gap="xs" wrap>
        {Object.entries(STAGES).map(([stage, tone]) => (
          <Stack key={stage} gap="none">
            <Text variant="heading" color={figures[stage] > 0 ? tone : 'muted'}>
              {figures[stage]}
            </Text>
            <Text variant="tiny" color="muted">
              {t(`operations.today.${stage}`)}
            </Text>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}
