import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Card } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { Hairline, Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { dismissToast } from '@/components/common/toast';
import { colors, type Tone } from '@/constants/theme';
import { useExport, type ExportFormat, type Exports } from '@/hooks/useExport';
import { CompanyPrompt } from './CompanyPrompt';

const FORMATS: {
  format: ExportFormat;
  needs: 'report' | 'workbook';
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
}[] = [
  {
    format: 'pdf',
    needs: 'report',
    title: 'PDF',
    subtitle: 'On your letterhead',
    icon: 'document-text',
    tone: 'brick',
  },
  {
    format: 'xlsx',
    needs: 'workbook',
    title: 'Excel (.xlsx)',
    subtitle: 'Opens on phones and computers',
    icon: 'grid',
    tone: 'gravel',
  },
  {
    format: 'xls',
    needs: 'workbook',
    title: 'Excel 2003 (.xls)',
    subtitle: 'SpreadsheetML, for older programs',
    icon: 'grid-outline',
    tone: 'gravel',
  },
];

interface Props extends Omit<Exports, 'text'> {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Stands over the formats. */
  children?: ReactNode;
}

/** Offers each format that it is given a builder for. It stays open, so that a second format is one more tap. */
export function ExportSheet({ title, subtitle, onClose, children, ...exports }: Props): ReactElement {
  const { busy, share } = useExport(exports);
  const [error, setError] = useState<string>();
  // The toast of the save that came before would cover a format.
  useEffect(dismissToast, []);
  const send = async (format: ExportFormat): Promise<void> => {
    setError(undefined);
    const sent = await share(format);
    if (sent && !sent.ok) setError(sent.error);
  };
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      {children}
      <CompanyPrompt />
      {error !== undefined && <Notice tone="error" text={error} />}
      <Card flush>
        {FORMATS.filter(({ needs }) => exports[needs]).map(({ format, needs, ...row }, at) => (
          <View key={format}>
            {at > 0 && <Hairline />}
            <Row
              {...row}
              onPress={() => void send(format)}
              trailing={
                busy === format && <ActivityIndicator aria-label="Working" color={colors.deep} style={{ margin: 12 }} />
              }
            />
          </View>
        ))}
      </Card>
    </Sheet>
  );
}
