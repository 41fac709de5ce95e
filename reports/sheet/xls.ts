import { markup, type Html } from '@/reports/html';
import type { Branding, Workbook } from '@/reports/types';
import { gridsOf, type Grid, type GridCell, type Style } from './grid';

const POINTS_PER_CHARACTER = 5.6;

const styleXml = ({ size, bold, ink, ground, right, wrap, format }: Style, id: number): Html =>
  markup`<Style ss:ID="s${id}"><Alignment ss:Horizontal="${right ? 'Right' : 'Left'}" ss:Vertical="Top" ss:WrapText="${Number(wrap)}"/><Font ss:FontName="Calibri" ss:Size="${size}" ss:Color="${ink}" ss:Bold="${Number(bold)}"/>${ground && markup`<Interior ss:Color="${ground}" ss:Pattern="Solid"/>`}<NumberFormat ss:Format="${format}"/></Style>`;

function cellXml({ content, style }: GridCell): Html {
  if (content === '') return markup`<Cell ss:StyleID="s${style}"/>`;
  if (typeof content === 'string')
    return markup`<Cell ss:StyleID="s${style}"><Data ss:Type="String">${content}</Data></Cell>`;
  const formula = content.formula && markup` ss:Formula="=${content.formula}"`;
  return markup`<Cell ss:StyleID="s${style}"${formula}><Data ss:Type="Number">${content.value}</Data></Cell>`;
}

const sheetXml = ({ name, widths, rows }: Grid): Html => markup`<Worksheet ss:Name="${name}"><Table>
${widths.map((width) => markup`<Column ss:Width="${Math.round(width * POINTS_PER_CHARACTER)}"/>`)}
${rows.map((cells) => markup`<Row>${cells.map(cellXml)}</Row>\n`)}</Table></Worksheet>`;

/** The workbook as SpreadsheetML 2003, for a file named .xls. */
export function xlsOf(workbook: Workbook, branding: Branding, date: Date): string {
  const { grids, styles } = gridsOf(workbook, branding, date);
  return String(markup`<?xml version="1.0" encoding="UTF-8"?>
<?mso-application progid="Excel.Sheet"?>
<Workbook xmlns="urn:schemas-microsoft-com:office:spreadsheet" xmlns:ss="urn:schemas-microsoft-com:office:spreadsheet">
<Styles>${styles.map(styleXml)}</Styles>
${grids.map(sheetXml)}
</Workbook>`);
}
