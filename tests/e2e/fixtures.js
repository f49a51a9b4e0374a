const { test: base, expect } = require('@playwright/test');
const { NOW, userOf } = require('./user');

const test = base.extend({
  permissions: [['notifications'], { option: true }],

  /** Every test fails on a request to another origin, attempted or made, and on an uncaught error. */
  async user({ context, page, baseURL }, provide) {
    const faults = [];
    context.on(
      'request',
      (request) =>
        new URL(request.url()).origin === baseURL ||
        request.url().startsWith('data:') ||
        faults.push(request.url()),
    );
    context.on(
      'console',
      (message) => /Content Security Policy/.test(message.text()) && faults.push(message.text()),
    );
    context.on('weberror', (problem) => faults.push(problem.error().stack));
    await context.clock.install({ time: NOW });
    await provide(userOf(page));
    expect(faults).toEqual([]);
  },
});

module.exports = { test, expect };
