import { formatMoney } from '@doorstep/core/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Beside,
  Button,
  Card,
  ChoiceGroup,
  Divider,
  ErrorBanner,
  Icon,
  Row,
  Stack,
  Text,
  useConfirm,
  useToast,
} from '../../components';
import { useChangeItem } from '../../queries/items';
import { useItemWords } from './item-look';
import { ItemEvidence } from './ItemEvidence';
import { useChangeLines } from './useChangeLines';

/** One decision: a pending item, or several `options` of which the owner takes at most one. */
export function ApprovalCard({ booking, options, steady = true }) {
  const { t } = useTranslation();
  const [chosenId, setChosenId] = useState();
  const isChoice = options.length > 1;
  const item = options.find((option) => option.id === chosenId) ?? options[0];
  const { approve, decline, sending, failure } = useDecision(booking, options);
  const price = formatMoney(item.price);

  return (
    <Card tone="accent" role="group" aria-label={t('approvals.card.label', { name: options[0].name })}>
      <Stack gap="xs">
        <Text variant="overline" color="accent">
          {t(isChoice ? 'approvals.card.choice' : `approvals.kind.${item.kind}`, { count: options.length })}
        </Text>
        <Beside align="start" least={140} aside={<Text variant="title">{price}</Text>}>
          <Text variant="heading">{item.name}</Text>
        </Beside>
      </Stack>
      {isChoice ? <Options options={options} value={item.id} onChange={setChosenId} /> : null}
      <Revision item={item} />
      <ItemEvidence item={item} />
      <Divider />
      <Totals before={booking.total} after={booking.total + item.price} />
      <ErrorBanner error={failure} />
      <Row align="stretch">
        <Button
          flex
          variant="danger"
          title={t(isChoice ? 'approvals.card.declineAll' : 'approvals.card.decline')}
          busy={sending === 'declined'}
          disabled={Boolean(sending)}
          onPress={decline}
        />
        <Button
          flex={1.5}
          title={t('approvals.card.approve', { price })}
          busy={sending === 'approved'}
          disabled={Boolean(sending) || !steady}
          onPress={() => approve(item)}
        />
      </Row>
    </Card>
  );
}

function useDecision(booking, options) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const change = useChangeItem();

  async function send(items, approval) {
    try {
      for (const item of items) await change.mutateAsync({ item, approval });
      toast(t(`approvals.card.${approval}`, { name: items[0].name }));
    } catch (error) {
      // The card may be gone by now, if the mechanic withdrew its item. Any other failure shows on the card.
      if (error.status === 409) toast(error.message, { tone: 'danger' });
    }
  }

  async function decline() {
    const isEssential = options.some((option) => option.essential);
    const message = [
      isEssential && t('approvals.decline.essential'),
      options.some((option) => option.urgency === 'safety') && t('approvals.decline.safety'),
      t('approvals.decline.labour', { labour: formatMoney(booking.labour) }),
    ];
    const agreed = await confirm({
      title: options.length > 1 ? t('approvals.decline.all') : t('approvals.decline.title', { name: options[0].name }),
      message: message.filter(Boolean).join(' '),
      confirmLabel: t('approvals.decline.confirm'),
      cancelLabel: t('approvals.decline.back'),
      danger: true,
    });
    if (agreed) await send(options, 'declined');
  }

  return {
    approve: (item) => send([item], 'approved'),
    decline,
    sending: change.isPending ? change.variables.approval : null,
    failure: change.error?.status === 409 ? null : change.error,
  };
}

/** Old beside new. Evidence that was merely added is on the card already. */
function Revision({ item }) {
  const { t } = useTranslation();
  const changeLines = useChangeLines();
  const replaced = changeLines([...item.earlierVersions, item]).filter((line) => !line.isAddition);
  if (replaced.length === 0) return null;
  const message = replaced.map((line) => line.text).join('\n');
  return <Banner tone="warning" icon="pencil-outline" title={t('approvals.card.revised')} message={message} />;
}

function Options({ options, ...choice }) {
  const { t } = useTranslation();
  const words = useItemWords();
  const cards = options.map((option) => ({
    value: option.id,
    title: option.name,
    note: words.summary(option),
    trailing: <Text variant="strong">{formatMoney(option.price)}</Text>,
  }));
  return <ChoiceGroup name={t('approvals.card.options')} options={cards} {...choice} />;
}

function Totals({ before, after }) {
  const { t } = useTranslation();
  const figure = (label, amount, align) => (
    <Stack gap="xxs" accessible role="group" aria-label={`${label} ${formatMoney(amount)}`} style={{ flexShrink: 1 }}>
      <Text variant="caption" color="muted" align={align}>
        {label}
      </Text>
      <Text variant="subheading" align={align}>
        {formatMoney(amount)}
      </Text>
    </Stack>
  );
  return (
    <Row justify="between">
      {figure(t('approvals.card.before'), before)}
      <Icon name="arrow-right" color="accent" />
      {figure(t('approvals.card.after'), after, 'right')}
    </Row>
  );
}
