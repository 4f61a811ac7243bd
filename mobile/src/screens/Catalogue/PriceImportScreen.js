import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Banner, Button, EmptyState, ErrorBanner, ListScreen, Screen, Text, useToast } from '../../components';
import { useExportPrices, useImportPrices } from '../../queries/catalogue';
import { pickFile } from '../../services/pick-file';
import { PriceMove } from './PriceMove';

// Most likely a slipped digit.
const isBigMove = ({ from, to }) => from !== null && to !== null && (to >= from * 2 || to <= from / 2);

export default function PriceImportScreen({ navigation }) {
  const { t } = useTranslation();
  const toast = useToast();
  const [file, setFile] = useState(null);
  const preview = useImportPrices();
  const applying = useImportPrices();
  const exporting = useExportPrices();
  const title = t('catalogue.import.title');

  async function choose() {
    const picked = await pickFile('anyFile');
    if (!picked) return;
    setFile(picked);
    applying.reset();
    preview.mutate({ file: picked, dryRun: true });
  }
  function apply() {
    const onSuccess = ({ changes }) => {
      toast(t('catalogue.import.done', { count: changes.length }));
      navigation.goBack();
    };
    applying.mutate({ file, expected: preview.data.digest }, { onSuccess });
  }

  if (!preview.data) {
    const chooser = { title: t('catalogue.import.choose'), busy: preview.isPending, onPress: choose };
    return (
      <Screen title={title} footer={<Button large {...chooser} />}>
        {preview.error ? (
          <Banner tone="danger" title={t('catalogue.import.refused')} message={preview.error.message}>
            {preview.error.others?.map((fault) => (
              <Text key={fault} variant="caption">
                {fault}
              </Text>
            ))}
          </Banner>
        ) : null}
        <EmptyState
          icon="file-table-outline"
          title={t('catalogue.import.introTitle')}
          message={t('catalogue.import.intro')}
          compact
          action={{ title: t('catalogue.import.download'), busy: exporting.isPending, onPress: exporting.start }}
        />
        <ErrorBanner error={exporting.error} />
      </Screen>
    );
  }

  const { changes, rowCount, ignoredColumns } = preview.data;
  const bigMoves = changes.filter(isBigMove);
  return (
    <ListScreen
      title={title}
      gap="sm"
      query={preview}
      items={[...bigMoves, ...changes.filter((change) => !isBigMove(change))]}
      keyOf={({ category, service, carClass }) => `${category} ${service} ${carClass}`}
      top={
        <>
          <Text color="muted">{t('catalogue.import.summary', { file: file.name, rows: rowCount })}</Text>
          {bigMoves.length > 0 ? (
            <Banner tone="warning" message={t('catalogue.import.bigMoves', { count: bigMoves.length })} />
          ) : null}
          {ignoredColumns.length > 0 ? (
            <Banner tone="warning" message={t('catalogue.import.ignored', { columns: ignoredColumns.join(', ') })} />
          ) : null}
        </>
      }
      renderItem={(change) => (
        <PriceMove name={change.service} change={change}>
          {change.isNew ? (
            <Badge tone="info" label={t('catalogue.import.new')} />
          ) : (
            isBigMove(change) && <Badge tone="warning" icon="alert-outline" label={t('catalogue.import.bigMove')} />
          )}
        </PriceMove>
      )}
      empty={{ icon: 'check-all', title: t('catalogue.import.same'), message: t('catalogue.import.sameNote') }}
      footer={
        <>
          <ErrorBanner error={applying.error} />
          {changes.length > 0 ? (
            <Button
              large
              title={t('catalogue.import.apply', { count: changes.length })}
              busy={applying.isPending}
              onPress={apply}
            />
          ) : null}
          <Button
            variant="ghost"
            title={t('catalogue.import.chooseAnother')}
            disabled={applying.isPending}
            onPress={choose}
          />
        </>
      }
    />
  );
}
