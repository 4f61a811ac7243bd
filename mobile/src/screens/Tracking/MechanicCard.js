import { isOngoing } from '@doorstep/core/booking-status';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Icon, PersonAvatar, Row, Stack, Text } from '../../components';
import { useCityTime } from '../../i18n/times';
import { CallButton } from '../Support/CallButton';

export function MechanicCard({ booking }) {
  const { t } = useTranslation();
  const { date } = useCityTime();
  const { name, photoId, verifiedAt, rating, ratingCount } = booking.mechanic;
  return (
    <Card role="group" aria-label={t('tracking.mechanic')}>
      <Row gap="md">
        <PersonAvatar name={name} photoId={photoId} verified={Boolean(verifiedAt)} size={60} />
        <Stack gap="xs" flex>
          <Text variant="subheading">{name}</Text>
          <Row>
            <Stack gap="xs" flex>
              <Row gap="xs">
                <Icon name={rating ? 'star' : 'star-outline'} size={16} color={rating ? 'star' : 'muted'} />
                <Text variant="caption" color="muted">
                  {rating
                    ? t('tracking.rating', { rating: rating.toFixed(1), count: ratingCount })
                    : t('tracking.unrated')}
                </Text>
              </Row>
              {verifiedAt ? <Badge tone="success" label={t('tracking.verified', { date: date(verifiedAt) })} /> : null}
            </Stack>
            {isOngoing(booking) ? <CallButton compact bookingId={booking.id} /> : null}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
