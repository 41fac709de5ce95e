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
import { useColumnWidth } from '@/components/common/Screen';
import { FieldList } from '@/components/fields/FieldList';
import { SaveFooter } from '@/components/saving/SaveFooter';
import { useSourceAfterTyping } from '@/hooks/useAfterTyping';
import { useSource, useSourcePart } from '@/hooks/useSource';
import type { UnitSystem } from '@/types/measure';
import { useOpenForm } from './openForm';

export function FormHeader(): ReactElement {
  const { calculator, work, runs } = useOpenForm();
  const changeSystem = (system: UnitSystem): void => {
    const { fields, basis } = runs.get();
    work.update((now) => ({ ...now, system, entries: switchSystem(fields, now.entries, basis, system) }));
  };
  const system = useSourcePart(runs, ({ fields, basis }) =>
    fields.some(({ kind }) => kind === 'measure') ? basis.unitSystem : undefined,
  );
  const customId = useSourcePart(work.typed, ({ custom }) => (work.reopened ? undefined : custom?.id));
  return (
    <CalculatorHeader title={calculator.title} handle={work.handle} system={system} onSystem={changeSystem}>
      {customId ? (
        <IconButton icon="create-outline" label="Edit calculator" onPress={() => router.push(`/custom/${customId}`)} />
      ) : null}
    </CalculatorHeader>
  );
}

export function FormBanner(): ReactElement {
  const { calculator, runs } = useOpenForm();
  const run = useSource(runs);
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
  const { calculator, work, runs } = useOpenForm();
  const ready = useSourcePart(runs, ({ outcome }) => outcome !== undefined);
  return <SaveFooter handle={work.handle} ready={ready} billable={calculator.billable} />;
}

/** A leading choice is the shape picker, and stands over the drawing that it changes. */
function pickerOf({ draw, group }: FormCalculator, { fields: [first], reading }: FormRun): ChoiceField | undefined {
  if (!draw || group === 'Steel' || first.kind !== 'choice' || first.control) return undefined;
  // Among the fields, it has a place for its error.
  return reading.fields[first.key].error ? undefined : first;
}

export function FormPickers(): ReactElement {
  const { calculator, work, runs, onChange } = useOpenForm();
  const run = useSourceAfterTyping(runs);
  const picker = pickerOf(calculator, run);
  return (
    <>
      {calculator.group === 'Steel' && !work.reopened && <SteelTabs current={calculator.key} />}
      {picker && (
        <Chips
          label={picker.label}
          options={picker.options}
          value={run.reading.fields[picker.key].entry.text}
          onChange={(text) => onChange(picker.key, { text })}
        />
      )}
    </>
  );
}

export function FormDiagram({ height }: { height?: number }): ReactNode {
  const { calculator, runs, active } = useOpenForm();
  const { reading, basis } = useSourceAfterTyping(runs);
  const width = useColumnWidth();
  const { draw, title } = calculator;
  if (!draw) return null;
  const label = `${title} diagram`;
  return <Diagram drawing={draw(reading, basis)} label={label} active={active} height={height} likelyWidth={width} />;
}

export function FormFields(): ReactElement {
  const { calculator, runs, onChange, onActive } = useOpenForm();
  const run = useSource(runs);
  const fields = pickerOf(calculator, run) ? run.fields.slice(1) : run.fields;
  return <FieldList fields={fields} reading={run.reading} onChange={onChange} onActive={onActive} />;
}

export function FormResults(): ReactNode {
  const { work, runs } = useOpenForm();
  const { saved } = work;
  const { outcome, figures } = useSourceAfterTyping(runs);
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
