import { useTranslation } from 'react-i18next';
import { Card, PhotoStrip, Section, Text } from '../../components';

/** What the mechanic added on completing the job. */
export function WorkNotes({ booking: { atCompletion } }) {
  const { t } = useTranslation();
  if (!atCompletion?.notes && !atCompletion?.photoIds.length) return null;
  return (
    <Section title={t('jobReport.work.title')}>
      <Card>
        {atCompletion.notes ? <Text>{atCompletion.notes}</Text> : null}
        <PhotoStrip ids={atCompletion.photoIds} label={t('jobReport.work.photo')} size={96} />
      </Card>
    </Section>
  );
}
