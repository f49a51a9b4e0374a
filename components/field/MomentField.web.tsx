import type { ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';
import { FIRST_DAY, LAST_DAY } from '@/constants/limits';
import { FieldFrame } from './FieldFrame';
import { INPUT_STYLE } from './inputStyle';
import type { MomentFieldProps } from './MomentField';

export function MomentField({ label, mode, value, onChange, error }: MomentFieldProps): ReactNode {
  const { theme } = useUnistyles();
  return (
    <FieldFrame label={label} error={error}>
      <input
        type={mode}
        aria-label={label}
        value={value}
        {...(mode === 'date' && { min: FIRST_DAY, max: LAST_DAY })}
        onChange={(event) => onChange(event.target.value)}
        style={{ ...INPUT_STYLE, width: '100%', boxSizing: 'border-box', color: theme.ink }}
      />
    </FieldFrame>
  );
}
