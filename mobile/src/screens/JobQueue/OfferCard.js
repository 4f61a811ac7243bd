import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, Row, Stack, Text, useToast } from '../../components';
import { useAnswerOffer } from '../../queries/jobs';
import { useTheme } from '../../theme';
import { Countdown, useTimeLeft } from './Countdown';
import { JobFacts, PartsToBring } from './JobFacts';

export function OfferCard({ job }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const toast = useToast();
  const answer = useAnswerOffer(job.id);
  if (useTimeLeft(job.offer) === 0) {
    return (
      <Banner tone="neutral" icon="timer-off-outline" message={t('jobQueue.expired', { service: job.service.name })} />
    );
  }

  // A refusal takes this card off the list, so the outcome is told in a toast.
  const buttonFor = (reply) => ({
    title: t(`jobQueue.${reply}`),
    large: true,
    busy: answer.variables === reply && (answer.isPending || answer.isSuccess),
    disabled: answer.isPending || answer.isSuccess,
    onPress: () =>
      answer.mutateAsync(reply).then(
        () => toast(t(`jobQueue.answered.${reply}`), { tone: reply === 'accept' ? 'success' : undefined }),
        (error) => toast(error.message, { tone: 'danger' }),
      ),
  });

  return (
    <Card role="group" aria-label={t('jobQueue.offer')} style={{ borderColor: colors.brand, borderWidth: 2 }}>
      <Stack gap="xxs">
        <Text variant="overline" color="brand">
          {t('jobQueue.offer')}
        </Text>
        <Text variant="heading" numberOfLines={2}>
          {job.service.name}
        </Text>
        <Countdown offer={job.offer} large />
      </Stack>
      <JobFacts job={job} />
      <Row>
        <Button variant="secondary" flex {...buttonFor('decline')} />
        <Button icon="check" flex={1.5} {...buttonFor('accept')} />
      </Row>
      {/* Below the buttons, since a long list would push them off a small screen. */}
      <PartsToBring job={job} />
    </Card>
  );
}
