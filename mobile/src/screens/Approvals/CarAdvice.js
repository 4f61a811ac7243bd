import { formatMoney } from '@doorstep/core/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Beside,
  Button,
  Card,
  ErrorBanner,
  PhotoStrip,
  Row,
  Section,
  ShowMore,
  Text,
  useConfirm,
} from '../../components';
import { useCityTime } from '../../i18n/times';
import { useCarAdvice, useDismissAdvice } from '../../queries/items';
import { urgencyLook } from './item-look';

/** Work that a mechanic proposed for this car and the owner declined. It draws nothing when there is none. */
export function CarAdvice({ carId }) {
  const { t } = useTranslation();
  const advice = useCarAdvice(carId);
  const { items } = advice;
  if (!items?.length) return null;
  return (
    <Section title={t('approvals.advice.title')} note={t('approvals.advice.note')}>
      {items.map((item) => (
        <Advice key={item.id} carId={carId} item={item} />
      ))}
      <ShowMore query={advice} />
    </Section>
  );
}

function Advice({ carId, item }) {
  const { t } = useTranslation();
  const { date } = useCityTime();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const dismiss = useDismissAdvice();
  const { name, serviceId, serviceName } = item;

  const book = () =>
    serviceId
      ? navigation.navigate('ServiceDetail', { serviceId, carId })
      : navigation.navigate('Services', { q: name, carId });

  async function remove() {
    if (await confirm(t('approvals.advice.ask', { name, returnObjects: true }))) dismiss.mutate(item);
  }

  return (
    <Card gap="sm" role="group" aria-label={name}>
      <Beside
        least={140}
        align="start"
        aside={item.urgency && <Badge label={t(`approvals.urgency.${item.urgency}`)} {...urgencyLook[item.urgency]} />}
      >
        <Text variant="subheading">{name}</Text>
      </Beside>
      <Text variant="caption" color="muted">
        {t('approvals.advice.declined', { date: date(item.decidedAt), price: formatMoney(item.price) })}
      </Text>
      {item.reason ? <Text>{t('approvals.quoted', { words: item.reason })}</Text> : null}
      <PhotoStrip ids={item.photoIds} label={t('approvals.photoOf', { name })} />
      {serviceName ? <Text variant="caption">{t('approvals.advice.within', { service: serviceName })}</Text> : null}
      <ErrorBanner error={dismiss.error} />
      <Row>
        <Button
          flex
          small
          variant="secondary"
          title={t('approvals.advice.dismiss')}
          busy={dismiss.isPending}
          onPress={remove}
        />
        <Button
          flex={1.5}
          small
          title={t(serviceId ? 'approvals.advice.book' : 'approvals.advice.find')}
          onPress={book}
        />
      </Row>
    </Card>
  );
}
