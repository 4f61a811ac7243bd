import { formatKilometres } from '@doorstep/core/odometer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow, Button, Card, EmptyState, QueryState, Section, ShowMore } from '../../components';
import { useCityTime } from '../../i18n/times';
import { useOdometerLog } from '../../queries/cars';
import { OdometerChart } from './OdometerChart';
import { ReadingSheet } from './ReadingSheet';

const FIRST_SHOWN = 4;

export function OdometerLog({ car }) {
  const { t } = useTranslation();
  const { date } = useCityTime();
  const log = useOdometerLog(car.id);
  const [isLogging, setLogging] = useState(false);
  const [showsAll, setShowsAll] = useState(false);
  const readings = log.items ?? [];
  const shown = showsAll ? readings : readings.slice(0, FIRST_SHOWN);
  const add = { title: t('garage.odometer.add'), onPress: () => setLogging(true) };

  const rowFor = ({ id, km, recordedAt, source, status }) => (
    <AmountRow
      key={id}
      label={date(recordedAt)}
      note={[t(`garage.odometer.sources.${source}`), status !== 'valid' && t(`garage.odometer.statuses.${status}`)]
        .filter(Boolean)
        .join(' · ')}
      value={t('garage.km', { km: formatKilometres(km) })}
      color={status === 'valid' ? 'text' : 'muted'}
      strike={status === 'corrected' || status === 'rejected'}
    />
  );

  return (
    <Section title={t('garage.odometer.title')} action={readings.length > 0 && add}>
      <Card>
        <QueryState query={log} compact>
          {() =>
            readings.length === 0 ? (
              <EmptyState compact icon="speedometer" title={t('garage.odometer.none')} action={add} />
            ) : (
              <>
                <OdometerChart readings={readings.filter((reading) => reading.status === 'valid').reverse()} />
                {shown.map(rowFor)}
              </>
            )
          }
        </QueryState>
        {shown.length < readings.length ? (
          <Button small variant="ghost" title={t('kit.showMore')} onPress={() => setShowsAll(true)} />
        ) : (
          <ShowMore query={log} />
        )}
      </Card>
      {isLogging ? <ReadingSheet car={car} onClose={() => setLogging(false)} /> : null}
    </Section>
  );
}
