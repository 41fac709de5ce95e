import { barTitle, bendingNotes, legList, radiusText, sizedSketch } from '@/calculators/schedule/describe';
import { printedBars, type PrintedBar, type SteelPrint } from '@/calculators/schedule/print';
import { showLength, showWeight } from '@/calculators/schedule/show';
import { counted } from '@/functions/measure/format';
import { drawingSvg } from './drawing';
import { markup, type Html } from './html';
import { clipText, paragraph, stacked, textWidth, type Box, type TypeName } from './page/text';
import { scheduleHeading } from './schedule';
import type { Report } from './types';

const GAP = 16;

function paintTag({ bar, member }: PrintedBar, { rules, heading }: SteelPrint, width: number, height: number): Html {
  const { basis, grade, texts } = rules;
  const joined = (parts: (string | undefined)[]): string => parts.filter(Boolean).join(' · ');
  const line = (text: string, type: TypeName, room = width): Box => paragraph(clipText(text, type, room), type, room);
  const pair = (left: string, right: string, type: TypeName): Box => {
    const sides = [line(left, type, width - GAP - textWidth(right, type)), line(right, type)];
    return {
      html: markup`<div class="split" style="justify-content:space-between">${stacked(sides).html}</div>`,
      height: sides[1].height,
    };
  };
  const legs = legList(bar.spec, basis);
  const above = stacked([
    pair(bar.mark, `${counted(bar.count, 'bar', basis.decimalMark)}, ${bar.size.id}`, 'figure'),
    pair(member, `Cut ${showLength(bar.cutLength, basis)}`, 'section'),
  ]);
  const below = stacked([
    paragraph(
      joined([barTitle(bar.spec), ...legs, ...bendingNotes(bar, basis), radiusText(bar, basis), bar.piece]),
      'small',
      width,
    ),
    line(
      joined([showWeight(bar.kg, basis), grade, heading.project, texts.reference || heading.title, bar.note]),
      'small',
    ),
  ]);
  const room = { width, height: Math.max(24, height - above.height - below.height), fontSize: 12, weight: 0.8 };
  return markup`${above.html}${drawingSvg(sizedSketch(bar.spec, basis), room)}${below.html}`;
}

/** A tag for each bundle, ten to a sheet. */
export const bundleTagsReport = (print: SteelPrint): Report => ({
  ...scheduleHeading(print, 'Bundle tags'),
  bare: true,
  blocks: [
    {
      kind: 'tags',
      across: 2,
      down: 5,
      tags: printedBars(print).map((printed) => ({
        paint: (width, height) => paintTag(printed, print, width, height),
      })),
    },
  ],
});
