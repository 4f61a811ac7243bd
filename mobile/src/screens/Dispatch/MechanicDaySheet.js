import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, ListRow, Sheet, Stack, Text } from '../../components';
import { useCityTime } from '../../i18n/times';
import { dotted } from '../JobQueue/job-words';
import { DayTrack, HourMarks, kindOfStop, toneOfStop } from './DayTrack';

export function MechanicDaySheet({ mechanic: { id, name, state, position, stops }, now, onOpen, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { time, ago } = useCityTime();

  function open({ bookingId, status, service }) {
    onClose();
    if (status === 'completed') navigation.navigate('AdminBooking', { bookingId });
    else onOpen({ bookingId, title: service });
  }

  function openProfile() {
    onClose();
    navigation.navigate('AdminMechanic', { userId: id });
  }

  return (
    <Sheet
      title={name}
      note={dotted(t(`dispatch.state.${state}`), position && t('dispatch.team.seen', { ago: ago(position.at) }))}
      onClose={onClose}
      footer={<Button variant="secondary" title={t('dispatch.team.profile')} onPress={openProfile} />}
    >
      <Stack gap="xs">
        <HourMarks now={now} />
        <DayTrack stops={stops} now={now} />
      </Stack>
      {stops.length > 0 ? (
        <Card list>
          {stops.map((stop) => (
            <ListRow
              key={stop.bookingId}
              title={stop.service}
              note={dotted(`${time(stop.arriveAt)} – ${time(stop.endAt)}`, stop.area)}
              onPress={() => open(stop)}
            >
              <Badge tone={toneOfStop(stop)} label={t(`dispatch.stop.${kindOfStop(stop)}`)} />
            </ListRow>
          ))}
        </Card>
      ) : (
        <Text color="muted">{t('dispatch.team.noJobs')}</Text>
      )}
    </Sheet>
  );
}
