import { useNavigation } from '@react-navigation/native';
import { formatKilometres, SERVICE_INTERVAL } from '@doorstep/core/odometer';
import { useTranslation } from 'react-i18next';
import { Button, Card, Fact } from '../../components';
import { useCityTime } from '../../i18n/times';
import { SERVICE_DUE_TONES } from './car-look';

export function NextService({ car }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { date } = useCityTime();
  const next = car.nextService;

  if (!next) {
    const note = t('garage.due.unknownNote', { km: formatKilometres(SERVICE_INTERVAL.km) });
    return (
      <Card>
        <Fact
          icon="calendar-clock"
          tone="neutral"
          label={t('garage.due.title')}
          value={t('garage.due.unknown')}
          note={note}
        />
      </Card>
    );
  }

  const when =
    next.dueKm === null
      ? date(next.dueAt)
      : t('garage.due.dateOrKm', { date: date(next.dueAt), km: formatKilometres(next.dueKm) });
  const book = () => navigation.navigate('Services', { category: 'periodic', carId: car.id });
  return (
    <Card>
      <Fact
        icon="calendar-clock"
        tone={SERVICE_DUE_TONES[next.state]}
        label={t('garage.due.title')}
        value={when}
        note={t(`garage.due.${next.state}`)}
      />
      {next.state === 'ok' ? null : <Button variant="tinted" title={t('garage.due.book')} onPress={book} />}
    </Card>
  );
}
