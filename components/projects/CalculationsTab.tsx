import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { findCalculator } from '@/calculators/catalogue';
import { Button, IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import type { IconName } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { BODY } from '@/components/common/Screen';
import { confirmDelete } from '@/components/saving/confirmDelete';
import { useHasDraft } from '@/hooks/useHasDraft';
import { deleteCalculation, type OpenProject } from '@/stores/projects';
import type { Calculation } from '@/types/calculation';

function CalculationCard({ calculation, billed }: { calculation: Calculation; billed: boolean }): ReactElement {
  const { id, projectId, title, summary } = calculation;
  const edited = useHasDraft(id);
  const tile = findCalculator(calculation.calculatorKey);
  const remove = (): Promise<void> =>
    confirmDelete(title, () => deleteCalculation(projectId, id), billed ? 'Its lines stay in the BOQ.' : '');
  return (
    <Card flush>
      <Row
        icon={(tile?.icon ?? 'calculator') as IconName}
        tone={tile?.tone}
        title={title}
        subtitle={[summary, billed && 'in the BOQ', edited && 'changes not saved'].filter(Boolean).join(' · ')}
        onPress={() => router.navigate(`/projects/${projectId}/calculation/${id}`)}
        trailing={
          <IconButton kind="bare" icon="trash-outline" label={`Delete ${title}`} onPress={() => void remove()} />
        }
      />
    </Card>
  );
}

const toCalculators = (): void => router.navigate('/');

export function CalculationsTab({
  project,
  calculations,
}: Pick<OpenProject, 'project' | 'calculations'>): ReactElement {
  const billed = useMemo(() => new Set(project.items.map(({ calculationId }) => calculationId)), [project.items]);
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
