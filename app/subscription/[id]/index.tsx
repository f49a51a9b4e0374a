import type { ReactNode } from 'react';
import { SubscriptionDetail } from '@/components/ui/subscriptions/SubscriptionDetail';
import { MissingPage } from '@/components/page/MissingPage';
import { useBook } from '@/context/book';
import { useRouteRecord } from '@/hooks/useRouteRecord';

export default function DetailRoute(): ReactNode {
  const item = useRouteRecord(useBook().subscriptions);
  return item ? <SubscriptionDetail item={item} /> : <MissingPage />;
}
