import { listIn, readTable } from './data/read-table.js';

/** The car models that a new database starts with. */
export const referenceModels = () =>
  readTable('car-models.csv').map((row) => ({ ...row, fuels: listIn(row.fuels), aliases: listIn(row.aliases) }));
