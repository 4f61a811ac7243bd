import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, Icon, Row, Text } from '../../components';
import { goToTab } from '../../navigation/tabs';
import { useJobs } from '../../queries/jobs';
import { Countdown, useTimeLeft } from './Countdown';

/** Stays on another screen for as long as an offer waits in the queue. A toast is gone before a mechanic looks up. */
export function OfferReminder() {
  const job = useJobs().data?.items.find(({ offer }) => offer);
  return job ? <Reminder job={job} /> : null;
}

function Reminder({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useTimeLeft(job.offer) === 0) return null;
  return (
    <Card tone="brand" gap="xs" pad="md" onPress={() => goToTab(navigation, 'JobQueue')}>
      <Row>
        <Text variant="strong" numberOfLines={1} flex>
          {`${t('jobQueue.offer')}: ${job.service.name}`}
        </Text>
        <Icon name="chevron-right" color="brand" />
      </Row>
      <Countdown offer={job.offer} />
    </Card>
  );
}
