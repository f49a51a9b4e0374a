import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { inspectBackup, pickBackup, restoreBackup, shareBackup } from '@/services/backup';
import { checkIntegrity, reportOnStorage, type StorageReport } from '@/services/storageReport';
import { eraseAllData, launchVault, retryVault, vault, type VaultState } from '@/services/vault';
import { useObserved } from '../useObserved';
import { actionHook, writeHook } from './factories';

export type { RecordCounts } from '@/services/storageReport';
export type { VaultFault } from '@/services/vault';

export const useVault = (): VaultState => useObserved(vault);
export const useLaunch = (): void => useEffect(() => void launchVault(), []);
export const useRetryVault = actionHook(retryVault);
export const useEraseAllData = actionHook(eraseAllData);
export const useStorageReport = (): UseQueryResult<StorageReport> =>
  useQuery({ queryKey: ['storage'], queryFn: reportOnStorage });
export const useCheckIntegrity = actionHook(checkIntegrity);
export const useShareBackup = writeHook(shareBackup);
export const usePickBackup = actionHook(pickBackup);
export const useInspectBackup = actionHook(inspectBackup);
export const useRestoreBackup = actionHook(restoreBackup);
