import { formatMoney } from '@doorstep/core/money';
import { CommonActions } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  ChoiceGroup,
  EmptyState,
  ErrorBanner,
  Field,
  QueryState,
  Screen,
  Section,
  Switch,
} from '../../components';
import { useConfig } from '../../queries/config';
import { useMe } from '../../queries/me';
import { EstimatedParts } from '../Services/EstimatedParts';
import { CouponField } from './CouponField';
import { OrderSummary } from './OrderSummary';
import { QuoteLines } from './QuoteLines';
import { useCheckout } from './useCheckout';

const PAY_ICONS = { after: 'cash', online: 'qrcode' };
const FIXED_IN_SETUP = ['slot_full', 'slot_closed', 'instant_unavailable', 'outside_service_area', 'slot_other_city'];

// Keeping the stack's own key lets the browser drop the booking's steps from its history too.
const showConfirmation = (bookingId) => (stack) =>
  CommonActions.reset({
    ...stack,
    index: 1,
    routes: [stack.routes[0], { name: 'Confirmation', params: { bookingId } }],
  });

export default function CheckoutScreen({ navigation, route }) {
  const { t } = useTranslation();
  if (route.params?.serviceId) return <Checkout navigation={navigation} route={route} />;
  // A browser can be sent here without an order.
  return (
    <Screen title={t('checkout.title')}>
      <EmptyState
        icon="cart-outline"
        title={t('checkout.empty')}
        action={{ title: t('bookings.book'), onPress: () => navigation.replace('Services') }}
      />
    </Screen>
  );
}

function Checkout({ navigation, route }) {
  const { t } = useTranslation();
  const { rewardBalance } = useMe();
  const takesOnline = useConfig().data?.onlinePayments;
  const [payMethod, setPayMethod] = useState('after');
  const [notes, setNotes] = useState('');
  const checkout = useCheckout(route.params, ({ id }) => navigation.dispatch(showConfirmation(id)));
  const { order, quote } = checkout;
  const confirm = () => checkout.confirm({ payMethod, notes });

  const payOptions = Object.entries(PAY_ICONS).map(([value, icon]) => {
    const disabled = value === 'online' && !takesOnline;
    const note = t(disabled ? 'checkout.pay.unavailable' : `checkout.pay.${value}Note`);
    return { value, icon, title: t(`checkout.pay.${value}`), note, disabled };
  });

  return (
    <Screen
      title={t('checkout.title')}
      footer={
        quote.data && (
          <>
            <Failure
              error={checkout.failure}
              onRetry={quote.error ? quote.refetch : confirm}
              onBack={() => navigation.goBack()}
            />
            <Button
              large
              title={t('checkout.confirm', { total: formatMoney(quote.data.total) })}
              busy={checkout.isBooking}
              disabled={!checkout.isPriced}
              onPress={confirm}
            />
          </>
        )
      }
    >
      <OrderSummary {...route.params} service={checkout.service} />
      <QueryState query={quote} compact>
        {(lines) => (
          <>
            <QuoteLines
              lines={lines}
              couponCode={order.couponCode}
              labourSeen={checkout.labourSeen}
              isSample={checkout.service?.sample}
            />
            <Card>
              <CouponField
                order={order}
                lines={lines}
                problem={checkout.couponProblem}
                onChange={checkout.setCouponCode}
              />
              {rewardBalance > 0 ? (
                <Switch
                  label={t('checkout.useRewards')}
                  note={t('checkout.rewardsNote', { balance: formatMoney(rewardBalance) })}
                  value={order.useRewards}
                  onChange={checkout.setUseRewards}
                />
              ) : null}
            </Card>
            <EstimatedParts parts={lines.estimatedParts} total={lines.total} />
            <Section title={t('checkout.pay.title')}>
              <ChoiceGroup
                name={t('checkout.pay.title')}
                options={payOptions}
                value={payMethod}
                onChange={setPayMethod}
              />
            </Section>
            <Field
              label={t('checkout.notes')}
              placeholder={t('checkout.notesExample')}
              maxLength={500}
              value={notes}
              onChange={setNotes}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function Failure({ error, onRetry, onBack }) {
  const { t } = useTranslation();
  if (!error) return null;
  if (error.code === 'price_changed') {
    return <Banner tone="warning" title={t('checkout.priceChanged')} message={error.message} />;
  }
  if (FIXED_IN_SETUP.includes(error.code)) {
    const title = t(error.status === 409 ? 'checkout.chooseTime' : 'checkout.goBack');
    return <Banner tone="danger" message={error.message} action={{ title, onPress: onBack }} />;
  }
  return <ErrorBanner error={error} onRetry={error.unanswered ? onRetry : undefined} />;
}
