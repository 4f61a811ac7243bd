import { useTranslation } from 'react-i18next';
import { Button, ErrorBanner, FormField, Row, Section, useConfirm, useToast } from '../../components';
import { useSetBackdrop } from '../../queries/city-admin';
import { pickFile } from '../../services/pick-file';

export function BackdropSection({ city, control }) {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const backdrop = useSetBackdrop(city.id);

  async function upload() {
    const picked = await pickFile('anyFile');
    if (picked) backdrop.mutate(picked.part, { onSuccess: () => toast(t('cities.backdrop.uploaded')) });
  }

  async function remove() {
    if (await confirm({ title: t('cities.backdrop.ask'), confirmLabel: t('cities.backdrop.remove'), danger: true }))
      backdrop.mutate(null);
  }

  return (
    <Section title={t('cities.backdrop.title')} note={t('cities.backdrop.note')}>
      <Row>
        <Button
          flex
          variant="tinted"
          icon="upload-outline"
          title={t('cities.backdrop.upload')}
          busy={backdrop.isPending}
          onPress={upload}
        />
        {city.backdropVersion ? (
          <Button variant="danger" title={t('cities.backdrop.remove')} disabled={backdrop.isPending} onPress={remove} />
        ) : null}
      </Row>
      <ErrorBanner error={backdrop.error} />
      {city.backdropVersion ? (
        <FormField control={control} name="backdropCredit" {...t('cities.backdrop.credit', { returnObjects: true })} />
      ) : null}
    </Section>
  );
}
