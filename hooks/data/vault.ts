import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { inspectBackup, pickBackup, restoreBackup, shareBackup } from '@/services/backup';
import { checkIntegrity, reportOnStorage } from '@/services/storageReport';
import { eraseAllData, launchVault, retryVault, vault } from '@/services/vault';
import { useObserved } from '../useObserved';
import { useWrite } from './ledger';

export type { RecordCounts } from '@/services/storageReport';
export type { VaultFault } from '@/services/vault';

export const useVault = () => useObserved(vault);
export const useLaunch = (): void => useEffect(() => void launchVault(), []);
export const useRetryVault = () => useMutation({ mutationFn: retryVault });
export const useEraseAllData = () => useMutation({ mutationFn: eraseAllData });
export const useStorageReport = () => useQuery({ queryKey: ['storage'], queryFn: reportOnStorage });
export const useCheckIntegrity = () => useMutation({ mutationFn: checkIntegrity });
export const useShareBackup = () => useWrite(shareBackup);
export const usePickBackup = () => useMutation({ mutationFn: pickBackup });
export const useInspectBackup = () => useMutation({ mutationFn: inspectBackup });
export const useRestoreBackup = () => useMutation({ mutationFn: restoreBackup });
