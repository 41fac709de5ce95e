import { shortLength } from '@/calculators/fields/build';
import { shortText } from '@/calculators/fields/labels';
import type { Field, Reading } from '@/calculators/fields/types';
import { barSizeOf } from '@/calculators/schedule/barSizeField';
import { linksInZones } from '@/functions/rebar/barCount';
import { isUnder } from '@/functions/rebar/checks';
import { minimumGap } from '@/functions/rebar/spacing';
import type { Basis } from '@/types/basis';
import type { UnitSystem } from '@/types/measure';
import { fail, ok, type Failure, type Result } from '@/types/result';
import { checkInside, insideCovers } from './barSets';
import { barSize, oneOf, spacing, usual } from './fields';
import type { BarSet, BarShape } from './types';

/** Stirrups in a beam, ties or rings in a column. */
type LinkNoun = 'Stirrup' | 'Tie' | 'Ring';

export const linkSize = (noun: string, section: string, system: UnitSystem): Field =>
  barSize('linkSize', `${noun} size`, system, section, ['8 mm', '#3']);

export const linkHooks = (noun: LinkNoun): Field =>
  oneOf('linkHooks', `${noun} hooks`, `${noun}s`, { hook135: '135°', hook90: '90°' });

export function linkSpacingFields(noun: LinkNoun, zones: string | undefined, section = `${noun}s`): Field[] {
  const closer = [
    shortLength('endZone', 'Length of each end zone', { section, initial: usual('600', '24'), likely: [0.1, 10] }),
    spacing('endSpacing', 'Spacing in the end zones', section, '100', '4'),
  ];
  return [
    spacing('linkSpacing', `${noun} spacing`, section, '150', '8'),
    oneOf('zones', 'End zones', section, { even: 'Same spacing', closer: 'Closer at the ends' }),
    ...(zones === 'closer' ? closer : []),
  ];
}

export function checkPitch(reading: Reading, key: string, basis: Basis): Failure | undefined {
  const { diameter } = barSizeOf(reading, 'linkSize');
  const least = diameter + minimumGap(diameter);
  if (reading.values[key] === undefined || !isUnder(reading.values[key], least)) return undefined;
  return fail(`The bars do not fit: they need at least ${shortText(least, basis)} from centre to centre.`, key);
}

/** A closed link is the section less its covers. */
export const closedLinkOf = (reading: Reading): BarShape => ({
  code: reading.texts.linkHooks === 'hook90' ? '51' : '52',
  legs: { A: insideCovers(reading, 'width'), B: insideCovers(reading, 'depth') },
});

/** Links of one shape, from cover to cover of the size named by `along`. */
export function linksOf(
  noun: LinkNoun,
  shape: BarShape,
  along: string,
  reading: Reading,
  basis: Basis,
): Result<BarSet> {
  const { linkSpacing, endSpacing, endZone } = reading.values;
  const size = barSizeOf(reading, 'linkSize');
  const fault =
    checkInside(reading, along, 2 * size.diameter + minimumGap(size.diameter), basis) ??
    checkPitch(reading, 'linkSpacing', basis) ??
    checkPitch(reading, 'endSpacing', basis);
  if (fault) return fault;
  const zone = endZone ? { length: endZone, spacing: endSpacing } : undefined;
  if (zone && isUnder(linkSpacing, endSpacing))
    return fail(`Must be at most the ${noun.toLowerCase()} spacing, ${shortText(linkSpacing, basis)}`, 'endSpacing');
  return ok({
    ...shape,
    role: `${noun}s`,
    spacing: linkSpacing,
    detail: zone && `at ${shortText(endSpacing, basis)} for ${shortText(endZone, basis)} each end`,
    size,
    each: linksInZones(insideCovers(reading, along), linkSpacing, zone),
    field: 'linkSize',
  });
}
