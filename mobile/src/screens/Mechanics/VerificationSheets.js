import { cityDate, toMillis } from '@doorstep/core/city-time';
import { approvalForm, mechanicChanges } from '@doorstep/core/inputs/mechanics';
import { useTranslation } from 'react-i18next';
import { Button, ErrorBanner, FormDateField, ReasonSheet, Sheet, useToast } from '../../components';
import { useForm } from '../../forms/useForm';
import { useDecide, useEditMechanic, useSuspend } from '../../queries/mechanics';
import { serverNow } from '../../services/server-clock';
import { WorkFields } from './WorkFields';

export function ApproveSheet({ profile, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const decide = useDecide(profile.userId);
  const { name, appliedAt, standing, licenceExpiresAt } = profile;
  const known = standing === 'verified' && licenceExpiresAt ? cityDate(toMillis(licenceExpiresAt)) : '';
  const form = useForm(approvalForm, { defaultValues: { licenceExpiresAt: known } });
  const approve = form.submit(async (values) => {
    await decide.mutateAsync({ ...values, verified: 'verified', appliedAt });
    toast(t('mechanics.review.approved', { name }));
    onClose();
  });
  return (
    <Sheet
      title={t('mechanics.review.approveTitle', { name })}
      note={t('mechanics.review.approveNote')}
      onClose={onClose}
      footer={<Button title={t('mechanics.review.approve')} busy={form.busy} onPress={approve} />}
    >
      <FormDateField
        control={form.control}
        name="licenceExpiresAt"
        label={t('mechanics.review.expiry')}
        min={cityDate(serverNow())}
      />
      <ErrorBanner error={form.failure} />
    </Sheet>
  );
}

export function RejectSheet({ profile: { userId, name, appliedAt }, onClose }) {
  const { t } = useTranslation();
  const decide = useDecide(userId);
  return (
    <ReasonSheet
      danger
      title={t('mechanics.review.rejectTitle', { name })}
      confirmLabel={t('mechanics.review.reject')}
      message={t('mechanics.review.rejectNote')}
      onSubmit={(reason) => decide.mutateAsync({ verified: 'rejected', reason, appliedAt })}
      onClose={onClose}
    />
  );
}

export function SuspensionSheet({ profile, onClose }) {
  const { t } = useTranslation();
  const suspend = useSuspend(profile.userId);
  const suspended = !profile.suspended;
  const action = suspended ? 'suspend' : 'reinstate';
  return (
    <ReasonSheet
      danger={suspended}
      title={t(`mechanics.review.${action}Title`, { name: profile.name })}
      confirmLabel={t(`mechanics.review.${action}`)}
      message={t(`mechanics.review.${action}Note`)}
      onSubmit={(reason) => suspend.mutateAsync({ suspended, reason })}
      onClose={onClose}
    />
  );
}

export function WorkSheet({ profile: { userId, cityId, skills }, onClose }) {
  const { t } = useTranslation();
  const edit = useEditMechanic(userId);
  const form = useForm(mechanicChanges, { defaultValues: { cityId, skills } });
  const save = form.submit((values) => edit.mutateAsync(values).then(onClose));
  return (
    <Sheet
      title={t('mechanics.review.edit')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button title={t('kit.save')} busy={form.busy} onPress={save} />}
    >
      <WorkFields control={form.control} />
      <ErrorBanner error={form.failure} />
    </Sheet>
  );
}
