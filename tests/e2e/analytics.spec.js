const { test, expect } = require('./fixtures');

const cents = (text) => Math.round(Number(text.match(/\$([\d,.]*\d)/)[1].replaceAll(',', '')) * 100);

async function open(user, ledger) {
  await user.startWith(ledger);
  await user.tab('Analytics');
}

/** Waits for the animation, then expects each bar's drawn width to match its row's amount. */
const expectProportional = (rows) =>
  expect(async () => {
    const drawn = await rows.evaluateAll((all) =>
      all.map((row) => [
        row.getAttribute('aria-label'),
        row.querySelector('rect').getBoundingClientRect().width,
        row.querySelector('svg').getBoundingClientRect().width,
      ]),
    );
    expect(drawn.length).toBeGreaterThan(1);
    for (const [label, width, track] of drawn)
      expect(width).toBeCloseTo(Math.max(cents(label) / cents(drawn[0][0]), 0.012) * track, 0);
  }).toPass({ timeout: 15_000 });

test('bars are proportional and add up to the Dashboard’s figures, in every mode', async ({ user }) => {
  await open(user, 'household');
  const rows = user.id('category-row');
  for (const [mode, total] of [
    ['Per month', '$1,942.68'],
    ['Per year', '$23,312.12'],
    ['Non-essential', '$5,029.92'],
  ]) {
    await user.choose(mode);
    await expect(user.id('breakdown-total')).toHaveText(total);
    await expectProportional(rows);
    const labels = await rows.evaluateAll((all) => all.map((row) => row.getAttribute('aria-label')));
    const rounding = (await user.id('rounding-row').allTextContents()).map(
      (text) => cents(text) * (text.includes('-') ? -1 : 1),
    );
    expect([...labels.map(cents), ...rounding].reduce((a, b) => a + b)).toBe(cents(total));
    expect(labels.map((label) => Number(label.match(/(\d+)%/)[1])).reduce((a, b) => a + b)).toBe(100);
  }
});

test('a slice opens its category, and an item its Detail', async ({ user, page }) => {
  await open(user, 'household');
  await user.choose('Ring');
  const slice = page.getByRole('img', { name: 'Housing, $1,115.00, 57%' });
  await expect(slice.locator('xpath=../..')).toHaveCSS('opacity', '1');
  const { width, height } = await slice.boundingBox();
  await slice.click({ position: { x: width - 22, y: height / 2 } });
  await expect(user.id('category-yearly')).toHaveText('$13,380.00');
  await expect(user.id('category-share')).toHaveText('57%');
  await expect(user.id('income-share')).toHaveText('39%');
  await expectProportional(user.id('item-row'));
  await user.id('item-row').first().click();
  await expect(user.id('yearly-cost')).toHaveText('$12,300.00');
});

test('a tiny share is visible and reachable', async ({ user }) => {
  await open(user, 'extremes');
  await expectProportional(user.id('category-row'));
  await user.id('category-row').last().click();
  await expect(user.id('category-monthly')).toHaveText('$0.01');
});

test('a month on the timeline agrees with the Calendar', async ({ user }) => {
  await open(user, 'household');
  await expect(user.id('timeline-2027-01')).toHaveAttribute(
    'aria-label',
    /\$1,861\.16 forecast; \+\$9\.99 trial ending; Housing/,
  );
  await expect(user.page.getByTestId('income-line')).toBeAttached();
  await user.id('timeline-2026-12').click();
  await expect(user.id('month-total')).toHaveText('$1,783.26');
  await expect(user.id('month-category').filter({ hasText: 'Utilities' })).toContainText(
    '-$87.30 from the month before',
  );
  await user.back();
  await user.tab('Calendar');
  await expect(user.id('calendar-total')).toHaveText('$1,861.16');
  await expect(user.text('+$9.99 trial ending')).toBeVisible();
  await user.tap('Previous month');
  await expect(user.id('calendar-total')).toHaveText('$1,783.26');
});

test('the timeline opens on this month, pages, and keeps its place', async ({ user }) => {
  await open(user, 'household');
  await user.id('timeline').scrollIntoViewIfNeeded();
  await expect(user.id('timeline-2027-01')).toBeInViewport();
  await user.tap('Later months');
  await expect(user.id('timeline-2027-10')).toBeInViewport({ ratio: 0.5 });
  await user.id('timeline-2027-10').click();
  await user.back();
  await expect(user.id('timeline-2027-10')).toBeInViewport();
});

test('the timeline keeps the prices then paid, 42.00 in all, also after archiving', async ({
  user,
  page,
}) => {
  await user.firstRun();
  await user.add({ Name: 'Music', Amount: '10', 'Start date': '2027-01-10' });
  await page.clock.setSystemTime(new Date('2027-04-01T12:00:00Z'));
  await user.openItem('Music');
  await user.tap('Edit');
  await user.fill({ Amount: '12' });
  await user.save();
  await page.clock.setSystemTime(new Date('2027-05-02T12:00:00Z'));
  for (const archived of [false, true]) {
    await page.goto('/analytics');
    for (const [month, amount] of [
      ['01', '10.00'],
      ['02', '10.00'],
      ['03', '10.00'],
      ['04', '12.00'],
    ])
      await expect(user.id(`timeline-2027-${month}`)).toContainText(amount);
    await expect(user.id('past-total')).toHaveText('$42.00');
    await expect(user.text('Everything is archived')).toHaveCount(archived ? 1 : 0);
    if (archived) break;
    await user.openItem('Music');
    await user.tap('Archive');
    await expect(user.button('Restore')).toBeVisible();
  }
});

test('what if shows the saving and the new margin, and saves nothing', async ({ user, page }) => {
  await open(user, 'household');
  await user.tap('What if I dropped some?');
  await page.getByRole('checkbox', { name: /Meal kit/ }).click();
  await page.getByRole('checkbox', { name: /Climbing gym/ }).click();
  await expect(user.id('saving-monthly')).toHaveText('$191.78');
  await expect(user.id('saving-yearly')).toHaveText('$2,301.40');
  await expect(user.id('new-margin')).toHaveText('$1,099.11');
  await page.goto('/');
  await expect(user.id('margin')).toHaveText('$907.32');
});

test('each finding leads to its items', async ({ user }) => {
  await open(user, 'household');
  for (const [finding, item] of [
    [/heaviest month ahead/, /^Car insurance, \$780/],
    [/3 prices rose/, /^Film Club.*Was \$12\.99/],
    [/1 trial will/, /^Audiobooks/],
    [/Archiving saves/, /^Yoga studio.*\$245\.00/],
  ]) {
    await user.tap(finding);
    await expect(user.button(item)).toBeAttached();
    await user.back();
  }
});

test('with nothing to show, or only trials, the screen says why', async ({ user }) => {
  await user.firstRun();
  await user.tab('Analytics');
  await user.tap('Add subscription');
  await user.fill({ Name: 'Music', Amount: '12', 'Free trial': true, 'Trial end date': '2027-02-01' });
  await user.save();
  await expect(user.text('Only trials so far')).toBeVisible();
  await expect(user.button('Add income')).toBeVisible();
});
