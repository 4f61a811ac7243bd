import { amountOwed } from '@doorstep/core/balance';
import { isBeforeHandover, isOpen } from '@doorstep/core/booking-status';
import { adjustmentForm, jobClosureForm, receiptForm } from '@doorstep/core/inputs/payments';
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
  receipt: { input: receiptForm, limit: ({ due }) => due, applies: ({ due }) => due > 0 },
  waive: { input: adjustmentForm, limit: ({ due }) => due, applies: ({ due }) => due > 0 },
  close: {
    input: jobClosureForm,
    limit: amountOwed,
    applies: (booking) => isOpen(booking) && !isBeforeHandover(booking),
  },
};

const wordsFor = (kind, { status }) => (kind === 'waive' && status === 'cancelled' ? 'waiveFee' : kind);

function AdjustmentSheet({ booking, kind, onClose }) {
  const { t } = useTranslation();
  const { input, limit } = ADJUSTMENTS[kind];
  const adjust = useAdjustBooking(booking, kind);
  // Money is given away only by typing the amount, a cancellation fee aside.
  const amount = kind === 'receipt' || wordsFor(kind, booking) === 'waiveFee' ? rupeesText(booking.due) : '';
  const form = useForm(input, { defaultValues: { amount, bankReference: '', reason: '' } });
  const words = t(`money.${wordsFor(kind, booking)}`, { returnObjects: true });
  return (
    <FormSheet form={form} send={adjust.mutateAsync} title={words.title} onClose={onClose}>
      <Banner message={words.note} />
      <FormField
        control={form.control}
        name="amount"
        label={words.amount}
        hint={t('money.upTo', { amount: formatMoney(limit(booking)) })}
        keypad="decimal"
        prefix="₹"
      />
      {kind === 'receipt' ? (
        <>
          <FormField
            control={form.control}
            name="bankReference"
            label={t('money.match.reference')}
            hint={words.cash}
            keypad="code"
          />
          <FormField control={form.control} name="reason" label={words.how} />
        </>
      ) : (
        <FormField
          control={form.control}
          name="reason"
          label={t('kit.reason')}
          hint={t('money.reasonHint')}
          multiline
        />
      )}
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
              title={t(`money.${wordsFor(kind, booking)}.title`)}
              sheet={(close) => <AdjustmentSheet booking={booking} kind={kind} onClose={close} />}
            />
          ))}
      </Row>
    </Section>
  );
}
