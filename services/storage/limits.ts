import { LIMITS } from '@/constants/limits';
import { formatNumber } from '@/functions/measure/format';
import type { StoredRecord } from '@/types/stored';

type Length = [what: string, text: string | undefined, limit: number];

const grouped = (count: number): string => formatNumber(count, '.');

function tooLong(...lengths: Length[]): string | undefined {
  const over = lengths.find(([, text, limit]) => text !== undefined && text.length > limit);
  return over && `${over[0]} can have at most ${grouped(over[2])} characters.`;
}

/** Why a record is too large to be saved, in the user's words; undefined if it is within every limit. */
export function limitBrokenBy({ kind, data }: StoredRecord): string | undefined {
  switch (kind) {
    case 'project': {
      if (data.name.trim() === '') return 'A project needs a name.';
      if (data.items.length > LIMITS.boqLines) {
        return `A BOQ holds up to ${grouped(LIMITS.boqLines)} lines. Start another project for the rest.`;
      }
      const long = data.items.find(
        (item) => item.description.length > LIMITS.lineDescription || item.unit.length > LIMITS.unit,
      );
      return tooLong(
        ['A project’s name', data.name, LIMITS.name],
        ['The client', data.client, LIMITS.description],
        ['The location', data.location, LIMITS.description],
        ['A line’s description', long?.description, LIMITS.lineDescription],
        ['A unit', long?.unit, LIMITS.unit],
        ['The currency symbol', data.currency, LIMITS.currency],
      );
    }
    case 'calculation':
      if ((data.bars?.length ?? 0) > LIMITS.scheduleMarks) {
        return `A schedule holds up to ${grouped(LIMITS.scheduleMarks)} marks. Start another for the rest.`;
      }
      return tooLong(['A title', data.title, LIMITS.description]);
    case 'note':
      if (data.contentHtml.length > LIMITS.noteHtml) {
        return `This note is too long: the limit is ${grouped(LIMITS.noteHtml)} characters, with formatting. Move part of it to another note.`;
      }
      return tooLong(['A title', data.title, LIMITS.description]);
    case 'material':
      return tooLong(['A material’s name', data.name, LIMITS.name], ['A unit', data.unit, LIMITS.unit]);
    case 'customCalc':
      return tooLong(
        ['A calculator’s name', data.name, LIMITS.name],
        ...data.formulas.map(({ expr }): Length => ['A formula', expr, LIMITS.formulaLength]),
      );
    case 'settings':
      return tooLong(
        ['The currency symbol', data.currency, LIMITS.currency],
        ['The company name', data.companyName, LIMITS.name],
        ['The contact lines', data.contactLines, LIMITS.paragraph],
        ['The footer', data.footer, LIMITS.paragraph],
      );
    case 'draft':
      return undefined;
  }
}
