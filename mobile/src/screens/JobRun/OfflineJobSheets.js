import { useEachKeptOffline } from '../../queries/bookings';
import { useJobs } from '../../queries/jobs';
// On the web this fetches the sheet's code too, while there is a network to fetch it from.
import './JobRunScreen';

/** Saves each accepted job's sheet ahead of need: the car is often parked in a basement with no signal. */
export default function OfflineJobSheets() {
  const jobs = useJobs().data?.items ?? [];
  useEachKeptOffline(jobs.filter((job) => !job.offer).map((job) => job.id));
  return null;
}
