import { sum } from '@doorstep/core/money';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../components';
import { useProposalRates } from '../../queries/items';
import { RateCard, RATES } from './ProposalRates';

const COUNTS = ['proposed', ...Object.entries(RATES).flat()];

export default function ProposalRatesScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useProposalRates();
  const { items = [], latest } = query.data ?? {};
  const everyone = Object.fromEntries(COUNTS.map((count) => [count, sum(items.map((row) => row[count]))]));
  return (
    <ListScreen
      title={t('approvals.rates.title')}
      subtitle={latest && t('approvals.rates.latest', { latest })}
      query={query}
      top={items.length > 1 ? <RateCard tone="brand" title={t('approvals.rates.everyone')} counts={everyone} /> : null}
      empty={{ icon: 'scale-balance', ...t('approvals.rates.empty', { returnObjects: true }) }}
      renderItem={(counts) => (
        <RateCard
          title={counts.name}
          counts={counts}
          onPress={() => navigation.navigate('AdminMechanic', { userId: counts.id })}
        />
      )}
    />
  );
}
