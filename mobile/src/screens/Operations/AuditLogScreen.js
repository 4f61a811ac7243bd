import { useTranslation } from 'react-i18next';
import { Card, ListScreen, Text } from '../../components';
import { dotted } from '../../i18n/phrases';
import { useCityTime } from '../../i18n/times';
import { useAuditLog } from '../../queries/operations';
import { useActionWords } from './action-words';

function Entry({ entry, navigation }) {
  const { t } = useTranslation();
  const when = useCityTime();
  const { subject, bookingId, adminName, at, reason } = entry;
  const { title, facts } = useActionWords()(entry);
  return (
    <Card gap="xxs" pad="md" onPress={bookingId ? () => navigation.navigate('AdminBooking', { bookingId }) : undefined}>
      <Text variant="strong">{title}</Text>
      {subject || facts ? <Text variant="caption">{dotted(subject, facts)}</Text> : null}
      {reason ? <Text variant="caption">“{reason}”</Text> : null}
      <Text variant="caption" color="muted">
        {dotted(adminName || t('operations.deletedAccount'), when.dayTime(at))}
      </Text>
    </Card>
  );
}

export default function AuditLogScreen({ navigation }) {
  const { t } = useTranslation();
  const log = useAuditLog();
  return (
    <ListScreen
      title={t('operations.tools.AuditLog.title')}
      query={log}
      gap="sm"
      empty={{
        icon: 'history',
        ...t('audit.empty', { returnObjects: true }),
        action: { title: t('operations.refresh'), onPress: () => log.refetch() },
      }}
      renderItem={(entry) => <Entry entry={entry} navigation={navigation} />}
    />
  );
}
