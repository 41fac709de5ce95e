import { useEffect, useState, type ReactElement } from 'react';
import { markTitle } from '@/calculators/schedule/describe';
import type { MarkPlace } from '@/calculators/schedule/editMarks';
import { Button, IconButton } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Columns, Screen, ScrollBody, useIsWide } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { dismissToast } from '@/components/common/toast';
import type { JobProps } from '@/components/job/pages';
import { MarkActions } from './MarkActions';
import { MarkForm } from './MarkForm';
import { MarkOrigin } from './MarkOrigin';
import { MarkFlags, MarkWorking, PinnedMark } from './MarkResult';
import { useMarkEditing } from './useMarkEditing';

/** One mark: a new one to type, or one of the schedule's with its working. */
export function MarkPage({ memberId, markId, ...props }: JobProps & Partial<MarkPlace>): ReactElement {
  const editing = useMarkEditing(props, { memberId, markId });
  const [active, setActive] = useState<string>();
  const [triedId, setTriedId] = useState<string>();
  const [acting, setActing] = useState(false);
  // A flag that comes up while a leg is typed must not push that leg from under the thumb.
  const [flaggedAtFirst] = useState(Boolean(editing.shown?.mark.flags.length));
  const wide = useIsWide();
  // An Undo that is still on offer would change the job under this page.
  useEffect(() => dismissToast(), []);
  const { shown, place, fresh, justAdded } = editing;
  if (!shown)
    return (
      <Screen header={<StackHeader title="Mark" onBack={props.close} />}>
        <EmptyState icon="list" title="No such mark now" text="Its member no longer has these bars." />
      </Screen>
    );

  const { mark, sized } = shown;
  const addAndNext = (): void => (mark.whole ? editing.addAndNext() : setTriedId(place.markId));
  const working = <MarkWorking shown={shown} active={active} open={wide || mark.derived !== undefined} />;
  // A derived mark is opened to be read, and a typed one to be changed.
  const readFirst = mark.derived !== undefined && !wide;
  return (
    <Screen
      header={
        <StackHeader
          title={markTitle(mark.name)}
          subtitle={justAdded ? `Mark ${justAdded} added` : sized.name}
          onBack={editing.finish}
        >
          {!mark.derived && (
            <IconButton kind="danger" icon="trash-outline" label="Delete mark" onPress={editing.remove} />
          )}
          {!fresh && <IconButton icon="ellipsis-vertical" label="Mark actions" onPress={() => setActing(true)} />}
        </StackHeader>
      }
      pinned={<PinnedMark shown={shown} active={active} />}
      footer={
        <>
          <Button grow kind={fresh ? 'quiet' : 'brand'} label="Done" onPress={editing.finish} />
          {fresh && <Button grow kind="brand" label="Add and next" onPress={addAndNext} />}
        </>
      }
    >
      <ScrollBody key={place.markId}>
        <Columns
          inputs={
            <>
              <MarkOrigin {...props} shown={shown} />
              {flaggedAtFirst && <MarkFlags shown={shown} />}
              {readFirst && working}
              <MarkForm
                job={props.job}
                basis={props.basis}
                shown={shown}
                editing={editing}
                onActive={setActive}
                onSubmit={fresh && addAndNext}
                showMissing={triedId === place.markId}
              />
              {!flaggedAtFirst && <MarkFlags shown={shown} />}
            </>
          }
          results={!readFirst && working}
        />
      </ScrollBody>
      {acting && <MarkActions shown={shown} editing={editing} update={props.update} onClose={() => setActing(false)} />}
    </Screen>
  );
}
