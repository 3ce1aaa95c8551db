import { fireEvent, screen, within } from '@testing-library/react-native';
import { FlatList, ScrollView } from 'react-native';
import { advanceTime, runAction } from './support/appHarness';
import { COMPLETED, createJobs, getLink, QUEUED } from './support/fixtures';
import { expectText, listHistoryTitles } from './support/queries';
import {
  launchOnTab,
  openTab,
  transferUntil,
  typeText,
} from './support/userActions';

const MAX_MOUNTED_ROW_COUNT = 50;
/** Under Jest, Reanimated runs the drag list's worklets for every row on the test's thread. */
const LONG_QUEUE_TIMEOUT_MS = 240_000;

function createNumberedJobs(jobCount, fields) {
  return createJobs(
    Object.fromEntries(
      Array.from({ length: jobCount }, (_, index) => [`Clip ${index}`, fields]),
    ),
  );
}

function listElements(root) {
  return root.findAll(element => typeof element.type === 'string');
}

/** A component that renders gives its views new props objects, which the result detects. */
function watchRenders() {
  const initialProps = new Map(
    listElements(screen.UNSAFE_root).map(element => [element, element.props]),
  );
  return function listRenderedElements() {
    return listElements(screen.UNSAFE_root).filter(
      element => initialProps.get(element) !== element.props,
    );
  };
}

describe('with 5,000 history entries', () => {
  const ROW_HEIGHT = 90;

  function launchOnLongHistory() {
    return launchOnTab('History', {
      jobs: createNumberedJobs(5000, COMPLETED),
      prepareDevice: ({ mediaStoreWriter }) =>
        jest.spyOn(mediaStoreWriter, 'getAssetStatus'),
    });
  }

  /** Gives the list a viewport, and measures the cells that each batch mounts, as a phone does. */
  async function layOutHistory() {
    const list = screen.UNSAFE_getByType(FlatList);
    const scrollView = within(list).UNSAFE_getByType(ScrollView);
    fireEvent(scrollView, 'layout', {
      nativeEvent: { layout: { width: 390, height: 800 } },
    });
    fireEvent(scrollView, 'contentSizeChange', 390, 5001 * ROW_HEIGHT);
    for (let batch = 0; batch < 8; batch += 1) {
      await runAction(() =>
        list
          .findAll(({ props }) => props.onCellLayout)
          .forEach(({ props }) =>
            props.onCellLayout(
              {
                nativeEvent: {
                  layout: {
                    x: 0,
                    y: props.index * ROW_HEIGHT,
                    width: 390,
                    height: ROW_HEIGHT,
                  },
                },
              },
              props.cellKey,
              props.index,
            ),
          ),
      );
      await advanceTime(100);
    }
  }

  test('only a window of rows is mounted and checked in the gallery', async () => {
    const app = await launchOnLongHistory();

    await layOutHistory();

    const titles = listHistoryTitles();
    expect(titles).toContain('Clip 20');
    expect(titles.length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
    expect(app.mediaStoreWriter.getAssetStatus.mock.calls.length).toBeLessThan(
      MAX_MOUNTED_ROW_COUNT,
    );
  });

  test('search reaches an entry outside the window', async () => {
    await launchOnLongHistory();

    await typeText('Search history', '4999');

    expect(listHistoryTitles()).toEqual(['Clip 4999']);
  });
});

test(
  'with 100 queued jobs and 3 running, a progress event renders within its own row only',
  async () => {
    const app = await launchOnTab('History', {
      settings: { maxParallel: 3 },
      jobs: createNumberedJobs(103, QUEUED),
      prepareDevice({ downloader }) {
        downloader.holdAt(0);
        downloader.setFault(({ url }) =>
          url === getLink('Clip 1') ? null : { stallAfterBytes: 0 },
        );
      },
    });
    await openTab('Settings');
    await openTab('Queue');
    // The tab transition ends, and the header's once-a-second speed total has just been read.
    await advanceTime(1000);
    expect(screen.getAllByText('Downloading')).toHaveLength(3);
    const onProgressEvent = jest.fn();
    app.downloadService.progressStore.subscribe(onProgressEvent);
    const listRenderedElements = watchRenders();

    await transferUntil(app, 0.5);

    const row = screen.getAllByTestId('queue-row', {
      includeHiddenElements: true,
    })[1];
    const rowElements = new Set(listElements(row));
    const renderedElements = listRenderedElements();
    expect(onProgressEvent).toHaveBeenCalledTimes(1);
    expectText(/^5.0 of 10 MB/, within(row));
    expect(renderedElements.length).toBeGreaterThan(0);
    expect(
      renderedElements.filter(element => !rowElements.has(element)).length,
    ).toBe(0);
  },
  LONG_QUEUE_TIMEOUT_MS,
);
