/** Every test fails on a console error or a request that leaves loopback. */

import {test as base, expect, type BrowserContext} from '@playwright/test';

const LOCAL_URL = /^(data:|blob:|(http|ws):\/\/(localhost|127\.0\.0\.1)[:/])/;

/** Returns a list that fills with the violations seen in `context`. */
export function collectViolations(context: BrowserContext): string[] {
  const violations: string[] = [];
  context.on('console', message => {
    if (message.type() === 'error') violations.push(message.text());
  });
  context.on('weberror', webError => violations.push(String(webError.error())));
  context.on('request', request => {
    if (!LOCAL_URL.test(request.url())) violations.push(request.url());
  });
  return violations;
}

export const test = base.extend({
  context: async ({context}, runTest) => {
    const violations = collectViolations(context);
    await runTest(context);
    expect(violations).toEqual([]);
  },
});

export {expect};
