import type { ReactElement } from 'react';
import { figureText } from '@/calculators/figures';
import type { Figure, Outcome } from '@/calculators/types';
import { Card } from '@/components/common/Card';
import { Donut } from '@/components/common/Donut';
import { Notice } from '@/components/common/Notice';
import { StatList } from '@/components/common/StatStrip';
import type { Total } from '@/components/common/TotalBanner';

export const statOf = (figure: Figure): Total => ({ label: figure.label, text: figureText(figure), note: figure.note });

/** All of an outcome but its headline, which is pinned. */
export function Results({ headline, figures = [], slices, doubt, warning, notices }: Partial<Outcome>): ReactElement {
  return (
    <>
      {doubt && <Notice tone="warning" text={doubt.text} />}
      {warning ? <Notice tone="warning" text={warning} /> : null}
      {notices?.map((notice) => (
        <Notice key={notice.text} {...notice} />
      ))}
      {figures.length > 0 && (
        <Card title="Results">
          <StatList stats={figures.map(statOf)} />
        </Card>
      )}
      {headline && slices && (
        <Card title="Breakdown">
          <Donut total={statOf(headline)} slices={slices.map((slice) => ({ ...statOf(slice), value: slice.value }))} />
        </Card>
      )}
    </>
  );
}
