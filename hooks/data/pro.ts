import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { buyPro, checkEntitlement, loadOffer, restorePurchases } from '@/services/pro';
import { useWrite } from './ledger';

export { billingControls } from '@/services/pro';

export const useOffer = () => useQuery({ queryKey: ['offer'], queryFn: loadOffer });
export const useBuyPro = () => useWrite(buyPro);
export const useRestorePurchases = () => useWrite(restorePurchases);

/** Asks the store once the data is on screen. Nothing waits for the answer, and a failure changes nothing. */
export function useEntitlementCheck(loaded: boolean): void {
  const { mutate } = useWrite(checkEntitlement);
  useEffect(() => {
    if (loaded) mutate();
  }, [loaded, mutate]);
}
