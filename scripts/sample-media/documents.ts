import { strToU8, zipSync } from 'fflate';

const SCHEMA_ORIGIN = 'http://schemas.openxmlformats.org';
const RELATIONSHIP_SCHEMA = `${SCHEMA_ORIGIN}/officeDocument/2006/relationships`;
const SHEET_SCHEMA = `${SCHEMA_ORIGIN}/spreadsheetml/2006/main`;
const SHEET_MIME_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

const BUDGET_ROWS = [
  ['Site works', 48_000],
  ['Permits', 6500],
  ['Prototypes', 21_000],
];

export const REPORT_HTML = `<body style="font: 16px/1.6 Inter, sans-serif; margin: 64px">
  <h1>Site report</h1>
  <p>The pad passed its inspection. Two permits are still open.</p>
  <ol><li>Road closure for Friday morning</li><li>Fuel storage renewal</li></ol>
</body>`;

function createRelationships(type: string, target: string): string {
  return `<Relationships xmlns="${SCHEMA_ORIGIN}/package/2006/relationships"><Relationship Id="rId1" Type="${RELATIONSHIP_SCHEMA}/${type}" Target="${target}"/></Relationships>`;
}

export function createBudgetWorkbook(): Uint8Array {
  const rows = BUDGET_ROWS.map(
    ([label, amount]) =>
      `<row><c t="inlineStr"><is><t>${label}</t></is></c><c><v>${amount}</v></c></row>`,
  );
  const parts = {
    '[Content_Types].xml': `<Types xmlns="${SCHEMA_ORIGIN}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Override PartName="/xl/workbook.xml" ContentType="${SHEET_MIME_PREFIX}.sheet.main+xml"/><Override PartName="/xl/worksheets/sheet1.xml" ContentType="${SHEET_MIME_PREFIX}.worksheet+xml"/></Types>`,
    '_rels/.rels': createRelationships('officeDocument', 'xl/workbook.xml'),
    'xl/workbook.xml': `<workbook xmlns="${SHEET_SCHEMA}" xmlns:r="${RELATIONSHIP_SCHEMA}"><sheets><sheet name="Budget" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': createRelationships('worksheet', 'worksheets/sheet1.xml'),
    'xl/worksheets/sheet1.xml': `<worksheet xmlns="${SHEET_SCHEMA}"><sheetData>${rows.join('')}</sheetData></worksheet>`,
  };
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])),
  );
}
