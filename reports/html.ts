/** Markup that is known to be safe. Only `markup` makes it, so no text reaches a page or a sheet unescaped. */
class Markup {
  private readonly source: string;

  constructor(source: string) {
    this.source = source;
  }

  toString(): string {
    return this.source;
  }
}

export type Html = Markup;

type Part = Html | string | number | false | undefined | readonly Part[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
  '\n': '&#10;',
  '\t': '&#9;',
};

// Whole surrogate pairs are matched so that they pass. XML can hold neither half a pair nor the other control characters.
const SPECIAL = /[\ud800-\udbff][\udc00-\udfff]|[&<>"'\0-\x1f\x7f-\x9f\ud800-\udfff\ufffe\uffff]/g;

const escaped = (text: string): string =>
  text.replace(SPECIAL, (found) => (found.length === 2 ? found : (ENTITIES[found] ?? '')));

function written(part: Part): string {
  if (typeof part === 'string') return escaped(part);
  if (Array.isArray(part)) return part.map(written).join('');
  return part === false || part === undefined ? '' : String(part);
}

/** A template for HTML, SVG and XML that escapes every string put into it. */
export function markup(literals: TemplateStringsArray, ...parts: Part[]): Html {
  let source = literals[0];
  for (let at = 0; at < parts.length; at++) source += written(parts[at]) + literals[at + 1];
  return new Markup(source);
}
