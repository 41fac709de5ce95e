/** A cell as the file holds it. Text is trimmed, and an empty cell is ''. */
export type SourceCell = string | number;

/** One sheet of a workbook, or all of a text file. */
export interface Source {
  name: string;
  /** Row 1 of the file is at 0. A row may be shorter than the others. */
  rows: SourceCell[][];
  /** Its columns, where the format names them and no row does. */
  labels?: string[];
  /** What the file's reader has to say of a row. One that is `unusable` is left out for that reason. */
  remarks?: Map<number, { text: string; unusable?: boolean }>;
  /** It was separated text, where a comma in a number can split a cell. */
  separated?: boolean;
  /** It was a BVBS file. */
  bvbs?: boolean;
}

/** The rows of a sheet that stand under one header, or under repeats of it. */
export interface FoundTable {
  source: Source;
  /** The first row of its header; absent where the rows have none. */
  headerAt?: number;
  /** For each column, its header's rows joined. */
  labels: string[];
  /** Every row that is neither empty nor a header of its own. */
  rows: { at: number; place: 'above' | 'body' | 'elsewhere' }[];
}

/** What a header can mean, likeliest first, and whether a column's cells bear that out. */
export interface Vocabulary<Role extends string> {
  /** Matched against `labelKey`. An earlier rule wins a role over a later one. */
  rules: readonly (readonly [label: RegExp, ...roles: Role[]])[];
  fits: (role: Role, cells: readonly SourceCell[]) => boolean;
}
