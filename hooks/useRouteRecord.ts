import { useLocalSearchParams } from 'expo-router';

/** The record that the route's `[id]` names. */
export function useRouteRecord<Stored extends { id: string }>(
  records: readonly Stored[],
): Stored | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  return records.find((record) => record.id === id);
}
