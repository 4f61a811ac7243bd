import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components';
import { useAskForAccess, useLocationAccess } from '../../queries/duty';
import { useChangeDuty } from '../../queries/mechanics';

/** Going on and off duty, with the location access that duty needs. */
export function useDutySwitch() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const access = useLocationAccess();
  const ask = useAskForAccess();
  const change = useChangeDuty();

  /** Our own explanation comes before the system's prompts, as both app stores require. Resolves to whether it may share. */
  async function obtainAccess() {
    if (access?.location === 'always') return true;
    const agreed = await confirm({
      icon: 'map-marker-radius-outline',
      title: t('duty.explain.title'),
      message: `${t('duty.explain.message')}\n\n${t('duty.explain.next')}`,
      confirmLabel: t('duty.explain.continue'),
      cancelLabel: t('duty.explain.notNow'),
    });
    const given = agreed && (await ask.mutateAsync().catch(() => null));
    return ['always', 'in_use'].includes(given?.location);
  }

  /** Resolves to false if location was not allowed, in which case nothing is sent. */
  async function switchDuty(onDuty) {
    if (onDuty && !(await obtainAccess())) return false;
    change.mutate({ onDuty });
    return true;
  }

  return {
    access,
    obtainAccess,
    switchDuty,
    switchingTo: change.isPending ? change.variables.onDuty : null,
    error: change.error ?? ask.error,
  };
}
