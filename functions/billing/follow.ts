// How a bill follows its calculations. Nothing here reads a clock or draws an id, so a preview is the write itself.
import { MEASURES } from '@/data/goods';
import { roundTo } from '@/functions/measure/rounding';
import { leaveSection } from '@/functions/quote/sections';
import type { Library } from '@/types/material';
import type { BoqItem, Project } from '@/types/project';
import type { MaterialLine, MeasureKey, Measures } from '@/types/takeoff';
import { isLineOf, withItems } from './boq';
import { goodsOf, priceOf, withoutPrice, withPrice, type ItemFigures } from './items';
import { matchLines } from './match';
import { QUANTITY_DECIMALS } from './pricing';
import { atProjectRate, rateKeys, withLibraryRate, withRates } from './rates';

/** What a bill needs of a calculation. */
export interface Billable {
  id: string;
  lines: readonly MaterialLine[];
  measures?: Measures;
}

/** One of a calculation's measures as the source of a line. One that it no longer has is 0. */
export function measureLine(measure: MeasureKey, measures: Measures = {}): MaterialLine {
  const { label, unit } = MEASURES[measure];
  return { key: measure, kind: 'other', description: label, quantity: measures[measure] ?? 0, unit };
}

export const isBilled = (project: Project, calculationId: string): boolean =>
  project.billed?.[calculationId] !== undefined;

function newItem(project: Project, calculationId: string, source: MaterialLine): BoqItem {
  let id = `${calculationId}-${source.key.replace(/[^a-z\d]/gi, (sign) => `_${sign.charCodeAt(0)}_`)}`;
  while (project.items.some((item) => item.id === id)) id += '-';
  const { description, quantity, unit } = source;
  return { id, projectId: project.id, calculationId, source, description, quantity, unit, rate: 0, sortOrder: -1 };
}

/** The item on a new source, at its own price or its calculator's. Any other is left for the project's rates. */
function onSource(before: BoqItem, source: MaterialLine): BoqItem {
  const item = { ...before, source };
  const unit = before.unit === before.source?.unit ? source.unit : before.unit;
  // An own price was given for the goods as they were, and gives way to a rate that is changed in the calculator.
  if (before.ownPrice && source.rate === before.source?.rate && rateKeys(item)[0] === rateKeys(before)[0]) {
    const price = priceOf(before);
    const kept = price ? withPrice(item, price) : withoutPrice(item, unit);
    if (kept) return kept;
  }
  const shared = { ...item, ownPrice: undefined };
  const given = source.rate !== undefined && withPrice(shared, { rate: source.rate, unit: source.unit });
  return given || withoutPrice(shared, unit);
}

/**
 * Brings a calculation's lines, and those tied to it, up to date. Lines are updated in place, those that it no longer
 * yields go, and new ones follow the last of its own. Goods that the project has no rate for take the Library's.
 */
export function followCalculation(project: Project, calculation: Billable, library: Library): Project {
  const { id, lines, measures } = calculation;
  if (!isBilled(project, id) && !project.items.some((item) => item.calculationId === id)) return project;
  const { sources, added, deleted } = matchLines(project, id, lines);
  const held = project.rates ?? {};
  let rates = held;
  const follow = (before: BoqItem, source: MaterialLine): BoqItem => {
    const item = onSource(before, source);
    if (item.ownPrice) return item;
    rates = withLibraryRate(rates, item, library.materials, project.currency);
    return atProjectRate(item, rates) ?? item;
  };

  const items: BoqItem[] = [];
  let end: number | undefined;
  for (const item of project.items) {
    if (isLineOf(item, id)) {
      const line = sources.get(item);
      if (line) items.push(follow(item, line));
      end = items.length;
    } else {
      items.push(item.calculationId === id && item.measure ? follow(item, measureLine(item.measure, measures)) : item);
    }
  }
  items.splice(end ?? items.length, 0, ...added.map((line) => follow(newItem(project, id, line), line)));
  const billed = isBilled(project, id) && { billed: { ...project.billed, [id]: { deleted } } };
  const followed = withItems({ ...project, ...billed }, items);
  return rates === held ? followed : withRates(followed, rates);
}

/** Add to BOQ: all of the calculation's lines enter the bill, deleted ones too, and follow it from now on. */
export const billCalculation = (project: Project, calculation: Billable, library: Library): Project =>
  followCalculation(
    { ...project, billed: { ...project.billed, [calculation.id]: { deleted: [] } } },
    calculation,
    library,
  );

/** The line with its quantity as it stands, following nothing. */
export function untieLine<Item extends ItemFigures>(item: Item): Item {
  const typed = { quantity: item.quantity, unit: item.unit, pack: item.price?.pack };
  const links = { calculationId: undefined, source: undefined, measure: undefined, ownDescription: undefined };
  return { ...item, ...links, typed, goods: goodsOf(item) };
}

/** For a calculation that is deleted. Its lines stay, as if they had been typed, and still share their goods' rates. */
export function dropCalculation(project: Project, calculationId: string): Project {
  const left = leaveSection(project, calculationId);
  const { [calculationId]: _own, ...billed } = left.billed ?? {};
  const items = left.items.map((item) => (item.calculationId === calculationId ? untieLine(item) : item));
  return { ...left, billed, items };
}

/** A weight of steel is billed to the whole kilogram or pound, or to a tenth under ten. */
const billedQuantity = ({ kind, quantity }: MaterialLine): number =>
  roundTo(quantity, kind === 'steel' || kind === 'bindingWire' ? Number(quantity < 10) : QUANTITY_DECIMALS);

const isSameNeed = (a: MaterialLine, b: MaterialLine): boolean =>
  a.unit === b.unit &&
  billedQuantity(a) === billedQuantity(b) &&
  (['rate', 'kgEach', 'metresEach'] as const).every((fact) => roundTo(a[fact] ?? -1, 6) === roundTo(b[fact] ?? -1, 6));

/** The bill's lines that no longer say what their calculation does. */
function staleItems(project: Project, { id, lines, measures }: Billable): BoqItem[] {
  return project.items.filter(({ calculationId, source, measure }) => {
    if (calculationId !== id || !source) return false;
    const now = measure ? measureLine(measure, measures) : lines.find(({ key }) => key === source.key);
    return !now || !isSameNeed(source, now);
  });
}

export const isOutOfDate = (project: Project, calculation: Billable): boolean =>
  matchLines(project, calculation.id, calculation.lines).added.length > 0 ||
  staleItems(project, calculation).length > 0;

/** The ids of all the lines that no longer say what their calculations do. */
export const staleIds = (project: Project, calculations: readonly Billable[]): Set<string> =>
  new Set(calculations.flatMap((calculation) => staleItems(project, calculation).map(({ id }) => id)));

export const followAll = (project: Project, calculations: readonly Billable[], library: Library): Project =>
  calculations.reduce((followed, calculation) => followCalculation(followed, calculation, library), project);
