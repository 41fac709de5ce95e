import { UNITS } from '@/data/units';
import type { Rule } from '@/functions/concrete/solids';
import { fromBase } from '@/functions/measure/convert';
import { spanKeysOf } from './frameFields';
import type { Part } from './parts';
import type { SolvedPour } from './runPour';
import type { Step, StepGroup } from './supplies/types';
import { writerFor, type Writer } from './writer';

/** One size of a formula, in words and as a number. A beam's length is its spans, and the slab above comes off. */
function spellSize(key: string, { shape, solid, sizes, reading }: Part, { number, units }: Writer): [string, string] {
  const { kind, label } = shape.fields.find((field) => field.key === key)!;
  const size = (value: number): string => number(kind === 'measure' ? fromBase(value, units.length) : value);
  const word = label.toLowerCase();
  if (key === solid.underSlab && sizes.slab)
    return [`(${word} − slab above)`, `(${size(sizes[key])} − ${size(sizes.slab)})`];
  const spans = key === 'length' ? spanKeysOf(reading.values) : [];
  if (spans.length > 1) return ['clear spans', `(${spans.map((span) => size(reading.values[span])).join(' + ')})`];
  return [word, size(sizes[key])];
}

/** A rule in words and with the part's sizes, all in metres or all in feet. */
function spell({ formula }: Rule, part: Part, writer: Writer): Pick<Step, 'formula' | 'sum'> {
  const [words, sum] = ['count', writer.number(part.count)].map((count, as) => {
    const text = formula.replace(/\{(\w+)\}/g, (_, key: string) => spellSize(key, part, writer)[as]);
    return part.count > 1 ? `${count} × (${text})` : text;
  });
  return { formula: words, sum };
}

function volumeStep(part: Part, writer: Writer): Step {
  const { exact, units } = writer;
  const { m3 } = part.amounts;
  const { formula, sum } = spell(part.solid.volume, part, writer);
  return {
    label: part.name,
    formula: part.isVoid ? `deduct ${formula}` : formula,
    sum: units.fine === units.volume ? sum : `${sum} = ${exact(m3, units.fine)}`,
    result: exact(part.isVoid ? -m3 : m3),
  };
}

function netSteps({ total, options }: SolvedPour, { exact }: Writer): Step[] {
  const usual = options.grade;
  const several = total.portions.length > 1;
  const steps = total.portions.map(({ key, name, grossM3, voidM3, wetM3 }): Step => {
    const own = total.parts.filter(({ grade = usual, isVoid }) => grade.key === key && !isVoid).length;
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

function formworkSteps({ total }: SolvedPour, writer: Writer): Step[] {
  const area = (m2: number): string => writer.exact(m2, writer.units.area);
  const { sidesM2, soffitM2 } = total.formwork!;
  const each = total.parts.flatMap((part): Step[] => {
    const { name, solid, amounts, isVoid } = part;
    const sides = { label: `${name}, sides`, ...spell(solid.sides, part, writer), result: area(amounts.sidesM2) };
    if (!amounts.soffitM2) return [sides];
    const result = area(isVoid ? -amounts.soffitM2 : amounts.soffitM2);
    return [sides, { label: `${name}, soffit`, ...spell(solid.soffit!, part, writer), result }];
  });
  const sum = `${area(sidesM2)} + ${area(soffitM2)}`;
  return [...each, { label: 'Formwork area', formula: 'sides + soffits', sum, result: area(sidesM2 + soffitM2) }];
}

/** Every step from the typed sizes to the order. The screen and the pour sheet both show these. */
export function workingOf(pour: SolvedPour): StepGroup[] {
  const { total, options } = pour;
  const writer = writerFor(options.basis);
  const sizes = `sizes in ${UNITS[writer.units.length].symbol}`;
  return [
    {
      title: `Volumes, ${sizes}${writer.units.volume === 'yd3' ? ' (27 ft³ = 1 yd³)' : ''}`,
      steps: total.parts.map((part) => volumeStep(part, writer)),
    },
    ...(total.parts.length > 1 ? [{ title: 'Net concrete', steps: netSteps(pour, writer) }] : []),
    ...options.supply.working(total.portions, options.reading, options.basis),
    ...(total.layers.length ? [{ title: 'Under the slab', steps: total.layers.flatMap(({ steps }) => steps()) }] : []),
    ...(total.formwork ? [{ title: `Formwork, ${sizes}`, steps: formworkSteps(pour, writer) }] : []),
  ];
}
