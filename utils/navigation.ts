import { router } from 'expo-router';
import { monthKey } from '@/domain/day';
import type { Month } from '@/interfaces/records';

/** A screen opened by a link has nothing behind it. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

export const openSubscription = (id: string): void => router.push(`/subscription/${id}`);
export const addSubscription = (): void => router.push('/subscription/new');
export const addIncome = (): void => router.push('/income/new');
export const openCategory = (key: string): void => router.push(`/analysis/category/${key}`);
export const openMonth = (month: Month, category?: string): void =>
  router.push({ pathname: '/analysis/month/[month]', params: { month: monthKey(month), category } });
