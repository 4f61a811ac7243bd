import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, Card, ListRow, PagedList, Text } from '../../components';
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

/** The most pressing jobs, then the call-backs, which come a page at a time. */
export function AttentionList({ overview, callBacks, emptyAction, onOpen }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { attention = [], counts } = overview.data ?? {};
  const cut = { shown: attention.length, all: counts?.attention };
  return (
    <PagedList
      query={overview.data ? callBacks : overview}
      items={[...attention, ...(callBacks.items ?? [])]}
      top={cut.all > cut.shown ? <Banner tone="warning" message={t('dispatch.mostPressing', cut)} /> : null}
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
        action: emptyAction,
      }}
    />
  );
}
