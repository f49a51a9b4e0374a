import { useState, type ReactNode } from 'react';
import { counted } from '@/domain/text';
import { useBlockSeconds } from '@/hooks/data/lock';
import { PinPad } from './PinPad';

const MINUTES_FROM = 600;

export function PinCheck({
  prompt,
  check,
}: {
  prompt: string;
  check: (pin: string) => Promise<boolean>;
}): ReactNode {
  const seconds = useBlockSeconds();
  const [wrong, setWrong] = useState(false);
  const wait =
    seconds < MINUTES_FROM ? counted(seconds, 'second') : counted(Math.ceil(seconds / 60), 'minute');

  async function submit(pin: string): Promise<boolean> {
    setWrong(false);
    const right = await check(pin);
    setWrong(!right);
    return right;
  }

  const problem =
    seconds > 0 ? `Too many wrong PINs. Try again in ${wait}.` : wrong ? 'That PIN is wrong.' : undefined;
  return <PinPad prompt={prompt} problem={problem} blocked={seconds > 0} onSubmit={submit} />;
}
