import { cityDate, DAY, startOfCityDate } from '@doorstep/core/city-time';
import { formatMoney } from '@doorstep/core/money';
import { isHeld } from '@doorstep/core/payments';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AmountRow,
  Button,
  Card,
  ChipGroup,
  DateField,
  Icon,
  IconButton,
  ListRow,
  ListScreen,
  Row,
  SearchField,
  Text,
} from '../../components';
import { dotted } from '../../i18n/phrases';
import { useCityTime } from '../../i18n/times';
import { useMoneyList, useQueueSizes } from '../../queries/money';
import { serverNow } from '../../services/server-clock';
import { METHOD_ICONS, PaymentBadge } from '../Pay/history';
import { PaymentAction, RefundAction } from './actions';
import { ExportSheet } from './ExportSheet';

const LISTS = {
  matches: 'bank-check',
  disputes: 'scale-balance',
  refunds: 'cash-refund',
  collections: 'cash-multiple',
};

function Matter({ matter, icon, detail, badge, action, navigation }) {
  const { t } = useTranslation();
  const times = useCityTime();
  return (
    <Card gap="sm">
      <Row>
        <Icon name={icon} size={18} color="muted" />
        <Text variant="caption" color="muted">
          {dotted(matter.bookingReference, times.dayTime(matter.createdAt))}
        </Text>
      </Row>
      <Row wrap justify="between" gap="xs">
        <Text variant="strong">{matter.customerName || t('operations.deletedAccount')}</Text>
        <Text variant="heading">{formatMoney(matter.amount)}</Text>
      </Row>
      <Text variant="caption" selectable>
        {detail}
      </Text>
      <Row wrap justify="end">
        <Row style={{ flexGrow: 1 }}>{badge}</Row>
        <Button
          small
          variant="ghost"
          title={t('money.booking')}
          label={t('money.openBooking', { reference: matter.bookingReference })}
          onPress={() => navigation.navigate('AdminBooking', { bookingId: matter.bookingId })}
        />
        {action}
      </Row>
    </Card>
  );
}

function PaymentMatter({ item: payment, navigation }) {
  const { t } = useTranslation();
  const { method, orderRef, bankReference, disputeReason, mechanicName: name } = payment;
  const detail =
    method === 'online'
      ? t(isHeld(payment) ? 'money.detail.held' : 'money.detail.order', { orderRef, bankReference })
      : t(disputeReason ? 'money.detail.disputed' : 'money.detail.silent', { name, disputeReason });
  return (
    <Matter
      matter={payment}
      icon={METHOD_ICONS[method]}
      detail={detail}
      badge={<PaymentBadge payment={payment} />}
      action={<PaymentAction payment={payment} />}
      navigation={navigation}
    />
  );
}

function RefundMatter({ item: refund, navigation }) {
  const { t } = useTranslation();
  return (
    <Matter
      matter={refund}
      icon="cash-refund"
      detail={refund.reason ?? t('money.detail.excess')}
      action={<RefundAction refund={refund} />}
      navigation={navigation}
    />
  );
}

function Collection({ item: { name, jobs, cash, upi, unconfirmed } }) {
  const { t } = useTranslation();
  return (
    <Card gap="sm">
      <ListRow
        bare
        icon="account-wrench-outline"
        title={name}
        note={t('money.collected.jobs', { count: jobs })}
        value={formatMoney(cash + upi)}
      />
      <AmountRow label={t('pay.method.cash')} amount={cash} />
      <AmountRow label={t('pay.method.upi_to_mechanic')} amount={upi} />
      {unconfirmed > 0 ? (
        <AmountRow label={t('money.collected.unconfirmed')} amount={unconfirmed} color="warning" />
      ) : null}
    </Card>
  );
}

const ROWS = { matches: PaymentMatter, disputes: PaymentMatter, refunds: RefundMatter, collections: Collection };

export default function MoneyScreen({ navigation }) {
  const { t } = useTranslation();
  const today = cityDate(serverNow());
  const [chosen, setList] = useState(null);
  const [q, setQ] = useState('');
  const [date, setDate] = useState(today);
  const [exporting, setExporting] = useState(false);
  const sizes = useQueueSizes().data;
  const waiting = Object.keys(LISTS).find((name) => sizes?.[name] > 0);
  // It opens on the first list with work in it, and stays there when that work is done.
  if (sizes && !chosen) setList(waiting ?? 'matches');
  const list = chosen ?? 'matches';
  const day = date || today;
  const query = useMoneyList(list, { matches: { q }, collections: { date: day } }[list]);

  const Item = ROWS[list];
  const emptyKey = `money.empty.${list === 'matches' && q.trim() ? 'search' : list}`;
  function emptyAction() {
    if (list === 'matches' && q.trim()) return { title: t('catalogue.clearSearch'), onPress: () => setQ('') };
    if (list === 'collections')
      return { title: t('money.see.dayBefore'), onPress: () => setDate(cityDate(startOfCityDate(day) - DAY)) };
    const next = waiting && waiting !== list ? waiting : 'collections';
    return { title: t(`money.see.${next}`), onPress: () => setList(next) };
  }

  const options = Object.keys(LISTS).map((value) => ({
    value,
    label: dotted(t(`money.lists.${value}`), sizes?.[value]),
  }));
  const top = (
    <>
      <ChipGroup name={t('money.show')} options={options} value={list} onChange={setList} />
      {list === 'matches' ? <SearchField label={t('money.search')} value={q} onChange={setQ} maxLength={60} /> : null}
      {list === 'collections' ? <DateField label={t('money.day')} value={date} onChange={setDate} max={today} /> : null}
    </>
  );

  return (
    <ListScreen
      title={t('money.title')}
      back={false}
      actions={
        <>
          <Button
            small
            variant="tinted"
            icon="ticket-percent-outline"
            title={t('money.coupons.title')}
            onPress={() => navigation.navigate('Coupons')}
          />
          <IconButton
            icon="tray-arrow-down"
            variant="tinted"
            label={t('money.export.title')}
            onPress={() => setExporting(true)}
          />
        </>
      }
      query={query}
      top={top}
      renderItem={(item) => <Item item={item} navigation={navigation} />}
      empty={{
        icon: LISTS[list],
        title: t(`${emptyKey}.title`),
        message: t(`${emptyKey}.note`),
        action: { variant: 'tinted', ...emptyAction() },
      }}
    >
      {exporting ? <ExportSheet onClose={() => setExporting(false)} /> : null}
    </ListScreen>
  );
}
