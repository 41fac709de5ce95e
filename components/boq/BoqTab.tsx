import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { toast } from '@/components/common/toast';
import { showLine } from '@/components/projects/paths';
import { DriftPrompt } from '@/components/quote/DriftPrompt';
import { QuoteSheets } from '@/components/quote/QuoteSheets';
import { QuoteTools } from '@/components/quote/QuoteTools';
import type { QuoteSheet } from '@/components/quote/types';
import { useQuoteForm } from '@/hooks/useQuoteForm';
import type { OpenProject } from '@/stores/projects';
import { BillPrompts } from './BillPrompts';
import { BoqList } from './BoqList';
import { BoqTotals } from './BoqTotals';
import { PriceSheet } from './PriceSheet';

interface Props extends Pick<OpenProject, 'project' | 'calculations'> {
  header: ReactNode;
  tabs: ReactNode;
}

/** A project's screen while it shows the BOQ. */
export function BoqTab({ project, calculations, header, tabs }: Props): ReactElement {
  const form = useQuoteForm(project, toast.error);
  const [sheet, setSheet] = useState<QuoteSheet>();
  /** With no line named, every unpriced one in turn. */
  const [pricing, setPricing] = useState<{ itemId?: string }>();
  const price = (itemId?: string): void => {
    setSheet(undefined);
    setPricing({ itemId });
  };
  const empty = project.items.length === 0;

  return (
    <Screen
      header={header}
      pinned={
        <>
          {tabs}
          {!empty && <BoqTotals form={form} />}
        </>
      }
      footer={
        <>
          <View className="flex-1">
            <Button
              kind={empty ? 'brand' : 'quiet'}
              icon="add"
              label="Add line"
              onPress={() => showLine(project.id, 'new')}
            />
          </View>
          <View className="flex-1 gap-1">
            <Button
              kind="brand"
              icon="share-outline"
              label="Export"
              disabled={empty}
              onPress={() => setSheet('export')}
            />
            {empty && (
              <Text variant="caption" className="text-center">
                Add a line to export
              </Text>
            )}
          </View>
        </>
      }
    >
      <BoqList
        project={project}
        calculations={calculations}
        onPrice={price}
        header={
          <>
            {(!empty || calculations.length > 0) && <QuoteTools onOpen={setSheet} />}
            <BillPrompts project={project} calculations={calculations} onPriceAll={() => price()} />
            <DriftPrompt project={project} calculations={calculations} onShow={() => setSheet('changes')} />
          </>
        }
      />
      {sheet && (
        <QuoteSheets
          sheet={sheet}
          form={form}
          calculations={calculations}
          onOpen={setSheet}
          onPrice={() => price()}
          onClose={() => setSheet(undefined)}
        />
      )}
      {pricing && <PriceSheet project={project} itemId={pricing.itemId} onClose={() => setPricing(undefined)} />}
    </Screen>
  );
}
