import { useMemo, useRef, useState, type ReactElement } from 'react';
import { findDoubts } from '@/calculators/fields/read';
import type { Field } from '@/calculators/fields/types';
import { SIZES } from '@/calculators/members/fields';
import type { Prefill } from '@/calculators/members/fromConcrete';
import { freeName, runTemplate } from '@/calculators/members/runTemplate';
import { TEMPLATES } from '@/calculators/members/templates';
import { TEMPLATE_KEYS } from '@/calculators/members/types';
import { appendMarks, memberOf, replaceMember } from '@/calculators/schedule/edit';
import { scheduleRules } from '@/calculators/schedule/rules';
import { showWeight } from '@/calculators/schedule/show';
import { ResultBanner } from '@/components/calculator/ResultBanner';
import { AfterPaint } from '@/components/common/AfterPaint';
import { IconButton } from '@/components/common/Button';
import { Chips } from '@/components/common/Chips';
import { Diagram } from '@/components/common/Diagram';
import { Columns, Screen, ScrollBody, useIsWide } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { toast } from '@/components/common/toast';
import { FieldList } from '@/components/fields/FieldList';
import { counted } from '@/functions/measure/format';
import { useMemberForm, type MemberForm } from '@/hooks/useMemberForm';
import type { Basis } from '@/types/basis';
import type { ScheduleState } from '@/types/schedule';
import { MarksPreview } from './MarksPreview';
import { TemplateFooter } from './TemplateFooter';

interface Props {
  schedule: ScheduleState;
  basis: Basis;
  prefill?: Prefill;
  /** Given the schedule with the member's marks in it. It should close this screen. */
  onAdd: (next: ScheduleState, member: string) => void;
  /** Left out where this is a route of its own. */
  onClose?: () => void;
}

const TITLE = 'Reinforcement';

const OPTIONS = TEMPLATE_KEYS.map((value) => ({ value, label: TEMPLATES[value].title }));

function TemplateForm({
  form,
  schedule,
  basis: base,
  prefill,
  onAdd,
  onClose,
}: Props & { form: MemberForm }): ReactElement {
  const [active, setActive] = useState<string>();
  const [showMissing, setShowMissing] = useState(false);
  const added = useRef(false);
  const wide = useIsWide();
  const rules = useMemo(() => scheduleRules(schedule, base), [schedule, base]);
  const names = useMemo(() => new Set(schedule.marks.map(memberOf)), [schedule.marks]);
  const template = TEMPLATES[form.template];
  const { basis, fields, reading, member, problem, isError } = runTemplate(
    template,
    form.entries,
    rules,
    freeName(template.title, names),
  );
  const flagged = member?.marks.filter(({ warnings }) => warnings.length > 0).length;
  // A concrete member brings its sizes, which leaves its bars as the question to answer.
  const [sized] = useState(prefill?.templates.includes(form.template) && reading.missing.length === 0);
  const rank = ({ section }: Field): number => (sized && section === SIZES ? 1 : 0);

  const add = (replacing = false): void => {
    if (added.current) return;
    if (!member) return setShowMissing(true);
    const marks = member.marks.map(({ entries }) => entries);
    const next = replacing ? replaceMember(schedule, member.name, marks) : appendMarks(schedule, marks);
    if (!next.ok) return toast.error(next.error);
    added.current = true;
    form.change(({ name: _name, count: _count, ...kept }) => kept);
    onAdd(next.value, member.name);
  };
  const reset = (): void => {
    form.change(() => ({}));
    toast.done('Cleared', { label: 'Undo', onPress: () => form.change(() => form.entries) });
  };

  const diagram = (
    <Diagram
      drawing={template.draw(reading, basis)}
      label={`${template.title} with its bars`}
      active={active}
      height={wide ? 260 : 150}
    />
  );
  return (
    <Screen
      header={
        <StackHeader
          title={TITLE}
          subtitle={(sized && reading.texts.name) || 'As your drawing gives it'}
          onBack={onClose}
        >
          {Object.keys(form.entries).length > 0 && <IconButton icon="refresh" label="Start again" onPress={reset} />}
        </StackHeader>
      }
      pinned={
        <ResultBanner
          label="Steel"
          text={member && showWeight(member.kg, basis)}
          note={member && counted(member.marks.length, 'mark', basis.decimalMark)}
          aside={flagged ? [{ label: 'To check', text: counted(flagged, 'mark', basis.decimalMark) }] : undefined}
          caution={findDoubts(fields, reading)[0]?.caution}
          problem={problem}
          isError={isError}
        />
      }
      footer={
        <TemplateFooter
          summary={member?.summary}
          taken={member && names.has(member.name) ? member.name : undefined}
          disabled={isError}
          onAdd={add}
        />
      }
    >
      <ScrollBody>
        <Chips label="Kind of member" options={OPTIONS} value={form.template} onChange={form.choose} />
        <Columns
          inputs={
            <>
              {!wide && diagram}
              <FieldList
                fields={[0, 1].flatMap((place) => fields.filter((field) => rank(field) === place))}
                reading={reading}
                showMissing={showMissing}
                onChange={(key, entry) => form.change((entries) => ({ ...entries, [key]: entry }))}
                onActive={setActive}
              />
            </>
          }
          results={
            <>
              {wide && diagram}
              {member && (
                <AfterPaint>
                  <MarksPreview marks={member.marks} basis={basis} />
                </AfterPaint>
              )}
            </>
          }
        />
      </ScrollBody>
    </Screen>
  );
}

/** Turns a member's sizes and bars into marks for the schedule. */
export function MemberTemplates(props: Props): ReactElement {
  const form = useMemberForm(props.prefill);
  if (!form) return <Screen header={<StackHeader title={TITLE} onBack={props.onClose} />}>{null}</Screen>;
  return <TemplateForm key={form.template} {...props} form={form} />;
}
