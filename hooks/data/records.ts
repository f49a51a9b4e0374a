import { deleteCategory, saveCategory } from '@/services/categories';
import { deleteIncome, saveIncome } from '@/services/incomes';
import {
  archiveSubscription,
  deleteSubscription,
  restoreSubscription,
  saveSubscription,
} from '@/services/subscriptions';
import { useWrite } from './ledger';

export const useSaveSubscription = () => useWrite(saveSubscription);
export const useArchiveSubscription = () => useWrite(archiveSubscription);
export const useRestoreSubscription = () => useWrite(restoreSubscription);
export const useDeleteSubscription = () => useWrite(deleteSubscription);
export const useSaveIncome = () => useWrite(saveIncome);
export const useDeleteIncome = () => useWrite(deleteIncome);
export const useSaveCategory = () => useWrite(saveCategory);
export const useDeleteCategory = () => useWrite(deleteCategory);
