import { amountOwed } from '@doorstep/core/balance';
import { isBeforeHandover, isOpen } from '@doorstep/core/booking-status';
import { adjustmentForm, jobClosureForm } from '@doorstep/core/inputs/payments';
import { formatMoney, rupeesText } from '@doorstep/core/money';
import { amountKept } from '@doorstep/core/payments';
import { useTranslation } from 'react-i18next';
import { Banner, Card, FormField, ListRow, Row, Section, Stars } from '../../components';
import { useForm } from '../../forms/useForm';
import { useAdjustBooking } from '../../queries/money';
import { Bill } from '../Pay/Bill';
import { DocumentRow, PaymentRow, RefundRow } from '../Pay/history';
import { PaymentAction, RefundAction } from './actions';
import { FormSheet } from './FormSheet';
import { SheetButton } from './SheetButton';

const ADJUSTMENTS = {
  refund: { input: adjustmentForm, limit: amountKept, applies: (booking) => amountKept(booking) > 0 },
  waive: { input: adjustmentForm, limit: ({ due }) => due, applies: ({ due }) => due > 0 },
  close: {
    input: jobClosureForm,
    limit: amountOwed,
    applies: (booking) => isOpen(booking) && !isBeforeHandover(booking),
  },
};

function AdjustmentSheet({ booking, kind, onClose }) {
  const { t } = useTranslation();
  const { input, limit } = ADJUSTMENTS[kind];
  const adjust = useAdjustBooking(booking, kind);
  // Only a cancellation fee is filled in: any other amount should be one that the admin chose to type.
  const isFee = kind === 'waive' && booking.status === 'cancelled';
  const form = useForm(input, { defaultValues: { amount: isFee ? rupeesText(booking.due) : '', reason: '' } });
  return (
    <FormSheet form={form} send={adjust.mutateAsync} title={t(`money.${kind}.title`)} onClose={onClose}>
      <Banner message={t(`money.${kind}.note`)} />
      <FormField
        control={form.control}
        name="amount"
        label={t(`money.${kind}.amount`)}
        hint={t('money.upTo', { amount: formatMoney(limit(booking)) })}
        keypad="decimal"
        prefix="₹"
      />
      <FormField control={form.control} name="reason" label={t('kit.reason')} hint={t('money.reasonHint')} multiline />
    </FormSheet>
  );
}

/** A booking's money, on the admin's page for that booking. */
export function MoneyPanel({ booking }) {
  const { t } = useTranslation();
  const { payments, refunds, invoices, rating, ratingComment } = booking;
  return (
    <Section title={t('money.title')}>
      <Bill booking={booking} />
      {payments.length + invoices.length > 0 ? (
        <Card list>
          {payments.map((payment) => (
            <PaymentRow key={payment.id} payment={payment}>
              <PaymentAction payment={payment} />
            </PaymentRow>
          ))}
          {refunds.map((refund) => (
            <RefundRow key={refund.id} refund={refund}>
              <RefundAction refund={refund} />
            </RefundRow>
          ))}
          {invoices.map((document) => (
            <DocumentRow key={document.id} document={document} />
          ))}
          {rating ? (
            <ListRow title={t('money.rating')} note={ratingComment} trailing={<Stars value={rating} />} />
          ) : null}
        </Card>
      ) : null}
      <Row wrap>
        {Object.keys(ADJUSTMENTS)
          .filter((kind) => ADJUSTMENTS[kind].applies(booking))
          .map((kind) => (
            <SheetButton
              key={kind}
              variant="secondary"
              title={t(`money.${kind}.open`)}
              sheet={(close) => <AdjustmentSheet booking={booking} kind={kind} onClose={close} />}
            />
          ))}
      </Row>
    </Section>
  );
}
