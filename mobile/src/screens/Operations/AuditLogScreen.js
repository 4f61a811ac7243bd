import { formatMoney } from '@doorstep/core/money';
import { useTranslation } from 'react-i18next';
import { Card, ListScreen, Text } from '../../components';
import { useCityTime } from '../../i18n/times';
import { useAuditLog } from '../../queries/operations';

const IS_MONEY = /^(amount|credit|maxDiscount|minOrder)$|price$/i;
const IS_NOISE = /^reason$|Id$/;

/** The plain values that were sent. Lists and ids say little here, and the API has them all. */
const particulars = (detail) =>
  Object.entries(detail)
    .filter(([key, value]) => typeof value !== 'object' && !IS_NOISE.test(key))
    .map(([key, value]) => `${key}: ${IS_MONEY.test(key) && Number.isInteger(value) ? formatMoney(value) : value}`)
    .join(', ');

export default function AuditLogScreen({ navigation }) {
  const { t } = useTranslation();
  const when = useCityTime();
  const log = useAuditLog();
  return (
    <ListScreen
      title={t('operations.tools.AuditLog.title')}
      query={log}
      gap="sm"
      empty={{
        icon: 'history',
        ...t('operations.audit.empty', { returnObjects: true }),
        action: { title: t('operations.refresh'), onPress: () => log.refetch() },
      }}
      renderItem={({ action, subject, bookingId, adminName, at, reason, detail }) => (
        <Card gap="xxs" onPress={bookingId ? () => navigation.navigate('AdminBooking', { bookingId }) : undefined}>
          <Text variant="strong">{subject ? `${action}: ${subject}` : action}</Text>
          {reason ? <Text>“{reason}”</Text> : null}
          <Text variant="caption" color="muted">
            {[`${adminName || t('operations.deletedAccount')} · ${when.dayTime(at)}`, particulars(detail)]
              .filter(Boolean)
              .join('\n')}
          </Text>
        </Card>
      )}
    />
  );
}
