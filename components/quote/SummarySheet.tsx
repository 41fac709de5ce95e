import { useState, type ReactElement } from 'react';
import { Donut } from '@/components/common/Donut';
import { Notice } from '@/components/common/Notice';
import { Segments } from '@/components/common/Segments';
import { Sheet } from '@/components/common/Sheet';
import { series } from '@/constants/theme';
import { isUnpriced } from '@/functions/billing/items';
import { formatMoney, sumOf } from '@/functions/billing/money';
import { counted, formatNumber } from '@/functions/measure/format';
import { glanceOf } from '@/functions/quote/glance';
import { costByMaterial, costBySection, foldShares } from '@/functions/quote/shares';
import { useBasis } from '@/hooks/useBasis';
import { quantityFigures } from './glanceFigures';
import { Margin } from './Margin';
import type { BillSheetProps } from './types';

/** Where a project's cost goes. */
export function SummarySheet({ project, calculations, onClose }: BillSheetProps): ReactElement {
  const basis = useBasis();
  const mark = basis.decimalMark;
  const sectioned = Boolean(project.sections?.length);
  const [by, setBy] = useState(sectioned ? 'section' : 'material');
  const shares = by === 'section' ? costBySection(project, calculations) : costByMaterial(project);
  const cost = sumOf(shares.map((share) => share.cost));
  const slices = foldShares(shares, series.length).map((share) => ({
    label: share.name,
    text: formatMoney(share.cost, project.currency, mark),
    note: `${formatNumber((100 * Number(share.cost)) / Number(cost), mark, 1)}%`,
    value: Number(share.cost),
  }));
  const quantities = quantityFigures(glanceOf(project, calculations), basis);
  const unpriced = project.items.filter(isUnpriced).length;
  const ways = [
    { value: 'section', label: sectioned ? 'By section' : 'By calculation' },
    { value: 'material', label: 'By material' },
  ];
  return (
    <Sheet
      title="Cost summary"
      subtitle={quantities.map(({ label, text }) => `${label} ${text}`).join(' · ')}
      onClose={onClose}
    >
      {project.markupPct || project.discountPct ? <Margin project={project} /> : null}
      {slices.length === 0 ? (
        <Notice tone="info" text="Price the BOQ’s lines to see where the cost goes." />
      ) : (
        <>
          <Segments label="Cost" options={ways} value={by} onChange={setBy} />
          <Donut total={{ label: 'Cost', text: formatMoney(cost, project.currency, mark) }} slices={slices} />
          {unpriced > 0 && (
            <Notice tone="warning" text={`The cost leaves out ${counted(unpriced, 'unpriced line', mark)}.`} />
          )}
        </>
      )}
    </Sheet>
  );
}
