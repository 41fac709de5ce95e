import type { ReactElement } from 'react';
import type { QuoteForm } from '@/hooks/useQuoteForm';
import type { Calculation } from '@/types/calculation';
import { ChangesSheet } from './ChangesSheet';
import { CopySheet } from './CopySheet';
import { MarkupSheet } from './MarkupSheet';
import { PurchasesSheet } from './PurchasesSheet';
import { QuoteExport } from './QuoteExport';
import { RevisionSheet } from './RevisionSheet';
import { SectionsSheet } from './SectionsSheet';
import { SummarySheet } from './SummarySheet';
import type { QuoteSheet } from './types';

interface Props {
  sheet: QuoteSheet;
  form: QuoteForm;
  calculations: Calculation[];
  onOpen: (sheet: QuoteSheet) => void;
  onPrice: () => void;
  onClose: () => void;
}

/** The one sheet that is open over the BOQ. */
export function QuoteSheets({ sheet, form, calculations, onOpen, onPrice, onClose }: Props): ReactElement {
  const shared = { project: form.project, calculations, onClose };
  switch (sheet) {
    case 'sections':
      return <SectionsSheet {...shared} />;
    case 'markup':
      return <MarkupSheet form={form} onClose={onClose} />;
    case 'purchases':
      return <PurchasesSheet {...shared} />;
    case 'summary':
      return <SummarySheet {...shared} />;
    case 'changes':
      return <ChangesSheet {...shared} onOpen={onOpen} />;
    case 'copy':
      return <CopySheet form={form} onClose={() => onOpen('export')} />;
    case 'export':
      return <QuoteExport {...shared} problem={form.problem} onOpen={onOpen} onPrice={onPrice} />;
    default:
      return <RevisionSheet project={form.project} letter={sheet.revision} onClose={onClose} />;
  }
}
