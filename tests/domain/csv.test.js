import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { subscriptionsCsv } from '@/domain/csv/exports';
import { planImport, recordsOf } from '@/domain/csv/importPlan';
import { parseCsv } from '@/domain/csv/parse';
import { AmbiguityError } from '@/domain/csv/question';
import { readTable } from '@/domain/csv/table';
import { largestAmount } from '@/domain/currency';
import { UserError } from '@/domain/errors';
import { figuresOf } from '@/scripts/figures';
import { subscription } from '../support/arbitraries';
import { item, noon, TODAY } from '../support/records';

const sample = (name) => readFileSync(`tests/fixtures/csv/${name}.csv`);
const CLEAN = sample('clean').toString();

async function imported(content, { currency = 'USD', answers = {} } = {}) {
  const plan = await planImport(readTable(new Uint8Array(Buffer.from(content))), {
    currency,
    existing: [],
    answers,
  });
  let id = 0;
  return { skipped: plan.skipped, ...recordsOf(plan.items, [], noon(TODAY), () => String(++id)) };
}

const withCells = (amounts, dates = []) =>
  `name;amount;cycle;start_date\n${amounts.map((amount, at) => `Item;${amount};monthly;${dates[at] ?? '2026-01-31'}`).join('\n')}`;
const amountsOf = async (amounts, options) =>
  (await imported(withCells(amounts), options)).subscriptions.map((one) => one.amountMinor);
const datesOf = async (dates, options) =>
  (
    await imported(
      withCells(
        dates.map(() => 5),
        dates,
      ),
      options,
    )
  ).subscriptions.map((one) => one.startDate);

describe('the sample files', () => {
  test.each(['clean', 'european-spreadsheet'])(
    '%s gives 8 items and the stated totals, and exports as clean.csv',
    async (name) => {
      const records = await imported(sample(name));
      expect([records.subscriptions.length, records.skipped]).toEqual([8, []]);
      expect(figuresOf(records, TODAY)).toMatchObject({ monthlyTotal: 152401, yearlyTotal: 1828808 });
      expect(subscriptionsCsv({ ...records, settings: { currency: 'USD' } }, false)).toBe(CLEAN);
    },
  );

  test('bad-rows skips each with its own reason', async () => {
    const { subscriptions, skipped } = await imported(sample('bad-rows'));
    const reasons = [
      /name/,
      /more than 0/,
      /real date/,
      /another currency/,
      /must differ/,
      /trial cannot end/,
      /2 decimals/,
    ];
    expect(subscriptions.map(({ name }) => name)).toEqual(['Film Club', 'Rent']);
    expect(skipped).toEqual(
      reasons.map((reason, at) => ({ line: at + 3, reason: expect.stringMatching(reason) })),
    );
  });

  test('ambiguous-dates asks, and follows the answer', async () => {
    await expect(imported(sample('ambiguous-dates'))).rejects.toThrow(
      /tells day from month: 03\/04\/2026 on line 2/,
    );
    const { subscriptions } = await imported(sample('ambiguous-dates'), {
      answers: { dateOrder: 'month-first' },
    });
    expect(subscriptions.map((one) => one.startDate)).toEqual(['2026-03-04', '2025-01-06']);
  });
});

describe('a file as people save it', () => {
  const rows = [...parseCsv(CLEAN.slice(1), ',')].map(({ cells }) => cells);
  const saved = (table, delimiter = ',', end = '\n') =>
    table.map((cells) => cells.map((cell) => `"${cell}"`).join(delimiter)).join(end);
  test.each([
    ['old Mac line ends', saved(rows, ',', '\r')],
    ['tabs', saved(rows, '\t')],
    ['spaces after commas', saved(rows, ', ')],
    ['Excel’s separator line', `sep=;\r\n${saved(rows, ';')}`],
    [
      'columns in reverse, and one more',
      saved(rows.map((cells, at) => [at ? 'x' : 'Paid by', ...cells].reverse())),
    ],
    [
      'loud, spaced headers',
      saved([rows[0].map((name) => ` ${name.toUpperCase().replace('_', ' ')} `), ...rows.slice(1)]),
    ],
    ['title and empty rows', `Our costs, 2026\n\n${saved(rows, ',', '\n,,,\n')}\n\n`],
    ['a full-width currency code', CLEAN.replaceAll('USD', 'ＵＳＤ')],
    ['a cycle called quarterly', CLEAN.replace('custom,3,month', 'Quarterly,,')],
    ['decomposed accents', CLEAN.normalize('NFD')],
    ['American dates', CLEAN.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$2/$3/$1')],
  ])('%s', async (_, content) => {
    expect(await imported(content)).toEqual(await imported(CLEAN));
  });

  test.each([
    '31/01/2026',
    '1/31/26',
    '2026/1/31',
    '31 Jan 2026',
    '31-Jan-26',
    'January 31st, 2026',
    'Saturday, 31 January 2026',
    '2026-01-31T00:00:00Z',
    '1/31/2026 12:00:00 AM',
    '20260131',
    '2026年1月31日',
  ])('the date %s', async (text) => expect(await datesOf([text])).toEqual(['2026-01-31']));

  test.each([
    '1250',
    '$1,250.00',
    '1.250,00 $',
    'USD 1 250,00',
    "1'250.00",
    '1\u202f250,0',
    '1250,-',
    'US$1250.0',
  ])('the amount %s', async (text) => {
    expect(await amountsOf([text])).toEqual([125000]);
  });

  test('the rest of the file settles 1,250 and 03/04', async () => {
    expect(await amountsOf(['1,250', '12.99'])).toEqual([125000, 1299]);
    expect(await amountsOf(['1.250', '12,99'])).toEqual([125000, 1299]);
    expect(await amountsOf(['¥1,250'], { currency: 'JPY' })).toEqual([1250]);
    expect(await datesOf(['03/04/2026', '13/04/2026'])).toEqual(['2026-04-03', '2026-04-13']);
  });

  test('what nothing settles is asked', async () => {
    await expect(amountsOf(['1,250', '12'])).rejects.toThrow('1,250 on line 2 could be 1.25 or 1250');
    await expect(datesOf(['13/04/2026', '04/13/2026'])).rejects.toBeInstanceOf(AmbiguityError);
  });

  test.each(['€12.99', '-12.99', '(12.99)', '12.99-', '12k', '1e3', '12%'])(
    'the amount %s is skipped, not misread',
    async (text) => {
      expect(await amountsOf([text])).toEqual([]);
    },
  );

  test('a slipped row, or an interval on a plain cycle, is skipped', async () => {
    const { skipped } = await imported(
      'name,cycle,every,start_date,amount\nA,monthly,,2026-01-01,12,99\nB,monthly,3,2026-01-01,5',
    );
    expect(skipped.map(({ reason }) => reason)).toEqual([
      expect.stringMatching(/more cells/),
      expect.stringMatching(/"custom"/),
    ]);
  });

  test('lines are counted through quoted line breaks', async () => {
    const { skipped } = await imported(
      'name,amount,cycle,start_date,notes\nA,1,monthly,2026-01-01,"x\r\ny"\nB,0,monthly,2026-01-01,',
    );
    expect(skipped).toMatchObject([{ line: 4 }]);
  });
});

test.each([
  ['UTF-16', Buffer.from(CLEAN, 'utf16le'), /CSV UTF-8/],
  ['Windows-1252', Buffer.from(withCells(['5']).replace('Item', 'Café'), 'latin1'), /CSV UTF-8/],
  ['an empty file', '\ufeff\n', /empty/],
  ['a missing column', 'name,amount,start_date\n', /no "cycle" column/],
  ['a repeated column', 'name,amount,cycle,start_date,Amount\n', /two "amount"/],
  ['an open quote', withCells(['5', '"5', '5']), /Line 3 opens/],
  ['over 5 MB', Buffer.alloc(5 * 1024 * 1024 + 1, 'a'), /over 5 MB/],
  ['over 20,000 rows', withCells(Array(20_001).fill('5')), /20,000 rows/],
])('%s is refused with its cause', async (_, content, message) => {
  await expect(imported(content)).rejects.toThrow(message);
});

describe('round trips', () => {
  const piece = fc.oneof(
    fc.constantFrom('=1+1', '+', '-', '@', "'", '"', ',', ';', ' ', '🎬', 'é', '日本'),
    fc.string({ unit: 'grapheme', maxLength: 1 }),
  );
  const text = (pieces, maxLength) =>
    fc.array(pieces, { maxLength }).map((parts) => parts.join('').normalize('NFC'));
  const name = (longest) =>
    text(piece, 5)
      .map((value) => value.trim())
      .filter((value) => value !== '' && value.length <= longest);
  const row = fc.record({
    base: subscription,
    name: name(60),
    category: fc.option(name(30)),
    notes: text(fc.oneof(piece, fc.constantFrom('\t', '\r', '\n', '\r\n')), 10),
    reminders: fc.uniqueArray(fc.nat(30), { maxLength: 10 }),
  });
  const userFields = ({ id, categoryId, archivedAt, ...fields }) => fields;

  test('export then import gives the same items', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(row, { maxLength: 6 }),
        fc.constantFrom('USD', 'JPY', 'KWD'),
        async (rows, currency) => {
          const items = rows.map(({ base, category, ...fields }) => ({
            ...base,
            ...fields,
            categoryId: category,
            amountMinor: Math.min(base.amountMinor, largestAmount(currency)),
          }));
          const categories = rows
            .filter(({ category }) => category)
            .map(({ category }) => ({ id: category, name: category }));
          const back = await imported(
            subscriptionsCsv({ subscriptions: items, categories, settings: { currency } }, true),
            { currency },
          );
          expect(back.subscriptions.map(userFields)).toEqual(items.map(userFields));
          const categoryNames = back.subscriptions.map(({ categoryId }) =>
            back.categories.find(({ id }) => id === categoryId)?.name.toLowerCase(),
          );
          expect(categoryNames).toEqual(rows.map(({ category }) => category?.toLowerCase()));
        },
      ),
    );
  });

  test('no cell starts a formula', () => {
    const items = ['=1+1', '+1', '-1', '@a'].map((start) => item({ name: start, notes: `\t${start}` }));
    const file = subscriptionsCsv(
      { subscriptions: items, categories: [], settings: { currency: 'USD' } },
      true,
    );
    expect(
      [...parseCsv(file, ',')].flatMap(({ cells }) => cells).filter((cell) => /^[=+\-@\t\r]/.test(cell)),
    ).toEqual([]);
  });

  test('any bytes give a result or a message', async () => {
    const bytes = [...Buffer.from(CLEAN)];
    const edit = fc.tuple(
      fc.nat(bytes.length - 1),
      fc.oneof(fc.nat(255), fc.constantFrom(34, 44, 10, 13, 59)),
    );
    const damaged = fc
      .array(edit, { maxLength: 12 })
      .map((edits) => Object.assign([...bytes], Object.fromEntries(edits)));
    await fc.assert(
      fc.asyncProperty(fc.oneof(fc.uint8Array(), damaged), async (content) => {
        const outcome = await imported(content).catch((error) => error);
        expect(outcome instanceof UserError || Array.isArray(outcome.skipped)).toBe(true);
      }),
      { numRuns: 1000 },
    );
  });
});
