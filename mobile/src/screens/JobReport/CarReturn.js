import { useTranslation } from 'react-i18next';
import { Banner, Button, ErrorBanner, useConfirm } from '../../components';
import { useConfirmCarBack } from '../../queries/job-sheet';

/** For the owner of a car that is still away after its booking closed. */
export function CarReturn({ booking }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const confirmBack = useConfirmCarBack(booking.id);

  async function sayItIsBack() {
    if (await confirm(t('jobReport.return.ask', { returnObjects: true }))) confirmBack.mutate();
  }

  return (
    <>
      {booking.atReturn ? (
        <Banner icon="car-arrow-left" {...t('jobReport.return.here', { returnObjects: true })} />
      ) : null}
      <ErrorBanner error={confirmBack.error} />
      <Button
        large
        variant={booking.atReturn ? 'primary' : 'secondary'}
        icon="check"
        title={t('jobReport.return.confirm')}
        busy={confirmBack.isPending}
        onPress={sayItIsBack}
      />
    </>
  );
}
