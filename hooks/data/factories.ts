import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { LedgerChange } from '@/interfaces/changes';
import type { Ledger } from '@/interfaces/records';
import { applyChange } from '@/services/ledger';
import { LEDGER_KEY } from './ledger';

type Hook<Result, Input> = () => UseMutationResult<Result, Error, Input>;

/** The hook for a service that leaves the loaded ledger as it is. */
export function actionHook<Result, Input = void>(
  service: (input: Input) => Promise<Result>,
): Hook<Result, Input> {
  return function useAction() {
    return useMutation({ mutationFn: (input: Input) => service(input) });
  };
}

/** The hook for a write. It brings the loaded ledger up to date with what was stored. */
export function writeHook<Input = void>(
  service: (input: Input) => Promise<LedgerChange>,
): Hook<LedgerChange, Input> {
  return function useWrite() {
    const client = useQueryClient();
    return useMutation({
      mutationFn: (input: Input) => service(input),
      onSuccess: (change) =>
        void client.setQueryData<Ledger>(LEDGER_KEY, (ledger) => ledger && applyChange(ledger, change)),
    });
  };
}
