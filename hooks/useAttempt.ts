import { use } from 'react';
import Toast from 'react-native-toast-message';
import { OfferUpgrade } from '@/context/screen';
import { TierError } from '@/domain/errors';
import { messageOf } from '@/utils/labels';

const NOTICE_MS = 6000;

export const tell = (text: string): void => Toast.show({ type: 'success', text1: text });
export const warn = (text: string): void =>
  Toast.show({ type: 'info', text1: text, visibilityTime: NOTICE_MS });
const complain = (text: string): void =>
  Toast.show({ type: 'error', text1: text, visibilityTime: NOTICE_MS });

type Attempt = (work: Promise<unknown>, onProblem?: (message: string) => void) => Promise<boolean>;

/** Waits for an action and says whether it worked. A tier limit opens the Upgrade sheet; any other failure is shown. */
export function useAttempt(): Attempt {
  const offerUpgrade = use(OfferUpgrade);
  return (work, onProblem = complain) =>
    work.then(
      () => true,
      (error: unknown) => {
        if (error instanceof TierError) offerUpgrade(error.message);
        else onProblem(messageOf(error));
        return false;
      },
    );
}
