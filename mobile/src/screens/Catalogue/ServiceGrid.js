import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorBanner, ListScreen, Row, SearchField, Switch, useToast } from '../../components';
import { useDebounced } from '../../forms/useDebounced';
import { useAdminServices, useExportPrices, useLoadSamples, useSaveService } from '../../queries/catalogue';
import { useDuration } from '../Services/wording';
import { PriceRow } from './PriceRow';

export function ServiceGrid({ frame, chips }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const services = useAdminServices(q);
  const exporting = useExportPrices();
  const samples = useLoadSamples();

  const nothingYet = {
    icon: 'tag-outline',
    title: t('catalogue.services.empty'),
    message: t('catalogue.services.emptyNote'),
    action: { title: t('catalogue.services.loadSamples'), busy: samples.isPending, onPress: () => samples.mutate() },
  };
  const noMatch = {
    icon: 'magnify',
    title: t('catalogue.noMatch'),
    action: { title: t('catalogue.clearSearch'), onPress: () => setTyped('') },
  };

  return (
    <ListScreen
      {...frame}
      query={services}
      top={
        <>
          {chips}
          <SearchField label={t('catalogue.services.search')} maxLength={200} value={typed} onChange={setTyped} />
          <Row wrap>
            <Button
              small
              icon="plus"
              title={t('catalogue.services.add')}
              onPress={() => navigation.navigate('ServiceEditor')}
            />
            <Button
              small
              variant="secondary"
              title={t('catalogue.services.import')}
              onPress={() => navigation.navigate('PriceImport')}
            />
            <Button
              small
              variant="secondary"
              title={t('catalogue.services.export')}
              busy={exporting.isPending}
              onPress={exporting.start}
            />
          </Row>
          <ErrorBanner error={exporting.error ?? samples.error} />
        </>
      }
      renderItem={(service) => (
        <ServiceRow service={service} onPress={() => navigation.navigate('ServiceEditor', { serviceId: service.id })} />
      )}
      empty={q ? noMatch : nothingYet}
    />
  );
}

function ServiceRow({ service, onPress }) {
  const { t } = useTranslation();
  const toast = useToast();
  const duration = useDuration();
  const saving = useSaveService();
  const show = (active) =>
    saving.mutate({ id: service.id, active }, { onError: (error) => toast(error.message, { tone: 'danger' }) });

  return (
    <PriceRow
      entry={service}
      note={`${t(`services.categories.${service.category}`)} · ${duration(service.durationMin)}`}
      onPress={onPress}
      trailing={
        <Switch
          hideLabel
          label={t('catalogue.services.showNamed', { name: service.name })}
          value={service.active}
          disabled={saving.isPending}
          onChange={show}
        />
      }
    />
  );
}
