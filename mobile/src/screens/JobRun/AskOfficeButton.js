import { useTranslation } from 'react-i18next';
import { Button, ErrorBanner } from '../../components';
import { useMyReports, useReportProblem } from '../../queries/support';

/** Reports a locked handover code in one tap, and only once. */
export function AskOfficeButton({ bookingId }) {
  const { t } = useTranslation();
  const report = useReportProblem(bookingId);
  const text = t('jobRun.askOffice.report');
  const isAsked = useMyReports(bookingId).items?.some((sent) => sent.text === text && !sent.resolvedAt);
  return (
    <>
      <ErrorBanner error={report.error} />
      <Button
        variant="secondary"
        icon={isAsked ? 'check' : 'headset'}
        title={t(isAsked ? 'jobRun.askOffice.asked' : 'jobRun.askOffice.ask')}
        busy={report.isPending}
        disabled={isAsked}
        onPress={() => report.mutate({ topic: 'other', text })}
      />
    </>
  );
}
