import {strToU8, zipSync} from 'fflate';
import {getColumnLetter} from '../../models/priceList';

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

type Cell = string | number | null;

function escapeXml(text: string): string {
  return text.replace(/[&<"]/g, character => `&#${character.charCodeAt(0)};`);
}

function buildCellXml(value: Cell, address: string): string {
  if (value === null) {
    return '';
  }
  return typeof value === 'number'
    ? `<c r="${address}"><v>${value}</v></c>`
    : `<c r="${address}" t="inlineStr"><is><t>${escapeXml(value)}</t></is></c>`;
}

function buildSheetXml(rows: Cell[][]): string {
  const rowElements = rows.map((values, rowIndex) => {
    const cells = values.map((value, columnIndex) =>
      buildCellXml(value, `${getColumnLetter(columnIndex)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

/** An XLSX file from `{sheetName: rows}`. A cell is a string, a number or null; arrays may be sparse. */
export function buildWorkbook(rowsBySheetName: Record<string, Cell[][]>): Buffer {
  const sheets = Object.entries(rowsBySheetName).map(([name, rows], index) => ({
    id: index + 1,
    name,
    rows,
  }));
  const sheetElements = sheets.map(
    ({id, name}) => `<sheet name="${escapeXml(name)}" sheetId="${id}" r:id="rId${id}"/>`,
  );
  const relationships = sheets.map(
    ({id}) =>
      `<Relationship Id="rId${id}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet${id}.xml"/>`,
  );
  const files: [path: string, xml: string][] = [
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${sheetElements.join('')}</sheets></workbook>`,
    ],
    ['xl/_rels/workbook.xml.rels', `<Relationships>${relationships.join('')}</Relationships>`],
    ...sheets.map(({id, rows}): [string, string] => [
      `xl/worksheets/sheet${id}.xml`,
      buildSheetXml(rows),
    ]),
  ];
  const entries = Object.fromEntries(files.map(([path, xml]) => [path, strToU8(xml)]));
  return Buffer.from(zipSync(entries, {level: 1, mtime: '2027-01-01'}));
}

/** A CSV file of items named `Article 1`, `Article 2` and so on. */
export function buildNumberedCsv(rowCount: number): string {
  const lines = Array.from({length: rowCount}, (_, index) => `Article ${index + 1},10`);
  return ['Name,Price', ...lines].join('\n');
}
