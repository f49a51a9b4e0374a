export const billingRecord = {
  get: async (): Promise<string | null> => localStorage.getItem('local-billing'),
  set: async (value: string): Promise<void> => localStorage.setItem('local-billing', value),
};
