import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Banner, Button, Card, ListRow, PersonAvatar, Row, Section, Text } from '../../components';
import { useCityTime } from '../../i18n/times';
import { space } from '../../theme';
import { useCandidateWords } from './candidate-words';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 20;

function Mechanics({ entries, renderRow }) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(FIRST_SHOWN);
  return (
    <>
      <Card list>{entries.slice(0, limit).map(renderRow)}</Card>
      {entries.length > limit ? (
        <Button
          variant="ghost"
          small
          title={t('dispatch.ranking.more', { count: entries.length - limit })}
          onPress={() => setLimit(limit + MORE_SHOWN)}
        />
      ) : null}
    </>
  );
}

/** The candidates, best first, and then why the others are ruled out. `onChoose` gets a mechanic and any objection. */
export function Ranking({ move, candidates, ruledOut, isHeld, busyId, onChoose }) {
  const { t } = useTranslation();
  const { time } = useCityTime();
  const { why, whyNot } = useCandidateWords();

  const chooseButton = (mechanic, variant, objection) => (
    <Button
      small
      variant={variant}
      title={t(`dispatch.move.${move}.button`)}
      label={t(`dispatch.move.${move}.to`, { name: mechanic.mechanicName })}
      busy={busyId === mechanic.mechanicId}
      disabled={Boolean(busyId)}
      onPress={() => onChoose(mechanic, objection)}
    />
  );

  const candidateRow = (candidate, index) => (
    <ListRow
      key={candidate.mechanicId}
      leading={<PersonAvatar name={candidate.mechanicName} photoId={candidate.photoId} size={36} />}
      title={candidate.mechanicName}
      note={why(candidate)}
    >
      <Row wrap justify="between" gap="xs" style={{ marginTop: space.xs }}>
        <Row>
          <Badge
            tone={candidate.late ? 'danger' : index === 0 ? 'success' : 'neutral'}
            label={t(candidate.late ? 'dispatch.why.late' : 'dispatch.why.arrives', { time: time(candidate.arriveAt) })}
          />
        </Row>
        {chooseButton(candidate, index === 0 ? 'primary' : 'tinted')}
      </Row>
    </ListRow>
  );

  const ruledOutRow = (mechanic) => (
    <ListRow
      key={mechanic.mechanicId}
      title={mechanic.mechanicName}
      note={whyNot(mechanic)}
      trailing={mechanic.canOverrule ? chooseButton(mechanic, 'secondary', whyNot(mechanic)) : null}
    />
  );

  return (
    <>
      {candidates.length > 0 ? (
        <Section title={t('dispatch.ranking.title')} gap="sm">
          <Mechanics entries={candidates} renderRow={candidateRow} />
        </Section>
      ) : isHeld ? (
        <Text color="muted">{t('dispatch.ranking.noOther')}</Text>
      ) : (
        <Banner
          tone="warning"
          title={t('dispatch.noCandidate')}
          message={t(
            ruledOut.some(({ canOverrule }) => canOverrule)
              ? 'dispatch.ranking.overrule'
              : 'dispatch.ranking.rearrange',
          )}
        />
      )}
      {ruledOut.length > 0 ? (
        <Section title={t('dispatch.ranking.ruledOut')} gap="sm">
          <Mechanics entries={ruledOut} renderRow={ruledOutRow} />
        </Section>
      ) : null}
    </>
  );
}
