import { MINUTE, toMillis } from '@doorstep/core/city-time';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Divider, Icon, PagedList, Row, Stack, StatusChip, Text } from '../../components';
import { carName, dotted } from '../../i18n/phrases';
import { useCityTime } from '../../i18n/times';
import { useBoardJobs } from '../../queries/dispatch';
import { useServerNow } from '../../services/server-clock';
import { Countdown } from '../JobQueue/Countdown';
import { useJobTime } from '../JobQueue/job-words';
import { SetupAlerts } from '../Setup/SetupAlerts';
import { useCandidateWords } from './candidate-words';

const Small = ({ color = 'muted', children }) => (
  <Text variant="caption" color={color}>
    {children}
  </Text>
);

function Line({ icon, color, children }) {
  return (
    <Row align="start">
      <Icon name={icon} size={18} color={color ?? 'muted'} />
      <Small color={color ?? 'text'}>{children}</Small>
    </Row>
  );
}

function Urgency({ job, now }) {
  const { t } = useTranslation();
  if (now > toMillis(job.arriveBy)) return <Badge tone="danger" icon="alert-outline" label={t('dispatch.overdue')} />;
  return now >= toMillis(job.offerDueAt) ? (
    <Badge tone="warning" icon="lightning-bolt" label={t('dispatch.dueNow')} />
  ) : null;
}

/** Who has the job, who is being asked, or who would be. */
function Prospect({ job, city, now }) {
  const { t } = useTranslation();
  const { dayTime } = useCityTime();
  const { why } = useCandidateWords();
  if (job.mechanic) return <Line icon="account-wrench-outline">{job.mechanic.name}</Line>;
  if (job.offer) {
    return (
      <Stack gap="xs">
        <Line icon="send-clock-outline">{t('dispatch.offeredTo', { name: job.offer.mechanicName })}</Line>
        <Countdown offer={job.offer} />
      </Stack>
    );
  }
  if (city.autoDispatch && now < toMillis(job.offerFrom)) {
    return <Line icon="clock-fast">{t('dispatch.autoFrom', { time: dayTime(job.offerFrom) })}</Line>;
  }
  return job.best ? (
    <Line icon="account-star-outline">{t('dispatch.best', { name: job.best.mechanicName, why: why(job.best) })}</Line>
  ) : (
    <Line icon="account-alert-outline" color={now >= toMillis(job.offerDueAt) ? 'danger' : undefined}>
      {t('dispatch.noCandidate')}
    </Line>
  );
}

function JobRow({ job, city, now, onOpen }) {
  const { t } = useTranslation();
  const jobTime = useJobTime();
  return (
    <Card gap="sm" pad="md" onPress={() => onOpen({ bookingId: job.id, title: job.service.name })}>
      <Stack gap="xxs">
        <Row wrap justify="between" gap="xs">
          <Text variant="strong">{job.service.name}</Text>
          {job.mechanicId ? <StatusChip status={job.status} /> : <Urgency job={job} now={now} />}
        </Row>
        <Small color="text">{dotted(jobTime(job), job.address.area)}</Small>
        <Small>{dotted(carName(job.car), job.mode === 'pickup' && t('jobQueue.pickup'), job.reference)}</Small>
      </Stack>
      <Divider />
      <Prospect job={job} city={city} now={now} />
    </Card>
  );
}

/** A city's unassigned or assigned jobs, earliest deadline first. */
export function JobList({ city, group, emptyAction, onOpen }) {
  const { t } = useTranslation();
  const now = useServerNow(MINUTE / 4);
  return (
    <PagedList
      query={useBoardJobs(city.id, group)}
      gap="sm"
      style={{ paddingHorizontal: 0 }}
      top={group === 'unassigned' ? <SetupAlerts /> : null}
      renderItem={(job) => <JobRow job={job} city={city} now={now} onOpen={onOpen} />}
      empty={{
        icon: 'clipboard-check-outline',
        title: t(`dispatch.empty.${group}`),
        message: t(`dispatch.empty.${group}Note`),
        action: emptyAction,
      }}
    />
  );
}
