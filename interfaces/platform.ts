import type { Notice } from '@/domain/reminderPlan';
import type { Entitlement } from './records';

export type SecretName = 'database' | 'lock';

export interface SecureStorage {
  /** Null if there is no such entry. Throws if the storage cannot be read. */
  get(name: SecretName): Promise<string | null>;
  /** Resolves only once the value is known to be stored. */
  set(name: SecretName, value: string): Promise<void>;
  remove(name: SecretName): Promise<void>;
}

export type ReminderPermission = 'granted' | 'denied' | 'unasked';

export interface Reminders {
  /** Replaces any with the same id. Returns nothing when permission is missing. */
  schedule(id: string, fireAt: Date, title: string, body: string): Promise<string | undefined>;
  cancel(ids: string[]): Promise<void>;
  /** Delivered ones too. */
  cancelAll(): Promise<void>;
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<void>;
  listPending(): Promise<Notice[]>;
  /** Reports the id of each tapped reminder, the one that launched the app included. Returns a way to stop. */
  onTap(listener: (id: string) => void): () => void;
}

export type ProductId = Exclude<Entitlement, 'none'>;

export interface Product {
  id: ProductId;
  /** As the store words it. */
  price: string;
  trialDays?: number;
}

/** Each call rejects when the store is unreachable or refuses. */
export interface Billing {
  /** Shown on the Upgrade sheet, under the options. */
  terms: string;
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}

export interface Files {
  share(name: string, content: Uint8Array<ArrayBuffer>, kind: 'csv' | 'backup'): Promise<void>;
  /** Null if the user cancels. A file over the limit is refused without being read. */
  pick(megabytes: number): Promise<PickedFile | null>;
  /** Deletes what exports and the picker left in the cache. */
  sweep(): void;
}

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

export interface Biometrics {
  isAvailable(): Promise<boolean>;
  /** False for a stranger, a cancel and any error alike. */
  recognise(): Promise<boolean>;
}
