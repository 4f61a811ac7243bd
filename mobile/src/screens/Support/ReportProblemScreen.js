import { PROBLEM_TOPICS, problemReport } from '@doorstep/core/inputs/support';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  Card,
  ErrorBanner,
  FormChips,
  FormField,
  QueryState,
  Row,
  Screen,
  Section,
  ShowMore,
  Text,
  useToast,
} from '../../components';
import { useForm } from '../../forms/useForm';
import { useLeaveGuard } from '../../forms/useLeaveGuard';
import { useCityTime } from '../../i18n/times';
import { useBooking } from '../../queries/bookings';
import { useMyReports, useReportProblem } from '../../queries/support';
import { Resolution } from './Resolution';

export default function ReportProblemScreen({
  route: {
    params: { bookingId },
  },
}) {
  const { t } = useTranslation();
  const toast = useToast();
  const booking = useBooking(bookingId).data;
  const reports = useMyReports(bookingId);
  const report = useReportProblem(bookingId);
  const form = useForm(problemReport, { defaultValues: { topic: null, text: '' } });
  useLeaveGuard(form.formState.isDirty);

  const send = form.submit(async (values) => {
    await report.mutateAsync(values);
    form.reset();
    toast(t('support.report.sent'));
  });

  return (
    <Screen
      title={t('support.report.title')}
      subtitle={booking && `${booking.service.name} · ${booking.reference}`}
      onRefresh={reports.refetch}
      footer={
        <>
          <ErrorBanner error={form.failure} />
          <Button large icon="send-outline" title={t('support.report.send')} busy={form.busy} onPress={send} />
        </>
      }
    >
      <FormChips
        control={form.control}
        name="topic"
        label={t('support.report.topic')}
        options={PROBLEM_TOPICS.map((value) => ({ value, label: t(`support.topics.${value}`) }))}
      />
      <FormField
        control={form.control}
        name="text"
        label={t('support.report.text')}
        hint={t('support.report.hint')}
        multiline
      />
      <QueryState query={reports} compact>
        {() =>
          reports.items.length > 0 ? (
            <Section title={t('support.report.earlier')}>
              {reports.items.map((sent) => (
                <SentReport key={sent.id} report={sent} />
              ))}
              <ShowMore query={reports} />
            </Section>
          ) : null
        }
      </QueryState>
    </Screen>
  );
}

function SentReport({ report }) {
  const { t } = useTranslation();
  const when = useCityTime();
  return (
    <Card gap="sm">
      <Row>
        <Text variant="strong" flex>
          {t(`support.topics.${report.topic}`)}
        </Text>
        {report.resolvedAt ? null : <Badge tone="warning" label={t('support.report.waiting')} />}
      </Row>
      <Text>{report.text}</Text>
      <Text variant="caption" color="muted">
        {when.dayTime(report.createdAt)}
      </Text>
      <Resolution request={report} />
    </Card>
  );
}
