import type { ReactElement } from 'react';
import { View } from 'react-native';
import { findDoubts } from '@/calculators/fields/read';
import { fullSketch, letteredSketch, shapeTitle } from '@/calculators/schedule/describe';
import { warningsOf, type MarkReading } from '@/calculators/schedule/readMark';
import type { ScheduleRules } from '@/calculators/schedule/rules';
import { showLength, showWeight } from '@/calculators/schedule/show';
import { workingOf } from '@/calculators/schedule/working';
import { ResultBanner } from '@/components/calculator/ResultBanner';
import { AfterPaint } from '@/components/common/AfterPaint';
import { Card, Disclosure } from '@/components/common/Card';
import { Diagram, Sketch } from '@/components/common/Diagram';
import { Notice } from '@/components/common/Notice';
import { useIsWide } from '@/components/common/Screen';
import { StatList } from '@/components/common/StatStrip';
import { counted } from '@/functions/measure/format';

interface Props {
  read: MarkReading;
  rules: ScheduleRules;
  /** The key of the field being edited. */
  active?: string;
}

function PinnedSketch({ spec, active }: { spec: MarkReading['spec']; active?: string }): ReactElement {
  return (
    <View
      role="img"
      accessible
      aria-label={`${shapeTitle(spec.shape)} sketch`}
      className="justify-center rounded-lg border border-tintLine bg-tint"
    >
      <Sketch drawing={letteredSketch(spec)} width={112} height={74} fontSize={11} weight={0.75} active={active} />
    </View>
  );
}

/** The cut length and weight and, on a phone, the sketch: all that must stay in sight above the keyboard. */
export function PinnedMark({ read, rules: { basis }, active }: Props): ReactElement {
  const { cut, bar, isError } = read;
  const wide = useIsWide();
  return (
    <View className="flex-row gap-2">
      <View className="flex-1">
        <ResultBanner
          narrow={!wide}
          label="Cut length"
          text={cut && !isError ? showLength(cut.length, basis) : undefined}
          note={
            bar &&
            [bar.members > 1 && counted(bar.count, 'bar', basis.decimalMark), showWeight(bar.kg, basis)]
              .filter(Boolean)
              .join(', ')
          }
          caution={findDoubts(read.fields, read.reading)[0]?.caution}
          problem={read.problem}
          isError={isError}
        />
      </View>
      {!wide && (
        <AfterPaint>
          <PinnedSketch spec={read.spec} active={active} />
        </AfterPaint>
      )}
    </View>
  );
}

export function MarkWarnings({ read, rules }: Props): ReactElement | null {
  const warnings = warningsOf(read, rules);
  return warnings.length ? <Notice tone="warning" text={warnings.join('\n')} /> : null;
}

function Working({ read, rules, active }: Props): ReactElement {
  const drawing = fullSketch(read.spec, rules.basis);
  return (
    <>
      <Diagram drawing={drawing} label="Sketch with sizes" active={active} height={useIsWide() ? 260 : 170} />
      <StatList stats={workingOf(read, rules)} />
    </>
  );
}

/** On a phone it is out of sight below the fields, so it is worked out only once opened. */
export function MarkWorking(props: Props): ReactElement {
  const Frame = useIsWide() ? Card : Disclosure;
  return (
    <Frame title="Working">
      <Working {...props} />
    </Frame>
  );
}
