import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/common/Card';
import { IconSquare } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { ScrollBody } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { TextBox } from '@/components/common/TextBox';
import { LIMITS } from '@/constants/limits';
import { formatNumber } from '@/functions/measure/format';

export interface SourceWords {
  /** The kinds of file that can be chosen. */
  formats: string;
  /** What a table must have. */
  needs: string;
  /** Rows as they might be pasted. */
  example: string;
}

interface Props {
  words: SourceWords;
  error?: string;
  pasted: string;
  onPaste: (text: string) => void;
}

const BOX = { height: 132, textAlignVertical: 'top', fontSize: 14 } as const;

export function ChooseSource({ words, error, pasted, onPaste }: Props): ReactElement {
  return (
    <ScrollBody>
      {error ? <Notice tone="error" text={error} /> : null}
      <Card>
        <View className="flex-row items-center gap-3">
          <IconSquare name="document-attach" />
          <View className="flex-1">
            <Text role="heading" variant="cardTitle">
              From a file
            </Text>
            <Text variant="caption">{words.formats}</Text>
          </View>
        </View>
        <Text>{`${words.needs} You check it all before anything is added.`}</Text>
        <Text variant="caption">
          {`Up to ${LIMITS.importBytes / 1e6} MB and ${formatNumber(LIMITS.importRows, '.')} rows. It is read on this device.`}
        </Text>
      </Card>
      <Card title="Or paste rows">
        <View className="flex-row rounded-md border-[1.5px] border-fieldLine bg-card">
          <TextBox
            multiline
            aria-label="Pasted rows"
            placeholder={words.example}
            autoCapitalize="none"
            autoCorrect={false}
            style={BOX}
            value={pasted}
            onChangeText={onPaste}
          />
        </View>
        <Text variant="caption">Copy them from a spreadsheet, with their header.</Text>
      </Card>
    </ScrollBody>
  );
}
