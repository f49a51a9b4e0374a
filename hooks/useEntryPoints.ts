import { router } from 'expo-router';
import { useEffect } from 'react';
import { offerQuickAdd } from '@/platform/quickActions';
import { onReminderTap } from '@/services/reminders';

/** A tapped reminder and the quick action only set the route, which shows nothing until the app is unlocked. */
export function useEntryPoints(): void {
  useEffect(() => onReminderTap((id) => router.push(`/subscription/${id}`)), []);
  useEffect(() => offerQuickAdd(() => router.push('/subscription/new')), []);
}
