import { SECOND } from '@doorstep/core/city-time';
import { isLongWait } from '@doorstep/core/dispatch/offer-policy';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Card, Row, Stack, Text } from '../../components';
import { useServerNow } from '../../services/server-clock';

/** For the owner of an Instant booking that no mechanic has accepted in time. Otherwise it draws nothing. */
export function LongWaitCard({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!isLongWait(booking, useServerNow(5 * SECOND))) return null;
  const open = (screen) => () => navigation.navigate(screen, { bookingId: booking.id });
  return (
    <Card tone="warning">
      <Stack gap="xs">
        <Text variant="subheading" color="warning">
          {t('jobQueue.longWait.title')}
        </Text>
        <Text>{t('jobQueue.longWait.message')}</Text>
      </Stack>
      <Row>
        <Button flex variant="secondary" title={t('jobQueue.longWait.cancel')} onPress={open('CancelBooking')} />
        <Button flex title={t('jobQueue.longWait.slot')} onPress={open('Reschedule')} />
      </Row>
    </Card>
  );
}
