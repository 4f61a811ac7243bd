import { Checkbox, useToast } from '../../components';
import { useTickInclusion } from '../../queries/job-sheet';

/** The tick shows at once, and goes back if it could not be saved. */
export function Inclusion({ bookingId, position, name, doneAt }) {
  const toast = useToast();
  const tick = useTickInclusion(bookingId, position);
  const onError = (error) => toast(error.message, { tone: 'danger' });
  return (
    <Checkbox
      label={name}
      value={tick.isPending ? tick.variables : Boolean(doneAt)}
      onChange={(done) => tick.mutate(done, { onError })}
    />
  );
}
