/** Fails the Nth file or database call of an operation, for every N. */

import mapValues from 'lodash/mapValues';

import {findRecords} from '@/services/database/recordRows';
import {getMediaUri, listMediaFiles} from '@/services/media/mediaFiles';

import {allowLoggedErrors} from './loggedErrors';
import {
  createTestDevice,
  openTestServices,
  restartServices,
  type TestServices,
} from './testServices';

export const FAULT_MODES = ['once', 'permanently'] as const;

type FaultScenario<Context> = {
  /** Runs without faults. `injectInto` adds a further capability to the count. */
  arrange: (
    services: TestServices,
    injectInto: <Target>(target: Target) => Target,
  ) => Promise<Context>;
  act: (services: TestServices, context: Context) => Promise<unknown>;
  /** Replaces the restart, for an `act` that closes the archive itself. */
  relaunch?: (services: TestServices) => Promise<TestServices>;
  /** Runs after a restart, without faults. */
  assert: (
    services: TestServices,
    context: Context,
    outcome: PromiseSettledResult<unknown>,
  ) => Promise<void>;
};

function createFaultInjector(failingCall: number, mode: string) {
  const state = {isArmed: false, callCount: 0};
  const wrapMethod =
    (method, name) =>
    async (...args) => {
      // SQLite can always roll back, and a dying process closes its files.
      if (state.isArmed && args[0] !== 'ROLLBACK' && name !== 'close') {
        state.callCount += 1;
        const shouldFail =
          mode === 'once'
            ? state.callCount === failingCall
            : state.callCount >= failingCall;
        if (shouldFail) throw new Error(`Injected fault in ${name}`);
      }
      return method(...args);
    };
  const injectInto = target =>
    mapValues(target, (value, name) =>
      typeof value === 'function' ? wrapMethod(value, name) : value,
    );
  return {state, injectInto};
}

/** The database passes its integrity check, and no row lacks a file. */
export async function expectConsistentArchive({archive}: TestServices) {
  expect(await archive.db.values('PRAGMA integrity_check')).toEqual([['ok']]);
  const items = await findRecords(archive.db, 'item');
  for (const file of items.flatMap(listMediaFiles)) {
    const info = await archive.files.getInfo(getMediaUri(archive.files, file));
    expect({...file, exists: info !== null}).toEqual({...file, exists: true});
  }
}

export async function runWithEachFault<Context>(
  mode: (typeof FAULT_MODES)[number],
  scenario: FaultScenario<Context>,
) {
  allowLoggedErrors(/Injected fault/);
  for (let failingCall = 1; ; failingCall += 1) {
    const {state, injectInto} = createFaultInjector(failingCall, mode);
    const base = createTestDevice();
    const device = {
      ...base,
      files: injectInto(base.files),
      openDatabase: async name => injectInto(await base.openDatabase(name)),
    };
    const services = await openTestServices({device});
    const context = await scenario.arrange(services, injectInto);

    state.isArmed = true;
    const [outcome] = await Promise.allSettled([
      scenario.act(services, context),
    ]);
    state.isArmed = false;

    const restarted = await (scenario.relaunch ?? restartServices)(services);
    try {
      await scenario.assert(restarted, context, outcome);
      await expectConsistentArchive(restarted);
    } catch (error) {
      throw new Error(`Call ${failingCall} failed ${mode}`, {cause: error});
    }
    await restarted.archive.close();
    if (state.callCount < failingCall) return;
  }
}
