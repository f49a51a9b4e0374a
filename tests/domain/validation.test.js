import * as fc from 'fast-check';
import { CURRENCIES, largestAmount, plainAmount } from '@/domain/currency';
import { checkCategory, checkPassphrase, checkSubscription } from '@/domain/validation';
import { draft } from '../support/records';

const amountOf = (amount, currency = 'USD') => checkSubscription(draft({ amount }), currency);

test.each([
  ['12.99', 'USD', 1299],
  ['12,99', 'USD', 1299],
  [' 12 ', 'USD', 1200],
  ['.5', 'USD', 50],
  ['12.', 'USD', 1200],
  ['1,250.00', 'USD', 125000],
  ['1.250,00', 'USD', 125000],
  ['1 250', 'USD', 125000],
  ['9999999.99', 'USD', 999999999],
  ['１２．９９', 'USD', 1299],
  ['١٢٫٩٩', 'USD', 1299],
  ['1200', 'JPY', 1200],
  ['12.00', 'JPY', 12],
  ['1,234', 'KWD', 1234],
])('"%s" in %s is %i', (text, currency, minor) => {
  expect(amountOf(text, currency).value.amountMinor).toBe(minor);
});

test.each([
  ['', 'USD', /Enter an amount/],
  ['0', 'USD', /more than 0/],
  ['-5', 'USD', /more than 0/],
  ['1e3', 'USD', /as a number/],
  ['12.9.9', 'USD', /as a number/],
  ['1,2,3', 'USD', /as a number/],
  ['5.0049', 'USD', /2 decimals/],
  ['1,250', 'USD', /two ways/],
  ['1,000', 'JPY', /two ways/],
  ['12.5', 'JPY', /no decimals/],
  ['10000000', 'USD', /at most 9999999.99/],
  ['10000000', 'JPY', /at most 9999999\./],
  ['9999999.991', 'KWD', /at most/],
  ['9'.repeat(400), 'USD', /at most/],
])('"%s" in %s is refused', (text, currency, message) => {
  expect(amountOf(text, currency).errors.amount).toMatch(message);
});

test('any amount in any currency reads back from its field', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...CURRENCIES),
      fc.integer({ min: 1, max: 9_999_999_990 }),
      fc.constantFrom('.', ','),
      ({ code }, any, mark) => {
        const minor = (any % largestAmount(code)) + 1;
        expect(amountOf(plainAmount(minor, code).replace('.', mark), code).value.amountMinor).toBe(minor);
      },
    ),
  );
});

// Stored amounts depend on these, so a new version of the table must not change them unnoticed.
test('the currencies without two digits', () => {
  const withDigits = (count) =>
    CURRENCIES.filter(({ digits }) => digits === count)
      .map(({ code }) => code)
      .join(' ');
  expect(withDigits(0)).toBe('BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF');
  expect(withDigits(3)).toBe('BHD IQD JOD KWD LYD OMR TND');
  expect(CURRENCIES.filter(({ digits }) => digits === 2)).toHaveLength(134);
});

test.each([
  [{ name: '  ' }, 'name'],
  [{ name: 'x'.repeat(61) }, 'name'],
  [{ name: 'a\0b' }, 'name'],
  [{ name: 'a\ud800' }, 'name'],
  [{ notes: 'x'.repeat(501) }, 'notes'],
  [{ startDate: '2026-02-30' }, 'startDate'],
  [{ startDate: '1969-12-31' }, 'startDate'],
  [{ cycleType: 'custom', customEvery: '0' }, 'customEvery'],
  [{ cycleType: 'custom', customEvery: '366' }, 'customEvery'],
  [{ cycleType: 'custom', customEvery: '1.5' }, 'customEvery'],
  [{ cycleType: 'semimonthly', semiFirst: '29' }, 'semiFirst'],
  [{ cycleType: 'semimonthly', semiFirst: '15' }, 'semiSecond'],
  [{ hasTrial: true }, 'trialEndsOn'],
  [{ hasTrial: true, trialEndsOn: '2027-01-05' }, 'trialEndsOn'],
  [{ reminders: ['31'] }, 'reminders'],
  [{ reminders: ['1', '1'] }, 'reminders'],
])('%j is an error of %s alone', (fields, name) => {
  expect(Object.keys(checkSubscription(draft(fields), 'USD').errors)).toEqual([name]);
});

test('all errors come at once, and hidden fields raise none', () => {
  const { errors } = checkSubscription(
    draft({ name: '', amount: '', cycleType: 'custom', customEvery: '', semiFirst: 'x', trialEndsOn: 'x' }),
    'USD',
  );
  expect(Object.keys(errors).sort()).toEqual(['amount', 'customEvery', 'name']);
});

test('length counts characters, and the two days are put in order', () => {
  const { value } = checkSubscription(
    draft({ name: '🎬'.repeat(60), cycleType: 'semimonthly', semiFirst: '20', semiSecond: '5' }),
    'USD',
  );
  expect(value.semiDays).toEqual([5, 20]);
});

test.each(['CAFE\u0301', ' uncategorised'])('the category name "%s" is taken', (name) => {
  expect(checkCategory({ name, colour: '#8B5CF6' }, [{ name: 'Café' }]).errors.name).toMatch(/already/);
});

test('a passphrase has ten characters and is typed twice', () => {
  expect(checkPassphrase({ passphrase: '123456789', repeated: 'x' }).errors).toEqual({
    passphrase: 'Use at least 10 characters.',
    repeated: 'The two passphrases differ.',
  });
  expect(checkPassphrase({ passphrase: '1234567890', repeated: '1234567890' }).errors).toBeUndefined();
});
