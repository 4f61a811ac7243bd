import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, PagedList, Text } from '../../components';
import { dotted } from '../../i18n/phrases';
import { useCityTime } from '../../i18n/times';
import { RequestCard } from '../Operations/RequestCard';

// Those that another mechanic would solve open the ranking, with `reason` chosen. The rest open the booking.
const KINDS = {
  mechanic_barred: { icon: 'account-cancel-outline', tone: 'danger', ranks: true, reason: 'unavailable' },
  mechanic_off_duty: { icon: 'account-off-outline', tone: 'danger', ranks: true, reason: 'unavailable' },
  handover_locked: { icon: 'lock-alert-outline', tone: 'danger' },
  no_candidate: { icon: 'account-search-outline', tone: 'danger', ranks: true },
  running_late: { icon: 'clock-alert-outline', tone: 'warning', ranks: true, reason: 'late' },
  location_silent: { icon: 'map-marker-off-outline', tone: 'warning', ranks: true, reason: 'unreachable' },
  approval_waiting: { icon: 'clipboard-clock-outline', tone: 'accent' },
  return_car: { icon: 'car-arrow-left', tone: 'info' },
  lapsed: { icon: 'calendar-alert', tone: 'neutral' },
};

function AttentionRow({ entry, onOpen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { time, ago } = useCityTime();
  const { kind, bookingId, service, since, expectedAt } = entry;
  const { icon, tone, ranks, reason } = KINDS[kind];
  const facts = {
    name: entry.mechanicName,
    ago: since && ago(since),
    since: since && time(since),
    expected: expectedAt && time(expectedAt),
  };
  const open = () =>
    ranks ? onOpen({ bookingId, title: service, reason }) : navigation.navigate('AdminBooking', { bookingId });
  return (
    <Card list>
      <ListRow icon={icon} tone={tone} title={t(`dispatch.attention.${kind}.title`)} onPress={open}>
        <Text variant="caption">{t(`dispatch.attention.${kind}.note`, facts)}</Text>
        <Text variant="caption" color="muted">
          {dotted(service, entry.area, entry.reference)}
        </Text>
      </ListRow>
    </Card>
  );
}

export function AttentionList({ overview, callBacks = [], onOpen }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <PagedList
      query={overview}
      items={[...(overview.data?.attention ?? []), ...callBacks]}
      keyOf={(entry) => entry.id ?? `${entry.kind} ${entry.bookingId}`}
      gap="sm"
      style={{ paddingHorizontal: 0 }}
      renderItem={(entry) =>
        entry.kind === 'callback' ? (
          <RequestCard
            request={entry}
            onOpen={() => navigation.navigate('AdminBooking', { bookingId: entry.bookingId })}
          />
        ) : (
          <AttentionRow entry={entry} onOpen={onOpen} />
        )
      }
      empty={{
        icon: 'check-circle-outline',
        tone: 'success',
        title: t('dispatch.empty.attention'),
        message: t('dispatch.empty.attentionNote'),
      }}
    />
  );
}
