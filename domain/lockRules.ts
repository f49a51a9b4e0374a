import { PIN_LENGTH } from '@/constants/limits';

const FREE_ATTEMPTS = 5;
const FIRST_BLOCK_MS = 30_000;
export const BACKGROUND_GRACE_MS = 60_000;

export interface ClockReading {
  wall: number;
  monotonic: number;
}

export const isPin = (text: string): boolean =>
  /^\d+$/.test(text) && text.length >= PIN_LENGTH.shortest && text.length <= PIN_LENGTH.longest;

export const blockAfter = (failures: number): number =>
  failures < FREE_ATTEMPTS ? 0 : FIRST_BLOCK_MS * 2 ** (failures - FREE_ATTEMPTS);

/** The monotonic clock may stop while the phone sleeps, and the wall clock can be set, so both are asked. */
export function wasAwayTooLong(left: ClockReading, back: ClockReading): boolean {
  const wall = back.wall - left.wall;
  return wall < 0 || Math.max(wall, back.monotonic - left.monotonic) >= BACKGROUND_GRACE_MS;
}
