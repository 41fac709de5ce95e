import { mapPausing, type Pausing } from '@/functions/steps';
import { markup, type Html } from '@/reports/html';
import type { Branding, Workbook } from '@/reports/types';
import { gridsOf, type Grid, type GridCell, type Style } from './grid';
import { zipOf } from './zip';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
const PART_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
/** Lower numbers belong to the formats that are built in. */
const FIRST_FORMAT = 164;

const columnName = (at: number): string =>
  (at < 26 ? '' : columnName(Math.floor(at / 26) - 1)) + String.fromCharCode(65 + (at % 26));

const inA1 = (formula: string, row: number, column: number): string =>
  formula.replace(
    /\bR(?:\[(-?\d+)\])?C(?:\[(-?\d+)\])?/g,
    (_, down = 0, across = 0) => `${columnName(column + Number(across))}${row + Number(down) + 1}`,
  );

const PAPER_CODES = { Letter: 1, A4: 9 };

function* worksheetXml({ widths, rows }: Grid, strings: Map<string, number>, { paper }: Branding): Pausing<Html> {
  function cellXml({ content, style }: GridCell, row: number, column: number): Html {
    const place = markup`r="${columnName(column)}${row + 1}" s="${style + 1}"`;
    if (content === '') return markup`<c ${place}/>`;
    if (typeof content !== 'string') {
      const formula = content.formula && markup`<f>${inA1(content.formula, row, column)}</f>`;
      return markup`<c ${place}${content.value === '' && markup` t="str"`}>${formula}<v>${content.value}</v></c>`;
    }
    if (!strings.has(content)) strings.set(content, strings.size);
    return markup`<c ${place} t="s"><v>${strings.get(content)}</v></c>`;
  }
  const columns = widths.map(
    (width, at) => markup`<col min="${at + 1}" max="${at + 1}" width="${width}" customWidth="1"/>`,
  );
  const data = yield* mapPausing(
    rows,
    ({ cells, height }, row) =>
      markup`<row r="${row + 1}"${height && markup` ht="${height}" customHeight="1"`}>${cells.map((cell, at) => cellXml(cell, row, at))}</row>`,
  );
  const merges = rows.flatMap(({ cells, merged }, row) =>
    merged && cells.length < widths.length
      ? markup`<mergeCell ref="${columnName(cells.length - 1)}${row + 1}:${columnName(widths.length - 1)}${row + 1}"/>`
      : [],
  );
  return markup`<worksheet xmlns="${MAIN}"><sheetPr><pageSetUpPr fitToPage="1"/></sheetPr><cols>${columns}</cols><sheetData>${data}</sheetData>${merges.length > 0 && markup`<mergeCells count="${merges.length}">${merges}</mergeCells>`}<pageSetup paperSize="${PAPER_CODES[paper]}" fitToHeight="0"/></worksheet>`;
}

/** Readers expect the first font, the first two fills and the first cell format to be the defaults. */
function stylesXml(styles: Style[]): Html {
  const argb = (color: string): string => `FF${color.slice(1)}`;
  const formats = [...new Set(styles.map(({ format }) => format))].filter((format) => format !== 'General');
  const grounds = [...new Set(styles.flatMap(({ ground }) => ground ?? []))];
  const cellFormats = styles.map(({ format, ground, right, indented }, at) => {
    const formatId = formats.includes(format) ? FIRST_FORMAT + formats.indexOf(format) : 0;
    return markup`<xf numFmtId="${formatId}" fontId="${at + 1}" fillId="${ground ? grounds.indexOf(ground) + 2 : 0}" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1" applyFill="1" applyAlignment="1"><alignment horizontal="${right ? 'right' : 'left'}" indent="${Number(indented)}" vertical="top" wrapText="1"/></xf>`;
  });
  return markup`<styleSheet xmlns="${MAIN}">
${formats.length > 0 && markup`<numFmts count="${formats.length}">${formats.map((format, at) => markup`<numFmt numFmtId="${FIRST_FORMAT + at}" formatCode="${format}"/>`)}</numFmts>`}
<fonts count="${styles.length + 1}"><font><sz val="11"/><name val="Calibri"/></font>${styles.map(({ bold, size, ink }) => markup`<font>${bold && markup`<b/>`}<sz val="${size}"/><color rgb="${argb(ink)}"/><name val="Calibri"/></font>`)}</fonts>
<fills count="${grounds.length + 2}"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill>${grounds.map((ground) => markup`<fill><patternFill patternType="solid"><fgColor rgb="${argb(ground)}"/></patternFill></fill>`)}</fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="${styles.length + 1}"><xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>${cellFormats}</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;
}

/** The format reads `_x0041_` as "A", unless its underscore is itself written that way. */
const stringXml = (text: string): Html =>
  markup`<si><t xml:space="preserve">${text.replace(/_(?=x[\da-f]{1,4}_)/gi, '_x005F_')}</t></si>`;

const relationshipsXml = (targets: { path: string; kind: string }[]): Html =>
  markup`<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${targets.map(({ path, kind }, at) => markup`<Relationship Id="rId${at + 1}" Type="${RELATIONSHIPS}/${kind}" Target="${path}"/>`)}</Relationships>`;

/** The workbook as an Office Open XML file. Each formula carries its value, since phone viewers do not calculate. */
export function* xlsxOf(workbook: Workbook, branding: Branding, date: Date): Pausing<Uint8Array> {
  const { grids, styles } = yield* gridsOf(workbook, branding, date);
  const strings = new Map<string, number>();
  const worksheets: Html[] = [];
  for (const grid of grids) worksheets.push(yield* worksheetXml(grid, strings, branding));
  const parts = [
    ...worksheets.map((xml, at) => ({ path: `worksheets/sheet${at + 1}.xml`, kind: 'worksheet', xml })),
    { path: 'styles.xml', kind: 'styles', xml: stylesXml(styles) },
    {
      path: 'sharedStrings.xml',
      kind: 'sharedStrings',
      xml: markup`<sst xmlns="${MAIN}">${[...strings.keys()].map(stringXml)}</sst>`,
    },
  ];
  const tabs = grids.map(({ name }, at) => markup`<sheet name="${name}" sheetId="${at + 1}" r:id="rId${at + 1}"/>`);
  const overrides = [{ path: 'workbook.xml', kind: 'sheet.main' }, ...parts].map(
    ({ path, kind }) => markup`<Override PartName="/xl/${path}" ContentType="${PART_TYPE}.${kind}+xml"/>`,
  );
  const files: Record<string, Html> = {
    '[Content_Types].xml': markup`<Types xmlns="${SCHEMAS}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Default Extension="xml" ContentType="application/xml"/>${overrides}</Types>`,
    '_rels/.rels': relationshipsXml([{ path: 'xl/workbook.xml', kind: 'officeDocument' }]),
    'xl/workbook.xml': markup`<workbook xmlns="${MAIN}" xmlns:r="${RELATIONSHIPS}"><sheets>${tabs}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': relationshipsXml(parts),
    ...Object.fromEntries(parts.map(({ path, xml }) => [`xl/${path}`, xml])),
  };
  const declaration = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
  return yield* zipOf(Object.entries(files).map(([path, xml]) => [path, declaration + xml]));
}
