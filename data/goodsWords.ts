import type { GoodsKind } from '@/types/material';
import type { Dimension } from '@/types/measure';

/** All that the name of some goods may hold, apart from a size. */
export interface GoodsWords {
  kind: GoodsKind;
  /** The name must have one of these. */
  noun: RegExp;
  /** Words that leave them the same goods. */
  words: RegExp;
  grade?: RegExp;
  /** What a pack of them is measured in, and the words that may stand beside its size. */
  pack?: { holds: Dimension; words: RegExp };
}

const anyOf = (...patterns: string[]): RegExp => new RegExp(`\\b(?:${patterns.join('|')})(?![a-z0-9])`, 'gi');

const BAGGED = { holds: 'mass', words: anyOf('bags?|sacks?|packs?|of|per') } as const;
const ROLLED = { holds: 'area', words: anyOf('rolls?|sheets?|of|per') } as const;

const CONCRETE_GRADE =
  /\b(?:c ?\d\d?\/\d\d|[mcn][ -]?\d\d?(?:\.5)?|\d\d?[, ]?\d00[ -]?psi|\d\d?(?:\.\d)? ?(?:ksi|mpa)|[2-8],?[05]00)\b/i;

export const GOODS_WORDS: readonly GoodsWords[] = [
  {
    kind: 'cement',
    noun: anyOf('cement|(?:opc|ppc|psc)(?:[345]3)?'),
    words: anyOf(
      'ordinary|portland|pozzolana|slag|gr[ae]y|general purpose|gp|bags?|bagged|sacks?|bulk|of|per',
      'grade|[345]3|[345]2[.,]5 ?[nr]?|(?:type|cem) (?:i/ii|il|i{1,3}|[12])',
      'ultratech|acc|ambuja|dalmia|ramco|shree|lafarge|holcim|cemex|dangote|quikrete|sakrete',
    ),
    pack: BAGGED,
  },
  {
    kind: 'sand',
    noun: anyOf('(?:m[ .-]{0,2})?sand|fine aggregates?'),
    words: anyOf(
      'river|pit|natural|manufactured|crushed|washed|coarse|sharp|concrete|concreting|building|bulk|zone[ -](?:i{1,3}|[123])',
    ),
    pack: BAGGED,
  },
  {
    kind: 'gravel',
    noun: anyOf('gravel|aggregates?|crushed (?:stone|rock)|stone chips|shingle|blue metal'),
    words:
      /\b(?:coarse|crushed|washed|graded|stone|granite|pea|bulk|nominal|single|size|(?:10|12|12\.5|14|16|19|20|25|40) ?mm)\b|\b(?:3\/[48]|1\/2) ?(?:"|in(?:ch)?\b)?|#[56]7\b/gi,
    pack: BAGGED,
  },
  {
    kind: 'readyMix',
    noun: anyOf('ready[ -]?mix(?:ed)?|rmc|concrete'),
    words: anyOf('mix|grade|delivered'),
    grade: CONCRETE_GRADE,
  },
  {
    kind: 'premix',
    noun: anyOf('pre-?mix(?:ed)?|concrete|quikrete|sakrete'),
    words: anyOf('mix|dry|bags?|bagged'),
    grade: CONCRETE_GRADE,
    pack: BAGGED,
  },
  {
    kind: 'steel',
    noun: anyOf('re-?bars?|steel|reinforcement|reinforcing|tmt|hysd|bars?'),
    words: anyOf('rods?|deformed|ribbed|tor|high[ -](?:yield|tensile)|astm|a615|all sizes|tata|tiscon|jsw|sail'),
    grade: /\b(?:(?:fe[ -]?)?(?:415|500|550|600) ?(?:s?d)?|b500[abc]?|gr(?:ade|\.)? ?(?:40|60|75|80|100))\b(?! ?mm)/i,
    pack: { holds: 'length', words: anyOf('long|lengths?|sticks?') },
  },
  {
    kind: 'bindingWire',
    noun: anyOf('(?:binding|tie|tying) wire'),
    words: anyOf('rebar|steel|gi|ms|black|annealed|galvani[sz]ed|\\d\\d ?(?:gauge|ga|swg)'),
    pack: { holds: 'mass', words: anyOf('rolls?|coils?|bundles?|of|per') },
  },
  {
    kind: 'mesh',
    noun: anyOf('(?:re)?mesh|ww[mfr]|welded wire (?:fabric|reinforcement)'),
    words: anyOf('welded|wire|steel|reinforcing|reinforcement|concrete|slab|sheets?'),
    grade: /\b(?:[abcd] ?\d{2,3}|sl ?\d{2,3})\b/i,
    pack: ROLLED,
  },
  {
    kind: 'formwork',
    noun: anyOf('form ?work|shuttering|cente?ring'),
    words: anyOf('and|concrete|timber|steel'),
  },
  {
    kind: 'membrane',
    noun: anyOf('membrane|dpm|vapou?r (?:barrier|retarder)'),
    words: anyOf('damp[ -]?proof|poly(?:thene|ethylene)?|(?:under[ -]?)?slab'),
    grade: /\b\d+[ -]?(?:mil|gauge|microns?)\b/i,
    pack: ROLLED,
  },
  {
    kind: 'fill',
    noun: anyOf('(?:back)?fill|m[ou]{1,2}rr?[ua]m'),
    words: anyOf('material|granular|select|imported|clean|dirt|earth|soil'),
  },
  {
    kind: 'base',
    noun: anyOf('(?:gravel|road|stone|aggregate) base|base (?:gravel|rock|course)|sub-?base|hardcore|crusher run'),
    words: anyOf('material|granular|crushed|compactable|type 1'),
    pack: BAGGED,
  },
  {
    kind: 'brick',
    noun: anyOf('bricks?'),
    words: anyOf('red|clay|burnt|common|fly[ -]?ash|cement|concrete|modular|standard|(?:first|second|1st|2nd) class'),
  },
  {
    kind: 'block',
    noun: anyOf('blocks?|cmu'),
    words: anyOf('concrete|cement|cinder|hollow|solid|dense|standard|masonry'),
  },
  {
    kind: 'tile',
    noun: anyOf('tiles?'),
    words: anyOf('floor(?:ing)?|ceramic|porcelain|vitrified|glazed|polished|matte?'),
  },
  {
    kind: 'paint',
    noun: anyOf('paints?|emulsion|distemper'),
    words: anyOf('wall|interior|exterior|acrylic|latex|plastic|cement|masonry|white|matte?|satin|silk|eggshell'),
    pack: { holds: 'volume', words: anyOf('tins?|cans?|buckets?|pails?|drums?|of|per') },
  },
];
