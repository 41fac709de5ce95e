import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { accepted } from '@/components/common/toast';
import { LIMITS } from '@/constants/limits';
import { quoteOf } from '@/functions/quote/quote';
import { nextLetter, withRevision } from '@/functions/quote/revisions';
import { useBasis } from '@/hooks/useBasis';
import { useBusy } from '@/hooks/useBusy';
import { letterheadOf } from '@/hooks/useLetterhead';
import { dayOf } from '@/reports/heading';
import { flushPending } from '@/stores/pending';
import { changeProject, type OpenProject } from '@/stores/projects';
import { useSettings } from '@/stores/settings';
import { CheckRow } from './CheckRow';

interface Props extends Pick<OpenProject, 'project' | 'calculations'> {
  onIssued: (letter: string) => void;
}

/** Freezes the bill as its next revision. */
export function IssueCard({ project, calculations, onIssued }: Props): ReactElement {
  const { decimalMark } = useBasis();
  const [listsChanges, setListsChanges] = useState(true);
  const [busy, run] = useBusy();
  const letter = nextLetter(project);
  const last = project.revisions?.at(-1);
  if (!letter) {
    const text = `A project holds ${LIMITS.revisions} revisions. Duplicate it to issue more.`;
    return <Notice tone="info" text={text} />;
  }

  const issue = (): void =>
    run(async () => {
      // The company's name may have been typed a moment ago.
      await flushPending();
      const revision = {
        letter,
        day: dayOf(new Date()),
        letterhead: letterheadOf(useSettings.getState().settings),
        listsChanges: (last && listsChanges) || undefined,
        quote: quoteOf(project, calculations, decimalMark),
      };
      if (accepted(await changeProject(project.id, (stored) => withRevision(stored, revision)))) onIssued(letter);
    });

  return (
    <View className="gap-1">
      <Button
        kind={last ? 'brand' : 'quiet'}
        icon="lock-closed-outline"
        label={`Issue as revision ${letter}`}
        busy={busy}
        onPress={issue}
      />
      {last ? (
        <CheckRow
          title={`Print the changes from revision ${last.letter}`}
          checked={listsChanges}
          onChange={setListsChanges}
        />
      ) : (
        <Text variant="caption" className="text-center">
          Keeps a copy that later changes cannot touch
        </Text>
      )}
    </View>
  );
}
