import { use, useState } from 'react';
import { ScreenMemory } from '@/context/screen';
import { observable, type Observable } from '@/services/observable';
import { useObserved } from './useObserved';

/** A value that belongs to the route, so that it survives a lock and can be set while the app is locked. */
export function useKept<Value>(name: string, initial: Value): Observable<Value> {
  const memory = use(ScreenMemory)!;
  const [kept] = useState(() => {
    if (!memory.has(name)) memory.set(name, observable<unknown>(initial));
    return memory.get(name) as Observable<Value>;
  });
  return kept;
}

export function useKeptState<Value>(name: string, initial: Value): [Value, (value: Value) => void] {
  const kept = useKept(name, initial);
  return [useObserved(kept), kept.set];
}
