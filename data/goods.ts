import type { GoodsKind, Material } from '@/types/material';
import type { UnitSystem } from '@/types/measure';
import type { MeasureKey } from '@/types/takeoff';

type SoldIn = Record<UnitSystem, readonly string[]>;

const soldIn = (metric: string, imperial: string): SoldIn => ({
  metric: metric.split(', '),
  imperial: imperial.split(', '),
});

const BAGS = soldIn('bag, kg, tonne', 'bag, lb, short ton');
const BULK = soldIn('m³, tonne, ft³, brass, kg', 'yd³, short ton, ft³, lb');
const VOLUME = soldIn('m³, ft³, yd³', 'yd³, ft³, m³');
const AREA = soldIn('m², ft²', 'ft², yd², m²');
const PIECES = soldIn('nos, 100 nos, 1000 nos', 'each, 100 nos, 1000 nos');
const ANY = soldIn(
  'bag, m³, kg, tonne, nos, m², m, L, ft³, brass, ft², day, lump sum',
  'bag, yd³, lb, short ton, each, ft², ft, US gal, ft³, yd², hour, day, lump sum',
);

interface GoodsFacts {
  label: string;
  category: Material['category'];
  units: SoldIn;
}

export const GOODS: Record<GoodsKind, GoodsFacts> = {
  cement: { label: 'Cement', category: 'cement', units: BAGS },
  sand: { label: 'Sand', category: 'aggregate', units: BULK },
  gravel: { label: 'Gravel', category: 'aggregate', units: BULK },
  readyMix: { label: 'Ready-mix', category: 'cement', units: soldIn('m³, yd³', 'yd³, m³') },
  premix: { label: 'Premix concrete', category: 'cement', units: BAGS },
  steel: { label: 'Rebar', category: 'steel', units: soldIn('kg, tonne, quintal, bar, m', 'lb, short ton, bar, ft') },
  bindingWire: { label: 'Binding wire', category: 'steel', units: soldIn('kg, lb', 'lb, kg') },
  mesh: { label: 'Mesh', category: 'steel', units: soldIn('sheet, m², ft²', 'sheet, ft², m²') },
  formwork: { label: 'Formwork', category: 'other', units: AREA },
  membrane: { label: 'Membrane', category: 'other', units: soldIn('m², ft², roll', 'ft², yd², roll') },
  fill: { label: 'Fill', category: 'aggregate', units: BULK },
  base: { label: 'Gravel base', category: 'aggregate', units: BULK },
  brick: { label: 'Bricks', category: 'masonry', units: PIECES },
  block: { label: 'Blocks', category: 'masonry', units: PIECES },
  tile: { label: 'Tiles', category: 'finish', units: soldIn('nos, m², ft²', 'each, ft², m²') },
  paint: { label: 'Paint', category: 'finish', units: soldIn('L, US gal', 'US gal, L') },
  work: { label: 'Work that follows a quantity', category: 'other', units: ANY },
  other: { label: 'Another result', category: 'other', units: ANY },
};

/** The quantities of a calculation that a line can follow. `unit` is the one that they are kept in. */
export const MEASURES: Record<MeasureKey, { label: string; unit: string; units: SoldIn }> = {
  concreteM3: { label: 'Concrete volume', unit: 'm³', units: VOLUME },
  steelKg: { label: 'Steel weight', unit: 'kg', units: soldIn('tonne, kg, quintal', 'short ton, lb') },
  formworkM2: { label: 'Formwork area', unit: 'm²', units: AREA },
  areaM2: { label: 'Area', unit: 'm²', units: AREA },
};

/** Loose fill in kg/m³. No calculator knows it, so it is offered wherever fill is priced by weight. */
export const USUAL_FILL_DENSITY = 1600;
