// The steel at a slab's edges: dowels, and the bars in a thickened edge.
import { shortText } from '@/calculators/fields/labels';
import { checkFit } from '@/calculators/steel/fit';
import { countOf, thickest, WAYS } from '@/functions/members/bars';
import { cornerBars, countAlongEdges, edgeBars, slabDowels } from '@/functions/members/edges';
import { closedLink } from '@/functions/members/links';
import type { Panel, Way } from '@/functions/members/types';
import { fitInRow } from '@/functions/rebar/spacing';
import { ok, type Result } from '@/types/result';
import { checkRoom, countedOf, countingText, lapText, layerOf, spacedOf, spacingOf, worded } from './drawn';
import { oneOf, usualLength } from './fields';
import { WAY_NAMES } from './mats';
import { setField } from './setField';
import type { Drawn, Extra, FormContext, WordedBars } from './types';

const EDGES: Record<string, { label: string; ways: Way[] }> = {
  length: { label: 'One length', ways: [0] },
  width: { label: 'One width', ways: [1] },
  lengths: { label: 'Both lengths', ways: [0, 0] },
  widths: { label: 'Both widths', ways: [1, 1] },
  all: { label: 'All four edges', ways: [0, 0, 1, 1] },
};

const EDGE_LABELS = Object.fromEntries(Object.entries(EDGES).map(([key, { label }]) => [key, label]));

export const dowelSet = (context: FormContext): Extra => ({
  name: 'dowels',
  fields: [
    setField(context, 'dowels', 'Dowels', 'layer'),
    usualLength('dowelLength', 'Dowel length', '600', '24'),
    oneOf('dowelEdges', 'Dowels along', EDGE_LABELS),
  ],
});

export function dowelBars(drawn: Drawn, panel: Panel): WordedBars[] {
  const { values, texts, basis } = drawn;
  const layer = layerOf(drawn, 'dowels');
  if (!layer) return [];
  const { label, ways } = EDGES[texts.dowelEdges];
  return worded(slabDowels(panel, layer, ways, values.dowelLength), {
    set: 'dowels',
    role: 'Dowels',
    spacing: spacingOf(layer),
    detail: label.toLowerCase(),
    rule: `Dowel: ${shortText(values.dowelLength, basis)}, as typed.${countingText(layer, 'along each edge inside its covers')}`,
  });
}

export const thickEdgeExtras = (context: FormContext): Extra[] => [
  { name: 'corner bars', fields: [setField(context, 'edgeCorners', 'Bars in each corner', 'count')] },
  { name: 'edge links', fields: [setField(context, 'edgeLinks', 'Edge links', 'spacing')] },
];

/** A thickened edge is cast against the ground, so the edge cover holds at its sides and its bottom. */
export function thickEdgeBars(drawn: Drawn, panel: Panel): Result<WordedBars[]> {
  const { sizes, values, lap, basis } = drawn;
  const [groups, links] = [countedOf(drawn, 'edgeBars'), spacedOf(drawn, 'edgeLinks')];
  const row = {
    width: sizes.edgeWidth,
    cover: panel.edge,
    link: thickest(links),
    diameter: thickest(...groups),
    count: countOf(groups),
  };
  const steel = row.diameter + 2 * row.link;
  const field = groups.length ? 'edgeBars' : 'edgeLinks';
  const cramped =
    steel &&
    (checkRoom(drawn, 'bottom width', sizes.edgeWidth, 2 * panel.edge + steel, field) ??
      checkRoom(drawn, 'depth', sizes.edgeDepth, panel.edge + values.cover + steel, field));
  if (cramped) return cramped;
  const fit = row.count > 1 ? checkFit(fitInRow(row), 'edgeBars', basis) : undefined;
  if (fit && !fit.ok) return fit;

  const rule = 'Edge bar: from cover to cover, in both edges that run this way.';
  const bars = [
    ...WAYS.flatMap((way) =>
      worded(edgeBars(panel, way, groups, sizes.edgeWidth), { set: 'edgeBars', role: `Edge, ${WAY_NAMES[way]}`, rule }),
    ),
    ...countedOf(drawn, 'edgeCorners').flatMap(({ size, count }) =>
      worded(cornerBars('0', size, 4 * count, lap), {
        set: 'edgeCorners',
        role: 'Corner bars',
        rule: `Corner bar: ${lapText(drawn)} each way, in each of the four corners.`,
      }),
    ),
  ];
  if (!links) return ok(bars);
  const { size, spacing } = links;
  const shape = closedLink(sizes.edgeWidth - 2 * panel.edge, sizes.edgeDepth - panel.edge - values.cover, 135);
  const each = countAlongEdges(panel, links, EDGES.all.ways, sizes.edgeWidth);
  const linkRule =
    'Edge link: the edge’s bottom width and depth less their covers. Counted along each edge between the corners.';
  return ok([
    ...bars,
    ...worded({ place: '0', size, each, shape }, { set: 'edgeLinks', role: 'Edge links', spacing, rule: linkRule }),
  ]);
}
