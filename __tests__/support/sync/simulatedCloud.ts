/** A cloud that gives each device its own late, reordered and damaged view. */

import type {Random} from '@/dev/sample/random';

import {MemoryDirectory} from './memoryStore';

const CONFLICT_SUFFIXES = [' 2', ' (1)', '.sync-conflict-20260514-ABC'];

function copyEntry(
  source: Map<string, string>,
  target: Map<string, string>,
  path: string,
) {
  if (source.has(path)) target.set(path, source.get(path));
  else target.delete(path);
}

function listDifferences(a: Map<string, string>, b: Map<string, string>) {
  return [...new Set([...a.keys(), ...b.keys()])].filter(
    path => a.get(path) !== b.get(path),
  );
}

export function createSimulatedCloud(random: Random) {
  const files = new MemoryDirectory();
  /** For each view, its content as the cloud last left it. */
  const snapshots = new Map<MemoryDirectory, Map<string, string>>();
  const truncateText = text =>
    text.slice(0, random.nextInteger(0, Math.max(0, text.length - 1)));

  function uploadFile(
    view: MemoryDirectory,
    path: string,
    isReliable: boolean,
  ) {
    if (!isReliable && view.has(path) && random.nextBoolean(0.1)) {
      files.set(
        path.replace(/\.\w+$/, `${random.pickOne(CONFLICT_SUFFIXES)}$&`),
        view.get(path),
      );
    }
    copyEntry(view, files, path);
  }

  function downloadFile(
    view: MemoryDirectory,
    path: string,
    isReliable: boolean,
  ) {
    copyEntry(files, view, path);
    if (isReliable || !files.has(path)) return;
    const isTorn = random.nextBoolean(0.12);
    if (isTorn) view.set(path, truncateText(files.get(path)));
    else if (random.nextBoolean(0.12)) view.placeholderPaths.add(path);
  }

  /** Transfers each changed file, in either direction, with `probability`. */
  function exchangeFiles(view: MemoryDirectory, probability = 1) {
    const snapshot = snapshots.get(view);
    const isReliable = probability === 1;
    const isDue = () => isReliable || random.nextBoolean(probability);
    [...view.placeholderPaths]
      .filter(isDue)
      .forEach(path => view.placeholderPaths.delete(path));

    const localChanges = new Set(listDifferences(view, snapshot));
    const paths = new Set([
      ...localChanges,
      ...listDifferences(files, snapshot),
    ]);
    for (const path of [...paths].filter(isDue)) {
      if (localChanges.has(path)) uploadFile(view, path, isReliable);
      else downloadFile(view, path, isReliable);
      copyEntry(view, snapshot, path);
    }
  }

  function damageRandomFile() {
    if (files.size === 0) return;
    const path = random.pickOne([...files.keys()]);
    if (random.nextBoolean()) files.delete(path);
    else files.set(path, truncateText(files.get(path)));
  }

  function createView() {
    const view = new MemoryDirectory();
    snapshots.set(view, new Map());
    return view;
  }

  return {files, createView, exchangeFiles, damageRandomFile, truncateText};
}
