import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Hairline, Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { accepted, toast } from '@/components/common/toast';
import { useBusy } from '@/hooks/useBusy';
import { shareProject } from '@/stores/backup';
import { duplicateProject } from '@/stores/duplicate';
import type { Project } from '@/types/project';

/** A header's button for handing the project over or copying it. */
export function ProjectActions({ project }: { project: Project }): ReactElement {
  const [open, setOpen] = useState(false);
  const [busy, run] = useBusy();
  const act = (task: () => Promise<unknown>): void => {
    setOpen(false);
    run(task);
  };
  const share = (withPrices: boolean): void => act(async () => accepted(await shareProject(project.id, withPrices)));

  async function duplicate(): Promise<void> {
    const copy = accepted(await duplicateProject(project.id));
    if (!copy) return;
    router.replace(`/projects/${copy.id}`);
    toast.done(`Duplicated as “${copy.name}”`);
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Share or duplicate" disabled={busy} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="Share or duplicate" subtitle={project.name} onClose={() => setOpen(false)}>
          <Card flush>
            <Row
              icon="share-outline"
              title="Share project with prices"
              subtitle="With your rates, markup and issued quotes"
              onPress={() => share(true)}
            />
            <Hairline />
            <Row
              icon="eye-off-outline"
              title="Share project without prices"
              subtitle="No rates, markup, quotes or House cost"
              onPress={() => share(false)}
            />
            <Hairline />
            <Row
              icon="copy-outline"
              title="Duplicate project"
              subtitle="Calculations, lines, rates, tax and notes"
              onPress={() => act(duplicate)}
            />
          </Card>
          <Text variant="caption">
            A shared file opens under Projects in this app. Notes and custom calculations go as you typed them.
          </Text>
        </Sheet>
      )}
    </>
  );
}
