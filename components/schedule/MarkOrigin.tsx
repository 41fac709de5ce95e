import type { ReactElement } from 'react';
import { View } from 'react-native';
import { keepMarkEdit, resetMark, restoreMarkEdit } from '@/calculators/schedule/editMarks';
import { MOVED } from '@/calculators/schedule/listMark';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { toast } from '@/components/common/toast';
import { useMarkOnPage } from './markOnPage';

/** Where a derived mark comes from, and whether the user's edit stands over it. */
export function MarkOrigin(): ReactElement | null {
  const { props, shown } = useMarkOnPage();
  const { basis, update, open } = props;
  const { mark, sized } = shown;
  if (!mark.derived) return null;
  const { rule, edited, moved } = mark.derived;
  const place = { memberId: sized.member.id, markId: mark.id };
  const reset = (): void => {
    update((now) => resetMark(now, place));
    const undo = (): void => update((now) => restoreMarkEdit(now, sized.member, mark.id));
    toast.done('It follows its member again', { label: 'Undo', onPress: undo });
  };
  if (!edited)
    return (
      <Notice tone="info" text={`From the bars of ${sized.name}. ${rule}`}>
        <Button kind="plain" label="Change its bars" onPress={() => open({ kind: 'bars', memberId: place.memberId })} />
      </Notice>
    );
  return (
    <Notice
      tone={moved ? 'warning' : 'info'}
      text={moved ? `${MOVED}.` : `Edited by hand. What you changed no longer follows ${sized.name}.`}
    >
      <View className="flex-row gap-2">
        <Button grow icon="arrow-undo" label="Reset" onPress={reset} />
        {moved && <Button grow label="Keep my edit" onPress={() => update((now) => keepMarkEdit(now, basis, place))} />}
      </View>
    </Notice>
  );
}
