import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { answer, chooseTable, leaveOutRow, setRole, takeRow } from '@/calculators/importing/correct';
import type { Assumption, Corrections, Preview, PreviewRow } from '@/calculators/importing/types';
import { Card } from '@/components/common/Card';
import { Chips } from '@/components/common/Chips';
import { Notice } from '@/components/common/Notice';
import { BODY } from '@/components/common/Screen';
import { StatStrip } from '@/components/common/StatStrip';
import { Text } from '@/components/common/Text';
import { Assumptions } from './Assumptions';
import { ColumnStrip } from './ColumnStrip';
import { PreviewRowCard } from './PreviewRowCard';
import { RowEditor } from './RowEditor';

interface Props {
  preview: Preview;
  table: number;
  onCorrect: (change: (corrections: Corrections) => Corrections) => void;
}

const TABLE = 'table';
const ONE_TABLE = 'Only this table is added. For another, import the file again.';

export function PreviewList({ preview, table, onCorrect }: Props): ReactElement {
  const { found, leftOut, assumptions, tables, stats, notices, problem } = preview;
  const [chosen, setChosen] = useState<string>();
  const [editing, setEditing] = useState<PreviewRow>();
  const lists = [
    { value: 'found', name: 'Found', rows: found },
    { value: 'check', name: 'To check', rows: found.filter(({ remark }) => remark) },
    { value: 'leftOut', name: 'Left out', rows: leftOut },
  ].filter(({ rows }) => rows.length);
  const list = lists.find(({ value }) => value === chosen) ?? lists.at(0);
  const asked = assumptions.find(({ question }) => question);
  const choice: Assumption[] =
    tables.length > 1
      ? [{ key: TABLE, label: 'Table', options: tables, value: String(table), inferred: true, why: ONE_TABLE }]
      : [];
  const onAnswer = (key: string, value: string): void =>
    onCorrect(key === TABLE ? chooseTable(Number(value)) : answer(key, value));

  const header = (
    <View className="gap-3">
      {asked ? (
        <Notice tone="warning" text={asked.question!}>
          <Chips
            label={asked.label}
            options={asked.options}
            wrap={asked.options.length < 8}
            value={undefined}
            onChange={(value) => onAnswer(asked.key, value)}
          />
        </Notice>
      ) : problem ? (
        <Notice tone={found.length ? 'info' : 'error'} text={problem} />
      ) : null}
      {stats.length > 0 && !asked && (
        <Card>
          <StatStrip stats={stats} />
          {notices.map((notice) => (
            <Text key={notice} variant="caption" color="warning">
              {notice}
            </Text>
          ))}
          {leftOut.length > 0 && (
            <Text variant="caption">{`${leftOut.length === 1 ? '1 row is' : `${leftOut.length} rows are`} left out, and listed below.`}</Text>
          )}
        </Card>
      )}
      <ColumnStrip
        columns={preview.columns}
        roles={preview.roles}
        onChange={(at, role) => onCorrect(setRole(at, role))}
      />
      <Assumptions assumptions={[...choice, ...assumptions.filter(({ value }) => value)]} onAnswer={onAnswer} />
      {list && (
        <Chips
          label="Rows"
          wrap
          value={list.value}
          onChange={setChosen}
          options={lists.map(({ value, name, rows }) => ({
            value,
            label: `${name} ${rows.filter(({ heading }) => !heading).length}`,
          }))}
        />
      )}
    </View>
  );
  return (
    <>
      <FlatList
        data={list?.rows}
        keyExtractor={({ at, heading }) => `${at}${heading ? ' heading' : ''}`}
        renderItem={({ item }) => <PreviewRowCard row={item} onPress={() => setEditing(item)} />}
        ListHeaderComponent={header}
        contentContainerStyle={[BODY, { gap: 8 }]}
      />
      {editing && (
        <RowEditor
          row={editing}
          cells={editing.cells ?? preview.cellsOf(editing.at)}
          onTake={(texts) => onCorrect(takeRow(editing.at, texts))}
          onLeaveOut={list?.rows === leftOut || editing.named ? undefined : () => onCorrect(leaveOutRow(editing.at))}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
