import { useState, type ReactElement } from 'react';
import { loadsText } from '@/calculators/concrete/loads';
import { SectionChips } from '@/components/boq/SectionChips';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { ExportRows } from '@/components/export/ExportRows';
import { purchasesOf } from '@/functions/quote/purchases';
import { useBasis } from '@/hooks/useBasis';
import { useLetterhead } from '@/hooks/useLetterhead';
import { needText, orderLineText, orderText } from '@/reports/order';
import { purchasesReport } from '@/reports/purchases';
import { purchaseCautions } from './purchaseCautions';
import { SomeRows } from './SomeRows';
import type { BillSheetProps } from './types';

/** The materials of the project or of one section, to send to a supplier with no prices. */
export function PurchasesSheet({ project, calculations, onClose }: BillSheetProps): ReactElement {
  const { decimalMark: mark } = useBasis();
  const letterhead = useLetterhead();
  const [sectionId, setSectionId] = useState<string>();
  const section = project.sections?.find(({ id }) => id === sectionId);
  const lines = purchasesOf(project, calculations, sectionId);
  const order = {
    site: project.location || project.name,
    reference: section ? `${project.name}, ${section.name}` : project.name,
  };
  const cautions = purchaseCautions(project, calculations, sectionId, mark);
  return (
    <Sheet title="What to buy" subtitle="From every calculation and material line, with no prices" onClose={onClose}>
      <SectionChips sections={project.sections} value={sectionId} none="Whole project" onChange={setSectionId} />
      {cautions.map((text) => (
        <Notice key={text} tone="warning" text={text} />
      ))}
      {lines.length === 0 ? (
        <Notice tone="info" text="Nothing to buy yet. Save a calculation here, or add a material from the library." />
      ) : (
        <>
          <SomeRows items={lines}>
            {(line) => <Row title={line.description} subtitle={loadsText(line, mark)} value={needText(line, mark)} />}
          </SomeRows>
          <ExportRows
            text={() =>
              orderText({ ...order, lines: lines.map((line) => orderLineText(line, mark)) }, letterhead, new Date())
            }
            report={() => purchasesReport(order, lines, mark)}
          />
        </>
      )}
    </Sheet>
  );
}
