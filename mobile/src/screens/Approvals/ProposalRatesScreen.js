import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../components';
import { goToTab } from '../../navigation/tabs';
import { useProposalRates } from '../../queries/items';
import { RateCard } from './ProposalRates';

export default function ProposalRatesScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useProposalRates();
  const { items = [], latest, everyone } = query.data?.pages[0] ?? {};
  return (
    <ListScreen
      title={t('approvals.rates.title')}
      subtitle={latest && t('approvals.rates.latest', { latest })}
      query={query}
      top={items.length > 1 ? <RateCard tone="brand" title={t('approvals.rates.everyone')} counts={everyone} /> : null}
      empty={{
        icon: 'scale-balance',
        ...t('approvals.rates.empty', { returnObjects: true }),
        action: { title: t('approvals.rates.seeMechanics'), onPress: () => goToTab(navigation, 'Mechanics') },
      }}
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
