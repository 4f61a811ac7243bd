import { lastStepAt } from '@doorstep/core/booking-status';
import { inclusionsLeft } from '@doorstep/core/job-sheet';
import { useTranslation } from 'react-i18next';
import { Card, Icon, Row, Section, Text } from '../../components';
import { useCityTime } from '../../i18n/times';

/** The service's inclusions under a count of those done. `renderLine` replaces the lines, which are read-only. */
export function Checklist({ booking, renderLine = (line, position) => <Line key={position} {...line} /> }) {
  const { t } = useTranslation();
  const all = booking.checklist.length;
  if (all === 0) return null;
  const isAhead = !lastStepAt(booking, 'in_progress');
  const done = all - inclusionsLeft(booking).length;
  return (
    <Section
      title={t('jobReport.checklist.title')}
      note={t(isAhead ? 'jobReport.checklist.ahead' : 'jobReport.checklist.count', { done, all })}
    >
      <Card>{booking.checklist.map(renderLine)}</Card>
    </Section>
  );
}

function Line({ name, doneAt }) {
  const { t } = useTranslation();
  const { time } = useCityTime();
  const label = t(doneAt ? 'jobReport.checklist.done' : 'jobReport.checklist.notDone', { name });
  return (
    <Row gap="md" accessible role="group" aria-label={label}>
      <Icon name={doneAt ? 'check-circle' : 'circle-outline'} color={doneAt ? 'brand' : 'outline'} />
      <Text flex color={doneAt ? 'text' : 'muted'}>
        {name}
      </Text>
      {doneAt ? (
        <Text variant="caption" color="muted" style={{ flexShrink: 0 }}>
          {time(doneAt)}
        </Text>
      ) : null}
    </Row>
  );
}
