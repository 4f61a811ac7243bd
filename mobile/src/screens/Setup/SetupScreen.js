import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, HeroCard, ListRow, QueryState, Screen, Section } from '../../components';
import { goToTab } from '../../navigation/tabs';
import { useSetup } from '../../queries/setup';
import { BusinessSheet } from './BusinessSheet';
import { Connections } from './Connections';
import { GatewayBanner } from './SetupAlerts';

const ICONS = {
  business: 'domain',
  city: 'city-variant-outline',
  prices: 'tag-outline',
  mechanic: 'account-wrench-outline',
};

export default function SetupScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useSetup();
  const [isEditing, setEditing] = useState(false);
  const open = {
    business: () => setEditing(true),
    city: () => navigation.navigate('Cities'),
    prices: () => goToTab(navigation, 'Catalogue'),
    mechanic: () => goToTab(navigation, 'Mechanics'),
  };

  return (
    <Screen title={t('setup.title')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(setup) => (
          <>
            <GatewayBanner sms={setup.sms} />
            <Progress steps={setup.steps} />
            <Section title={t('setup.checklist')}>
              <Card list>
                {setup.steps.map(({ name, done }) => (
                  <ListRow
                    key={name}
                    icon={ICONS[name]}
                    tone={done ? 'success' : 'brand'}
                    title={t(`setup.steps.${name}.title`)}
                    note={name === 'business' && done ? setup.business.name : t(`setup.steps.${name}.note`)}
                    onPress={open[name]}
                  >
                    {done ? <Badge tone="success" icon="check" label={t('setup.done')} /> : null}
                  </ListRow>
                ))}
              </Card>
            </Section>
            <Connections setup={setup} />
            {isEditing ? <BusinessSheet business={setup.business} onClose={() => setEditing(false)} /> : null}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function Progress({ steps }) {
  const { t } = useTranslation();
  const done = steps.filter((step) => step.done).length;
  const isReady = done === steps.length;
  return (
    <HeroCard
      icon="rocket-launch-outline"
      label={t(isReady ? 'setup.ready' : 'setup.notReady')}
      value={t('setup.progress', { done, total: steps.length })}
      note={t(isReady ? 'setup.readyNote' : 'setup.notReadyNote')}
    />
  );
}
