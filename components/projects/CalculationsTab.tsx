import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { findCalculator } from '@/calculators/catalogue';
import { showCalculation } from '@/components/calculator/paths';
import { Button, IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import type { IconName } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { BODY } from '@/components/common/Screen';
import { useDrafts } from '@/stores/drafts';
import type { OpenProject } from '@/stores/projects';
import type { Calculation } from '@/types/calculation';
import { CalculationActions } from './CalculationActions';

function CalculationCard({ calculation, billed }: { calculation: Calculation; billed: boolean }): ReactElement {
  const { id, title, summary } = calculation;
  const edited = useDrafts(({ drafts }) => drafts.some((draft) => draft.id === id));
  const tile = findCalculator(calculation.calculatorKey);
  const [acting, setActing] = useState(false);
  return (
    <Card flush>
      <Row
        icon={(tile?.icon ?? 'calculator') as IconName}
        tone={tile?.tone}
        title={title}
        subtitle={[summary, billed && 'in the BOQ', edited && 'changes not saved'].filter(Boolean).join(' · ')}
        onPress={() => showCalculation(calculation)}
        trailing={
          <IconButton kind="bare" icon="ellipsis-vertical" label={`${title} actions`} onPress={() => setActing(true)} />
        }
      />
      {acting && <CalculationActions calculation={calculation} billed={billed} onClose={() => setActing(false)} />}
    </Card>
  );
}

const toCalculators = (): void => router.navigate('/');

export function CalculationsTab({
  project,
  calculations,
}: Pick<OpenProject, 'project' | 'calculations'>): ReactElement {
  const billed = new Set(project.items.map(({ calculationId }) => calculationId));
  return (
    <FlatList
      data={calculations}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <CalculationCard calculation={item} billed={billed.has(item.id)} />}
      contentContainerStyle={[BODY, { gap: 8, paddingTop: 8 }]}
      windowSize={5}
      ListEmptyComponent={
        <EmptyState
          icon="calculator-outline"
          title="No calculations yet"
          text="Work one out, then tap Save to project."
        >
          <Button kind="brand" label="Open calculators" onPress={toCalculators} />
        </EmptyState>
      }
      ListFooterComponent={
        calculations.length > 0 ? (
          <Button kind="plain" icon="add" label="New calculation" onPress={toCalculators} />
        ) : null
      }
    />
  );
}
