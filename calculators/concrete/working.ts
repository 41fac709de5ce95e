import { UNITS } from '@/data/units';
import { fromBase } from '@/functions/measure/convert';
import { pourGrade } from './portions';
import { nameOf, type MemberRun } from './readMember';
import type { SolvedPour } from './runPour';
import type { Step, StepGroup } from './supplies/types';
import { writerFor, type Writer } from './writer';

/** A shape's formula in words and with the member's sizes, all in metres or all in feet. */
function spell(
  formula: string,
  { shape, reading: { values } }: MemberRun,
  { number, units }: Writer,
): Pick<Step, 'formula' | 'sum'> {
  const fieldOf = (key: string): (typeof shape.fields)[number] => shape.fields.find((field) => field.key === key)!;
  const size = (key: string): string =>
    number(fieldOf(key).kind === 'measure' ? fromBase(values[key], units.length) : values[key]);
  const write = (word: (key: string) => string, count: string): string => {
    const text = formula.replace(/\{(\w+)\}/g, (_, key: string) => word(key));
    return values.count > 1 ? `${count} × (${text})` : text;
  };
  return { formula: write((key) => fieldOf(key).label.toLowerCase(), 'count'), sum: write(size, number(values.count)) };
}

function volumeStep(run: MemberRun, index: number, writer: Writer): Step {
  const { exact, units } = writer;
  const { m3 } = run.amounts!;
  const { formula, sum } = spell(run.shape.volume.formula, run, writer);
  return {
    label: nameOf(run, index),
    formula: run.isVoid ? `deduct ${formula}` : formula,
    sum: units.fine === units.volume ? sum : `${sum} = ${exact(m3, units.fine)}`,
    result: exact(run.isVoid ? -m3 : m3),
  };
}

function netSteps({ total, members, options }: SolvedPour, { exact }: Writer): Step[] {
  const usual = pourGrade(options);
  const several = total.portions.length > 1;
  const steps = total.portions.map(({ key, name, grossM3, voidM3, wetM3 }): Step => {
    const own = members.filter(({ grade = usual, isVoid }) => grade.key === key && !isVoid).length;
    return {
      label: several ? name || 'No grade' : 'Wet volume',
      formula: voidM3 ? 'members − voids' : `sum of ${own === 1 ? 'one member' : `${own} members`}`,
      sum: voidM3 ? `${exact(grossM3)} − ${exact(voidM3)}` : '',
      result: exact(wetM3),
    };
  });
  if (!several) return steps;
  const sum = total.portions.map(({ wetM3 }) => exact(wetM3)).join(' + ');
  return [...steps, { label: 'Wet volume', formula: 'sum of the mixes', sum, result: exact(total.wetM3) }];
}

function formworkSteps({ members, total }: SolvedPour, writer: Writer): Step[] {
  const area = (m2: number): string => writer.exact(m2, writer.units.area);
  const { sidesM2, soffitM2 } = total.formwork!;
  const each = members.flatMap((run, index): Step[] => {
    const { shape, amounts, isVoid } = run;
    const name = nameOf(run, index);
    const sides = {
      label: `${name}, sides`,
      ...spell(shape.sides.formula, run, writer),
      result: area(amounts!.sidesM2),
    };
    if (!amounts!.soffitM2) return [sides];
    const result = area(isVoid ? -amounts!.soffitM2 : amounts!.soffitM2);
    return [sides, { label: `${name}, soffit`, ...spell(shape.soffit!.formula, run, writer), result }];
  });
  const sum = `${area(sidesM2)} + ${area(soffitM2)}`;
  return [...each, { label: 'Formwork area', formula: 'sides + soffits', sum, result: area(sidesM2 + soffitM2) }];
}

/** Every step from the typed sizes to the order. The screen and the pour sheet both show these. */
export function workingOf(pour: SolvedPour): StepGroup[] {
  const { members, total, options } = pour;
  const writer = writerFor(options.basis);
  const sizes = `sizes in ${UNITS[writer.units.length].symbol}`;
  return [
    {
      title: `Volumes, ${sizes}${writer.units.volume === 'yd3' ? ' (27 ft³ = 1 yd³)' : ''}`,
      steps: members.map((run, index) => volumeStep(run, index, writer)),
    },
    ...(members.length > 1 ? [{ title: 'Net concrete', steps: netSteps(pour, writer) }] : []),
    ...options.supply.working(total.portions, options.reading, options.basis),
    ...(total.formwork ? [{ title: `Formwork, ${sizes}`, steps: formworkSteps(pour, writer) }] : []),
  ];
}
