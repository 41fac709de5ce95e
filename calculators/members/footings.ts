import { count } from '@/calculators/fields/build';
import { barSizeOf } from '@/calculators/schedule/barSizeField';
import { checkRow } from '@/calculators/steel/fit';
import { ok } from '@/types/result';
import { checkInside, ENDS, insideCovers, layerOf, throughBar } from './barSets';
import { drawFooting, drawStripFooting } from './drawMats';
import { barSize, cover, longSide, oneOf, shortSide } from './fields';
import { CROSS, layerFields, matFields, matOf } from './mat';
import type { BarSet, MemberTemplate } from './types';

export const FOOTING: MemberTemplate = {
  title: 'Footing',
  fields: (_, { unitSystem }) => [
    longSide('length', 'Length'),
    longSide('width', 'Width'),
    shortSide('depth', 'Depth'),
    cover(unitSystem, '50', '3'),
    ...matFields(unitSystem, ['12 mm', '#5'], ['150', '8']),
    {
      ...oneOf('ends', 'Bar ends', 'Ends', { bent: 'Bent up', ...ENDS }),
      initial: unitSystem === 'metric' ? 'bent' : 'straight',
    },
  ],
  draw: drawFooting,
  bars: (reading, basis) => {
    const mat = matOf(reading, 'depth', basis);
    if (!mat.ok) return mat;
    const { long, cross } = mat.value;
    const { ends } = reading.texts;
    // A footing bends most along its longer side, so those bars lie lowest. Both layers rise to the top cover.
    const lower = long.run >= cross.run ? long : cross;
    return ok(
      [long, cross].map((layer): BarSet => {
        const leg = insideCovers(reading, 'depth') - (layer === lower ? 0 : lower.size.diameter);
        return { ...layer, ...throughBar(layer.run, ends, leg), field: 'ends' };
      }),
    );
  },
};

const ALONG = 'Bars along the length';

export const STRIP_FOOTING: MemberTemplate = {
  title: 'Strip footing',
  fields: (chosen, { unitSystem }) => [
    longSide('length', 'Length'),
    shortSide('width', 'Width'),
    shortSide('depth', 'Depth'),
    cover(unitSystem, '50', '3'),
    count('longCount', 'Lengthwise bars', { section: ALONG, initial: unitSystem === 'metric' ? '3' : '2' }),
    barSize('longSize', 'Lengthwise bar size', unitSystem, ALONG, ['12 mm', '#4']),
    oneOf('ends', 'Crosswise bars', 'Bars along the width', { ...ENDS, bent: 'Bent up', none: 'None' }),
    ...(chosen('ends') === 'none' ? [] : layerFields(CROSS, unitSystem, ['10 mm', '#4'], ['200', '24'])),
  ],
  draw: drawStripFooting,
  bars: (reading, basis) => {
    const { values, texts } = reading;
    const size = barSizeOf(reading, 'longSize');
    const { diameter } = size;
    const cross = texts.ends === 'none' ? undefined : layerOf(reading, CROSS, basis);
    if (cross && !cross.ok) return cross;
    const crossDiameter = cross?.value.size.diameter ?? 0;
    const cramped =
      checkInside(reading, 'length', diameter, basis) ??
      checkInside(reading, 'width', diameter, basis) ??
      checkInside(reading, 'depth', diameter + crossDiameter, basis);
    if (cramped) return cramped;
    const link = texts.ends === 'bent' ? crossDiameter : 0;
    const row = { width: values.width, cover: values.cover, link, diameter, count: values.longCount };
    const fit = row.count > 1 ? checkRow(row, 'longCount', basis) : undefined;
    if (fit && !fit.ok) return fit;
    const run = throughBar(insideCovers(reading, 'length'), 'straight');
    const sets: BarSet[] = [{ role: 'Lengthwise', size, each: row.count, field: 'length', ...run }];
    if (cross) {
      const headroom = insideCovers(reading, 'depth');
      sets.push({ ...cross.value, ...throughBar(cross.value.run, texts.ends, headroom), headroom, field: 'ends' });
    }
    return ok(sets);
  },
};
