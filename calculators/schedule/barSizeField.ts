import { choice } from '@/calculators/fields/build';
import type { ChoiceField, Reading } from '@/calculators/fields/types';
import { BAR_SIZES, findBarSize, USUAL_SIZES, type BarSize } from '@/data/barSizes';
import type { UnitSystem } from '@/types/measure';

const isUsual = ({ system, number }: BarSize): boolean => USUAL_SIZES[system].includes(number);

const optionsOf = (...systems: UnitSystem[]): ChoiceField['options'] =>
  systems
    .flatMap((system) => [...BAR_SIZES[system].filter(isUsual), ...BAR_SIZES[system].filter((size) => !isUsual(size))])
    .map(({ id, label }) => ({ value: id, label }));

const OPTIONS = { metric: optionsOf('metric', 'imperial'), imperial: optionsOf('imperial', 'metric') };

/** Every bar size: the usual ones of `system`, its others, then the other system's. `usual` is each system's default. */
export const barSizeField = (
  key: string,
  label: string,
  system: UnitSystem,
  usual: Record<UnitSystem, string> = { metric: '12 mm', imperial: '#4' },
): ChoiceField => choice(key, label, OPTIONS[system], { initial: usual[system], pinned: true });

/** The size chosen in a `barSizeField`. A choice always reads as one of its options. */
export const barSizeOf = (reading: Reading, key: string): BarSize => findBarSize(reading.texts[key])!;
