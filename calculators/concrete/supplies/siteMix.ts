import { FINE_MIX_FIELDS, mixField, mixingOf, mixOf, siteMixFields } from '@/calculators/concrete/mixFields';
import { siteMixFigures, wetFigure } from '@/calculators/concrete/siteMixFigures';
import { writerFor } from '@/calculators/concrete/writer';
import type { Field } from '@/calculators/fields/types';
import { mixKey, mixName } from '@/functions/concrete/mix';
import { ingredientsOf, totalOf } from '@/functions/concrete/siteMix';
import { sumOf } from '@/functions/measure/arithmetic';
import { formatNumber } from '@/functions/measure/format';
import type { Entries } from '@/types/measure';
import { siteMixWorking } from './siteMixWorking';
import type { Supply } from './types';

/** A grade of ready-mix that has no nominal ratio gets no default mix: it is asked for. */
const askForGrade = (field: Field, { mix, mixFor }: Entries): Field =>
  mixFor && !mix
    ? { ...field, initial: undefined, optional: false, placeholder: `The ratio for ${mixFor.text}` }
    : field;

export const SITE_MIX: Supply = {
  label: 'Site mix',
  resultLabel: 'Wet volume',
  fields: (entries, basis) =>
    siteMixFields(basis).map((field) => (field.key === 'mix' ? askForGrade(field, entries) : field)),
  fineFields: FINE_MIX_FIELDS,
  ownGradeField(entries, mark, owner) {
    const field = mixField(mark);
    const own = {
      ...field,
      label: owner === 'pour' ? 'Own mix' : 'Void mix',
      help: undefined,
      placeholder: `As the ${owner}`,
      initial: undefined,
      optional: true,
      presets: [{ label: `As the ${owner}`, entry: { text: '' } }, ...(field.presets ?? [])],
    };
    return askForGrade(own, entries);
  },
  gradeOf(reading, mark) {
    const mix = mixOf(reading, mark);
    return mix && { key: mixKey(mix), name: mixName(mix, mark), mix };
  },
  order(portions, reading, basis) {
    const mixing = mixingOf(reading, basis);
    const each = portions.map(({ wetM3, mix }) => ingredientsOf(wetM3, mix!, mixing));
    const { toBuy, details, lines } = siteMixFigures(totalOf(each), reading, basis);
    const { shown } = writerFor(basis);
    return {
      headline: wetFigure(
        sumOf(portions, ({ wetM3 }) => wetM3),
        basis,
      ),
      stats: toBuy,
      glance: toBuy,
      details,
      describePortion(at) {
        const { bags, bulkedSandM3, gravelM3 } = each[at];
        return `${formatNumber(bags, basis.decimalMark, 1, 1)} bags, sand ${shown(bulkedSandM3)}, gravel ${shown(gravelM3)}`;
      },
      lines,
    };
  },
  working: siteMixWorking,
};
