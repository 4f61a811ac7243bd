import { MINUTE, toMillis } from '@doorstep/core/city-time';
import { formatMoney } from '@doorstep/core/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Icon, ListRow, Row, Stack, StatusChip, Text } from '../../components';
import { carName, dotted } from '../../i18n/phrases';
import { useCityTime } from '../../i18n/times';
import { useServerNow } from '../../services/server-clock';
import { statusLook } from '../../theme';
import { JobFacts, PartsToBring } from './JobFacts';

function useOpenJob(job) {
  const navigation = useNavigation();
  return () => navigation.navigate('JobRun', { bookingId: job.id });
}

function Standing({ job }) {
  const { t } = useTranslation();
  const { time } = useCityTime();
  const now = useServerNow(MINUTE / 2);
  if (job.returnPending) return <Badge tone="danger" icon="car-arrow-left" label={t('jobQueue.returnCar')} />;
  if (!job.leaveAt) return <StatusChip status={job.status} />;
  return toMillis(job.leaveAt) <= now ? (
    <Badge tone="warning" icon="moped-outline" label={t('jobQueue.leaveNow')} />
  ) : (
    <Badge tone="accent" icon="moped-outline" label={t('jobQueue.leaveAt', { time: time(job.leaveAt) })} />
  );
}

/** An accepted job that is under way or still to come. */
export function JobCard({ job }) {
  return (
    <Card onPress={useOpenJob(job)}>
      <Row>
        <Stack gap="xs" flex>
          <Standing job={job} />
          <Text variant="heading">{job.service.name}</Text>
        </Stack>
        <Icon name="chevron-right" color="muted" />
      </Row>
      <Stack gap="sm">
        <JobFacts job={job} />
        <PartsToBring job={job} />
      </Stack>
    </Card>
  );
}

function Outcome({ job: { status, total, due, collected, disputed } }) {
  const { t } = useTranslation();
  const badge = (name, tone, amount) => (
    <Badge tone={tone} label={t(`jobQueue.${name}`, { amount: formatMoney(amount) })} />
  );
  if (collected) return disputed ? badge('disputed', 'danger', collected) : badge('collected', 'info', collected);
  if (status === 'paid') return badge('paid', 'success', total);
  return status === 'completed' ? badge('due', 'warning', due) : <StatusChip status={status} />;
}

/** A job that is over, with what is still to be collected. */
export function ClosedJobRow({ job }) {
  const { day } = useCityTime();
  return (
    <ListRow
      icon={statusLook[job.status].icon}
      tone="neutral"
      title={job.service.name}
      note={`${carName(job.car)}\n${dotted(day(job.closedAt), job.car.regNo)}`}
      onPress={useOpenJob(job)}
    >
      <Outcome job={job} />
    </ListRow>
  );
}
