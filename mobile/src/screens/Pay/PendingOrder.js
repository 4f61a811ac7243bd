import { formatMoney } from '@doorstep/core/money';
import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { renderSVG } from 'uqr';
import { Badge, Banner, Button, Card, ErrorBanner, Row, Stack, Text } from '../../components';
import { useConfig } from '../../queries/config';
import { useSimulatedBank, useWatchOrder } from '../../queries/payments';
import { radius } from '../../theme';

// Black on white with a quiet border, in dark mode too, because scanners expect it.
function QrCode({ text, label }) {
  const uri = useMemo(() => `data:image/svg+xml;base64,${btoa(renderSVG(text, { border: 4, ecc: 'M' }))}`, [text]);
  return <Image source={{ uri }} accessible accessibilityLabel={label} style={styles.code} />;
}

function SimulatedBank({ order }) {
  const { t } = useTranslation();
  const bank = useSimulatedBank(order);
  return (
    <Banner tone="accent" icon="flask-outline" title={t('pay.demo.title')} message={t('pay.demo.note')}>
      <Row wrap>
        {['success', 'failed'].map((outcome) => (
          <Button
            key={outcome}
            small
            variant="secondary"
            title={t(`pay.demo.${outcome}`)}
            disabled={bank.isPending}
            onPress={() => bank.mutate({ outcome })}
          />
        ))}
      </Row>
      <ErrorBanner error={bank.error} />
    </Banner>
  );
}

/** An order that waits for the bank. Nothing on this card can mark it as paid. */
export function PendingOrder({ order, due, onRetry, retrying }) {
  const { t } = useTranslation();
  const demo = useConfig().data?.demo;
  const [hasNoUpiApp, setHasNoUpiApp] = useState(false);
  useWatchOrder(order);

  const amount = formatMoney(order.amount);
  return (
    <Card>
      {demo ? <SimulatedBank order={order} /> : null}
      <Stack align="center">
        <Row>
          <Badge tone="warning" icon="clock-outline" label={t('pay.online.pending')} />
        </Row>
        <Text variant="caption" color="muted" align="center">
          {t('pay.online.waiting')}
        </Text>
      </Stack>
      {due > order.amount ? (
        <Banner message={t('pay.online.rest', { amount: formatMoney(due - order.amount) })} />
      ) : null}
      <Button
        title={t('pay.online.open', { amount })}
        icon="open-in-new"
        onPress={() => Linking.openURL(order.upiLink).catch(() => setHasNoUpiApp(true))}
      />
      {hasNoUpiApp ? <Banner tone="warning" message={t('pay.online.noApp')} /> : null}
      <Stack align="center" gap="xs">
        <Text variant="strong" align="center">
          {t('pay.online.scan')}
        </Text>
        <QrCode text={order.upiLink} label={t('pay.online.code', { amount })} />
        <Text variant="caption" color="muted" selectable>
          {t('pay.online.order', { orderRef: order.orderRef })}
        </Text>
      </Stack>
      <Button variant="ghost" title={t('pay.online.again')} busy={retrying} onPress={onRetry} />
    </Card>
  );
}

const styles = StyleSheet.create({ code: { width: 216, height: 216, borderRadius: radius.md } });
