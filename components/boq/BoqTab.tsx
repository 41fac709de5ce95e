import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { toast } from '@/components/common/toast';
import { BoqExport } from '@/components/export/BoqExport';
import { showLine } from '@/components/projects/paths';
import { isUnpriced } from '@/functions/billing/items';
import { useTax } from '@/hooks/useTax';
import type { OpenProject } from '@/stores/projects';
import { BoqList } from './BoqList';
import { BoqTotals } from './BoqTotals';
import { PriceSheet } from './PriceSheet';

interface Props extends Pick<OpenProject, 'project' | 'calculations'> {
  header: ReactNode;
  tabs: ReactNode;
}

/** A project's screen while it shows the BOQ. */
export function BoqTab({ project, calculations, header, tabs }: Props): ReactElement {
  const { id, items } = project;
  const tax = useTax(project, toast.error);
  /** The lines still to be priced, in turn. */
  const [queue, setQueue] = useState<string[]>([]);
  const priceOne = (itemId: string): void => setQueue([itemId]);
  const priceAll = (): void => setQueue(items.filter(isUnpriced).map((item) => item.id));
  const pricing = queue.length > 0 ? items.find((item) => item.id === queue[0]) : undefined;

  return (
    <Screen
      header={header}
      pinned={
        <>
          {tabs}
          {items.length > 0 && <BoqTotals items={items} tax={tax} />}
        </>
      }
      footer={
        <>
          <View className="flex-1">
            <Button
              kind={items.length > 0 ? 'quiet' : 'brand'}
              icon="add"
              label="Add line"
              onPress={() => showLine(id, 'new')}
            />
          </View>
          <BoqExport project={{ ...project, taxPct: tax.pct }} calculations={calculations} onPrice={priceAll} />
        </>
      }
    >
      <BoqList projectId={id} items={items} calculations={calculations} onPrice={priceOne} onPriceAll={priceAll} />
      {pricing && (
        <PriceSheet
          item={pricing}
          items={items}
          following={queue.length - 1}
          onNext={() => setQueue(queue.slice(1))}
          onClose={() => setQueue([])}
        />
      )}
    </Screen>
  );
}
