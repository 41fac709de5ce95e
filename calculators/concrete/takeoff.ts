import { inputsOf } from '@/calculators/fields/entries';
import { figureText, outputsOf } from '@/calculators/figures';
import { LIMITS } from '@/constants/limits';
import type { Takeoff } from '@/types/takeoff';
import { nameOf, sizesOf } from './readMember';
import type { SolvedPour } from './runPour';

export function pourTitle({ members, options }: SolvedPour): string {
  const [first] = members;
  const title =
    members.length > 1
      ? `${nameOf(first, 0)} and ${members.length - 1} more`
      : first.reading.texts.name || `${first.shape.title} ${sizesOf(first, options.basis.decimalMark)}`;
  return title.slice(0, LIMITS.name);
}

export function pourTakeoff(pour: SolvedPour): Takeoff {
  const { members, options, total } = pour;
  const inputs = inputsOf([...options.fields, ...options.supply.fineFields], options.reading);
  members.forEach(({ baseFields, reading }, index) => {
    const prefix = members.length > 1 ? `${index + 1}.` : '';
    for (const [key, size] of Object.entries(inputsOf(baseFields, reading))) inputs[prefix + key] = size;
  });
  return {
    title: pourTitle(pour),
    summary: [total.headline, total.stats[0]].map((figure) => `${figure.label} ${figureText(figure)}`).join(' · '),
    inputs,
    outputs: outputsOf([total.headline, ...total.stats, ...total.details]),
    billings: [{ key: 'materials', label: 'Materials', lines: total.lines }],
  };
}
