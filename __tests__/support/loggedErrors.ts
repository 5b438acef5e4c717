/** A `logError` call fails its test, unless the test has allowed it. */

export const loggedErrors = {
  entries: [] as Error[],
  allowedPatterns: [] as RegExp[],
};

export function recordLoggedError(context: string, cause: unknown) {
  loggedErrors.entries.push(
    new Error(`Logged: ${context}: ${cause} ${cause?.cause ?? ''}`, {cause}),
  );
}

/** For the current test. `pattern` is tested against the context and the error. */
export function allowLoggedErrors(pattern: RegExp) {
  loggedErrors.allowedPatterns.push(pattern);
}
