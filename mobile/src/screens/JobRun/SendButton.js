import { useTranslation } from 'react-i18next';
import { Button, ErrorBanner } from '../../components';
import { useIsUploading } from '../../queries/uploads';

/** The foot of a form with photos. It waits for one that is still uploading, which would otherwise be left behind. */
export function SendButton({ form, title, ...button }) {
  const { t } = useTranslation();
  const uploading = useIsUploading();
  return (
    <>
      <ErrorBanner error={form.failure} />
      <Button large title={uploading ? t('jobRun.uploading') : title} busy={form.busy || uploading} {...button} />
    </>
  );
}
