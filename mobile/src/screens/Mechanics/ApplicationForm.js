import { application } from '@doorstep/core/inputs/mechanics';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ErrorBanner, HeroCard, Screen, Section, Text } from '../../components';
import { useDraftForm } from '../../forms/useDraftForm';
import { useMe } from '../../queries/me';
import { useApply } from '../../queries/mechanics';
import { PaperField, PAPERS } from './papers';
import { StandingBanner } from './standing';
import { WorkFields } from './WorkFields';

const FIELD_LABELS = {
  cityId: 'mechanics.city',
  skills: 'mechanics.skills',
  ...Object.fromEntries(PAPERS.map(({ name, words }) => [name, `mechanics.papers.${words}.title`])),
};

/** `profile` is the earlier application, or null. Its files stay unless they are replaced. */
export function ApplicationForm({ profile, onSent }) {
  const { t } = useTranslation();
  const me = useMe();
  const apply = useApply();
  // A draft, since a phone that is short of memory closes the app while its camera is open.
  const form = useDraftForm('application', application, {
    cityId: profile?.cityId ?? me.cityId ?? '',
    skills: profile?.skills ?? [],
    ...Object.fromEntries(PAPERS.map(({ name }) => [name, profile?.[name] ?? ''])),
    types: Object.fromEntries(PAPERS.map(({ name, typeName }) => [name, profile?.[typeName]])),
  });
  const { errors } = form.formState;

  // The form is several screens long, so the footer names what may be out of sight.
  const fields = Object.keys(errors)
    .map((name) => t(FIELD_LABELS[name]))
    .join(', ');
  const footer = (
    <>
      <ErrorBanner error={form.failure ?? (fields && { message: t('mechanics.apply.incomplete', { fields }) })} />
      <Button
        large
        title={t('mechanics.apply.send')}
        busy={form.busy}
        onPress={form.submit((values) => apply.mutateAsync(values).then(onSent))}
      />
    </>
  );

  // Someone who applies again has come to replace a document, so those lead.
  const work = <WorkFields control={form.control} />;
  return (
    <Screen title={t(profile ? 'mechanics.sendNew' : 'mechanics.apply.title')} footer={footer}>
      <Introduction profile={profile} />
      {profile ? null : work}
      <Section title={t('mechanics.apply.papers')} note={t('mechanics.apply.privacy')}>
        {PAPERS.map((paper) => (
          <PaperField key={paper.name} control={form.control} paper={paper} />
        ))}
      </Section>
      {profile ? work : null}
    </Screen>
  );
}

function Introduction({ profile }) {
  const { t } = useTranslation();
  if (profile?.standing === 'verified') return <Banner tone="warning" message={t('mechanics.apply.pausesWork')} />;
  if (profile) return <StandingBanner profile={profile} />;
  return (
    <HeroCard icon="account-wrench-outline">
      <Text variant="title">{t('mechanics.apply.pitch')}</Text>
      <Text color="muted">{t('mechanics.apply.how')}</Text>
    </HeroCard>
  );
}
