import { waitlistRequest } from '@doorstep/core/inputs/accounts';
import { useTranslation } from 'react-i18next';
import { Banner, Button, EmptyState, ErrorBanner, FormField, Screen } from '../../components';
import { useForm } from '../../forms/useForm';
import { useJoinWaitlist } from '../../queries/cities';

export function NotServed({ cityName, onBack }) {
  const { t } = useTranslation();
  const join = useJoinWaitlist();
  const form = useForm(waitlistRequest, { defaultValues: { cityName } });
  const notify = form.submit((values) => join.mutateAsync(values));

  return (
    <Screen title={t('city.title')} back={onBack}>
      <EmptyState
        icon="map-marker-off-outline"
        tone="warning"
        title={t('city.notServed.title')}
        message={t('city.notServed.message')}
      />
      {join.isSuccess ? (
        <Banner tone="success" message={t('city.notServed.joined', join.variables)} />
      ) : (
        <>
          <FormField
            control={form.control}
            name="cityName"
            label={t('city.notServed.name')}
            keypad="name"
            onSubmitEditing={notify}
          />
          <ErrorBanner error={form.failure} />
          <Button large icon="bell-outline" title={t('city.notServed.notify')} busy={form.busy} onPress={notify} />
        </>
      )}
      <Button variant="secondary" title={t('city.notServed.another')} onPress={onBack} />
    </Screen>
  );
}
