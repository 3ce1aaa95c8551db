import { screen, within } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  Image,
  KeyboardAvoidingView,
  StyleSheet,
} from 'react-native';

/** Queries skip the screens that navigation hides, so a match is on the current screen. */
export function getControl(label) {
  return screen.getByLabelText(label);
}

export function expectText(text, scope = screen) {
  expect(scope.getByText(text)).toBeOnTheScreen();
}

export function expectNoText(text) {
  expect(screen.queryByText(text)).toBeNull();
}

export function expectNoControl(label) {
  expect(screen.queryByLabelText(label)).toBeNull();
}

export function expectHeader(name) {
  expect(screen.getByRole('header', { name })).toBeOnTheScreen();
}

function getLabel(element) {
  return element.props.accessibilityLabel;
}

export function listLabels(role, scope = screen) {
  return scope.queryAllByRole(role).map(getLabel);
}

export function listCheckedLabels() {
  return screen.getAllByRole('radio', { checked: true }).map(getLabel);
}

export function listTabs() {
  return within(
    screen.UNSAFE_getByProps({ accessibilityRole: 'tablist' }),
  ).getAllByRole(/^(tab|button)$/);
}

/** Returns the selected tab's name, or null while a stacked screen covers the tabs. */
export function getCurrentTab() {
  const tab = screen.queryByRole(/^(tab|button)$/, { selected: true });
  return tab && getLabel(tab).split(',')[0];
}

function getRowTitle(row) {
  return getLabel(within(row).getAllByLabelText(/./)[0]).split(',')[0];
}

export function listQueueTitles() {
  return screen.queryAllByTestId('queue-row').map(getRowTitle);
}

export function listHistoryTitles() {
  return screen.queryAllByTestId('history-row').map(getRowTitle);
}

export function getQueueRow(title) {
  return screen.getAllByTestId('queue-row')[listQueueTitles().indexOf(title)];
}

export function expectQueueText(title, text) {
  expectText(text, within(getQueueRow(title)));
}

export function listImageUris(scope = screen) {
  return scope
    .UNSAFE_queryAllByType(Image)
    .map(({ props }) => props.source.uri);
}

export function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}

/** Returns the distinct background colours of the mounted screens. */
export function listBackgroundColors() {
  const colors = screen
    .UNSAFE_getAllByType(KeyboardAvoidingView)
    .map(({ props }) => StyleSheet.flatten(props.style).backgroundColor);
  return [...new Set(colors)];
}
