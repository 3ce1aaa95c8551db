import { createFileClip } from './clipFixtures';
import {
  advanceTime,
  createPendingPromise,
  startHarness,
} from './serviceHarness';

const CLIP = createFileClip('Harbour');

describe('alerts', () => {
  test.each([
    [null, 'Saved', 'Harbour · 720p MP4'],
    [
      { status: 404 },
      'Download failed',
      "Harbour · This link doesn't work any more",
    ],
  ])('the fault %j leads to one alert, "%s"', async (fault, title, body) => {
    const harness = await startHarness();
    harness.downloader.setFault(fault);

    const jobId = await harness.enqueueClip(CLIP);

    expect(harness.notifier.alerts).toEqual([{ jobId, title, body }]);
  });

  test('none is shown when notifications are off', async () => {
    const harness = await startHarness('android', { notify: false });

    await harness.enqueueClip(CLIP);

    expect(harness.notifier.alerts).toEqual([]);
  });

  test('an unanswered permission prompt does not delay the job', async () => {
    const harness = await startHarness();
    harness.notifier.requestPermission = jest.fn(createPendingPromise);

    const jobId = await harness.enqueueClip(CLIP);

    expect(harness.notifier.requestPermission).toHaveBeenCalled();
    expect(harness.getJob(jobId).state).toBe('completed');
  });
});

describe('the queue activity', () => {
  async function startHeldJob(settings) {
    const harness = await startHarness('android', settings);
    await harness.holdAt(0.4);
    const jobId = await harness.enqueueClip(CLIP);
    return { harness, jobId, ...harness.backgroundExecution };
  }

  test('shows the running job, its speed and its progress', async () => {
    const { activities } = await startHeldJob();

    await advanceTime(1500);

    expect(activities.at(-1)).toEqual({
      mode: 'running',
      text: {
        title: 'Saving 1 clip',
        body: expect.stringMatching(/^Harbour · .+ MB\/s$/),
      },
      progressFraction: 0.4,
    });
  });

  test('changes at most once a second with progress', async () => {
    const { harness, activities } = await startHeldJob();
    activities.length = 0;

    for (let step = 1; step <= 50; step += 1) {
      harness.downloader.holdAt(0.4 + step / 100);
      await advanceTime(100);
    }

    expect(activities.length).toBeGreaterThanOrEqual(3);
    expect(activities.length).toBeLessThanOrEqual(5);
  });

  test('is not idle between two jobs', async () => {
    const { harness, activities } = await startHeldJob({ maxParallel: 1 });
    await harness.enqueueClip(createFileClip('b'));
    activities.length = 0;

    await harness.holdAt(null);

    const modes = activities.map(activity => activity.mode);
    expect(modes.indexOf('idle')).toBe(modes.length - 1);
  });

  test('names the network that jobs wait for', async () => {
    const { harness, activities } = await startHeldJob({ wifiOnly: true });

    await harness.setConnection('mobile');

    expect(activities.at(-1)).toEqual({
      mode: 'waiting',
      text: { title: 'Waiting for Wi-Fi', body: '1 download' },
    });
  });

  test('is paused after the Pause all command', async () => {
    const { activities, sendCommand } = await startHeldJob();

    sendCommand('pauseAll');

    expect(activities.at(-1).mode).toBe('paused');
  });

  test('a Resume all that launches the process resumes the stored jobs', async () => {
    const { harness, jobId, sendCommand } = await startHeldJob();
    await harness.runCommand('pauseAll');
    harness.killProcess();

    sendCommand('resumeAll');
    await harness.launchProcess();

    expect(harness.getJob(jobId).state).toBe('downloading');
  });
});
