/** The one way in for everything but the camera. */

import type {Services} from '@/services/services';

import {pairCompanions} from './companions';
import {importEntries, type EntryOptions} from './importEntries';
import {REASONS, type ImportOutcome, type ImportSummary} from './outcomes';
import {readSentProjects} from './sentProjects/readSentProjects';
import {saveSentProject} from './sentProjects/saveSentProject';
import {
  expandInputs,
  type ImportInput,
  type InputOptions,
} from './sources/expandInputs';
import {createStagingArea, type StagingArea} from './stagingArea';
import {runWithTemporaryFiles} from './temporaryFiles';

type ImportServices = Services<
  'images' | 'videos' | 'photoLibrary' | 'externalFiles' | 'streams' | 'pdfs'
>;

export type ImportOptions = EntryOptions & InputOptions;

async function importInputs(
  services: ImportServices,
  inputs: ImportInput[],
  staging: StagingArea,
  options: ImportOptions,
): Promise<ImportSummary> {
  const {archive} = services;
  const listing = await expandInputs(services, inputs, staging, options);
  const {files, refusals, manifests} = await readSentProjects(
    archive,
    listing,
    staging,
  );
  const {entries, unpairedSidecars} = pairCompanions(files);
  const summary = await importEntries(services, entries, options);

  const projects: ImportSummary['projects'] = [];
  for (const manifest of summary.stopReason ? [] : manifests) {
    projects.push(await saveSentProject(archive, manifest));
  }
  const sidecarOutcomes = unpairedSidecars.map(({name}): ImportOutcome => ({
    name,
    status: 'skipped',
    reason: REASONS.unpairedSidecar,
  }));
  return {
    ...summary,
    outcomes: summary.outcomes.concat(refusals, sidecarOutcomes),
    projects,
  };
}

/** Removes every temporary input, whether or not it was imported. */
export function importFiles(
  services: ImportServices,
  inputs: ImportInput[],
  options: ImportOptions,
): Promise<ImportSummary> {
  const {archive} = services;
  return runWithTemporaryFiles(archive.files, temporaryUris => {
    for (const input of inputs) {
      if ('uri' in input && input.isTemporary) temporaryUris.add(input.uri);
    }
    return importInputs(
      services,
      inputs,
      createStagingArea(archive, temporaryUris),
      options,
    );
  });
}
