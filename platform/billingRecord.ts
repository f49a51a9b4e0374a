import { getItemAsync, setItemAsync } from 'expo-secure-store';

/** Where the local Billing keeps what a store would: outside the database, and untouched by Erase. */
export const billingRecord = {
  get: (): Promise<string | null> => getItemAsync('local-billing'),
  set: (value: string): Promise<void> => setItemAsync('local-billing', value),
};
