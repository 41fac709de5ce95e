import type { ScheduleRules } from '@/calculators/schedule/rules';
import type { ScheduledBar } from '@/calculators/schedule/scheduledBar';
import { outlineOf, type Stretch } from '@/functions/bvbs/outline';
import { machineText, writeRecord, type BvbsRecord } from '@/functions/bvbs/records';
import { sumOf } from '@/functions/measure/arithmetic';
import { radians } from '@/functions/rebar/bending';
import { CHAIR } from '@/functions/rebar/matchShape';
import { fileNameOf } from './heading';
import type { OutgoingFile } from './types';

const kindOf = ({ spec: { shape } }: ScheduledBar): BvbsRecord['kind'] =>
  shape.form === 'helix' ? 'BFWE' : shape.code === CHAIR ? 'BF3D' : 'BF2D';

/** An arc counts along its outside, as a leg does. */
const plainSum = (outline: readonly Stretch[], diameter: number): number =>
  sumOf(outline, (one) => ('length' in one ? one.length : radians(one.angle) * (one.radius + diameter)));

/** A record for each bar to cut. Its weight follows the cut length, so the fabricator's tonnage is the schedule's. */
export function bvbsFile(
  bars: readonly ScheduledBar[],
  { texts, grade = '' }: Pick<ScheduleRules, 'texts' | 'grade'>,
  heading: { title: string; project?: string },
  today: Date,
): OutgoingFile {
  const head = {
    project: texts.project || heading.project || '',
    drawing: texts.reference || heading.title,
    revision: texts.revision ?? '',
    grade,
  };
  const lines = bars.map((bar) => {
    const outline = outlineOf(bar.spec, bar.cut);
    const diameter = bar.size.diameter * 1000;
    return writeRecord({
      ...head,
      kind: kindOf(bar),
      mark: bar.mark,
      length: outline ? plainSum(outline, diameter) : bar.cutLength * 1000,
      count: bar.count,
      kg: bar.cutLength * bar.size.kgPerM,
      diameter,
      mandrel: 2000 * bar.cut.gauge.r,
      outline,
    });
  });
  const subject = [head.project, head.drawing].filter(Boolean).join(' ');
  return {
    name: fileNameOf({ title: 'BVBS', subject, facts: [] }, today, 'abs'),
    mimeType: 'application/octet-stream',
    content: lines.join(''),
  };
}

const MOST_NAMED = 30;

const listed = (names: readonly string[]): string =>
  names.slice(0, MOST_NAMED).join(', ') + (names.length > MOST_NAMED ? ` and ${names.length - MOST_NAMED} more` : '');

/** "H1, H2 (helix); C1 (chair)". */
function listedByShape(bars: readonly ScheduledBar[]): string {
  const shapeOf = ({ spec }: ScheduledBar): string => spec.shape.name.toLowerCase();
  return [...new Set(bars.map(shapeOf))]
    .map((shape) => `${listed(bars.filter((bar) => shapeOf(bar) === shape).map(({ mark }) => mark))} (${shape})`)
    .join('; ');
}

/** What the fabricator will not find in the file, in sentences. */
export function bvbsGaps(bars: readonly ScheduledBar[]): string[] {
  const shapeless = bars.filter(({ spec, cut }) => !outlineOf(spec, cut));
  const renamed = bars.filter(({ mark }) => machineText(mark) !== mark);
  const plural = (some: readonly unknown[]): string => (some.length > 1 ? 's' : '');
  return [
    shapeless.length > 0 &&
      `The BVBS file cannot describe mark${plural(shapeless)} ${listedByShape(shapeless)}. It gives only the size, count and cut length, so send the PDF too.`,
    renamed.length > 0 &&
      `BVBS takes plain letters only, so it renames mark${plural(renamed)} ${listed(
        renamed.map(({ mark }) => `${mark} to ${machineText(mark)}`),
      )}.`,
  ].flatMap((gap) => gap || []);
}
