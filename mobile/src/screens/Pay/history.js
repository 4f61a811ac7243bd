import { formatMoney } from '@doorstep/core/money';
import { isHeld, isReceived } from '@doorstep/core/payments';
import { documentFileName } from '@doorstep/core/serials';
import { useTranslation } from 'react-i18next';
import { Badge, ErrorBanner, IconButton, ListRow, Row, Stack } from '../../components';
import { dotted } from '../../i18n/phrases';
import { useCityTime } from '../../i18n/times';
import { useDownload } from '../../queries/base';

export const METHOD_ICONS = { online: 'bank-outline', cash: 'cash', upi_to_mechanic: 'cellphone' };

const STATE_TONES = {
  created: 'warning',
  held: 'warning',
  disputed: 'danger',
  success: 'success',
  failed: 'danger',
};

function stateOf(payment) {
  // Whether money has gone back yet is for the refund's own row to say.
  if (isReceived(payment)) return 'success';
  if (isHeld(payment)) return 'held';
  return payment.status === 'created' && payment.disputeReason ? 'disputed' : payment.status;
}

export function PaymentBadge({ payment }) {
  const { t } = useTranslation();
  const state = stateOf(payment);
  return <Badge label={t(`pay.state.${state}`)} tone={STATE_TONES[state]} />;
}

export function PaymentRow({ payment, children }) {
  const { t } = useTranslation();
  const times = useCityTime();
  return (
    <ListRow
      icon={METHOD_ICONS[payment.method]}
      title={t(`pay.method.${payment.method}`)}
      note={dotted(times.dayTime(payment.settledAt ?? payment.createdAt), payment.bankReference)}
      value={formatMoney(payment.amount)}
    >
      <Row wrap>
        <PaymentBadge payment={payment} />
        {children}
      </Row>
    </ListRow>
  );
}

export function RefundRow({ refund, children }) {
  const { t } = useTranslation();
  const times = useCityTime();
  const { amount, reason, createdAt, transferredAt, transferReference } = refund;
  return (
    <ListRow
      icon="cash-refund"
      tone="info"
      title={t('pay.refund.title')}
      note={dotted(times.dayTime(transferredAt ?? createdAt), transferReference, reason)}
      value={formatMoney(amount)}
    >
      <Row wrap>
        <Badge
          label={t(transferredAt ? 'pay.refund.sent' : 'pay.refund.owed')}
          tone={transferredAt ? 'success' : 'warning'}
        />
        {children}
      </Row>
    </ListRow>
  );
}

/** An invoice or a credit note, which downloads on the web and opens the share sheet on a phone. */
export function DocumentRow({ document: { id, kind, serial, total } }) {
  const { t } = useTranslation();
  const download = useDownload();
  const title = t(`pay.document.${kind}`);
  const file = { url: `/invoices/${id}/document.pdf`, name: documentFileName(serial), type: 'application/pdf' };
  return (
    <Stack gap="none">
      <ListRow
        icon="file-pdf-box"
        title={title}
        note={dotted(serial, formatMoney(total))}
        trailing={
          <IconButton
            icon="tray-arrow-down"
            variant="tinted"
            label={t('pay.document.download', { title, serial })}
            busy={download.isPending}
            onPress={() => download.mutate(file)}
          />
        }
      />
      {download.error ? (
        <Stack pad="md">
          <ErrorBanner error={download.error} />
        </Stack>
      ) : null}
    </Stack>
  );
}
