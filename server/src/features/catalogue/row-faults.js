// A price file's bad rows are gathered, so that one round of corrections mends them all.
import { Refusal } from '@doorstep/core/refusal';

const MOST_FAULTS = 30;

/** A `flatMap` that goes on past a refused row, and adds its `{ code, params }` to `faults`. */
export function mapRows(rows, faults, read) {
  return rows.flatMap((row) => {
    try {
      return read(row);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      faults.push({ code: error.code, params: error.params });
      return [];
    }
  });
}

export function refuseFaults(faults) {
  const [first, ...others] = faults.toSorted((a, b) => a.params.row - b.params.row).slice(0, MOST_FAULTS);
  if (first) throw new Refusal(first.code, { field: 'file', params: first.params, others });
}
