import type { ReactElement } from 'react';
import { View } from 'react-native';
import { batchesOf } from '@/calculators/concrete/batches';
import { isSolved, runPour, type SolvedPour } from '@/calculators/concrete/runPour';
import { writerFor } from '@/calculators/concrete/writer';
import { LiveCost } from '@/components/boq/LiveCost';
import { statOf } from '@/components/calculator/Results';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { StatList, StatStrip } from '@/components/common/StatStrip';
import { Text } from '@/components/common/Text';
import type { Total } from '@/components/common/TotalBanner';
import { useJobAfterTyping, useOpenJob } from '@/components/job/useJob';
import { UNITS } from '@/data/units';
import { fromBase } from '@/functions/measure/convert';
import { SharePour } from './SharePour';

/** The longest number that a third of a small phone's width holds. */
const LONGEST_ACROSS = 8;

/** Side by side, unless a number would have to break. */
function Figures({ stats }: { stats: Total[] }): ReactElement {
  const fits = stats.every(({ text }) => text.split(' ')[0].length * stats.length <= LONGEST_ACROSS * 3);
  return fits ? (
    <StatStrip stats={stats} />
  ) : (
    <View>
      {stats.map((stat) => (
        <StatStrip key={stat.label} stats={[stat]} />
      ))}
    </View>
  );
}

function ByMix({ pour: { total, options } }: { pour: SolvedPour }): ReactElement | null {
  if (total.portions.length < 2) return null;
  const { shown } = writerFor(options.basis);
  return (
    <Card title="By mix">
      {total.portions.map(({ key, name, wetM3 }, at) => (
        <View key={key}>
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Text variant="label" className="shrink">
              {name || 'No grade'}
            </Text>
            <Text variant="figure">{shown(wetM3)}</Text>
          </View>
          <Text variant="caption">{total.describePortion(at)}</Text>
        </View>
      ))}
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

function Results({ pour }: { pour: SolvedPour }): ReactElement {
  const { saved, open } = useOpenJob();
  const { headline, stats, details, layers, advice = [] } = pour.total;
  const { volume } = writerFor(pour.options.basis).units;
  const placed = { quantity: fromBase(pour.total.wetM3, volume), unit: `${UNITS[volume].symbol} placed` };
  return (
    <>
      <Card title="Results">
        <View>
          <StatList stats={[statOf(headline)]} />
          <Figures stats={stats.map(statOf)} />
          <StatList stats={[...details, ...layers.map(({ figure }) => figure)].map(statOf)} />
        </View>
        {advice.map((text) => (
          <Notice key={text} tone="info" text={text} />
        ))}
        <Button icon="calculator-outline" label="Show the working" onPress={() => open({ kind: 'working' })} />
        <View className="flex-row gap-3">
          <SharePour />
        </View>
      </Card>
      <ByMix pour={pour} />
      <LiveCost lines={pour.total.lines} saved={saved} per={placed} />
      <AtTheMixer pour={pour} />
    </>
  );
}

/** They follow once typing has paused. */
export function PourResults(): ReactElement | null {
  const { basis } = useOpenJob();
  const pour = runPour(useJobAfterTyping(), basis);
  return isSolved(pour) ? <Results pour={pour} /> : null;
}
