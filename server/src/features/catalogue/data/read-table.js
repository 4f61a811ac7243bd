import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

/** The rows of one of this folder's CSV files, as objects. */
export function readTable(fileName) {
  const text = readFileSync(new URL(fileName, import.meta.url), 'utf8');
  return Papa.parse(text, { header: true, delimiter: ',', comments: '#', skipEmptyLines: true }).data;
}

export const listIn = (cell) => cell.split('|').filter(Boolean);
