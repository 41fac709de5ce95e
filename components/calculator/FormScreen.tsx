import { useState, type ReactElement } from 'react';
import { runForm } from '@/calculators/runForm';
import type { FormCalculator } from '@/calculators/types';
import { Columns, Screen, ScrollBody, useIsWide } from '@/components/common/Screen';
import {
  FormBanner,
  FormDiagram,
  FormFields,
  FormFooter,
  FormHeader,
  FormPickers,
  FormResults,
} from '@/components/form/FormParts';
import { OpenFormContext } from '@/components/form/openForm';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { Work } from '@/hooks/useWork';
import { deriveSource } from '@/stores/source';
import type { FormState } from '@/types/form';
import type { Entry } from '@/types/measure';

function FormFrame(): ReactElement {
  const wide = useIsWide();
  return (
    <Screen header={<FormHeader />} pinned={<FormBanner />} footer={<FormFooter />}>
      <ScrollBody>
        <FormPickers />
        <Columns
          inputs={
            <>
              {!wide && <FormDiagram />}
              <FormFields />
            </>
          }
          results={
            <>
              {wide && <FormDiagram height={260} />}
              <FormResults />
            </>
          }
        />
      </ScrollBody>
    </Screen>
  );
}

/** The shared calculator screen, driven by a description. */
export function FormScreen({ calculator, work }: { calculator: FormCalculator; work: Work<FormState> }): ReactElement {
  const [active, onActive] = useState<string>();
  const { typed, basis } = work;
  const runs = deriveSource(typed, (state) => runForm(calculator, state, basis));
  const onChange = useStableCallback((key: string, entry: Entry) =>
    work.update((now) => ({ ...now, entries: { ...now.entries, [key]: entry } })),
  );
  return (
    <OpenFormContext value={{ calculator, work, runs, active, onActive, onChange }}>
      <FormFrame />
    </OpenFormContext>
  );
}
