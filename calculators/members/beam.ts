import { shortText } from '@/calculators/fields/labels';
import { checkFit } from '@/calculators/steel/fit';
import { countOf, lengthOf, thickest } from '@/functions/members/bars';
import * as rules from '@/functions/members/beam';
import { closedLink, innerLinkWidth } from '@/functions/members/links';
import type { Ending, Ends, Spaced } from '@/functions/members/types';
import { fitInRow, minimumGap } from '@/functions/rebar/spacing';
import { fail, ok, type Failure } from '@/types/result';
import { drawBeam } from './drawBeam';
import { checkRoom, countedOf, ENDS_TEXT, shareText, spacedOf, worded } from './drawn';
import { cover, ENDS, oneOf, share, usualLength, when } from './fields';
import { beamOf, cageOf } from './frames';
import { checkEndZones, END_ZONES, endZoneOf, endZoneText, linkHookOf, linkHooks } from './links';
import { setField } from './setField';
import type { BarsForm, Detailing, Drawn, FormContext, WordedBars } from './types';

function form(context: FormContext): BarsForm {
  const { typed } = context;
  const set = setField.bind(null, context);
  return {
    main: [
      set('bottom', 'Bottom', 'counts', ['3-16', '3-#5']),
      set('top', 'Top', 'counts', ['2-12', '2-#4']),
      set('stirrups', 'Stirrups', 'spacing', ['8@150', '#3@8"']),
      cover(context, '25', '1 1/2'),
    ],
    extras: [
      {
        name: 'extra bars',
        fields: [set('extraBottom', 'Extra bottom', 'counts'), set('extraTop', 'Extra top', 'counts')],
      },
      { name: 'side bars', fields: [{ ...set('side', 'Side bars', 'counts'), help: 'Both faces together.' }] },
      { name: 'a second layer', fields: [set('second', 'Second bottom layer', 'counts')] },
      END_ZONES,
      {
        name: 'inner stirrups',
        fields: [oneOf('stirrupLegs', 'Stirrup legs', { two: 'Two', four: 'Four' })],
        start: { stirrupLegs: { text: 'four' } },
      },
    ],
    rules: [
      oneOf('beamEnds', 'Bar ends', { ...ENDS, bent: 'Bent legs' }, 'hook90'),
      ...when(typed('beamEnds') === 'bent', usualLength('leg', 'Leg length', '300', '12')),
      ...when(
        typed('extraTop'),
        share('innerReach', 'Extra top, inner', '30', 50),
        share('endReach', 'Extra top, end', '25', 50),
      ),
      ...when(typed('extraBottom'), share('midShare', 'Extra bottom length', '70', 100, 1)),
      { ...usualLength('firstLink', 'First stirrup', '50', '2'), optional: true, likely: undefined },
      linkHooks('Stirrup hooks'),
    ],
  };
}

function checkSection(drawn: Drawn): Failure | undefined {
  const cage = cageOf(drawn);
  const stirrups = spacedOf(drawn, 'stirrups');
  for (const key of ['bottom', 'top', 'second', 'extraBottom', 'extraTop']) {
    const row = rules.rowOf(cage, countedOf(drawn, key));
    if (row.count === 1 && stirrups && (key === 'bottom' || key === 'top'))
      return fail('Enter at least 2 bars, one for each corner of the stirrups', key);
    const fit = row.count > 1 ? checkFit(fitInRow(row), key, drawn.basis) : undefined;
    if (fit && !fit.ok) return fit;
  }
  const needed = rules.leastSection(cage);
  const inner = drawn.texts.stirrupLegs === 'four' && stirrups;
  if (inner && Math.max(countOf(cage.bottom), countOf(cage.top)) < 4)
    return fail('An inner stirrup needs a row of at least 4 bars to hold', 'stirrupLegs');
  return (
    checkRoom(drawn, 'width', cage.width, needed.width, cage.side.length ? 'side' : 'bottom') ??
    checkRoom(drawn, 'depth', cage.depth, needed.depth, cage.side.length ? 'side' : 'bottom')
  );
}

function checkSpans(drawn: Drawn, stirrups?: Spaced): Failure | undefined {
  const beam = beamOf(drawn);
  const d = thickest(stirrups);
  const short = checkRoom(drawn, 'length', rules.beamLength(beam), 2 * (beam.cover + d) + minimumGap(d), 'cover');
  if (short || !stirrups) return short;
  const at = rules.stirrupRuns(beam, drawn.values.firstLink).findIndex((run) => lengthOf(run) < 0);
  return at < 0
    ? undefined
    : fail(`Span ${at + 1} is too short to hold a stirrup that far from each support`, 'firstLink');
}

function longBars(drawn: Drawn): WordedBars[] {
  const { values, texts, sizes } = drawn;
  const beam = beamOf(drawn);
  const ending: Ending = { ends: texts.beamEnds as Ends, leg: values.leg };
  const shared = { headroom: sizes.depth - 2 * values.cover, field: values.leg ? 'leg' : undefined };
  const rule = 'Through bar: the spans + the supports − 2 covers';
  const through = (set: string, role: string, ends: Ending): WordedBars[] =>
    worded(rules.throughBars(beam, countedOf(drawn, set), ends), {
      ...shared,
      set,
      role,
      rule: `${rule}${ENDS_TEXT[ends.ends]}.`,
    });

  const reach = { inner: values.innerReach / 100, end: values.endReach / 100 };
  const overSupports = beam.supports.flatMap((_, at) =>
    worded(rules.barsOverSupport(beam, at, countedOf(drawn, 'extraTop'), reach, ending), {
      ...shared,
      set: 'extraTop',
      role: `Extra top, support ${at + 1}`,
      rule:
        at > 0 && at < beam.spans.length
          ? `Inner support: its width + ${shareText(drawn, 'innerReach')} of each span beside it.`
          : `End support: its width − the cover + ${shareText(drawn, 'endReach')} of the span. Its outer end is as the through bars’.`,
    }),
  );
  const inSpans = beam.spans.flatMap((_, at) =>
    worded(rules.barsInMidspan(beam, at, countedOf(drawn, 'extraBottom'), values.midShare / 100), {
      set: 'extraBottom',
      role: beam.spans.length > 1 ? `Extra bottom, span ${at + 1}` : 'Extra bottom',
      rule: `Extra bottom bar: ${shareText(drawn, 'midShare')} of the span.`,
    }),
  );
  return [
    ...through('bottom', 'Bottom', ending),
    ...through('second', 'Second layer', ending),
    ...through('top', 'Top', ending),
    ...inSpans,
    ...overSupports,
    ...through('side', 'Side', { ends: 'straight' }),
  ];
}

function stirrupBars(drawn: Drawn, { size, spacing }: Spaced): WordedBars[] {
  const { values, sizes, supports, basis } = drawn;
  const [width, depth] = [sizes.width, sizes.depth].map((side) => side - 2 * values.cover);
  const each = rules.countLinks(rules.stirrupRuns(beamOf(drawn), values.firstLink), spacing, endZoneOf(drawn));
  const where = supports.some(Boolean)
    ? `in each clear span, from ${shortText(values.firstLink, basis)} off each face`
    : 'from cover to cover';
  const link = (place: string, role: string, wide: number, rule: string): WordedBars[] =>
    worded(
      { place, size, each, shape: closedLink(wide, depth, linkHookOf(drawn)) },
      { set: 'stirrups', role, spacing, detail: endZoneText(drawn), rule: `${rule} Counted ${where}.` },
    );
  const outer = link('0', 'Stirrups', width, 'Stirrup: the section − 2 covers each way.');
  if (drawn.texts.stirrupLegs !== 'four') return outer;
  const held = rules.fullerRow(cageOf(drawn));
  const inner = innerLinkWidth(width, size.diameter, thickest(...held), countOf(held));
  return [
    ...outer,
    ...link('inner', 'Inner stirrups', inner, 'Inner stirrup: round the bars nearest the third points.'),
  ];
}

export const BEAM: Detailing = {
  form,
  bars(drawn) {
    const stirrups = spacedOf(drawn, 'stirrups');
    const misfit = checkSection(drawn) ?? checkSpans(drawn, stirrups) ?? checkEndZones(drawn, stirrups);
    return misfit ?? ok([...longBars(drawn), ...(stirrups ? stirrupBars(drawn, stirrups) : [])]);
  },
  draw: drawBeam,
};
