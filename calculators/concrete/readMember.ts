import { choice } from '@/calculators/fields/build';
import { findDoubts } from '@/calculators/fields/read';
import type { Field, WithProblem } from '@/calculators/fields/types';
import { firstProblem, readForm, type Form } from '@/calculators/job/readForm';
import { liftMemberDoubt, findSizeDoubts, nameVoid } from '@/calculators/job/memberDoubts';
import type { MemberReading } from '@/calculators/job/sizeMembers';
import { measureSolid, voidSolid, type Solid } from '@/functions/concrete/solids';
import type { Doubt } from '@/types/doubt';
import type { JobState } from '@/types/job';
import type { Entries } from '@/types/measure';
import type { PourOptions } from './options';
import type { Part } from './parts';
import { MEMBER_SHAPES } from './shapes';
import { LAYERS } from './underSlab';
import type { Layer } from './underSlab/types';

const FORMED_AS = choice(
  'support',
  'Formed as',
  [
    { value: 'ground', label: 'On the ground' },
    { value: 'suspended', label: 'Suspended' },
  ],
  { control: 'segments' },
);

/** A member as concrete. Its problem and its doubts include those of its sizes. */
export interface MemberRun extends WithProblem {
  sized: MemberReading;
  /** How it is formed, and a mix or grade of its own. */
  casting: Form;
  /** Each void's own mix or grade. */
  voidCastings: Form[];
  layers: { layer: Layer; form: Form }[];
  doubts: Doubt<JobState>[];
  /** The member, and then its voids. Empty while there is a problem. */
  parts: Part[];
}

function measureParts({ sized, casting, voidCastings }: MemberRun, { supply, basis }: PourOptions): Part[] {
  const { member, name, form, geometry, count } = sized;
  const shape = MEMBER_SHAPES[geometry!.shape];
  const propped = shape.soffit && (!shape.footprint || casting.reading.texts.support === 'suspended');
  const formed = (solid: Solid): Solid => (propped ? solid : { ...solid, soffit: undefined });
  const measured = (part: Omit<Part, 'memberId' | 'amounts'>): Part => ({
    ...part,
    memberId: member.id,
    amounts: measureSolid(formed(part.solid), part.sizes, part.count),
  });
  const grade = supply.gradeOf(casting.reading, basis.decimalMark);
  return [
    measured({
      name,
      isVoid: false,
      shape,
      solid: shape,
      reading: form.reading,
      sizes: geometry!.sizes,
      count: count!,
      grade,
    }),
    ...sized.voids.map(({ opening, form: { reading }, solid }, at) =>
      measured({
        ...solid!,
        name: nameVoid(sized, at),
        isVoid: true,
        shape: MEMBER_SHAPES[opening.shape],
        solid: voidSolid(opening.shape),
        // With the thickness that it takes from its member.
        reading: { ...reading, values: { ...reading.values, ...solid!.sizes } },
        grade: supply.gradeOf(voidCastings[at].reading, basis.decimalMark) ?? grade,
      }),
    ),
  ];
}

function read(sized: MemberReading, options: PourOptions): MemberRun {
  const { basis, supply, withFormwork } = options;
  const { entries, voids } = sized.member;
  const { footprint, soffit } = MEMBER_SHAPES[sized.member.shape!];
  const ownGrade = (typed: Entries, owner: 'pour' | 'member'): Field[] =>
    supply.ownGradeField ? [supply.ownGradeField(typed, basis.decimalMark, owner)] : [];

  const formedAs = withFormwork && footprint && soffit ? [FORMED_AS] : [];
  const casting = readForm([...formedAs, ...ownGrade(entries, 'pour')], entries, basis);
  const voidCastings = voids.map((opening) => readForm(ownGrade(opening.entries, 'member'), opening.entries, basis));
  const layers = LAYERS.filter(({ key }) => footprint && entries[key]).map((layer) => ({
    layer,
    form: readForm(layer.fields, entries, basis, layer.check),
  }));
  const layerDoubts = layers.flatMap(({ form }) => findDoubts(form.fields, form.reading));
  const forms = [sized, ...sized.voids, ...layers].map(({ form }) => form);
  const { problem, isError = false } = firstProblem([...forms, casting, ...voidCastings]) ?? {};
  const doubts = [...findSizeDoubts(sized), ...layerDoubts.map((doubt) => liftMemberDoubt(doubt, sized))];
  const run: MemberRun = { sized, casting, voidCastings, layers, doubts, problem, isError, parts: [] };
  return problem ? run : { ...run, parts: measureParts(run, options) };
}

const runs = new WeakMap<MemberReading, Pick<PourOptions, 'supply' | 'withFormwork'> & { run: MemberRun }>();

/** Reads a member that has a shape. The same member, read in the same way, gives the same run again. */
export function readMember(sized: MemberReading, options: PourOptions): MemberRun {
  const { supply, withFormwork } = options;
  const known = runs.get(sized);
  if (known?.supply === supply && known.withFormwork === withFormwork) return known.run;
  const run = read(sized, options);
  runs.set(sized, { supply, withFormwork, run });
  return run;
}
