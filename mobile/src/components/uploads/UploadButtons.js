import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpload } from '../../queries/uploads';
import { pickFile } from '../../services/pick-file';
import { Row, Stack } from '../basics/layout';
import { Button } from '../controls/Button';
import { ErrorBanner } from '../feedback/Banner';

const ICONS = { camera: 'camera-outline', gallery: 'image-outline', document: 'file-pdf-box' };

/** Picks a file and uploads it. If the network fails the file is kept, so that a retry needs no second photo. */
export function UploadButtons({ label, sources = ['camera', 'gallery'], onUploaded }) {
  const { t } = useTranslation();
  const upload = useUpload();
  const [{ from, pickError }, setAttempt] = useState({});

  const send = (picked) => upload.mutate(picked, { onSuccess: (uploaded) => onUploaded(uploaded) });

  async function pick(source) {
    upload.reset();
    setAttempt({ from: source });
    const picked = await pickFile(source).catch((error) => setAttempt({ pickError: error }));
    if (picked) send(picked);
  }

  return (
    <Stack gap="sm">
      <Row wrap>
        {sources.map((source) => (
          <Button
            key={source}
            variant="tinted"
            small
            icon={ICONS[source]}
            title={t(`uploads.from.${source}`)}
            label={`${label}: ${t(`uploads.from.${source}`)}`}
            busy={upload.isPending && from === source}
            disabled={upload.isPending && from !== source}
            onPress={() => pick(source)}
          />
        ))}
      </Row>
      <ErrorBanner
        error={pickError ?? upload.error}
        onRetry={upload.error?.unanswered ? () => send(upload.variables) : undefined}
      />
    </Stack>
  );
}
