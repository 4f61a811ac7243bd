import { toMillis } from '@doorstep/core/city-time';
import { aboveList, listPriceOf } from '@doorstep/core/items';
import { formatMoney } from '@doorstep/core/money';
import { useTranslation } from 'react-i18next';
import { Badge, Banner, Icon, PhotoStrip, Row, Stack, Text } from '../../components';
import { useCityTime } from '../../i18n/times';
import { serverNow } from '../../services/server-clock';
import { urgencyLook, useItemWords } from './item-look';

/** Everything that the owner is told about an item, beyond its name and price. */
export function ItemEvidence({ item }) {
  const { t } = useTranslation();
  const words = useItemWords();
  const againstList = words.againstList(item);
  const summary = words.summary(item);
  return (
    <Stack gap="sm">
      {item.urgency || againstList ? (
        <Row wrap gap="xs">
          {item.urgency ? (
            <Badge label={t(`approvals.urgency.${item.urgency}`)} {...urgencyLook[item.urgency]} />
          ) : null}
          {againstList ? <Badge {...againstList} /> : null}
        </Row>
      ) : null}
      <PhotoStrip ids={item.photoIds} label={t('approvals.photoOf', { name: item.name })} size={96} />
      {item.reason ? <Text>{t('approvals.quoted', { words: item.reason })}</Text> : null}
      {summary ? <Point icon="tag-outline" text={summary} /> : null}
      {item.warrantyMonths === 0 ? <Point icon="shield-off-outline" text={t('approvals.noWarranty')} /> : null}
      {aboveList(item) > 0 ? (
        <Point
          icon="book-open-outline"
          text={t('approvals.list.why', { list: formatMoney(listPriceOf(item)), reason: item.priceReason })}
        />
      ) : null}
      {item.essential ? <Point icon="wrench-outline" text={t('approvals.essential')} /> : null}
      <LastFitted item={item} />
    </Stack>
  );
}

function Point({ icon, text }) {
  return (
    <Row align="start">
      <Icon name={icon} size={18} color="muted" />
      <Text variant="caption" flex>
        {text}
      </Text>
    </Row>
  );
}

/** A part that is still under warranty is the one thing that an owner should question, so it stands out. */
export function LastFitted({ item: { kind, lastFitted, askedAt } }) {
  const { t } = useTranslation();
  const { date } = useCityTime();
  if (!lastFitted) return null;
  const { at, price, warrantyUntil } = lastFitted;
  const last = t(`approvals.last.${kind}`, { date: date(at), price: formatMoney(price) });
  if (!warrantyUntil) return <Point icon="history" text={last} />;

  const until = date(warrantyUntil);
  if (toMillis(warrantyUntil) < toMillis(askedAt ?? serverNow())) {
    return <Point icon="history" text={`${last} ${t('approvals.last.expired', { until })}`} />;
  }
  return (
    <Banner tone="warning" icon="shield-alert-outline" title={t('approvals.last.covered', { until })} message={last} />
  );
}
