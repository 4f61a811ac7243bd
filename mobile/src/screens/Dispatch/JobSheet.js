import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  ChipGroup,
  ErrorBanner,
  Field,
  ListRow,
  PersonAvatar,
  QueryState,
  Sheet,
  StatusChip,
  useConfirm,
  useIsTablet,
  useToast,
} from '../../components';
import { carName, dotted } from '../../i18n/phrases';
import { useCandidates, useDispatchAction } from '../../queries/dispatch';
import { Countdown } from '../JobQueue/Countdown';
import { useJobTime } from '../JobQueue/job-words';
import { Ranking } from './Ranking';

const REASONS = ['better_match', 'late', 'unreachable', 'unavailable', 'other'];
const ACTIONS = { offer: 'offer', reassign: 'take-back', pass: 'pass' };

function LiveOffer({ offer, withdraw }) {
  const { t } = useTranslation();
  return (
    <Card tone="brand" gap="sm" pad="md">
      <ListRow
        bare
        title={t('dispatch.offeredTo', { name: offer.mechanicName })}
        note={t(offer.adminId ? 'dispatch.byAdmin' : 'dispatch.byAuto')}
        trailing={<Button small variant="secondary" title={t('dispatch.withdraw')} {...withdraw} />}
      />
      <Countdown offer={offer} />
    </Card>
  );
}

function Holder({ booking: { mechanic, status }, takeBack, children }) {
  const { t } = useTranslation();
  return (
    <Card style={{ overflow: 'hidden' }}>
      <ListRow
        bare
        leading={<PersonAvatar name={mechanic.name} photoId={mechanic.photoId} size={40} />}
        title={mechanic.name}
      >
        <StatusChip status={status} />
      </ListRow>
      {children}
      {takeBack ? <Button small variant="danger" title={t('dispatch.takeBack')} {...takeBack} /> : null}
    </Card>
  );
}

/** Everything that an admin can do about who has a job. `reason` is the one chosen at first. */
export function JobSheet({ bookingId, title, reason: suggested = REASONS[0], linked = true, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [confirm, toast, jobTime] = [useConfirm(), useToast(), useJobTime()];
  const tablet = useIsTablet();
  const ranking = useCandidates(bookingId);
  const change = useDispatchAction(bookingId);
  const [preset, setPreset] = useState(suggested);
  const [typed, setTyped] = useState('');

  const { booking, move, offer } = ranking.data ?? {};
  const reason = preset === 'other' ? typed : t(`dispatch.reasons.${preset}`);
  const pending = change.isPending ? change.variables : {};
  const reasonError = change.error?.field === 'reason' ? change.error.message : undefined;

  function send(request, outcome) {
    const onSuccess = () => {
      onClose();
      toast(outcome, { tone: 'success' });
    };
    change.mutate(request, { onSuccess });
  }

  const buttonFor = (action, body) => ({
    busy: pending.action === action && !pending.mechanicId,
    onPress: () => send({ action, ...body }, t(`dispatch.done.${action}`)),
  });

  async function choose({ mechanicId, mechanicName: name }, objection) {
    const question = {
      title: `${t(`dispatch.move.${move}.to`, { name })}?`,
      message: [objection && `${objection}.`, move === 'pass' && t('dispatch.move.pass.warning')]
        .filter(Boolean)
        .join(' '),
      confirmLabel: t(objection ? 'dispatch.overrule' : 'dispatch.move.pass.button'),
    };
    if (question.message && !(await confirm(question))) return;
    const details = move === 'offer' ? { replaces: offer?.id } : { reason };
    const request = { action: ACTIONS[move], mechanicId, overrule: Boolean(objection), ...details };
    send(request, t(`dispatch.move.${move}.done`, { name }));
  }

  function openBooking() {
    onClose();
    navigation.navigate('AdminBooking', { bookingId });
  }

  return (
    <Sheet
      title={title}
      note={booking && dotted(jobTime(booking), booking.address.area, carName(booking.car), booking.customerName)}
      dirty={preset === 'other' && typed !== ''}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={change.error} />
          {linked ? <Button variant="secondary" title={t('dispatch.openBooking')} onPress={openBooking} /> : null}
        </>
      }
    >
      <QueryState query={ranking} compact>
        {({ candidates, ruledOut }) =>
          move ? (
            <>
              {offer ? <LiveOffer offer={offer} withdraw={buttonFor('withdraw-offer', { offerId: offer.id })} /> : null}
              {booking.mechanic ? (
                <Holder booking={booking} takeBack={move === 'reassign' && buttonFor('take-back', { reason })}>
                  <ChipGroup
                    scroll={!tablet}
                    label={t('dispatch.reasons.label')}
                    options={[...new Set([suggested, ...REASONS])].map((value) => ({
                      value,
                      label: t(`dispatch.reasons.${value}`),
                    }))}
                    value={preset}
                    onChange={setPreset}
                  />
                  {preset === 'other' ? (
                    <Field label={t('kit.reason')} value={typed} onChange={setTyped} error={reasonError} />
                  ) : null}
                </Holder>
              ) : null}
              <Ranking
                {...{ move, candidates, ruledOut }}
                isHeld={Boolean(offer ?? booking.mechanic)}
                busyId={pending.mechanicId}
                onChoose={choose}
              />
            </>
          ) : (
            <Banner message={t('dispatch.closed')} />
          )
        }
      </QueryState>
    </Sheet>
  );
}
