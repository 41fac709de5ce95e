// What a beam's stirrups and a column's ties share.
import { shortText } from '@/calculators/fields/labels';
import type { Field } from '@/calculators/fields/types';
import type { EndZone } from '@/functions/members/links';
import type { Spaced } from '@/functions/members/types';
import { isUnder } from '@/functions/rebar/checks';
import { fail, type Failure } from '@/types/result';
import { oneOf, optionalLength } from './fields';
import { checkPitch } from './readSet';
import type { Drawn, Extra } from './types';

export const END_ZONES: Extra = {
  name: 'closer end zones',
  fields: [
    optionalLength('endSpacing', 'End spacing', 'Same', 1),
    optionalLength('endZone', 'Each end zone', 'None', 10),
  ],
};

export const linkHooks = (label: string): Field => oneOf('linkHooks', label, { hook135: '135°', hook90: '90°' });

export const linkHookOf = ({ texts }: Drawn): number => (texts.linkHooks === 'hook90' ? 90 : 135);

export const endZoneOf = ({ values: { endZone, endSpacing } }: Drawn): EndZone | undefined =>
  endZone && endSpacing ? { length: endZone, spacing: endSpacing } : undefined;

export function checkEndZones({ values: { endZone, endSpacing }, basis }: Drawn, links?: Spaced): Failure | undefined {
  if (!links || !(endZone || endSpacing)) return undefined;
  if (!endZone) return fail('Enter how far the closer spacing runs from each end', 'endZone');
  if (!endSpacing) return fail('Enter the spacing in the end zones', 'endSpacing');
  if (isUnder(links.spacing, endSpacing))
    return fail(`Must be at most the spacing in the middle, ${shortText(links.spacing, basis)}`, 'endSpacing');
  const error = checkPitch({ size: links.size, spacing: endSpacing }, basis);
  return error ? fail(error, 'endSpacing') : undefined;
}

export function endZoneText(drawn: Drawn): string | undefined {
  const zone = endZoneOf(drawn);
  return zone && `at ${shortText(zone.spacing, drawn.basis)} for ${shortText(zone.length, drawn.basis)} each end`;
}
