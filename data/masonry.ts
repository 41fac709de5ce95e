import { UNITS } from './units';

export interface MasonryUnit {
  value: string;
  label: string;
  noun: 'brick' | 'block';
  /** Length, width and height without joints, in metres. */
  size: readonly number[];
  joint: number;
}

const mm = (...sizes: number[]): number[] => sizes.map((size) => size * UNITS.mm.factor);
const inches = (...sizes: number[]): number[] => sizes.map((size) => size * UNITS.in.factor);
const [METRIC_JOINT] = mm(10);
const [US_JOINT] = inches(3 / 8);

export const MASONRY_UNITS: readonly MasonryUnit[] = [
  {
    value: 'modularBrick',
    label: 'Modular brick 190 × 90 × 90 mm',
    noun: 'brick',
    size: mm(190, 90, 90),
    joint: METRIC_JOINT,
  },
  {
    value: 'indianBrick',
    label: 'Indian brick 230 × 110 × 70 mm',
    noun: 'brick',
    size: mm(230, 110, 70),
    joint: METRIC_JOINT,
  },
  {
    value: 'ukBrick',
    label: 'UK brick 215 × 102.5 × 65 mm',
    noun: 'brick',
    size: mm(215, 102.5, 65),
    joint: METRIC_JOINT,
  },
  {
    value: 'ukBlock',
    label: 'UK block 440 × 100 × 215 mm',
    noun: 'block',
    size: mm(440, 100, 215),
    joint: METRIC_JOINT,
  },
  {
    value: 'usBlock',
    label: 'US block 16 × 8 × 8 in',
    noun: 'block',
    size: inches(15.625, 7.625, 7.625),
    joint: US_JOINT,
  },
  {
    value: 'usBrick',
    label: 'US brick 7⅝ × 3⅝ × 2¼ in',
    noun: 'brick',
    size: inches(7.625, 3.625, 2.25),
    joint: US_JOINT,
  },
];

/** Loose cement and sand for each unit of wet mortar. */
export const MORTAR_DRY_FACTOR = 1.33;
