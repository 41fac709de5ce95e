import { useDeferredValue, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { switchPour } from '@/calculators/concrete/edit';
import { editingIndex } from '@/calculators/concrete/runPour';
import { pourTakeoff } from '@/calculators/concrete/takeoff';
import { CalculatorHeader } from '@/components/calculator/CalculatorHeader';
import { Columns, Screen, ScrollBody } from '@/components/common/Screen';
import { SaveFooter } from '@/components/saving/SaveFooter';
import { usePour } from '@/hooks/usePour';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { Work } from '@/hooks/useWork';
import type { Entry } from '@/types/measure';
import type { PourState } from '@/types/pour';
import { AllMembers, NearbyMembers } from './MemberList';
import { MemberEditor } from './MemberEditor';
import { PourBanner } from './PourBanner';
import { PourOptionsCard } from './PourOptionsCard';
import { PourResults } from './PourResults';
import { WorkingScreen } from './WorkingScreen';

/** The screen's height that the editor needs. A taller screen keeps some of the list in sight above it. */
const EDITOR_ROOM = 590;

/** The concrete calculator. One member fills the screen; from the second, a list stands over the editor. */
export function PourScreen({ work }: { work: Work<PourState> }): ReactElement {
  const { state } = work;
  const pour = usePour(state, work.basis);
  // The pinned result is painted first; the cards below the fold follow.
  const settled = useDeferredValue(pour);
  const [page, setPage] = useState<'members' | 'working'>();
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const { height } = useWindowDimensions();
  const { run, solved } = pour;
  const index = editingIndex(state);
  const { member, shape } = run.members[index];
  const revealed = useRef(member.id);

  const edit = useStableCallback((editing: string) => {
    setPage(undefined);
    if (editing !== member.id) work.update((now) => ({ ...now, editing }));
  });
  const changeOption = useStableCallback((key: string, entry: Entry) =>
    work.update((now) => ({ ...now, entries: { ...now.entries, [key]: entry } })),
  );
  const showMembers = useStableCallback(() => setPage('members'));
  const showWorking = useStableCallback(() => setPage('working'));
  const close = (): void => setPage(undefined);
  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (revealed.current === member.id) return;
    revealed.current = member.id;
    scroller.current?.scrollTo({ y: Math.max(0, layout.y - Math.max(0, height - EDITOR_ROOM)), animated: true });
  };

  const several = run.members.length > 1;
  const { basis } = run.options;
  return (
    <>
      {page === 'members' && <AllMembers pour={pour} editing={index} onEdit={edit} onBack={close} />}
      {page === 'working' && solved && <WorkingScreen pour={solved} title={work.saved?.title} onBack={close} />}
      {/* Hidden and not removed, so that it comes back scrolled as it was left. */}
      <View className="flex-1" style={page && { display: 'none' }}>
        <Screen
          header={
            <CalculatorHeader
              title={several ? `Member ${index + 1} of ${run.members.length}` : shape.title}
              work={work}
              system={basis.unitSystem}
              onSystem={(system) => work.update((now) => switchPour(now, basis, system))}
            />
          }
          pinned={<PourBanner pour={pour} editing={index} onEdit={edit} />}
          footer={<SaveFooter work={work} takeoff={solved && (() => pourTakeoff(solved))} />}
        >
          <ScrollBody ref={scroller}>
            <Columns
              inputs={
                <>
                  {several && <NearbyMembers run={run} editing={index} onEdit={edit} onShowAll={showMembers} />}
                  <View key={member.id} onLayout={reveal} className="gap-3">
                    <MemberEditor run={run} index={index} work={work} />
                  </View>
                </>
              }
              results={
                <>
                  <PourOptionsCard options={run.options} onChange={changeOption} />
                  {solved && settled.solved && (
                    <PourResults
                      pour={settled.solved}
                      cost={settled.cost}
                      title={work.saved?.title}
                      onWorking={showWorking}
                    />
                  )}
                </>
              }
            />
          </ScrollBody>
        </Screen>
      </View>
    </>
  );
}
