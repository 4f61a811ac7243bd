import { fileRefusal, Refusal } from '@doorstep/core/refusal';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readSheets from 'read-excel-file/node';

// Several times what 20,000 rows of prices unpack to.
const MAX_UNPACKED_BYTES = 24 * 1024 * 1024;
const FILLED_CELL = /<(?:\w+:)?c r="([A-Z]+)(\d+)"[^>]{0,200}(?<!\/)>/g;

/** A small file can hold a million rows, so its table of contents is weighed before anything is unpacked. */
function unpack(bytes) {
  let size = 0;
  unzipSync(bytes, { filter: (entry) => void (size += entry.originalSize) });
  if (size > MAX_UNPACKED_BYTES) throw fileRefusal('price_file_too_long');
  return unzipSync(bytes);
}

function checkedSheet(xml, maxRow) {
  // The reader fills in the whole rectangle, so one stray value in a far corner would exhaust memory.
  for (const [, column, row] of xml.matchAll(FILLED_CELL)) {
    if (column.length > 2) throw fileRefusal('price_file_stray_cell', { cell: column + row });
    if (Number(row) > maxRow) throw fileRefusal('price_file_too_long');
  }
  // The reader gives a broken formula as an empty cell. As text, its #REF! gets refused by row.
  return xml.replaceAll(' t="e"', ' t="str"');
}

/** XLSX bytes → `[{ sheet, data }]`, where `data[n]` holds the cells of the sheet's row n + 1. */
export async function readWorkbook(bytes, maxRow) {
  try {
    const files = unpack(bytes);
    for (const path of Object.keys(files).filter((name) => name.startsWith('xl/worksheets/'))) {
      files[path] = strToU8(checkedSheet(strFromU8(files[path]), maxRow));
    }
    return await readSheets(Buffer.from(zipSync(files, { level: 0 })));
  } catch (error) {
    throw error instanceof Refusal ? error : fileRefusal('price_file_unreadable');
  }
}
