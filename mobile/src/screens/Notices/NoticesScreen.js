import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, IconTile, ListScreen, Row, Stack, Text } from '../../components';
import { useCityTime } from '../../i18n/times';
import { goToTab } from '../../navigation/tabs';
import { useMe } from '../../queries/me';
import { useMarkRead, useNotices } from '../../queries/notices';
import { statusLook } from '../../theme';

const LOOKS = {
  ...statusLook,
  offer: { icon: 'briefcase-outline', tone: 'accent' },
  city_open: { icon: 'city-variant-outline', tone: 'success' },
  report_answered: { icon: 'message-reply-text-outline', tone: 'info' },
};
const PLAIN = { icon: 'bell-outline', tone: 'brand' };

const BOOKING_SCREENS = { customer: 'LiveTracking', admin: 'AdminBooking' };

function opener({ kind, bookingId }, role, navigation) {
  if (['odometer_lower', 'car_reviewed'].includes(kind)) return () => goToTab(navigation, 'Garage');
  if (kind === 'city_open' && role === 'customer') return () => navigation.navigate('CityCheck');
  if (!bookingId) return undefined;
  // A job in an old notice may since have gone to someone else, and the queue always says what is current.
  if (role === 'mechanic') return () => goToTab(navigation, 'JobQueue');
  return () => navigation.navigate(BOOKING_SCREENS[role], { bookingId });
}

export default function NoticesScreen({ navigation }) {
  const { t } = useTranslation();
  const { role } = useMe();
  const when = useCityTime();
  const notices = useNotices();
  const { mutate: markRead } = useMarkRead();

  const newestUnread = notices.items?.find(({ readAt }) => !readAt)?.id;
  useEffect(() => {
    if (newestUnread) markRead(newestUnread);
  }, [newestUnread, markRead]);

  return (
    <ListScreen
      title={t('notices.title')}
      query={notices}
      gap="sm"
      empty={{
        icon: 'bell-outline',
        title: t('notices.empty.title'),
        message: t('notices.empty.message'),
        action: { title: t('notices.empty.action'), onPress: navigation.goBack },
      }}
      renderItem={(notice) => (
        <Card pad="md" onPress={opener(notice, role, navigation)}>
          <Row gap="md" align="start">
            <IconTile size={40} {...(LOOKS[notice.kind] ?? PLAIN)} />
            <Stack gap="xs" flex>
              <Text variant={notice.readAt ? 'body' : 'strong'}>{notice.text}</Text>
              <Text variant="caption" color="muted">
                {when.dayTime(notice.createdAt)}
              </Text>
            </Stack>
            {notice.readAt ? null : <Badge tone="brand" label={t('notices.new')} />}
          </Row>
        </Card>
      )}
    />
  );
}
