import { inputsOf } from '@/calculators/fields/entries';
import { figureText, outputsOf } from '@/calculators/figures';
import { isSlab } from '@/calculators/job/sizeMembers';
import { hasSteel } from '@/calculators/schedule/readSteel';
import { LIMITS } from '@/constants/limits';
import { sumOf } from '@/functions/measure/arithmetic';
import { counted } from '@/functions/measure/format';
import type { Doubt } from '@/types/doubt';
import type { JobState } from '@/types/job';
import type { Measures, Takeoff } from '@/types/takeoff';
import { describeSizes, type Part } from './parts';
import type { PourRun, SolvedPour } from './runPour';
import { MEMBER_SHAPES } from './shapes';

/** A client reads it in the bill, so several members go by what they are made of. */
export function pourTitle({ members, options }: PourRun): string {
  if (members.length !== 1)
    return members.some(({ sized }) => hasSteel(sized.member)) ? 'Reinforced concrete' : 'Concrete';
  const { member, form } = members[0].sized;
  const shape = MEMBER_SHAPES[member.shape!];
  const title =
    form.reading.texts.name || `${shape.title} ${describeSizes(shape, form.reading, options.basis.decimalMark)}`;
  return title.trim().slice(0, LIMITS.name);
}

const UNGRADED: Doubt<JobState> = {
  caution: 'No grade',
  text: 'Some of this ready-mix has no grade, and the supplier will need one. Type it under Mix and supply.',
};

/** An estimate can do without a grade, but an order cannot. */
export const findOrderDoubts = ({ total }: SolvedPour): Doubt<JobState>[] => [
  ...total.doubts,
  ...(total.lines.some(({ kind, grade }) => kind === 'readyMix' && !grade) ? [UNGRADED] : []),
];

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

/** A job may also have members that are only steel. */
function membersText(cast: number, inJob: number): string[] {
  if (cast < inJob) return [`Concrete in ${cast} of ${counted(inJob, 'member')}`];
  return cast > 1 ? [counted(cast, 'member')] : [];
}

export function pourTakeoff(pour: SolvedPour, job: JobState): Takeoff<JobState> {
  const { members, options, total } = pour;
  const inputs = inputsOf([...options.fields, ...options.supply.fineFields], options.reading);
  members.forEach(({ sized: { form } }, index) => {
    const prefix = members.length > 1 ? `${index + 1}.` : '';
    for (const [key, size] of Object.entries(inputsOf(form.fields, form.reading)))
      if (size.value) inputs[prefix + key] = size;
  });
  const figures = [total.headline, total.stats[0]].map((figure) => `${figure.label} ${figureText(figure)}`);
  return {
    title: pourTitle(pour),
    summary: [...figures, ...membersText(members.length, job.members.length)].join(' · '),
    inputs,
    outputs: outputsOf([total.headline, ...total.stats, ...total.details, ...total.layers.map(({ figure }) => figure)]),
    billings: [{ key: 'materials', label: 'Materials', lines: total.lines }],
    measures: measuresOf(pour),
    doubts: total.doubts,
  };
}
