import { PDF_TYPE } from '@doorstep/core/uploads';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ErrorBanner,
  Grid,
  IconTile,
  Labelled,
  Row,
  Stack,
  Titled,
  UploadButtons,
  UploadedImage,
} from '../../components';
import { useDownload } from '../../queries/base';

/** What an application holds: each one's field, its type's field, and its words under `mechanics.papers`. */
export const PAPERS = [
  { name: 'photoId', words: 'photo', icon: 'account-outline', sources: ['camera', 'gallery'] },
  { name: 'idDocumentId', typeName: 'idDocumentType', words: 'id', icon: 'card-account-details-outline' },
  { name: 'licenceId', typeName: 'licenceType', words: 'licence', icon: 'card-bulleted-outline' },
];

function Paper({ id, type, label, height }) {
  const { t } = useTranslation();
  const download = useDownload();
  if (type !== PDF_TYPE) return <UploadedImage key={id} id={id} label={label} height={height} />;
  return (
    <Stack gap="sm">
      <Button
        variant="secondary"
        icon="file-pdf-box"
        title={t('uploads.openPdf')}
        label={`${label}: ${t('uploads.openPdf')}`}
        busy={download.isPending}
        onPress={() => download.mutate({ url: `/uploads/${id}`, name: 'document.pdf', type })}
      />
      <ErrorBanner error={download.error} />
    </Stack>
  );
}

/** A profile's photo and documents, as large as their place allows. */
export function PaperGallery({ profile, height }) {
  const { t } = useTranslation();
  return (
    <Grid minWidth={340} gap="lg">
      {PAPERS.filter(({ name }) => profile[name]).map(({ name, typeName, words }) => {
        const label = t(`mechanics.papers.${words}.title`);
        return (
          <Labelled key={name} label={label}>
            <Paper id={profile[name]} type={profile[typeName]} label={label} height={height} />
          </Labelled>
        );
      })}
    </Grid>
  );
}

export function PaperField({ control, paper }) {
  const { t } = useTranslation();
  const { name, words, icon, sources = ['camera', 'gallery', 'document'] } = paper;
  const { field, fieldState } = useController({ control, name });
  const { value: type, onChange: setType } = useController({ control, name: `types.${name}` }).field;
  const label = t(`mechanics.papers.${words}.title`);

  function keep(upload) {
    setType(upload.type);
    field.onChange(upload.id);
  }

  return (
    <Card>
      <Labelled error={fieldState.error?.message}>
        <Row gap="md">
          <IconTile icon={field.value ? 'check' : icon} tone={field.value ? 'success' : 'brand'} size={44} />
          <Titled flex title={label} note={t(`mechanics.papers.${words}.hint`)} />
        </Row>
        {field.value ? <Paper id={field.value} type={type} label={label} height={170} /> : null}
        <UploadButtons label={label} sources={sources} onUploaded={keep} />
      </Labelled>
    </Card>
  );
}
