/**
 * The tests that every implementation of a capability passes. Jest runs them
 * on device/, and Playwright runs them on the stand-ins in Chromium.
 */
export type Contract<Subject> = Record<
  string,
  (subject: Subject) => Promise<void>
>;

export function testContract<Subject>(
  contract: Contract<Subject>,
  createSubject: () => Subject | Promise<Subject>,
) {
  for (const [name, runTest] of Object.entries(contract)) {
    test(name, async () => runTest(await createSubject()));
  }
}
