import { shortText } from '@/calculators/fields/labels';
import { roundUp } from '@/functions/measure/rounding';
import { cutBar } from '@/functions/rebar/cutLength';
import { GRAIN } from '@/functions/rebar/grain';
import { lapLength } from '@/functions/rebar/laps';
import { splitBar } from '@/functions/rebar/splitBar';
import type { BarSpec } from '@/functions/rebar/types';
import { fail, ok, type Result } from '@/types/result';
import type { ScheduleRules } from './rules';
import { weighBar, type ScheduledBar } from './scheduledBar';
import { showFine } from './show';

const likeness = ({ shape, sizes, hooks }: BarSpec): string => JSON.stringify([shape.code, shape.turns, sizes, hooks]);

/** Neighbouring pieces that are alike share a letter. */
function runsOf(pieces: BarSpec[]): { spec: BarSpec; first: number; repeat: number }[] {
  const runs: ReturnType<typeof runsOf> = [];
  pieces.forEach((spec, at) => {
    const run = runs.at(-1);
    if (run && likeness(run.spec) === likeness(spec)) run.repeat++;
    else runs.push({ spec, first: at + 1, repeat: 1 });
  });
  return runs;
}

/** a to z, then aa. */
const letterAt = (at: number): string =>
  (at < 26 ? '' : letterAt(Math.floor(at / 26) - 1)) + String.fromCharCode(97 + (at % 26));

/** A bar that is longer than stock as its lapped pieces: 07a, 07b. */
export function lapBar(bar: ScheduledBar, rules: ScheduleRules): Result<ScheduledBar[]> {
  const { basis } = rules;
  const grain = GRAIN[basis.unitSystem];
  const show = (metres: number): string => showFine(metres, basis);
  const ringLap = bar.spec.shape.form === 'ring' ? bar.spec.sizes.B : 0;
  const lap = roundUp(Math.max(ringLap, lapLength(bar.size, bar.ownLap ?? rules.lapMultiplier)), grain);
  const split = splitBar(bar.spec, bar.cut, { ...rules, lap, grain, show });
  if (!split.ok) return split;

  const pieces: ScheduledBar[] = [];
  for (const { spec, first, repeat } of runsOf(split.value)) {
    const cutting = cutBar(spec, rules, show);
    if (!cutting.ok) return fail(`Its pieces could not be bent: ${cutting.error}`);
    const which = repeat > 1 ? `Pieces ${first}–${first + repeat - 1}` : `Piece ${first}`;
    pieces.push(
      weighBar({
        ...bar,
        ...cutting.value,
        spec,
        mark: bar.mark + letterAt(pieces.length),
        each: bar.each * repeat,
        piece: `${which} of ${split.value.length}, lap ${shortText(lap, basis)}`,
      }),
    );
  }
  return ok(pieces);
}
