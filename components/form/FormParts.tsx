import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { switchSystem } from '@/calculators/fields/entries';
import type { ChoiceField } from '@/calculators/fields/types';
import { formDoubts, type FormRun } from '@/calculators/runForm';
import type { FormCalculator } from '@/calculators/types';
import { LiveCost } from '@/components/boq/LiveCost';
import { CalculatorHeader } from '@/components/calculator/CalculatorHeader';
import { ResultBanner } from '@/components/calculator/ResultBanner';
import { Results, statOf } from '@/components/calculator/Results';
import { SteelTabs } from '@/components/calculator/SteelTabs';
import { IconButton } from '@/components/common/Button';
import { Chips } from '@/components/common/Chips';
import { Diagram } from '@/components/common/Diagram';
import { FieldList } from '@/components/fields/FieldList';
import { SaveFooter } from '@/components/saving/SaveFooter';
import { useAfterTyping } from '@/hooks/useAfterTyping';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { UnitSystem } from '@/types/measure';
import { useOpenForm } from './openForm';

export function FormHeader(): ReactElement {
  const { calculator, work, run } = useOpenForm();
  const changeSystem = useStableCallback((system: UnitSystem) =>
    work.update((now) => ({ ...now, system, entries: switchSystem(run.fields, now.entries, run.basis, system) })),
  );
  const system = run.fields.some(({ kind }) => kind === 'measure') ? run.basis.unitSystem : undefined;
  const customId = work.reopened ? undefined : work.state.custom?.id;
  return (
    <CalculatorHeader title={calculator.title} handle={work.handle} system={system} onSystem={changeSystem}>
      {customId ? (
        <IconButton icon="create-outline" label="Edit calculator" onPress={() => router.push(`/custom/${customId}`)} />
      ) : null}
    </CalculatorHeader>
  );
}

export function FormBanner(): ReactElement {
  const { calculator, run } = useOpenForm();
  return (
    <ResultBanner
      {...(run.outcome ? statOf(run.outcome.headline) : { label: calculator.resultLabel })}
      aside={run.outcome?.aside && [statOf(run.outcome.aside)]}
      caution={formDoubts(run)[0]?.caution}
      problem={run.problem}
      isError={run.isError}
    />
  );
}

export function FormFooter(): ReactElement {
  const { calculator, work, run } = useOpenForm();
  return <SaveFooter handle={work.handle} ready={run.outcome !== undefined} billable={calculator.billable} />;
}

/** A leading choice is the shape picker, and stands over the drawing that it changes. */
function pickerOf({ draw, group }: FormCalculator, { fields: [first], reading }: FormRun): ChoiceField | undefined {
  if (!draw || group === 'Steel' || first.kind !== 'choice' || first.control) return undefined;
  // Among the fields, it has a place for its error.
  return reading.fields[first.key].error ? undefined : first;
}

export function FormPickers(): ReactElement {
  const { calculator, work, run, onChange } = useOpenForm();
  const picker = pickerOf(calculator, run);
  const chips = useAfterTyping(
    picker && { label: picker.label, options: picker.options, value: run.reading.fields[picker.key].entry.text },
  );
  const pick = useStableCallback((text: string) => picker && onChange(picker.key, { text }));
  return (
    <>
      {calculator.group === 'Steel' && !work.reopened && <SteelTabs current={calculator.key} />}
      {chips && <Chips {...chips} onChange={pick} />}
    </>
  );
}

export function FormDiagram({ height }: { height?: number }): ReactNode {
  const { calculator, run, active } = useOpenForm();
  const { reading, basis } = useAfterTyping(run);
  const { draw, title } = calculator;
  return draw && <Diagram drawing={draw(reading, basis)} label={`${title} diagram`} active={active} height={height} />;
}

export function FormFields(): ReactElement {
  const { calculator, run, onChange, onActive } = useOpenForm();
  const fields = pickerOf(calculator, run) ? run.fields.slice(1) : run.fields;
  return <FieldList fields={fields} reading={run.reading} onChange={onChange} onActive={onActive} />;
}

export function FormResults(): ReactNode {
  const { work, run } = useOpenForm();
  const { saved } = work;
  const { outcome, figures } = useAfterTyping(run);
  if (!outcome) return figures && <Results figures={figures} />;
  // Lines that bring their own rates are the result itself.
  const toPrice = outcome.lines?.some(({ rate }) => rate === undefined) && outcome.lines;
  return (
    <>
      <Results {...outcome} />
      {toPrice && <LiveCost lines={toPrice} saved={saved} />}
    </>
  );
}
