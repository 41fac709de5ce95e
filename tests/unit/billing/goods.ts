import { FRESH_BASIS } from '@/calculators/basis';
import { readLine, type LineDraft } from '@/calculators/records/boqLine';
import { readMaterial } from '@/calculators/records/material';
import { priceLine, type PriceChoices } from '@/calculators/records/pricedLine';
import { billCalculation } from '@/functions/billing/follow';
import { putLine } from '@/functions/billing/reach';
import type { Material } from '@/types/material';
import type { UnitSystem } from '@/types/measure';
import type { Project } from '@/types/project';
import type { MaterialLine } from '@/types/takeoff';

export const entries = (texts: Record<string, string>) =>
  Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, { text }]));

/** As the editor makes it, with nothing else touched. */
export function material(
  name: string,
  unit: string,
  price: number | '',
  extras?: Partial<Material>,
  unitSystem: UnitSystem = 'metric',
): Material {
  const typed = entries({ name, unit, unitPrice: String(price) });
  return { ...readMaterial(`${name}/${unit}`, undefined, typed, { ...FRESH_BASIS, unitSystem }).material, ...extras };
}

export const EMPTY: Project = {
  id: 'p',
  name: 'Garage',
  createdAt: '',
  updatedAt: '',
  currency: '$',
  taxPct: 0,
  items: [],
};

export const add = (project: Project, lines: MaterialLine[], materials: Material[] = [], id = 'slab') =>
  billCalculation(project, { id, lines }, { materials, currency: '$' });

export const rows = ({ items }: Project) =>
  items.map((item) => [item.description, item.quantity, item.unit, item.rate]);

export const rates = ({ items }: Project) => items.map(({ rate }) => rate);

export const typeOver = (base: LineDraft['base'], texts: Record<string, string>, keepsFigures = false) =>
  readLine({ base, typed: entries(texts), keepsFigures }, FRESH_BASIS);

/** Saves a line as the editor and the price sheet do, and gives the project and the Library after it. */
export function save(project: Project, id: string, item, choices: PriceChoices = {}, materials: Material[] = []) {
  const line = priceLine(project, id, item, choices, materials, `new ${materials.length}`);
  const learnt = line.material && { ...line.material, ...(line.isPreferred && { preferredAt: '2027' }) };
  return {
    project: putLine(project, id, line.item, line.reach),
    materials: learnt ? [...materials.filter((other) => other.id !== learnt.id), learnt] : materials,
    line,
  };
}

export const edit = (project: Project, at: number, texts: Record<string, string>, choices?: PriceChoices) =>
  save(project, project.items[at].id, typeOver(project.items[at], texts).item, choices).project;

// A slab of 4 × 3 × 0.15 m at 1:2:4.
export const CEMENT: MaterialLine = {
  key: 'cement',
  kind: 'cement',
  description: 'Cement',
  quantity: 12,
  unit: 'bag',
  kgEach: 50,
  density: 1440,
};
export const SAND: MaterialLine = {
  key: 'sand',
  kind: 'sand',
  description: 'Sand',
  quantity: 0.792,
  unit: 'm³',
  density: 1600,
};
export const GRAVEL: MaterialLine = {
  key: 'gravel',
  kind: 'gravel',
  description: 'Gravel',
  quantity: 1.584,
  unit: 'm³',
  density: 1500,
};

export const STEEL: MaterialLine = {
  key: 'steel:16 mm',
  kind: 'steel',
  description: 'Reinforcement 16 mm',
  quantity: 180,
  unit: 'kg',
  size: '16 mm',
};
export const BARS: MaterialLine = { ...STEEL, quantity: 10, unit: 'bar', kgEach: 18.96, metresEach: 12 };
