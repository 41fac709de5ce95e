import type { UnitId } from '@/data/units';
import { toBase } from '@/functions/measure/convert';
import type { Material } from '@/types/material';
import type { MaterialKind, MaterialLine } from '@/types/takeoff';

/** Names that mention a material and are something else: a cement mixer, tile adhesive, binding wire. */
const OTHER_GOODS =
  /\b(adhesive|admixture|angle|ash|bending|binding|blasting|board|breaking|brush|cartage|channel|chair|cleaner|curing|cutting|delivery|demolition|door|dust|fib(er|re)|filling|fixing|freight|gate|glue|grill|grout|hire|labou?r|laying|lime|(un)?loading|mesh|mixer|mortar|nail|oil|paper|pipe|placing|plaster|plate|pouring|primer|pump|pumping|purlin|putty|railing|remover|roller|scrap|screed|sealer|sheet|spacer|stainless|structural|test|testing|thinner|transport|tube|waterproofing|window|wire|cover(ing)? block|flat bar|roof(ing)? tile|steel (beam|column|joist|section)|(white|masonry) cement|sand ?bag)s?\b/;

/** In order: a cement block is a block, and cement paint is paint. */
const MADE_GOODS: [MaterialKind, RegExp][] = [
  ['paint', /\b(paint|emulsion|enamel|distemper)s?\b/],
  ['tile', /\btiles?\b/],
  ['masonry', /\b(brick|block|cmu)s?\b/],
  ['formwork', /\b(form ?work|shuttering|centering)\b/],
  ['readyMix', /\b(ready[ -]?mix(ed)?|rmc)\b/],
  ['premix', /\b(pre-?mix(ed)?|concrete mix|bagged concrete)\b/],
  ['steel', /\b(steel|rebars?|reinforcement|reinforcing|tmt|hysd|bars?)\b/],
];

const RAW_GOODS: [MaterialKind, RegExp][] = [
  ['cement', /\b(cement|opc|ppc|portland)/],
  ['sand', /\b(m?sand|fine aggregates?)\b/],
  ['gravel', /\b(gravel|crushed (stone|rock)|stone chips|shingle|(^|^(?!.*fine).*\b)aggregates?)\b/],
];

function kindsNamed(name: string): MaterialKind[] {
  const made = MADE_GOODS.find(([, words]) => words.test(name))?.[0];
  // Bagged and trucked concrete go by each other's names. Their units tell them apart.
  if (made) return made === 'premix' ? [made, 'readyMix'] : [made];
  const raw = RAW_GOODS.filter(([, words]) => words.test(name)).map(([kind]) => kind);
  if (raw.length > 0) return raw.length === 1 ? raw : ['other'];
  return /\bconcrete\b/.test(name) ? ['readyMix', 'premix'] : [];
}

/** The bar sizes in a name, as spans: "#5", "16mm", "T12", "8-12 mm". */
function barSizesNamed(name: string): { us: boolean; least: number; most: number }[] {
  const spans = (pattern: RegExp, us: boolean): ReturnType<typeof barSizesNamed> =>
    [...name.matchAll(pattern)].map(([, least, most = least]) => ({ us, least: Number(least), most: Number(most) }));
  const us = spans(/(?:#|\bno\.?) ?(\d+)(?: ?(?:-|–|to) ?#(\d+))?/g, true);
  if (us.length > 0) return us;
  return [
    ...spans(/(\d+(?:\.\d+)?)(?:(?: ?mm)? ?(?:-|–|to) ?(\d+))? ?(?:mm|dia|ø)/g, false),
    ...spans(/(?:\b[tyhrn]|[øφ⌀] ?)(\d\d?)\b/g, false),
    ...[...name.matchAll(/([1-7])\/([248])/g)].map(([, top, bottom]) => {
      const eighths = (8 * Number(top)) / Number(bottom);
      return { us: true, least: eighths, most: eighths };
    }),
  ];
}

const GRADE = /\b(?:[mcn][ -]?\d\d?(?:\.\d)?|\d[, ]?\d{3}[ -]?psi|\d\d ?mpa)\b/;
const MASONRY_UNIT = /brick|block/;

const SIDES = /(\d+(?:\.\d+)?) ?(?:mm|cm|in|ft|["'])? ?[x×*] ?(\d+(?:\.\d+)?)/;
const sidesIn = (text: string): number[] | undefined =>
  SIDES.exec(text)
    ?.slice(1)
    .map(Number)
    .sort((a, b) => a - b);

/** A tile's key holds its sides in millimetres. A name seldom gives its unit, and 2 × 2 ft is sold as 600 × 600. */
function tileFit({ key }: MaterialLine, name: string): ReturnType<typeof specFit> {
  const [wanted, named] = [key, name].map(sidesIn);
  if (!wanted || !named) return 'unstated';
  const fitsIn = (unit: UnitId): boolean =>
    named.every((side, at) => Math.abs((1000 * toBase(side, unit)) / wanted[at] - 1) < 0.02);
  return (['mm', 'cm', 'm', 'in', 'ft'] as const).some(fitsIn) ? 'same' : 'other';
}

/** Whether a material's name states the line's own bar size, grade, masonry unit or tile size, another, or none. */
export function specFit(line: MaterialLine, material: Material): 'same' | 'other' | 'unstated' {
  const name = material.name.toLowerCase();
  if (line.kind === 'steel') {
    const [size] = barSizesNamed(line.size?.toLowerCase() ?? '');
    const named = barSizesNamed(name);
    if (named.length === 0) return 'unstated';
    const covers = named.some(({ us, least, most }) => us === size?.us && least <= size.least && size.least <= most);
    return covers ? 'same' : 'other';
  }
  if (line.kind === 'tile') return tileFit(line, name);
  if (line.kind !== 'readyMix' && line.kind !== 'masonry') return 'unstated';
  const pattern = line.kind === 'masonry' ? MASONRY_UNIT : GRADE;
  const [wanted, named] = [line.description.toLowerCase(), name].map((text) =>
    pattern.exec(text)?.[0].replace(/[ ,-]/g, ''),
  );
  if (!wanted || !named) return 'unstated';
  return wanted === named ? 'same' : 'other';
}

const kindsByMaterial = new WeakMap<Material, MaterialKind[]>();

function kindsOf(material: Material): MaterialKind[] {
  const name = material.name.toLowerCase();
  if (OTHER_GOODS.test(name)) return [];
  const named = kindsNamed(name);
  if (material.category === 'finish') return named.filter((kind) => kind === 'paint' || kind === 'tile');
  if (named.length > 0) return named;
  // A brand, or a name in another language: the category decides, where something else bears it out.
  if (material.category === 'cement' && /bag|sack/i.test(material.unit)) return ['cement'];
  return material.category === 'steel' && barSizesNamed(name).length > 0 ? ['steel'] : [];
}

/** Whether a material is the kind of thing that the line asks for, going by its name and then its category. */
export function isOfKind(material: Material, kind: MaterialKind): boolean {
  if (!kindsByMaterial.has(material)) kindsByMaterial.set(material, kindsOf(material));
  return kind !== 'other' && kindsByMaterial.get(material)!.includes(kind);
}
