import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, ListScreen } from '../../components';
import { useSupportRequests } from '../../queries/support';
import { RequestCard } from './RequestCard';

export default function RequestsScreen({ navigation }) {
  const { t } = useTranslation();
  const [state, setState] = useState('open');
  const requests = useSupportRequests({ state });
  const other = state === 'open' ? 'resolved' : 'open';
  return (
    <ListScreen
      title={t('operations.tools.Requests.title')}
      query={requests}
      top={
        <ChipGroup
          name={t('operations.requests.show')}
          options={['open', 'resolved'].map((value) => ({ value, label: t(`operations.requests.${value}.name`) }))}
          value={state}
          onChange={setState}
        />
      }
      empty={{
        icon: 'check-all',
        title: t(`operations.requests.${state}.none`),
        action: { title: t(`operations.requests.${other}.show`), onPress: () => setState(other) },
      }}
      renderItem={(request) => (
        <RequestCard
          request={request}
          onOpen={() => navigation.navigate('AdminBooking', { bookingId: request.bookingId })}
        />
      )}
    />
  );
}
