import { colors } from '@/constants/theme';
import { mapPausing, type Pausing } from '@/functions/steps';
import { markup, type Html } from '@/reports/html';
import type { Branding, Workbook } from '@/reports/types';
import { gridsOf, type Grid, type GridCell, type GridRow, type Style } from './grid';

const POINTS_PER_CHARACTER = 5.6;

/**
 * LibreOffice gives a style with no fill the first fill in the file, so each has its own. It also ignores WrapText,
 * but wraps text that is justified.
 */
const styleXml = ({ size, bold, ink, ground, right, indented, wraps, format }: Style, id: number): Html =>
  markup`<Style ss:ID="s${id}"><Alignment ss:Horizontal="${wraps ? 'Justify' : right ? 'Right' : 'Left'}" ss:Indent="${Number(indented)}" ss:Vertical="Top" ss:WrapText="1"/><Font ss:FontName="Calibri" ss:Size="${size}" ss:Color="${ink}" ss:Bold="${Number(bold)}"/><Interior ss:Color="${ground ?? colors.card}" ss:Pattern="Solid"/><NumberFormat ss:Format="${format}"/></Style>`;

function cellXml({ content, style }: GridCell, mergeAcross: number): Html {
  const look = markup`ss:StyleID="s${style}"${mergeAcross > 0 && markup` ss:MergeAcross="${mergeAcross}"`}`;
  if (content === '') return markup`<Cell ${look}/>`;
  if (typeof content === 'string') return markup`<Cell ${look}><Data ss:Type="String">${content}</Data></Cell>`;
  const formula = content.formula && markup` ss:Formula="=${content.formula}"`;
  const type = content.value === '' ? 'String' : 'Number';
  return markup`<Cell ${look}${formula}><Data ss:Type="${type}">${content.value}</Data></Cell>`;
}

const rowXml = ({ cells, merged, height }: GridRow, columns: number): Html =>
  markup`<Row${height && markup` ss:AutoFitHeight="0" ss:Height="${height}"`}>${cells.map((cell, at) => cellXml(cell, merged && at === cells.length - 1 ? columns - cells.length : 0))}</Row>\n`;

/** Columns carry their index, or LibreOffice counts on from those of the worksheet before. */
function* worksheetXml({ name, widths, rows }: Grid): Pausing<Html> {
  const data = yield* mapPausing(rows, (row) => rowXml(row, widths.length));
  return markup`<Worksheet ss:Name="${name}"><Table>
${widths.map((width, at) => markup`<Column ss:Index="${at + 1}" ss:Width="${Math.round(width * POINTS_PER_CHARACTER)}"/>`)}
${data}</Table><WorksheetOptions xmlns="urn:schemas-microsoft-com:office:excel"><FitToPage/><Print><FitHeight>0</FitHeight></Print></WorksheetOptions></Worksheet>`;
}

/** The workbook as SpreadsheetML 2003, for a file named .xls. */
export function* xlsOf(workbook: Workbook, branding: Branding, date: Date): Pausing<string> {
  const { grids, styles } = yield* gridsOf(workbook, branding, date);
  const worksheets: Html[] = [];
  for (const grid of grids) worksheets.push(yield* worksheetXml(grid));
  return String(markup`<?xml version="1.0" encoding="UTF-8"?>
<?mso-application progid="Excel.Sheet"?>
<Workbook xmlns="urn:schemas-microsoft-com:office:spreadsheet" xmlns:ss="urn:schemas-microsoft-com:office:spreadsheet">
<Styles>${styles.map(styleXml)}</Styles>
${worksheets}
</Workbook>`);
}
