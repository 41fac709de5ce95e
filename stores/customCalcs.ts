import { create } from 'zustand';
import { timestampAfter } from '@/functions/timestamp';
import { repository } from '@/services/storage';
import type { CustomCalc } from '@/types/customCalc';
import type { Result } from '@/types/result';
import { byName, including, without } from './lists';
import { inTurn, save } from './queue';

/** By name. */
export const useCustomCalcs = create<{ customCalcs: CustomCalc[] }>(() => ({ customCalcs: [] }));

export async function loadCustomCalcs(): Promise<void> {
  useCustomCalcs.setState({ customCalcs: byName(await repository.getAll('customCalc')) });
}

export function saveCustomCalc(edited: Omit<CustomCalc, 'updatedAt'> | CustomCalc): Promise<Result<CustomCalc>> {
  return inTurn(async () => {
    const before = await repository.get('customCalc', edited.id);
    const customCalc = { ...edited, updatedAt: timestampAfter(before?.updatedAt) };
    await save({ kind: 'customCalc', data: customCalc });
    useCustomCalcs.setState(({ customCalcs }) => ({ customCalcs: byName(including(customCalcs, customCalc)) }));
    return customCalc;
  });
}

export function deleteCustomCalc(id: string): Promise<Result<void>> {
  return inTurn(async () => {
    await repository.delete('customCalc', [id]);
    useCustomCalcs.setState(({ customCalcs }) => ({ customCalcs: without(customCalcs, id) }));
  });
}
