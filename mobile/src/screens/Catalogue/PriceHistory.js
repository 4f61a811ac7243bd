import { useTranslation } from 'react-i18next';
import { ListScreen, Text } from '../../components';
import { useCityTime } from '../../i18n/times';
import { usePriceHistory } from '../../queries/catalogue';
import { PriceMove } from './PriceMove';

export function PriceHistory({ frame, chips, onOpen }) {
  const { t } = useTranslation();
  const { date, time } = useCityTime();
  return (
    <ListScreen
      {...frame}
      query={usePriceHistory()}
      top={chips}
      renderItem={(change) => (
        <PriceMove name={change.name} change={change}>
          <Text variant="caption" color="muted">
            {`${change.adminName}, ${t(`catalogue.history.via.${change.via}`)} · ${date(change.at)}, ${time(change.at)}`}
          </Text>
        </PriceMove>
      )}
      empty={{
        icon: 'history',
        title: t('catalogue.history.empty'),
        action: { title: t('catalogue.history.browse'), onPress: () => onOpen('services') },
      }}
    />
  );
}
