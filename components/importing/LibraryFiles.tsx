import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { ExportRows } from '@/components/export/ExportRows';
import { libraryWorkbook } from '@/reports/library';
import { currentLibrary } from '@/stores/materials';

export function LibraryFiles(): ReactElement {
  const [exporting, setExporting] = useState(false);
  return (
    <View className="flex-row gap-2">
      <Button grow icon="download-outline" label="Import" onPress={() => router.navigate('/library/import')} />
      <Button grow icon="share-outline" label="Export" onPress={() => setExporting(true)} />
      {exporting && (
        <Sheet
          title="Export the Library"
          subtitle="Change its prices, then import it again"
          onClose={() => setExporting(false)}
        >
          <ExportRows workbook={() => libraryWorkbook(currentLibrary().materials)} />
        </Sheet>
      )}
    </View>
  );
}
