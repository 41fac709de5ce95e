import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { switchSystem } from '@/calculators/fields/entries';
import { findDoubts } from '@/calculators/fields/read';
import { formTakeoff, runForm } from '@/calculators/runForm';
import type { FormCalculator } from '@/calculators/types';
import { AfterPaint } from '@/components/common/AfterPaint';
import { IconButton } from '@/components/common/Button';
import { Chips } from '@/components/common/Chips';
import { Diagram } from '@/components/common/Diagram';
import { Columns, Screen, ScrollBody, useIsWide } from '@/components/common/Screen';
import { FieldList } from '@/components/fields/FieldList';
import { SaveFooter } from '@/components/saving/SaveFooter';
import type { Work } from '@/hooks/useWork';
import type { FormState } from '@/types/form';
import type { Entry, UnitSystem } from '@/types/measure';
import { CalculatorHeader } from './CalculatorHeader';
import { ResultBanner } from './ResultBanner';
import { Results, statOf } from './Results';
import { SteelTabs } from './SteelTabs';

/** The shared calculator screen, driven by a description. */
export function FormScreen({ calculator, work }: { calculator: FormCalculator; work: Work<FormState> }): ReactElement {
  const { state, reopened } = work;
  const [active, setActive] = useState<string>();
  const wide = useIsWide();
  const run = useMemo(() => runForm(calculator, state, work.basis), [calculator, state, work.basis]);
  const { basis, fields, reading, outcome } = run;

  const change = (key: string, entry: Entry): void =>
    work.update((now) => ({ ...now, entries: { ...now.entries, [key]: entry } }));
  const changeSystem = (system: UnitSystem): void =>
    work.update((now) => ({ ...now, system, entries: switchSystem(fields, now.entries, basis, system) }));

  // A leading choice is the shape picker, and stands over the drawing that it changes.
  const picker =
    calculator.draw && fields[0].kind === 'choice' && !fields[0].control && !fields[0].remember ? fields[0] : undefined;
  const diagram = calculator.draw && (
    <Diagram
      drawing={calculator.draw(reading, basis)}
      label={`${calculator.title} diagram`}
      active={active}
      height={wide ? 260 : undefined}
    />
  );
  const system = fields.some(({ kind }) => kind === 'measure') ? basis.unitSystem : undefined;
  const editable = !reopened && state.custom;
  return (
    <Screen
      header={
        <CalculatorHeader title={calculator.title} work={work} system={system} onSystem={changeSystem}>
          {editable && (
            <IconButton
              icon="create-outline"
              label="Edit calculator"
              onPress={() => router.push(`/custom/${editable.id}`)}
            />
          )}
        </CalculatorHeader>
      }
      pinned={
        <ResultBanner
          {...(outcome ? statOf(outcome.headline) : { label: calculator.resultLabel })}
          caution={findDoubts(fields, reading)[0]?.caution ?? outcome?.caution}
          problem={run.problem}
          isError={run.isError}
        />
      }
      footer={
        <SaveFooter
          work={work}
          billable={calculator.billable}
          takeoff={outcome && (() => formTakeoff(calculator, run, outcome))}
        />
      }
    >
      <ScrollBody>
        {calculator.group === 'Steel' && !reopened && <SteelTabs current={calculator.key} />}
        {picker && (
          <Chips
            label={picker.label}
            options={picker.options}
            value={reading.texts[picker.key]}
            onChange={(text) => change(picker.key, { text })}
          />
        )}
        <Columns
          inputs={
            <>
              {!wide && diagram}
              <FieldList
                fields={picker ? fields.slice(1) : fields}
                reading={reading}
                onChange={change}
                onActive={setActive}
              />
            </>
          }
          results={
            <>
              {wide && diagram}
              {outcome && (
                <AfterPaint>
                  <Results outcome={outcome} />
                </AfterPaint>
              )}
            </>
          }
        />
      </ScrollBody>
    </Screen>
  );
}
