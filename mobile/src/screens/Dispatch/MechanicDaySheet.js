import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, ListRow, Row, Sheet, Stack, Text } from '../../components';
import { dotted } from '../../i18n/phrases';
import { useCityTime } from '../../i18n/times';
import { useMechanic } from '../../queries/mechanics';
import { DialButton } from '../Operations/DialButton';
import { DayTrack, HourMarks, kindOfStop, toneOfStop } from './DayTrack';
import { TimeOffSheet } from './TimeOffSheet';

export function MechanicDaySheet({ mechanic: { id, name, state, position, stops }, now, onOpen, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { time, ago } = useCityTime();
  const phone = useMechanic(id).data?.phone;
  const [leaving, setLeaving] = useState(false);

  function open({ bookingId, status, service }) {
    onClose();
    if (status === 'completed') navigation.navigate('AdminBooking', { bookingId });
    else onOpen({ bookingId, title: service });
  }

  function openProfile() {
    onClose();
    navigation.navigate('AdminMechanic', { userId: id });
  }

  if (leaving) return <TimeOffSheet id={id} name={name} onClose={onClose} />;
  return (
    <Sheet
      title={name}
      note={dotted(t(`dispatch.state.${state}`), position && t('dispatch.team.seen', { ago: ago(position.at) }))}
      onClose={onClose}
      footer={
        <Row wrap>
          <Button flex variant="secondary" title={t('dispatch.team.profile')} onPress={openProfile} />
          <Button flex variant="danger" title={t('dispatch.dayOff.title')} onPress={() => setLeaving(true)} />
        </Row>
      }
    >
      <Row>
        <DialButton name={name} phone={phone} />
      </Row>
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
