import { length } from '@/calculators/fields/build';
import { shortText } from '@/calculators/fields/labels';
import type { Reading } from '@/calculators/fields/types';
import type { Basis } from '@/types/basis';
import { fail, ok, type Result } from '@/types/result';
import { ENDS, hookOf, insideCovers, throughBar, type Layer } from './barSets';
import { drawSlab } from './drawMats';
import { cover, longSide, oneOf, shortSide } from './fields';
import { matFields, matOf } from './mat';
import type { BarSet, MemberTemplate } from './types';

const SECTION = 'Ends and cranks';

const straight = (layer: Layer, { texts }: Reading): BarSet => ({ ...layer, ...throughBar(layer.run, texts.ends) });

/** Every second bar rises at 45° to the top of the slab near both edges. `under` is the steel that it lies on. */
function cranked(layer: Layer, under: number, reading: Reading, basis: Basis): Result<BarSet[]> {
  const { values, texts } = reading;
  const rise = insideCovers(reading, 'thickness') - under - layer.size.diameter;
  if (rise < 2 * layer.size.diameter)
    return fail(`The slab is too thin to crank these bars: they would rise ${shortText(rise, basis)}.`, 'thickness');
  const top = (values.crankAt || (layer.run + 2 * values.cover) / 5) - values.cover;
  const middle = layer.run - 2 * (top + rise);
  if (top <= 0) return fail('The crank must start inside the cover.', 'crankAt');
  if (middle <= 0) return fail('The cranks would meet. Start them nearer the edge.', 'crankAt');
  const each = Math.floor(layer.each / 2);
  const legs = { A: top, B: rise * Math.SQRT2, C: middle, D: rise, E: top };
  return ok([
    { ...straight(layer, reading), each: layer.each - each, detail: 'the straight ones' },
    {
      ...layer,
      detail: 'every second one, cranked',
      each,
      code: '46',
      legs,
      hooks: hookOf(texts.ends),
      field: 'crankAt',
    },
  ]);
}

export const SLAB: MemberTemplate = {
  title: 'Slab',
  fields: (chosen, { unitSystem }) => [
    longSide('length', 'Length'),
    longSide('width', 'Width'),
    shortSide('thickness', 'Thickness'),
    cover(unitSystem, '20', '3/4'),
    ...matFields(unitSystem, ['10 mm', '#4'], ['150', '12']),
    oneOf('ends', 'Bar ends', SECTION, ENDS),
    oneOf('cranks', 'Crank every second bar', SECTION, {
      none: 'No cranks',
      cross: 'Crosswise',
      long: 'Lengthwise',
      both: 'Both ways',
    }),
    ...((chosen('cranks') ?? 'none') === 'none'
      ? []
      : [length('crankAt', 'Edge to top of crank', { section: SECTION, optional: true, placeholder: 'Span ÷ 5' })]),
  ],
  draw: drawSlab,
  bars: (reading, basis) => {
    const mat = matOf(reading, 'thickness', basis);
    if (!mat.ok) return mat;
    const { long, cross } = mat.value;
    // The bars of the shorter span carry more, and lie lowest.
    const [lower, upper] = cross.run <= long.run ? [cross, long] : [long, cross];
    const sets: BarSet[] = [];
    for (const [way, layer] of Object.entries(mat.value)) {
      const made = [way, 'both'].includes(reading.texts.cranks)
        ? cranked(layer, layer === upper ? lower.size.diameter : 0, reading, basis)
        : ok([straight(layer, reading)]);
      if (!made.ok) return made;
      sets.push(...made.value);
    }
    return ok(sets);
  },
};
