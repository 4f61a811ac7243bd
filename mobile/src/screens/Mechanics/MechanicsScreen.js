import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, ChipGroup, ListRow, ListScreen, PersonAvatar, Row, SearchField } from '../../components';
import { useDebounced } from '../../forms/useDebounced';
import { dotted } from '../../i18n/phrases';
import { useCityTime } from '../../i18n/times';
import { useMechanics } from '../../queries/mechanics';
import { StandingBadge } from './standing';

const GROUPS = ['pending', 'working', 'stopped', 'rejected'];

export default function MechanicsScreen({ navigation }) {
  const { t } = useTranslation();
  const [group, setGroup] = useState('pending');
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const query = useMechanics(q ? { q } : { group });

  const isStart = !q && group === 'pending';
  const empty = {
    icon: q ? 'magnify' : 'account-wrench-outline',
    title: t(`mechanics.list.empty.${q ? 'search' : group}`),
    message: t('mechanics.list.empty.how'),
    action: {
      title: t(isStart ? 'mechanics.list.seeWorking' : 'mechanics.list.seePending'),
      onPress() {
        setTyped('');
        setGroup(isStart ? 'working' : 'pending');
      },
    },
  };
  const top = (
    <>
      <SearchField label={t('mechanics.list.search')} value={typed} onChange={setTyped} maxLength={80} />
      {q ? null : (
        <ChipGroup
          scroll
          name={t('mechanics.list.show')}
          value={group}
          onChange={setGroup}
          options={GROUPS.map((value) => ({ value, label: t(`mechanics.list.group.${value}`) }))}
        />
      )}
    </>
  );

  return (
    <ListScreen
      title={t('mechanics.list.title')}
      query={query}
      top={top}
      empty={empty}
      keyOf={(profile) => profile.userId}
      renderItem={(profile) => (
        <MechanicRow
          profile={profile}
          onPress={() => navigation.navigate('AdminMechanic', { userId: profile.userId })}
        />
      )}
    />
  );
}

function MechanicRow({ profile, onPress }) {
  const { t } = useTranslation();
  const { ago, date } = useCityTime();
  const { name, photoId, standing, appliedAt, licenceExpiresAt } = profile;
  const detail =
    standing === 'pending'
      ? appliedAt && t('mechanics.applied', { ago: ago(appliedAt) })
      : licenceExpiresAt && t('mechanics.licenceUntil', { date: date(licenceExpiresAt) });
  return (
    <Card list>
      <ListRow
        leading={<PersonAvatar name={name} photoId={photoId} size={48} />}
        title={name}
        note={dotted(profile.cityName, detail)}
        onPress={onPress}
      >
        <Row wrap gap="xs">
          <StandingBadge standing={standing} />
          {profile.onDuty ? <Badge tone="info" icon="access-point" label={t('duty.switch')} /> : null}
        </Row>
      </ListRow>
    </Card>
  );
}
