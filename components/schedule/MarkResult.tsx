import type { ReactElement } from 'react';
import { View } from 'react-native';
import { barTitle, fullSketch, letteredSketch } from '@/calculators/schedule/describe';
import { MOVED } from '@/calculators/schedule/listMark';
import { showLength, showWeight } from '@/calculators/schedule/show';
import { sumAll } from '@/calculators/schedule/subtotals';
import { workingOf } from '@/calculators/schedule/working';
import { ResultBanner } from '@/components/calculator/ResultBanner';
import { Card, Disclosure } from '@/components/common/Card';
import { Diagram, Sketch } from '@/components/common/Diagram';
import { Notice } from '@/components/common/Notice';
import { useIsWide } from '@/components/common/Screen';
import { StatList } from '@/components/common/StatStrip';
import { counted } from '@/functions/measure/format';
import type { BarSpec } from '@/functions/rebar/types';
import { useAfterTyping } from '@/hooks/useAfterTyping';
import { useMarkOnPage } from './markOnPage';

function PinnedSketch({ spec, active }: { spec: BarSpec; active?: string }): ReactElement {
  return (
    <View
      role="img"
      accessible
      aria-label={`${barTitle(spec)} sketch`}
      className="justify-center rounded-lg border border-tintLine bg-tint px-1"
    >
      <Sketch drawing={letteredSketch(spec)} width={104} height={74} fontSize={11} weight={0.75} active={active} />
    </View>
  );
}

function MarkBanner({ narrow }: { narrow: boolean }): ReactElement {
  const { mark, rules } = useMarkOnPage().shown;
  const { basis } = rules;
  const { read, whole, bars, problem, isError } = mark;
  const lapped = Boolean(bars[0]?.piece);
  const count = whole && whole.members > 1 ? `${counted(whole.count, 'bar', basis.decimalMark)}, ` : '';
  return (
    <ResultBanner
      narrow={narrow}
      label={lapped ? 'Whole bar' : 'Cut length'}
      text={read.cut && !isError ? showLength(read.cut.length, basis) : undefined}
      note={whole && `${lapped ? 'lapped, ' : count}${showWeight(sumAll(bars).kg, basis)}`}
      caution={read.doubts[0]?.caution}
      problem={problem}
      isError={isError}
    />
  );
}

/** The cut length and weight and, on a phone, the sketch: all that must stay in sight above the keyboard. */
export function PinnedMark(): ReactElement {
  const { shown, active } = useMarkOnPage();
  const spec = useAfterTyping(shown.mark.read.spec);
  const sketched = !useIsWide() && spec.shape.form !== 'bare';
  return (
    <View className="flex-row gap-2">
      <View className="flex-1">
        <MarkBanner narrow={sketched} />
      </View>
      {sketched && <PinnedSketch spec={spec} active={active} />}
    </View>
  );
}

export function MarkFlags(): ReactElement | null {
  const { shown } = useMarkOnPage();
  const text = useAfterTyping(shown.mark.flags.filter((flag) => flag !== MOVED).join('\n'));
  return text ? <Notice tone="warning" text={text} /> : null;
}

function Working(): ReactElement {
  const { shown, active } = useMarkOnPage();
  const { mark, rules } = useAfterTyping(shown);
  const { spec } = mark.read;
  const tall = useIsWide() ? 260 : 150;
  return (
    <>
      {spec.shape.form !== 'bare' && (
        <Diagram
          drawing={fullSketch(spec, rules.basis)}
          label="Sketch with sizes"
          active={active}
          height={spec.shape.legs.length === 1 ? 80 : tall}
        />
      )}
      <StatList stats={workingOf(mark, rules)} />
    </>
  );
}

/** Unless it is `open`, it is worked out only when it is asked for. */
export function MarkWorking({ open }: { open: boolean }): ReactElement {
  const Frame = open ? Card : Disclosure;
  return (
    <Frame title="Working">
      <Working />
    </Frame>
  );
}
