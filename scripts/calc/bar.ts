import { FRESH_BASIS } from '@/calculators/basis';
import type { ListedMark } from '@/calculators/schedule/listMark';
import { readSchedule } from '@/calculators/schedule/readSchedule';
import { sumAll } from '@/calculators/schedule/subtotals';
import { BAR_SIZES } from '@/data/barSizes';
import { fromBase } from '@/functions/measure/convert';
import { typedText } from '@/functions/measure/format';
import { parseLength } from '@/functions/measure/parseLength';
import { settle } from '@/functions/measure/rounding';
import type { UnitSystem } from '@/types/measure';
import { fail, ok, type Result } from '@/types/result';
import type { Handlers } from './job';
import { typeSchedule, type Texts } from './schedule';

interface BarJob {
  method?: string;
  code: string;
  size: string;
  dims: Texts;
  count?: number;
  hooks?: number[];
}

const mm = (metres: number): number => settle(fromBase(metres, 'mm'));

/** A schedule's only mark, once that schedule has a total. */
function typeMark(settings: Texts, texts: Texts, system?: UnitSystem): Result<ListedMark> {
  const job = typeSchedule(settings, [texts], system);
  if (!job.ok) return job;
  const { members, problem } = readSchedule(job.value, FRESH_BASIS);
  const [mark] = members[0].marks;
  return problem ? fail(mark.problem ?? problem) : ok(mark);
}

export const barJobs: Handlers = {
  bar({ method, code, size, dims, count = 1, hooks = [] }: BarJob) {
    const mark = typeMark({ method }, { ...dims, code, size, hookStart: hooks[0], hookEnd: hooks[1], each: count });
    return mark.ok ? ok({ cutMm: mm(mark.value.whole!.cutLength), kg: mark.value.whole!.kg }) : mark;
  },
  count({ span, spacing }: Texts) {
    const mark = typeMark({}, { A: '1 m', countBy: 'spacing', span, spacing });
    return mark.ok ? ok({ bars: mark.value.whole!.each }) : mark;
  },
  /** A schedule takes its lap in diameters, so the job's is typed as so many of the thickest bar of its system. */
  splice({ run, stock, lap }: Texts) {
    const length = parseLength(String(lap), 'm', '.');
    if (!length.ok) return length;
    const system = Number.isInteger(mm(length.value)) ? 'metric' : 'imperial';
    const size = BAR_SIZES[system].at(-1)!;
    const diameters = typedText(length.value / size.diameter, '.', 14);
    const mark = typeMark({ stock, lap: diameters }, { size: size.id, A: run, each: 1 }, system);
    if (!mark.ok) return mark;
    const { count, totalLength } = sumAll(mark.value.bars);
    return mark.value.unlapped ? fail(mark.value.unlapped) : ok({ pieces: count, totalMm: mm(totalLength) });
  },
};
