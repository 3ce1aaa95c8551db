import { AppError, throwIfAborted } from '../../../domain/errors';
import type { DownloadContext, JobRun } from '../jobRun';
import { waitForDelay } from '../promises';
import { createByteMeter } from './byteMeter';
import {
  countStoredBytes,
  getUnverifiedPath,
  readInventory,
} from './inventory';
import { isStreamReplaced } from './isStreamReplaced';
import { joinParts } from './joinParts';
import { readManifest, type Manifest } from './manifest';
import { runPartPool } from './partPool';
import { listMissingParts, type Part } from './parts';
import { planSource, type SourcePlan } from './planSource';
import { createRetryPolicy } from './retryPolicy';
import { transferPart } from './transferPart';

function disableRanges(plan: SourcePlan): SourcePlan {
  const resources = plan.resources.map(resource => ({
    ...resource,
    acceptsRanges: false,
  }));
  return { ...plan, resources };
}

/** Drops the parts of any other source before manifest is written. */
async function replaceManifest(
  { fileSystem, jobFiles }: DownloadContext,
  { job, paths }: JobRun,
  manifest: Manifest,
): Promise<void> {
  await jobFiles.removeDirectory(job.id, 'sourceDirectory');
  await fileSystem.createDirectory(paths.inputsDirectory);
  await fileSystem.writeFile(
    paths.manifestPath,
    JSON.stringify(manifest),
    'utf8',
  );
}

async function requireFreeBytes(
  { fileSystem }: DownloadContext,
  requiredBytes: number,
): Promise<void> {
  const freeBytes = await fileSystem.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new AppError(
      'not_enough_storage',
      `The job needs ${requiredBytes} bytes, but ${freeBytes} are free.`,
    );
  }
}

/** One attempt: lists the parts on disk, requests the missing ones and joins them. */
async function downloadMissingParts(
  context: DownloadContext,
  run: JobRun,
  plan: SourcePlan,
): Promise<void> {
  const { fileSystem, downloader, jobFiles } = context;
  const { job, paths, progress } = run;
  await fileSystem.createDirectory(paths.partsDirectory);
  const inventory = await readInventory(fileSystem, paths);
  const detachedPaths = new Set(await downloader.listDetachedTransfers());
  // A file that a killed process was writing is usable only if the system has its response.
  const staleFiles = inventory.unverifiedFiles.filter(
    ({ path }) => !detachedPaths.has(path),
  );
  await Promise.all(staleFiles.map(({ path }) => fileSystem.removePath(path)));
  const unverifiedBytes = jobFiles.getUnverifiedBytes(job.id);
  const meter = createByteMeter(plan, inventory, unverifiedBytes, progress);
  const usedBytes = inventory.unverifiedFiles
    .filter(({ path }) => detachedPaths.has(path))
    .reduce((sum, file) => sum + file.byteLength, countStoredBytes(inventory));
  await requireFreeBytes(context, plan.requiredBytes - usedBytes);

  const parts = listMissingParts(plan.resources, inventory);
  const isDetached = (part: Part): boolean =>
    detachedPaths.has(getUnverifiedPath(paths, part));
  const poolParts = {
    newParts: parts.filter(part => !isDetached(part)),
    detachedParts: parts.filter(isDetached),
  };
  await runPartPool(context, run, poolParts, transfer =>
    transferPart(context, run, meter, transfer),
  );
  if (!(await joinParts(context, run, plan.manifest.resourceNames))) {
    throw new AppError('network_error', 'A verified part is missing on disk.');
  }
}

async function waitForRetry(run: JobRun, delayMs: number): Promise<void> {
  run.progress.updateProgress({ retryAtMs: Date.now() + delayMs });
  await waitForDelay(delayMs, run.signal);
  run.progress.updateProgress({ retryAtMs: null });
}

/** Resolves once every resource of the job is a complete file in its inputs directory. */
export async function downloadSource(
  context: DownloadContext,
  run: JobRun,
): Promise<Manifest> {
  const { fileSystem, jobFiles } = context;
  const { job, paths, progress } = run;
  let manifest = await readManifest(fileSystem, paths.manifestPath);
  if (manifest && (await joinParts(context, run, manifest.resourceNames))) {
    return manifest;
  }

  const retryPolicy = createRetryPolicy();
  let plan: SourcePlan | null = null;
  let bypassesCache = run.bypassesCache;
  let usesRanges = true;
  for (;;) {
    try {
      throwIfAborted(run.signal);
      if (!plan) {
        const newPlan = await planSource(context, run, bypassesCache);
        if (
          newPlan.manifest.fingerprint !== manifest?.fingerprint ||
          (await isStreamReplaced(context, run, newPlan))
        ) {
          await replaceManifest(context, run, newPlan.manifest);
          manifest = newPlan.manifest;
        }
        plan = newPlan;
      }
      const activePlan = usesRanges ? plan : disableRanges(plan);
      await downloadMissingParts(context, run, activePlan);
      return plan.manifest;
    } catch (error) {
      const { bytesDone } = progress.getByteCounts();
      const recovery = retryPolicy.selectRecovery(error, bytesDone);
      if (recovery.action === 'fail') {
        throw error;
      }
      if (recovery.action === 'retry') {
        await waitForRetry(run, recovery.delayMs);
        continue;
      }
      plan = null;
      bypassesCache = true;
      // Resume data would repeat the request to the expired URL.
      await jobFiles.discardTransfers(job.id);
      if (recovery.action === 'restart') {
        usesRanges = recovery.usesRanges;
        await fileSystem.removePath(paths.partsDirectory);
      }
    }
  }
}
