import type { UnitSystem } from '@/types/measure';

/** Tension laps in bar diameters, under the unit system whose users know the code. */
export const LAPS: Record<UnitSystem, readonly [name: string, multiplier: number][]> = {
  metric: [
    ['IS 456, Fe500 in M25', 49],
    ['IS 456, Fe500 in M20', 57],
  ],
  imperial: [
    ['ACI class B, to #6', 57],
    ['ACI class B, from #7', 72],
  ],
};

/** ACI allows no tension lap in these sizes. */
export const NEVER_LAPPED: readonly string[] = ['#14', '#18'];

/** Nominal covers: IS 456's in millimetres and ACI's in inches. */
export const COVERS: Record<UnitSystem, readonly [name: string, cover: string][]> = {
  metric: [
    ['IS mild', '20'],
    ['IS moderate', '30'],
    ['IS column', '40'],
    ['IS severe', '45'],
    ['IS footing, very severe', '50'],
    ['IS extreme', '75'],
  ],
  imperial: [
    ['ACI inside slab', '3/4'],
    ['ACI beam, column, weather to #5', '1 1/2'],
    ['ACI weather', '2'],
    ['ACI against earth', '3'],
  ],
};
