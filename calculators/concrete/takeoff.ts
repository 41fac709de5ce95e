import { inputsOf } from '@/calculators/fields/entries';
import { figureText, outputsOf } from '@/calculators/figures';
import { isSlab } from '@/calculators/job/sizeMembers';
import { LIMITS } from '@/constants/limits';
import { sumOf } from '@/functions/measure/arithmetic';
import type { JobState } from '@/types/job';
import type { Measures, Takeoff } from '@/types/takeoff';
import { describeSizes, type Part } from './parts';
import type { PourRun, SolvedPour } from './runPour';
import { MEMBER_SHAPES } from './shapes';

export function pourTitle({ members, options }: PourRun): string {
  if (members.length === 0) return 'Concrete';
  const { name, member, form } = members[0].sized;
  const shape = MEMBER_SHAPES[member.shape!];
  const title =
    members.length > 1
      ? `${name} and ${members.length - 1} more`
      : form.reading.texts.name || `${shape.title} ${describeSizes(shape, form.reading, options.basis.decimalMark)}`;
  return title.trim().slice(0, LIMITS.name);
}

const planArea = ({ solid: { footprint, soffit }, sizes, count, isVoid }: Part): number =>
  (isVoid ? -count : count) * ((footprint ?? soffit)?.of(sizes) ?? 0);

function measuresOf({ members, total: { wetM3, formwork } }: SolvedPour): Measures {
  const areaM2 = sumOf(members, ({ sized, parts }) => (isSlab(sized.member) ? sumOf(parts, planArea) : 0));
  return {
    concreteM3: wetM3,
    ...(formwork && { formworkM2: formwork.sidesM2 + formwork.soffitM2 }),
    ...(areaM2 > 0 && { areaM2 }),
  };
}

export function pourTakeoff(pour: SolvedPour): Takeoff<JobState> {
  const { members, options, total } = pour;
  const inputs = inputsOf([...options.fields, ...options.supply.fineFields], options.reading);
  members.forEach(({ sized: { form } }, index) => {
    const prefix = members.length > 1 ? `${index + 1}.` : '';
    for (const [key, size] of Object.entries(inputsOf(form.fields, form.reading)))
      if (size.value) inputs[prefix + key] = size;
  });
  return {
    title: pourTitle(pour),
    summary: [total.headline, total.stats[0]].map((figure) => `${figure.label} ${figureText(figure)}`).join(' · '),
    inputs,
    outputs: outputsOf([total.headline, ...total.stats, ...total.details, ...total.layers.map(({ figure }) => figure)]),
    billings: [{ key: 'materials', label: 'Materials', lines: total.lines }],
    measures: measuresOf(pour),
    doubts: total.doubts,
  };
}
