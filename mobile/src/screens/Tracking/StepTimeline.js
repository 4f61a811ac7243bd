import { statusPath } from '@doorstep/core/booking-status';
import { startOfCityDay, toMillis } from '@doorstep/core/city-time';
import { useTranslation } from 'react-i18next';
import { Card, Section, Timeline } from '../../components';
import { useCityTime } from '../../i18n/times';
import { statusLook } from '../../theme';

const dayOf = (step) => step && startOfCityDay(toMillis(step.at));

/** Every step so far, a job given back included, and then those still to come. */
export function StepTimeline({ booking }) {
  const { t } = useTranslation();
  const { time, dayTime } = useCityTime();
  const { steps, status, mode } = booking;
  const path = statusPath(mode);

  const taken = steps.map((step, index) => {
    const isLast = index === steps.length - 1;
    const isRequestedAgain = step.name === 'requested' && index > 0;
    return {
      title: t(isRequestedAgain ? 'tracking.requestedAgain' : `kit.status.${step.name}`),
      time: (dayOf(step) === dayOf(steps[index - 1]) ? time : dayTime)(step.at),
      note: step.reason,
      ...(isLast && statusLook[step.name]),
      state: isLast && status !== 'paid' ? 'current' : 'done',
    };
  });
  const toCome = status === 'cancelled' ? [] : path.slice(path.indexOf(status) + 1);
  const later = toCome.map((name) => ({ title: t(`kit.status.${name}`), state: 'later' }));

  return (
    <Section title={t('tracking.steps')}>
      <Card>
        <Timeline label={t('tracking.steps')} steps={[...taken, ...later]} />
      </Card>
    </Section>
  );
}
