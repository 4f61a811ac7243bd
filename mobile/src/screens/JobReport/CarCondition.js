import { kilometresAway } from '@doorstep/core/job-sheet';
import { formatKilometres } from '@doorstep/core/odometer';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Fact, PhotoStrip, Row, Section, Stack, Text } from '../../components';
import { useCityTime } from '../../i18n/times';

const ENDS = ['atHandover', 'atReturn'];

/** The car as the mechanic found it. A pickup shows both ends side by side. */
export function CarCondition({ booking }) {
  const { t } = useTranslation();
  if (!booking.atHandover) return null;
  if (booking.mode === 'pickup') return <BothEnds booking={booking} />;

  const { odometerKm, photoIds, notes } = booking.atHandover;
  return (
    <Section title={t('jobReport.condition.doorstep')}>
      <Card>
        <Odometer icon="speedometer" km={odometerKm ?? booking.atCompletion?.odometerKm} />
        <PhotoStrip ids={photoIds} label={t('jobReport.condition.photo')} />
        {notes ? <Text>{notes}</Text> : null}
      </Card>
    </Section>
  );
}

function Odometer({ km, icon }) {
  const { t } = useTranslation();
  const value = km == null ? t('jobReport.condition.notRead') : t('jobReport.km', { km: formatKilometres(km) });
  return <Fact icon={icon} label={t('jobReport.condition.odometer')} value={value} />;
}

function BothEnds({ booking }) {
  const { t } = useTranslation();
  const driven = kilometresAway(booking);
  return (
    <Section title={t('jobReport.condition.title')}>
      <Card>
        <Row align="start" gap="lg">
          {ENDS.map((end) => (
            <End key={end} title={t(`jobReport.condition.${end}`)} report={booking[end]} car={booking.car} />
          ))}
        </Row>
        {driven === null ? null : (
          <>
            <Divider />
            <Text variant="strong">{t('jobReport.condition.driven', { km: formatKilometres(driven) })}</Text>
          </>
        )}
      </Card>
    </Section>
  );
}

function End({ title, report, car }) {
  const { t } = useTranslation();
  const { dayTime } = useCityTime();
  return (
    <Stack flex role="group" aria-label={title}>
      <Stack gap="none">
        <Text variant="subheading" color={report ? 'brand' : 'muted'}>
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {report ? dayTime(report.at) : t('jobReport.condition.notYet')}
        </Text>
      </Stack>
      {report ? (
        <>
          <Odometer km={report.odometerKm} />
          <Fact
            label={t(car.fuel === 'ev' ? 'jobReport.condition.charge' : 'jobReport.condition.fuel')}
            value={t(report.fuelLevel === null ? 'jobReport.condition.notRead' : `jobReport.level.${report.fuelLevel}`)}
          />
          <PhotoStrip ids={report.photoIds} label={title} size={64} />
          {report.photoIds.length === 0 ? (
            <Text variant="caption" color="muted">
              {t('jobReport.condition.noPhotos')}
            </Text>
          ) : null}
          {report.notes ? <Text variant="caption">{report.notes}</Text> : null}
        </>
      ) : null}
    </Stack>
  );
}
