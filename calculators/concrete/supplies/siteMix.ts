import { FINE_MIX_FIELDS, mixField, mixingOf, mixOf, siteMixFields } from '@/calculators/concrete/mixFields';
import { siteMixFigures, wetFigure } from '@/calculators/concrete/siteMixFigures';
import { writerFor } from '@/calculators/concrete/writer';
import { mixKey, mixName } from '@/functions/concrete/mix';
import { ingredientsOf, totalOf } from '@/functions/concrete/siteMix';
import { sumOf } from '@/functions/measure/arithmetic';
import { formatNumber } from '@/functions/measure/format';
import { siteMixWorking } from './siteMixWorking';
import type { Supply } from './types';

export const SITE_MIX: Supply = {
  label: 'Site mix',
  resultLabel: 'Wet volume',
  fields: (_, basis) => siteMixFields(basis),
  fineFields: FINE_MIX_FIELDS,
  ownGradeField(_, mark) {
    const field = mixField(mark);
    return {
      ...field,
      label: 'Own mix',
      help: undefined,
      placeholder: 'As the pour',
      initial: undefined,
      optional: true,
      presets: [{ label: 'As the pour', entry: { text: '' } }, ...(field.presets ?? [])],
    };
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
      shares: each.map(
        ({ bags, bulkedSandM3, gravelM3 }) =>
          `${formatNumber(bags, basis.decimalMark, 1, 1)} bags, sand ${shown(bulkedSandM3)}, gravel ${shown(gravelM3)}`,
      ),
      lines,
    };
  },
  working: siteMixWorking,
};
