import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { batchesOf } from '@/calculators/concrete/batches';
import type { PourCost } from '@/calculators/concrete/cost';
import type { SolvedPour } from '@/calculators/concrete/runPour';
import { writerFor } from '@/calculators/concrete/writer';
import { statOf } from '@/components/calculator/Results';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { StatList, StatStrip } from '@/components/common/StatStrip';
import { Text } from '@/components/common/Text';
import { SharePour } from './SharePour';

function ByMix({ pour: { total, options } }: { pour: SolvedPour }): ReactElement | null {
  if (total.portions.length < 2) return null;
  const { shown } = writerFor(options.basis);
  const stats = total.portions.map(({ name, wetM3 }, at) => ({
    label: name || 'No grade',
    text: shown(wetM3),
    note: total.shares[at],
  }));
  return (
    <Card title="By mix">
      <StatList stats={stats} />
    </Card>
  );
}

function Cost({ cost: { lines, total, perVolume, complete } }: { cost: PourCost }): ReactElement {
  return (
    <Card title="Cost">
      <StatStrip stats={[total, perVolume]} />
      <StatList stats={lines} />
      {!complete && <Text variant="caption">Add the missing prices in the Library to see the whole cost.</Text>}
    </Card>
  );
}

function AtTheMixer({ pour }: { pour: SolvedPour }): ReactElement | null {
  const batches = batchesOf(pour);
  if (batches.length === 0) return null;
  return (
    <Card title="At the mixer">
      {batches.map(({ mix, parts }) => (
        <View key={mix} className="gap-1">
          <Text variant="label">{mix}: with 1 bag of cement</Text>
          <StatStrip stats={parts} />
        </View>
      ))}
      <Text variant="caption">A gauge box holds one bag: {batches[0].box}. Damp sand needs less water.</Text>
    </Card>
  );
}

interface Props {
  pour: SolvedPour;
  cost?: PourCost;
  /** The name that the pour is saved under. */
  title?: string;
  onWorking: () => void;
}

export const PourResults = memo(function PourResults({ pour, cost, title, onWorking }: Props): ReactElement {
  const { headline, stats, details } = pour.total;
  return (
    <>
      <Card title="Results">
        <View>
          <StatList stats={[statOf(headline)]} />
          <StatStrip stats={stats.map(statOf)} />
          <StatList stats={details.map(statOf)} />
        </View>
        <Button icon="calculator-outline" label="Show the working" onPress={onWorking} />
        <View className="flex-row gap-3">
          <SharePour pour={pour} title={title} />
        </View>
      </Card>
      <ByMix pour={pour} />
      {cost && <Cost cost={cost} />}
      <AtTheMixer pour={pour} />
    </>
  );
});
