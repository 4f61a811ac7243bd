import { strToU8, zipSync } from 'fflate';

const MAIN = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const PACKAGE = 'http://schemas.openxmlformats.org/package/2006/relationships';

function cellXml(value, place) {
  if (value == null) return '';
  if (typeof value === 'number') return `<c r="${place}"><v>${value}</v></c>`;
  if (value.error) return `<c r="${place}" t="e"><f>1/0</f><v>${value.error}</v></c>`;
  return `<c r="${place}" t="inlineStr"><is><t>${value.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</t></is></c>`;
}

function sheetXml(rows) {
  const rowXml = (cells, index) => {
    const xml = cells.map((value, at) => cellXml(value, String.fromCharCode(65 + at) + (index + 1))).join('');
    return xml && `<row r="${index + 1}">${xml}</row>`;
  };
  return `<worksheet xmlns="${MAIN}"><sheetData>${rows.map(rowXml).join('')}</sheetData></worksheet>`;
}

/** XLSX bytes from `{ sheetName: rows }`. A cell is text, a number, null or `{ error: '#DIV/0!' }`. */
export function workbook(sheets) {
  const each = (xmlOf) => Object.keys(sheets).map((name, index) => xmlOf(name, index + 1));
  const listed = each((name, n) => `<sheet name="${name}" sheetId="${n}" r:id="rId${n}"/>`).join('');
  const related = each(
    (name, n) => `<Relationship Id="rId${n}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${n}.xml"/>`,
  ).join('');
  const files = [
    ['xl/workbook.xml', `<workbook xmlns="${MAIN}" xmlns:r="${RELATIONS}"><sheets>${listed}</sheets></workbook>`],
    ['xl/_rels/workbook.xml.rels', `<Relationships xmlns="${PACKAGE}">${related}</Relationships>`],
    ...each((name, n) => [`xl/worksheets/sheet${n}.xml`, sheetXml(sheets[name])]),
  ];
  return zipSync(Object.fromEntries(files.map(([path, xml]) => [path, strToU8(xml)])));
}
