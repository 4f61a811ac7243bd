import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, IconTile, ListScreen, Row, Stack, Text } from '../../components';
import { useCityTime } from '../../i18n/times';
import { useMe } from '../../queries/me';
import { useMarkRead, useNotices } from '../../queries/notices';
import { noticeLook, noticeOpener } from './notice-kinds';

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
        <Card pad="md" onPress={noticeOpener(notice, role, navigation)}>
          <Row gap="md" align="start">
            <IconTile size={40} {...noticeLook(notice)} />
            <Stack gap="xs" flex>
              <Text variant={notice.readAt ? 'body' : 'strong'}>{notice.text}</Text>
              <Row justify="between">
                <Text variant="caption" color="muted">
                  {when.dayTime(notice.createdAt)}
                </Text>
                {notice.readAt ? null : <Badge tone="brand" label={t('notices.new')} />}
              </Row>
            </Stack>
          </Row>
        </Card>
      )}
    />
  );
}
