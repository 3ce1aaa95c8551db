import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { advanceTime, launchApp, runAction } from './appHarness';
import { CLIP, RIGHTS_ACKNOWLEDGED } from './fixtures';
import { getControl, getQueueRow } from './queries';

const ANIMATION_MS = 400;
const ROW_HEIGHT = 100;

export function pressControl(label) {
  return runAction(() => fireEvent.press(getControl(label)));
}

/** Both taps arrive before the app renders again. */
export function pressTwice(label) {
  const control = getControl(label);
  return runAction(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

export function longPress(label) {
  return runAction(() => fireEvent(getControl(label), 'longPress'));
}

export function typeText(label, text) {
  return runAction(() => fireEvent.changeText(getControl(label), text));
}

export function performAccessibilityAction(label, actionLabel) {
  const control = getControl(label);
  const { name: actionName } = control.props.accessibilityActions.find(
    action => (action.label ?? action.name) === actionLabel,
  );
  return runAction(() =>
    fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

export function openTab(name) {
  return pressControl(new RegExp(`^${name}(, \\d+ downloads?)?$`));
}

export function shareText(app, ...texts) {
  return runAction(() => texts.forEach(app.shareReceiver.shareText));
}

export async function lookUpLink(link) {
  await typeText('Video link', link);
  await pressControl('Look up link');
}

export function pressDownload() {
  return pressControl(/^Download( ·|$)/);
}

export async function launchOnTab(name, options) {
  const app = await launchApp(options);
  await openTab(name);
  return app;
}

/** The rights are already acknowledged, unless options has its own settings. */
export async function launchOnPreview(clip = CLIP, options = {}) {
  const app = await launchApp({
    clips: [clip],
    settings: RIGHTS_ACKNOWLEDGED,
    ...options,
  });
  await lookUpLink(clip.sourceUrl);
  return app;
}

/** Lets transfers advance to fraction, and waits for the next progress event. */
export async function transferUntil(app, fraction) {
  await runAction(() => app.downloader.holdAt(fraction));
  await advanceTime(250);
}

export async function swipeEntry(jobId, translationX = -200) {
  await runAction(() =>
    fireGestureHandler(getByGestureTestId(`swipe-${jobId}`), [
      { state: State.BEGAN, translationX: 0, velocityX: 0 },
      { state: State.ACTIVE, translationX: 0, velocityX: 0 },
      { translationX, velocityX: 0 },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
  await advanceTime(ANIMATION_MS);
}

function findAncestor(element, isMatch) {
  return isMatch(element) ? element : findAncestor(element.parent, isMatch);
}

/** Jest has no layout engine, so the drag list is given the size of its rows and container. */
async function layOutQueue() {
  const rows = screen.getAllByTestId('queue-row');
  const fireLayout = (element, height) =>
    fireEvent(element, 'layout', {
      nativeEvent: { layout: { x: 0, y: 0, width: 350, height } },
    });
  const cell = findAncestor(rows[0], element => element.props.gesture);
  await runAction(() => {
    fireLayout(cell, rows.length * ROW_HEIGHT);
    rows.forEach(row => fireLayout(row, ROW_HEIGHT));
  });
  await advanceTime(ANIMATION_MS);
}

/** Holds a row long enough to lift it, moves it by rowOffset rows and drops it. jest-utils has no touch events. */
export async function dragQueueRow(title, rowOffset) {
  await layOutQueue();
  const { handlers } = findAncestor(
    getQueueRow(title),
    element => element.props.gesture,
  ).props.gesture;
  const stateManager = { activate() {}, fail() {}, end() {} };
  async function sendTouch(handlerName, offsetY) {
    const touch = { x: 50, y: 50, absoluteX: 50, absoluteY: 500 + offsetY };
    await runAction(() =>
      handlers[handlerName]({ allTouches: [touch] }, stateManager),
    );
    await advanceTime(ANIMATION_MS);
  }
  const distance = rowOffset * ROW_HEIGHT * 1.1;
  await sendTouch('onTouchesDown', 0);
  await sendTouch('onTouchesMove', distance);
  await sendTouch('onTouchesUp', distance);
}
