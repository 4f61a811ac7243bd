import { useTranslation } from 'react-i18next';
import { Card, Fact, Row, Section, Stack, Text } from '../../components';
import { useProposalRates } from '../../queries/items';

/** Each rate, with the count that it is a share of. */
const RATES = { aboveBook: 'fromBook', declined: 'answered', offBook: 'parts' };

export function RateCard({ counts, title, ...card }) {
  const { t } = useTranslation();
  return (
    <Card {...card}>
      <Stack gap="xxs">
        {title ? <Text variant="subheading">{title}</Text> : null}
        <Text variant="caption" color="muted">
          {t('approvals.rates.proposed', { count: counts.proposed })}
        </Text>
      </Stack>
      <Row align="end">
        {Object.entries(RATES).map(([rate, base]) => {
          const [part, whole] = [counts[rate], counts[base]];
          return (
            <Fact
              key={rate}
              flex
              label={t(`approvals.rates.${rate}`)}
              value={whole ? `${Math.round((100 * part) / whole)}%` : '–'}
              note={t('approvals.rates.share', { part, whole })}
            />
          );
        })}
      </Row>
    </Card>
  );
}

/** For an admin's page about one mechanic. It draws nothing until they have proposed something. */
export function MechanicRates({ userId }) {
  const { t } = useTranslation();
  const { items: [counts] = [], latest } = useProposalRates(userId).data?.pages[0] ?? {};
  if (!counts) return null;
  return (
    <Section title={t('approvals.rates.own')} note={t('approvals.rates.ownLatest', { latest })}>
      <RateCard counts={counts} />
    </Section>
  );
}
