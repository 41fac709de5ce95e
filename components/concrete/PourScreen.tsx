import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, View, type LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { switchPour } from '@/calculators/concrete/edit';
import { editingIndex } from '@/calculators/concrete/runPour';
import { pourTakeoff } from '@/calculators/concrete/takeoff';
import { CalculatorHeader } from '@/components/calculator/CalculatorHeader';
import { AfterPaint } from '@/components/common/AfterPaint';
import { Columns, Screen, ScrollBody, useIsWide } from '@/components/common/Screen';
import { ScheduleLink } from '@/components/members/ScheduleLink';
import { SaveFooter } from '@/components/saving/SaveFooter';
import { usePour } from '@/hooks/usePour';
import type { Work } from '@/hooks/useWork';
import type { Entry } from '@/types/measure';
import type { PourState } from '@/types/pour';
import { AllMembers, NearbyMembers } from './MemberList';
import { MemberDiagram } from './MemberDiagram';
import { MemberEditor } from './MemberEditor';
import { PourBanner } from './PourBanner';
import { PourOptionsCard } from './PourOptionsCard';
import { PourResults } from './PourResults';
import { WorkingScreen } from './WorkingScreen';

/** How much of the list stays in sight above a member that has just been opened: about a row. */
const LIST_PEEK = 72;

/** Room under a finished member's buttons, so that a toast does not cover them. */
const TOAST_ROOM = 76;

/** The concrete calculator. One member fills the screen; from the second, a list stands over the editor. */
export function PourScreen({ work }: { work: Work<PourState> }): ReactElement {
  const { state } = work;
  const pour = usePour(state, work.basis);
  const [page, setPage] = useState<'members' | 'working'>();
  const [active, setActive] = useState<string>();
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const wide = useIsWide();
  const { run, solved } = pour;
  const index = editingIndex(state);
  const { member, shape } = run.members[index];
  const revealed = useRef(member.id);
  const extent = useRef({ editorEnd: 0, window: 0 });
  // An Undo can take the total away while its working is on show.
  if (page === 'working' && !solved) setPage(undefined);

  const edit = (editing: string): void => {
    setPage(undefined);
    if (editing !== member.id) work.update((now) => ({ ...now, editing }));
  };
  const changeOption = (key: string, entry: Entry): void =>
    work.update((now) => ({ ...now, entries: { ...now.entries, [key]: entry } }));
  const show = (next: typeof page): void => {
    Keyboard.dismiss();
    setPage(next);
  };
  const showWorking = (): void => show('working');
  const close = (): void => setPage(undefined);
  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    extent.current.editorEnd = layout.y + layout.height;
    if (revealed.current === member.id) return;
    revealed.current = member.id;
    setActive(undefined);
    scroller.current?.scrollTo({ y: wide ? 0 : Math.max(0, layout.y - LIST_PEEK), animated: true });
  };
  const showNextSteps = (): void => {
    const { editorEnd, window } = extent.current;
    scroller.current?.scrollTo({ y: Math.max(0, editorEnd + TOAST_ROOM - window), animated: true });
  };

  const several = run.members.length > 1;
  const { basis } = run.options;
  const diagram = <MemberDiagram run={run.members[index]} mark={basis.decimalMark} active={active} />;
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
          <ScrollBody
            ref={scroller}
            onLayout={({ nativeEvent }) => (extent.current.window = nativeEvent.layout.height)}
          >
            <Columns
              inputs={
                <>
                  {several && (
                    <NearbyMembers run={run} editing={index} onEdit={edit} onShowAll={() => show('members')} />
                  )}
                  <View key={member.id} onLayout={reveal} className="gap-3">
                    <MemberEditor
                      run={run}
                      index={index}
                      work={work}
                      diagram={!wide && diagram}
                      onActive={setActive}
                      onDone={showNextSteps}
                    />
                  </View>
                  <ScheduleLink />
                  <PourOptionsCard options={run.options} onChange={changeOption} />
                </>
              }
              results={
                <>
                  {wide && diagram}
                  {solved && (
                    <AfterPaint>
                      <PourResults pour={solved} cost={pour.cost} title={work.saved?.title} onWorking={showWorking} />
                    </AfterPaint>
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
