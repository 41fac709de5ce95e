import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Card } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { Hairline, Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { colors, type Tone } from '@/constants/theme';
import { useExport, type ExportFormat, type Exports } from '@/hooks/useExport';

/** One thing that can be sent. */
export interface ExportChoice {
  format: ExportFormat;
  title: string;
  subtitle: string;
  icon: IconName;
  tone?: Tone;
  /** Its own builder, where it is not the main document. */
  exports?: Exports;
}

const FORMATS: (ExportChoice & { needs: 'text' | 'report' | 'workbook' })[] = [
  { format: 'text', needs: 'text', title: 'Text', subtitle: 'As a message', icon: 'chatbubble' },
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

export interface ExportRowsProps extends Omit<Exports, 'file'> {
  /** Further rows, under the main document's formats. */
  more?: readonly ExportChoice[];
  /** Why nothing can be sent yet. It stands in place of the rows. */
  problem?: string;
}

function Progress({ percent }: { percent?: number }): ReactElement {
  return (
    <View className="flex-row items-center gap-2 pr-3">
      {percent !== undefined && <Text variant="chip" color="deep" testID="export-progress">{`${percent}%`}</Text>}
      <ActivityIndicator aria-label="Working" aria-valuenow={percent} color={colors.deep} />
    </View>
  );
}

/** A row for each format, which makes the file and opens the share sheet. */
export function ExportRows({ more = [], problem, ...exports }: ExportRowsProps): ReactElement {
  const { busy, percent, share } = useExport(exports);
  const [chosen, setChosen] = useState<string>();
  const [notice, setNotice] = useState<{ tone: 'error' | 'success'; text: string }>();
  async function send(choice: ExportChoice): Promise<void> {
    if (busy) return;
    setNotice(undefined);
    setChosen(choice.title);
    const sent = await share(choice.format, choice.exports);
    if (sent && !sent.ok) setNotice({ tone: 'error', text: sent.error });
    else if (sent?.value === 'copied') setNotice({ tone: 'success', text: 'Copied, ready to paste' });
  }
  if (problem !== undefined) return <Notice tone="error" text={problem} />;
  return (
    <>
      {notice && <Notice {...notice} />}
      <Card flush>
        {[...FORMATS.filter(({ needs }) => exports[needs]), ...more].map((choice, at) => (
          <View key={choice.title}>
            {at > 0 && <Hairline />}
            <Row
              title={choice.title}
              subtitle={choice.subtitle}
              icon={choice.icon}
              tone={choice.tone}
              onPress={() => void send(choice)}
              trailing={busy && chosen === choice.title && <Progress percent={percent} />}
            />
          </View>
        ))}
      </Card>
    </>
  );
}
