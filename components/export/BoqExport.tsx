import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { isUnpriced } from '@/functions/billing/items';
import { counted } from '@/functions/measure/format';
import { useBasis } from '@/hooks/useBasis';
import { boqReport, boqWorkbook } from '@/reports/boq';
import type { OpenProject } from '@/stores/projects';
import { ExportSheet } from './ExportSheet';

interface Props extends Pick<OpenProject, 'project' | 'calculations'> {
  onPrice: () => void;
}

/** The BOQ's Export button, for a footer, and its sheet. */
export function BoqExport({ project, calculations, onPrice }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const basis = useBasis();
  const empty = project.items.length === 0;
  const unpriced = open ? project.items.filter(isUnpriced).length : 0;
  const price = (): void => {
    setOpen(false);
    onPrice();
  };
  return (
    <View className="flex-1 gap-1">
      <Button kind="brand" icon="share-outline" label="Export" disabled={empty} onPress={() => setOpen(true)} />
      {empty && (
        <Text variant="caption" className="text-center">
          Add a line to export
        </Text>
      )}
      {open && (
        <ExportSheet
          title="Export the BOQ"
          subtitle={project.name}
          report={() => boqReport(project, calculations, basis)}
          workbook={() => boqWorkbook(project, calculations, basis)}
          onClose={() => setOpen(false)}
        >
          {unpriced > 0 && (
            <Notice
              tone="warning"
              text={`The total leaves out ${counted(unpriced, 'unpriced line', basis.decimalMark)}.`}
            >
              <Button label={unpriced === 1 ? 'Price it' : 'Price them'} onPress={price} />
            </Notice>
          )}
        </ExportSheet>
      )}
    </View>
  );
}
