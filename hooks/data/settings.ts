import { changeCurrency, previewCurrencyChange } from '@/services/currency';
import { finishFirstRun, saveReminderSettings } from '@/services/settings';
import { actionHook, writeHook } from './factories';

export const useFinishFirstRun = writeHook(finishFirstRun);
export const useSaveReminderSettings = writeHook(saveReminderSettings);
export const usePreviewCurrencyChange = actionHook(previewCurrencyChange);
export const useChangeCurrency = writeHook(changeCurrency);
