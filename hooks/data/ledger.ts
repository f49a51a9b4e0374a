import { useMutation, useQuery, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { LedgerChange } from '@/interfaces/changes';
import type { Ledger } from '@/interfaces/records';
import { applyChange, loadLedger } from '@/services/ledger';
import { failVault } from '@/services/vault';

const KEY = ['ledger'];

export type Write<Input> = UseMutationResult<LedgerChange, Error, Input>;

/** A read that fails leads to the recovery screen, never to figures with parts missing. */
export const orFailVault = <Result>(reading: Promise<Result>): Promise<Result> =>
  reading.catch((error: unknown) => {
    failVault(error);
    throw error;
  });

export function useLedger(open: boolean): Ledger | undefined {
  const { data } = useQuery({ queryKey: KEY, queryFn: () => orFailVault(loadLedger()), enabled: open });
  return open ? data : undefined;
}

/** Runs a write and brings the loaded ledger up to date with what it stored. */
export function useWrite<Input = void>(service: (input: Input) => Promise<LedgerChange>): Write<Input> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => service(input),
    onSuccess: (change) =>
      void client.setQueryData<Ledger>(KEY, (ledger) => ledger && applyChange(ledger, change)),
  });
}
