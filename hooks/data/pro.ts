import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { buyPro, checkEntitlement, loadOffer, restorePurchases, type Offer } from '@/services/pro';
import { writeHook } from './factories';

export { billingControls } from '@/services/pro';

export const useOffer = (): UseQueryResult<Offer> => useQuery({ queryKey: ['offer'], queryFn: loadOffer });
export const useBuyPro = writeHook(buyPro);
export const useRestorePurchases = writeHook(restorePurchases);
const useCheck = writeHook(checkEntitlement);

/** Asks the store once the data is on screen. Nothing waits for the answer, and a failure changes nothing. */
export function useEntitlementCheck(loaded: boolean): void {
  const { mutate } = useCheck();
  useEffect(() => {
    if (loaded) mutate();
  }, [loaded, mutate]);
}
