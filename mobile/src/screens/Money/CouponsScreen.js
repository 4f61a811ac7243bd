import { endOfCityDay, toMillis } from '@doorstep/core/city-time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, ListRow, ListScreen, ReasonSheet, Row } from '../../components';
import { useCityTime } from '../../i18n/times';
import { useAllCoupons, useExpireCoupon } from '../../queries/coupons';
import { serverNow } from '../../services/server-clock';
import { useCouponTerms } from '../Offers/coupon-terms';
import { CouponSheet } from './CouponSheet';
import { SheetButton } from './SheetButton';

const STATE_TONES = { live: 'success', upcoming: 'info', expired: 'neutral' };

function stateOf({ active, validFrom, validTo }, now) {
  if (!active || now > endOfCityDay(toMillis(validTo))) return 'expired';
  return now < toMillis(validFrom) ? 'upcoming' : 'live';
}

function CouponCard({ coupon }) {
  const { t } = useTranslation();
  const times = useCityTime();
  const { saving, conditions } = useCouponTerms()(coupon);
  const expire = useExpireCoupon(coupon);
  const state = stateOf(coupon, serverNow());
  const expireTitle = t('money.coupons.expireCode', { code: coupon.code });
  return (
    <Card>
      <ListRow
        bare
        icon="ticket-percent-outline"
        tone={STATE_TONES[state]}
        title={`${coupon.code}\n${saving}`}
        note={conditions}
      />
      <Row wrap justify="between">
        <Row>
          <Badge
            tone={STATE_TONES[state]}
            label={t(`money.coupons.state.${state}`, { date: times.date(coupon.validFrom) })}
          />
          <Badge tone="neutral" label={t('money.coupons.uses', { count: coupon.uses })} />
        </Row>
        {state === 'expired' ? null : (
          <SheetButton
            variant="danger"
            title={t('money.coupons.expire')}
            label={expireTitle}
            sheet={(close) => (
              <ReasonSheet
                danger
                title={expireTitle}
                message={t('money.coupons.expireNote')}
                confirmLabel={t('money.coupons.expireNow')}
                onSubmit={(reason) => expire.mutateAsync({ reason })}
                onClose={close}
              />
            )}
          />
        )}
      </Row>
    </Card>
  );
}

export default function CouponsScreen() {
  const { t } = useTranslation();
  const query = useAllCoupons();
  const [creating, setCreating] = useState(false);
  const add = { icon: 'plus', title: t('money.coupons.new'), onPress: () => setCreating(true) };
  return (
    <ListScreen
      title={t('money.coupons.title')}
      query={query}
      renderItem={(coupon) => <CouponCard coupon={coupon} />}
      empty={{
        icon: 'ticket-percent-outline',
        title: t('money.coupons.none'),
        message: t('money.coupons.noneNote'),
        action: add,
      }}
      footer={query.items?.length ? <Button {...add} /> : null}
    >
      {creating ? <CouponSheet onClose={() => setCreating(false)} /> : null}
    </ListScreen>
  );
}
