import { useTranslation } from 'react-i18next';
import { Card, ListScreen } from '../../components';
import { usePastJobs } from '../../queries/jobs';
import { ClosedJobRow } from './JobCard';

export default function PastJobsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('jobQueue.past.title')}
      query={usePastJobs()}
      gap="sm"
      renderItem={(job) => (
        <Card list>
          <ClosedJobRow job={job} />
        </Card>
      )}
      empty={{
        icon: 'history',
        title: t('jobQueue.past.none'),
        message: t('jobQueue.past.noneNote'),
        action: { title: t('jobQueue.past.back'), onPress: () => navigation.goBack() },
      }}
    />
  );
}
