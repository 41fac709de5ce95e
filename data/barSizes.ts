import type { UnitSystem } from '@/types/measure';
import { UNITS } from './units';

/** Lengths are in metres. */
export interface BarSize {
  /** `#5` or `16 mm`. It is stored, so it never changes. */
  id: string;
  /** `#8 (25.4 mm)` or `8 mm`, which cannot be taken for each other. */
  label: string;
  system: UnitSystem;
  /** The 5 of #5, or the 16 of 16 mm. */
  number: number;
  /** Nominal: a US size is eighths of an inch. */
  diameter: number;
  /** Differs from the nominal diameter from #9 up, and in D13 and D19. Only the exact method uses it. */
  trueDiameter: number;
  kgPerM: number;
  /** The inside radius of a bend, in diameters. */
  bendRatio: number;
  /** The same for a tie or stirrup. */
  linkBendRatio: number;
  /** BS 8666's shortest end leg (P), the same for links, and the width of a hook (q), where it lists them. */
  endLeg?: number;
  linkEndLeg?: number;
  hookWidth?: number;
}

function usBar(number: number, lbPerFt: number, bendRatio: number, trueInches = number / 8): BarSize {
  const diameter = (number / 8) * UNITS.in.factor;
  return {
    id: `#${number}`,
    label: `#${number} (${Math.round(diameter * 10_000) / 10} mm)`,
    system: 'imperial',
    number,
    diameter,
    trueDiameter: trueInches * UNITS.in.factor,
    kgPerM: (lbPerFt * UNITS.lb.factor) / UNITS.ft.factor,
    bendRatio,
    linkBendRatio: number <= 5 ? 2 : bendRatio,
  };
}

function metricBar(mm: number, kgPerM: number, radiusMm: number, ...tabledMm: number[]): BarSize {
  const [endLeg, linkEndLeg, hookWidth] = tabledMm.map((size) => size / 1000);
  return {
    id: `${mm} mm`,
    label: `${mm} mm`,
    system: 'metric',
    number: mm,
    diameter: mm / 1000,
    trueDiameter: mm / 1000,
    kgPerM,
    bendRatio: radiusMm / mm,
    linkBendRatio: radiusMm / mm,
    endLeg,
    linkEndLeg,
    hookWidth,
  };
}

/** A Japanese or Korean bar that is lighter than the plain metric one of its number. */
const japaneseBar = (mm: number, kgPerM: number, radiusMm: number, trueMm: number): BarSize => ({
  ...metricBar(mm, kgPerM, radiusMm),
  id: `D${mm}`,
  label: `D${mm} (JIS)`,
  trueDiameter: trueMm / 1000,
});

/** Each system's sizes, thinnest first. */
export const BAR_SIZES: Record<UnitSystem, readonly BarSize[]> = {
  metric: [
    metricBar(6, 0.222, 12, 110, 110, 45),
    metricBar(8, 0.395, 16, 115, 115, 60),
    metricBar(9, 0.499, 18),
    metricBar(10, 0.617, 20, 120, 130, 70),
    metricBar(12, 0.888, 24, 125, 155, 85),
    metricBar(13, 1.04, 26),
    japaneseBar(13, 0.995, 26, 12.7),
    metricBar(14, 1.21, 28),
    metricBar(16, 1.58, 32, 140, 210, 115),
    metricBar(18, 2.0, 63),
    metricBar(19, 2.23, 66.5),
    japaneseBar(19, 2.25, 66.5, 19.1),
    metricBar(20, 2.47, 70, 190, 290, 200),
    metricBar(22, 2.98, 77),
    metricBar(24, 3.55, 84),
    metricBar(25, 3.85, 87, 235, 365, 250),
    metricBar(26, 4.17, 91),
    metricBar(28, 4.83, 98),
    metricBar(30, 5.55, 105),
    metricBar(32, 6.31, 112, 305, 465, 320),
    metricBar(36, 7.99, 126),
    metricBar(40, 9.86, 140, 380, 580, 400),
    metricBar(50, 15.4, 175, 475, 725),
  ],
  imperial: [
    usBar(3, 0.376, 3),
    usBar(4, 0.668, 3),
    usBar(5, 1.043, 3),
    usBar(6, 1.502, 3),
    usBar(7, 2.044, 3),
    usBar(8, 2.67, 3),
    usBar(9, 3.4, 4, 1.128),
    usBar(10, 4.303, 4, 1.27),
    usBar(11, 5.313, 4, 1.41),
    usBar(14, 7.65, 5, 1.693),
    usBar(18, 13.6, 5, 2.257),
  ],
};

/** The sizes that most yards stock. */
export const USUAL_SIZES: Record<UnitSystem, readonly number[]> = {
  metric: [8, 10, 12, 16, 20, 25, 32],
  imperial: [3, 4, 5, 6, 7, 8],
};

const BY_ID = new Map([...BAR_SIZES.metric, ...BAR_SIZES.imperial].map((size) => [size.id, size]));

export const findBarSize = (id: string): BarSize | undefined => BY_ID.get(id);
