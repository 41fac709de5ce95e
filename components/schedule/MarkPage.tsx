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
import { MarkContext, useMarkOnPage } from './markOnPage';
import { MarkOrigin } from './MarkOrigin';
import { MarkFlags, MarkWorking, PinnedMark } from './MarkResult';
import { useMarkEditing } from './useMarkEditing';

function MarkHeader(): ReactElement {
  const { shown, editing } = useMarkOnPage();
  const [acting, setActing] = useState(false);
  const { fresh, justAdded, finish, remove } = editing;
  const title = markTitle(shown.mark.name);
  const subtitle = justAdded ? `Mark ${justAdded} added` : shown.sized.name;
  const isOwn = !shown.mark.derived;
  return (
    <>
      <StackHeader title={title} subtitle={subtitle} onBack={finish}>
        {isOwn && <IconButton kind="danger" icon="trash-outline" label="Delete mark" onPress={remove} />}
        {!fresh && <IconButton icon="ellipsis-vertical" label="Mark actions" onPress={() => setActing(true)} />}
      </StackHeader>
      {acting && <MarkActions onClose={() => setActing(false)} />}
    </>
  );
}

function MarkFooter({ onEdit }: { onEdit?: () => void }): ReactElement {
  const { fresh, finish, addAndNext } = useMarkOnPage().editing;
  return (
    <>
      {onEdit && <Button grow icon="pencil" label="Edit by hand" onPress={onEdit} />}
      <Button grow kind={fresh ? 'quiet' : 'brand'} label="Done" onPress={finish} />
      {fresh && <Button grow kind="brand" label="Add and next" onPress={addAndNext} />}
    </>
  );
}

interface FrameProps {
  /** It is opened to be read: a derived mark is better changed in its member's bars. */
  readOnly: boolean;
  flagged: boolean;
}

function MarkFrame({ readOnly, flagged }: FrameProps): ReactElement {
  const wide = useIsWide();
  const [typing, setTyping] = useState(!readOnly);
  // A flag that comes up while a leg is typed must not push that leg from under the thumb.
  const [flagsFirst] = useState(flagged);
  return (
    <Screen
      header={<MarkHeader />}
      pinned={<PinnedMark />}
      footer={<MarkFooter onEdit={typing ? undefined : () => setTyping(true)} />}
    >
      <ScrollBody key={String(typing)}>
        <Columns
          inputs={
            <>
              <MarkOrigin />
              {flagsFirst && <MarkFlags />}
              {typing && <MarkForm />}
              {!flagsFirst && <MarkFlags />}
            </>
          }
          results={<MarkWorking open={wide || !typing} />}
        />
      </ScrollBody>
    </Screen>
  );
}

/** One mark: a new one to type, or one of the schedule's with its working. */
export function MarkPage({ memberId, markId, ...props }: JobProps & Partial<MarkPlace>): ReactElement {
  const editing = useMarkEditing(props, { memberId, markId });
  const [active, onActive] = useState<string>();
  // An Undo that is still on offer would change the job under this page.
  useEffect(() => dismissToast(), []);
  const { shown, place } = editing;
  if (!shown)
    return (
      <Screen header={<StackHeader title="Mark" onBack={props.close} />}>
        <EmptyState icon="list" title="No such mark now" text="Its member no longer has these bars." />
      </Screen>
    );
  const { derived, problem, flags } = shown.mark;
  return (
    <MarkContext value={{ props, shown, editing, active, onActive }}>
      <MarkFrame key={place.markId} readOnly={derived?.edited === false && !problem} flagged={flags.length > 0} />
    </MarkContext>
  );
}
