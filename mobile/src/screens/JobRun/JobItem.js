import { SECOND, toMillis } from '@doorstep/core/city-time';
import { aboveList, awaitsOwner, ESCALATE_AFTER, isEstimate, isPending } from '@doorstep/core/items';
import { formatMoney } from '@doorstep/core/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Beside, Button, Card, ErrorBanner, ReasonSheet, Row, Stack, Text, useConfirm } from '../../components';
import { useCityTime } from '../../i18n/times';
import { useChangeItem, useMarkNotFitted } from '../../queries/items';
import { useServerNow } from '../../services/server-clock';
import { useTheme } from '../../theme';
import { useItemWords } from '../Approvals/item-look';
import { LastFitted } from '../Approvals/ItemEvidence';
import { StandingBadge } from '../Approvals/ItemRecord';

/** A pending or an approved item, as its mechanic sees it. */
export function JobItem({ booking, item, ...openers }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const words = useItemWords();
  const summary = words.summary(item);
  const options = booking.items.filter((other) => other.choiceId === item.choiceId && isPending(other));
  return (
    <Card gap="sm" style={awaitsOwner(item) && { borderColor: tones.accent.ink }} role="group" aria-label={item.name}>
      <Stack gap="xxs">
        <Beside align="start" least={150} aside={<Text variant="subheading">{formatMoney(item.price)}</Text>}>
          <Text variant="subheading">{item.name}</Text>
        </Beside>
        {summary ? (
          <Text variant="caption" color="muted">
            {summary}
          </Text>
        ) : null}
      </Stack>
      <Row justify="between" wrap>
        <Row wrap gap="xs" style={{ flexShrink: 1 }}>
          <StandingBadge item={item} items={booking.items} />
          {aboveList(item) > 0 ? <Badge {...words.againstList(item)} /> : null}
          {options.length > 1 ? (
            <Badge
              tone="info"
              label={t('jobRun.item.option', { number: options.indexOf(item) + 1, all: options.length })}
            />
          ) : null}
        </Row>
        {isPending(item) ? null : <NotFitted item={item} />}
      </Row>
      {awaitsOwner(item) ? <Wait item={item} /> : null}
      {isPending(item) ? (
        <>
          <LastFitted item={item} />
          <PendingActions item={item} {...openers} />
        </>
      ) : null}
    </Card>
  );
}

/** How long the owner has had it, and what has been done about that. */
function Wait({ item }) {
  const { t } = useTranslation();
  const { ago } = useCityTime();
  const now = useServerNow(10 * SECOND);
  const chase = now - toMillis(item.askedAt) >= ESCALATE_AFTER ? 'escalated' : item.remindedAt ? 'reminded' : 'asked';
  return (
    <Text variant="caption" color="muted">
      {t(`jobRun.item.${chase}`, { ago: ago(item.askedAt, now) })}
    </Text>
  );
}

function PendingActions({ item, onRevise, onOfferAlternative }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const change = useChangeItem();
  const quiet = { small: true, variant: 'secondary', disabled: change.isPending, style: { flexGrow: 1 } };

  async function withdraw() {
    const question = t('jobRun.item.askWithdraw', { name: item.name, returnObjects: true });
    if (await confirm({ ...question, danger: true })) change.mutate({ item, approval: 'withdrawn' });
  }

  return (
    <>
      <ErrorBanner error={change.error} />
      {isEstimate(item) ? (
        <Button
          variant="tinted"
          icon="send-outline"
          title={t('jobRun.item.confirm')}
          busy={change.isPending}
          onPress={() => change.mutate({ item })}
        />
      ) : null}
      <Row wrap>
        <Button {...quiet} title={t('jobRun.item.revise')} onPress={onRevise} />
        <Button {...quiet} title={t('jobRun.item.alternative')} onPress={onOfferAlternative} />
        <Button {...quiet} title={t('jobRun.item.withdraw')} onPress={withdraw} />
      </Row>
    </>
  );
}

function NotFitted({ item }) {
  const { t } = useTranslation();
  const mark = useMarkNotFitted();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button small variant="ghost" title={t(`jobRun.notFitted.open.${item.kind}`)} onPress={() => setAsking(true)} />
      <ReasonSheet
        danger
        visible={asking}
        title={t(`jobRun.notFitted.title.${item.kind}`, { name: item.name })}
        message={t('jobRun.notFitted.message', { price: formatMoney(item.price) })}
        label={t('jobRun.notFitted.reason')}
        confirmLabel={t('jobRun.notFitted.confirm')}
        onSubmit={(reason) => mark.mutateAsync({ item, reason })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
