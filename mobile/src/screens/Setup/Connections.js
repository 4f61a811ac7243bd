import { useTranslation } from 'react-i18next';
import { Badge, Card, ListRow, Section } from '../../components';
import { useConfig } from '../../queries/config';

const TONES = {
  on: 'success',
  off: 'neutral',
  manual: 'neutral',
  partial: 'warning',
  untried: 'info',
  failing: 'danger',
};

function smsState({ problem, since, hasDltIds }) {
  if (problem) return 'failing';
  if (!hasDltIds) return 'partial';
  return since ? 'on' : 'untried';
}

function paymentsState({ business, bankNotices }) {
  if (!business.upiId) return 'off';
  return bankNotices ? 'on' : 'manual';
}

/** The outside parts, which the operator connects through the server's settings. */
export function Connections({ setup }) {
  const { t } = useTranslation();
  const config = useConfig().data;
  const rows = [
    { name: 'sms', icon: 'message-text-outline', state: config?.demo ? 'off' : smsState(setup.sms) },
    { name: 'payments', icon: 'bank-outline', state: paymentsState(setup) },
    { name: 'calls', icon: 'phone-lock-outline', state: setup.callBridge ? 'on' : 'off' },
    { name: 'tiles', icon: 'map-outline', state: config?.mapTileUrl ? 'on' : 'off' },
  ];

  return (
    <Section title={t('setup.connections.title')} note={t('setup.connections.note')}>
      <Card list>
        {rows.map(({ name, icon, state }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={TONES[state]}
            title={t(`setup.connections.${name}.title`)}
            note={t(`setup.connections.${name}.${state}`)}
          >
            <Badge tone={TONES[state]} label={t(`setup.states.${state}`)} />
          </ListRow>
        ))}
      </Card>
    </Section>
  );
}
