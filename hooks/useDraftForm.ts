import { useEffect, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { Checked } from '@/domain/fields';
import { useKept } from './useKeptState';

/** A form checked by the domain's own rules, whose half-typed values outlast a lock unless they are secret. */
export function useDraftForm<Draft extends FieldValues>(
  initial: Draft,
  check: (draft: Draft) => Checked<unknown>,
  { secret = false } = {},
): UseFormReturn<Draft> {
  const [defaultValues] = useState(initial as DefaultValues<Draft>);
  const kept = useKept<Draft | null>('draft', null);
  const form = useForm<Draft>({
    defaultValues,
    resolver(values) {
      const { errors } = check(values);
      if (!errors) return { values, errors: {} };
      const messages = Object.entries(errors).map(([name, message]) => [name, { type: 'validate', message }]);
      return { values: {}, errors: Object.fromEntries(messages) as FieldErrors<Draft> };
    },
  });

  const { reset, getValues } = form;
  useEffect(() => {
    const draft = kept.get();
    if (draft) reset(draft, { keepDefaultValues: true });
    return () => kept.set(secret ? null : getValues());
  }, [kept, reset, getValues, secret]);

  return form;
}
