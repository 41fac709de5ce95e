import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { Hairline, Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { counted } from '@/functions/measure/format';
import type { Snapshot } from '@/hooks/useSaveWork';

interface Props {
  earlier: NonNullable<Snapshot['earlier']>;
  /** The user asked for Add to BOQ, so leaving the BOQ alone is not offered. */
  billing: boolean;
  onUpdate: (billed: boolean) => void;
}

/** The ways to save new inputs over the calculation that they were last saved as. */
export function UpdateChoices({ earlier: { calculation, project, items }, billing, onUpdate }: Props): ReactElement {
  const lines = counted(items.length, 'BOQ line');
  const billed = items.length > 0;
  return (
    <>
      <Text color="secondary">
        The inputs have changed since “{calculation.title}” was saved in {project.name}.
      </Text>
      <Card flush>
        {billed ? (
          <Row
            icon="sync"
            title={`Update it and its ${lines}`}
            subtitle="New quantities, at the same rates"
            onPress={() => onUpdate(true)}
          />
        ) : (
          <Row
            icon="sync"
            title={billing ? 'Update it and add its lines' : 'Update it'}
            subtitle={`Replaces ${calculation.summary}`}
            onPress={() => onUpdate(billing)}
          />
        )}
        {billed && !billing && (
          <>
            <Hairline />
            <Row
              icon="calculator"
              tone="steel"
              title="Update only the calculation"
              subtitle="The BOQ stays as it is"
              onPress={() => onUpdate(false)}
            />
          </>
        )}
      </Card>
    </>
  );
}
