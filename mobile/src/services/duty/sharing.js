// Shares a mechanic's position: precise on a job, coarse on duty, and otherwise not at all. It stores nothing,
// so when the system starts it again after a kill, it asks the server which of those applies.
import { coarsen, DUTY_REPORT_GAP, isReportDue } from '@doorstep/core/positions';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { api } from '../api';
import { pushChannel } from '../push-channel';
import { serverNow } from '../server-clock';
import { useSession } from '../session';
import { announceOffers } from './offer-alerts';
import { createWatcher } from './watcher';

export { worksInBackground } from './watcher';

const CHECK_IN_GAP_MS = 15_000;
// On a job, the answer to each position says whether there is anything to check.
const JOB_CHECK_IN_GAP_MS = 5 * 60_000;
const ROUGH_METRES = 100;
const ROUGH_WAIT_MS = 30_000;
const NO_LONGER_A_MECHANIC = [401, 403, 404];
export const OFF_DUTY = { onDuty: false, activeJobId: null };

/** `mode` is 'off', 'duty' or 'job', and undefined until the server has said. `sent` is the last fix that it took. */
export const useSharing = create(() => ({ mode: undefined, jobId: null, sent: null, failed: false }));

const watcher = createWatcher(handleFix);
let lastChange = Promise.resolve();
let checkedInAt = 0;
let checkedNoticeId;
let isBusy = false;

export const modeOf = ({ onDuty, activeJobId }) => (activeJobId ? 'job' : onDuty ? 'duty' : 'off');

/** Starts, changes or stops the watcher to suit the mechanic's profile. */
export async function followDuty(profile) {
  const [mode, jobId] = [modeOf(profile), profile.activeJobId];
  const before = useSharing.getState();
  checkedInAt = Date.now();
  if (mode !== before.mode || jobId !== before.jobId) useSharing.setState({ mode, jobId, sent: null });
  if (mode !== before.mode || before.failed) await runWatcher(mode);
}

/** One change at a time, so that a slow start can't finish after the stop that followed it. */
function runWatcher(mode) {
  lastChange = lastChange
    .then(() => (mode === 'off' ? watcher.stop() : watcher.start(mode)))
    .then(
      () => useSharing.setState({ failed: false }),
      () => useSharing.setState({ failed: true }),
    );
  return lastChange;
}

async function checkIn() {
  checkedInAt = Date.now();
  const profile = await api.get('/mechanic/profile').catch((error) => {
    if (NO_LONGER_A_MECHANIC.includes(error.status)) return OFF_DUTY;
    throw error;
  });
  await followDuty(profile);
  if (profile.onDuty) await announceOffers();
}

/** An offer, an approval and every other change that concerns a mechanic comes with a notice. */
async function followNotices({ newestNoticeId }) {
  const isQuiet = newestNoticeId === checkedNoticeId;
  pushChannel.hint(isQuiet);
  // In front, the notice itself refreshes the profile and the queue.
  if (!isQuiet && AppState.currentState !== 'active') await checkIn();
  checkedNoticeId = newestNoticeId;
}

async function report(fix) {
  const { mode, jobId, sent } = useSharing.getState();
  const now = Date.now();
  const noteSent = () => useSharing.setState({ sent: { ...fix, at: now, serverAt: serverNow() } });
  if (mode === 'job' && isReportDue(sent, fix, now)) {
    // A fix from a cell tower is worth sending only when the satellites have been gone a while.
    if (fix.accuracy > ROUGH_METRES && sent?.accuracy <= ROUGH_METRES && now - sent.at < ROUGH_WAIT_MS) return;
    const position = { lat: fix.lat, lng: fix.lng, at: new Date(fix.at).toISOString() };
    const answer = await api.post(`/jobs/${jobId}/location`, position);
    noteSent();
    await followNotices(answer);
  } else if (mode === 'duty' && (!sent || Math.abs(now - sent.at) >= DUTY_REPORT_GAP)) {
    await api.post('/mechanic/position', coarsen(fix));
    noteSent();
  }
}

async function handleFix(fix) {
  if (isBusy) return;
  isBusy = true;
  try {
    const gap = useSharing.getState().mode === 'job' ? JOB_CHECK_IN_GAP_MS : CHECK_IN_GAP_MS;
    if (Math.abs(Date.now() - checkedInAt) >= gap) await checkIn();
    await report(fix);
  } catch (error) {
    // A refusal means that the job or the duty has ended. Without a network, the next fix simply tries again.
    if (![403, 404, 409].includes(error.status)) return;
    checkedInAt = 0;
    pushChannel.hint(false);
  } finally {
    isBusy = false;
  }
}

// Android starts the service that keeps the task alive only while the app is in front.
AppState.addEventListener('change', (state) => {
  const { mode } = useSharing.getState();
  if (state === 'active' && mode) runWatcher(mode);
});

useSession.subscribe((session, before) => {
  if (before.user?.role === 'mechanic' && session.user?.role !== 'mechanic') followDuty(OFF_DUTY);
});
