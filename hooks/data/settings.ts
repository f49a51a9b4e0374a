import { useMutation } from '@tanstack/react-query';
import { changeCurrency, previewCurrencyChange } from '@/services/currency';
import { finishFirstRun, saveReminderSettings } from '@/services/settings';
import { useWrite } from './ledger';

export const useFinishFirstRun = () => useWrite(finishFirstRun);
export const useSaveReminderSettings = () => useWrite(saveReminderSettings);
export const usePreviewCurrencyChange = () => useMutation({ mutationFn: previewCurrencyChange });
export const useChangeCurrency = () => useWrite(changeCurrency);
