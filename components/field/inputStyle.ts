import { CONTROL_HEIGHT, RADIUS } from '@/theme/metrics';
import { TYPE } from '@/theme/type';

/** For whatever control sits inside a field's outline. */
export const INPUT_STYLE = {
  minHeight: CONTROL_HEIGHT - 2,
  borderRadius: RADIUS.control,
  borderWidth: 0,
  paddingLeft: 16,
  paddingRight: 16,
  fontFamily: TYPE.body.fontFamily,
  fontSize: TYPE.body.fontSize,
  backgroundColor: 'transparent',
} as const;

/** Keeps what is typed out of the keyboard's dictionary and the browser's autofill and spelling service. */
export const PRIVATE_TYPING = {
  autoCorrect: false,
  autoComplete: 'off',
  spellCheck: false,
  importantForAutofill: 'no',
} as const;
