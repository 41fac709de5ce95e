import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { BLANK_LINE } from '@/calculators/records/boqLine';
import { Button, IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { confirm } from '@/components/common/confirm';
import { NotFound } from '@/components/common/NotFound';
import { Row } from '@/components/common/Row';
import { Screen, ScrollBody } from '@/components/common/Screen';
import { Sheet } from '@/components/common/Sheet';
import { StackHeader } from '@/components/common/StackHeader';
import { Text } from '@/components/common/Text';
import { toast } from '@/components/common/toast';
import { TotalBanner } from '@/components/common/TotalBanner';
import { FieldList } from '@/components/fields/FieldList';
import { useEditor } from '@/components/saving/useEditor';
import { removeItem } from '@/functions/billing/boq';
import type { ItemFigures } from '@/functions/billing/items';
import { offersFor } from '@/functions/billing/offers';
import { tieLine, tiesOf } from '@/functions/billing/tie';
import { newId } from '@/functions/newId';
import { useBasis } from '@/hooks/useBasis';
import { useLineDraft } from '@/hooks/useLineDraft';
import { saveLine } from '@/stores/billing';
import { useMaterials } from '@/stores/materials';
import { changeProject, type OpenProject } from '@/stores/projects';
import { amountText, repricedText, workingText, type MoneyStyle } from './labels';
import { QuantityNote, RateNotes } from './LineNotes';
import { LinePlace } from './LinePlace';
import { Offers } from './Offers';
import { Prompt } from './Prompt';
import { TieSheet, tieText } from './TieSheet';

interface LibraryProps {
  item: ItemFigures;
  style: MoneyStyle;
  onChoose: (item: ItemFigures) => void;
  onClose: () => void;
}

function LibrarySheet({ item, style, onChoose, onClose }: LibraryProps): ReactElement {
  const materials = useMaterials((store) => store.materials);
  const offers = offersFor(item, { materials, currency: style.currency });
  return (
    <Sheet title="From library" subtitle={item.description.slice(0, 80)} onClose={onClose}>
      {offers.length > 0 ? (
        <Offers offers={offers} style={style} onChoose={(offer) => onChoose(offer.item)} />
      ) : (
        <Text color="secondary">{`The Library has no price in ${style.currency} per ${item.unit}, or per a unit that it converts to.`}</Text>
      )}
    </Sheet>
  );
}

/** One line of a BOQ: a stored one, or a new one that is typed or taken from the Library. */
export function LineEditor({ project, calculations }: Pick<OpenProject, 'project' | 'calculations'>): ReactElement {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const { decimalMark, unitSystem } = useBasis();
  const [stored] = useState(() => project.items.find((item) => item.id === itemId));
  const [id] = useState(() => stored?.id ?? newId());
  const [sheet, setSheet] = useState<'library' | 'tie' | undefined>(itemId === 'library' ? itemId : undefined);
  const [focus, setFocus] = useState(itemId === 'new' ? 'description' : undefined);
  const [tried, setTried] = useState(false);
  const form = useLineDraft(project, id, stored ?? BLANK_LINE);
  const { item, reading, fields } = form;
  const { onBack, busy, commit } = useEditor(form.edited);
  if (!stored && itemId !== 'new' && itemId !== 'library') return <NotFound what="line" />;

  const style = { currency: project.currency, decimalMark };
  const write = async (): ReturnType<typeof saveLine> => {
    // On a small phone the keyboard hides the editor's own word on this.
    const repriced = repricedText(project, form.line, decimalMark);
    const saved = await saveLine(project.id, form.line);
    if (saved.ok && repriced) toast.done(`Also repriced ${repriced}`);
    if (saved.ok && saved.value.libraryError)
      toast.error(`Saved here, but not in the Library. ${saved.value.libraryError}`);
    return saved;
  };
  const save = (): void => (reading.valid ? commit(write) : setTried(true));
  const remove = async (): Promise<void> => {
    const text = stored?.description.slice(0, 200) ?? '';
    if (await confirm({ title: 'Delete this line?', text, action: 'Delete', danger: true }))
      commit(() => changeProject(project.id, (now) => removeItem(now, id)));
  };
  const choose = (chosen: ItemFigures): void => {
    const isUntied = !chosen.source && !item.source && chosen.goods?.measure;
    const ties = isUntied ? tiesOf(calculations, chosen.goods?.measure) : [];
    form.replace(ties.length === 1 ? tieLine(chosen, ties[0], unitSystem) : chosen);
    setSheet(ties.length > 1 ? 'tie' : undefined);
    setFocus(chosen.quantity || ties.length > 0 ? undefined : 'quantity');
  };
  const ties = item.source && !item.measure ? [] : tiesOf(calculations, item.measure ? undefined : item.goods?.measure);
  const calculation = calculations.find((each) => each.id === item.calculationId);
  const readable = reading.values.quantity !== undefined && !reading.fields.rate.error;

  return (
    <Screen
      header={
        <StackHeader
          title={stored ? 'Edit line' : 'New line'}
          subtitle={calculation?.title ?? project.name}
          onBack={onBack}
        >
          {stored && <IconButton icon="trash-outline" label="Delete line" onPress={() => void remove()} />}
        </StackHeader>
      }
      pinned={
        <TotalBanner
          label="Cost"
          text={readable ? amountText(item, style) : undefined}
          note={workingText(item, style)}
          problem="Enter a quantity and a rate"
        />
      }
      footer={
        <>
          <Button grow icon="cube-outline" label="From library" onPress={() => setSheet('library')} />
          <Button grow kind="brand" label="Save line" busy={busy} onPress={save} />
        </>
      }
    >
      <ScrollBody>
        <Card>
          <FieldList
            bare
            key={focus}
            fields={fields}
            reading={reading}
            autoFocus={focus}
            showMissing={tried}
            onChange={form.change}
            onSubmit={save}
          />
          <RateNotes project={project} form={form} style={style} />
        </Card>
        {(ties.length > 0 || item.measure) && (
          <Card flush>
            <Row
              icon="link"
              title="Follow a quantity"
              subtitle={
                calculation && item.measure
                  ? tieText({ calculation, measure: item.measure })
                  : 'A calculation’s concrete, steel, formwork or area'
              }
              onPress={() => setSheet('tie')}
            />
          </Card>
        )}
        <LinePlace project={project} item={item} onChange={form.place} />
      </ScrollBody>
      <QuantityNote form={form} style={style} />
      {form.converted && (
        <Prompt
          text={`Converted from ${workingText(form.base, style)}`}
          action="Keep numbers"
          onPress={form.keepFigures}
        />
      )}
      {sheet === 'library' && (
        <LibrarySheet item={item} style={style} onChoose={choose} onClose={() => setSheet(undefined)} />
      )}
      {sheet === 'tie' && <TieSheet item={item} ties={ties} onChoose={choose} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
