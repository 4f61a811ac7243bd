import { listIn, readTable } from './data/read-table.js';

/** The car models that every server lists. An id comes from the name, so it is the same in every database. */
export const referenceModels = () =>
  readTable('car-models.csv').map((row) => ({
    ...row,
    id: `${row.make} ${row.model}`.toLowerCase().replaceAll(' ', '-'),
    fuels: listIn(row.fuels),
    aliases: listIn(row.aliases),
  }));
