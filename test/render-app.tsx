import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '@/app/app';

import { NOW } from './factories';
import { createFakeDevice } from './fake-services';

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(() => {
  jest.clearAllMocks();
});

/** Advances the fake clock in slices, so that React renders between timers as it does on a phone. */
export async function advanceTime(durationMs = 50) {
  const sliceMs = Math.max(25, durationMs / 100);
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += sliceMs) {
    await act(() => jest.advanceTimersByTimeAsync(sliceMs));
  }
}

export async function launchApp(device) {
  render(<App services={device.services} />);
  await advanceTime(100);
  return device;
}

/** Launches the whole app on a new fake device; see `createFakeDevice` for the options. */
export function renderApp(options) {
  return launchApp(createFakeDevice(options));
}

/** Kills the app without warning and launches it again. */
export function restartApp(device) {
  screen.unmount();
  return launchApp(device);
}

export async function setAppState(state) {
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
  await advanceTime();
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export async function press(element) {
  fireEvent.press(element);
  await advanceTime();
}

/** Taps buttons in order. */
export async function tap(...names) {
  for (const name of names) await press(getButton(name));
}

/** Selects radio options in order. */
export async function choose(...names) {
  for (const name of names) await press(screen.getByRole('radio', { name }));
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function openTab(name) {
  await press(screen.getByLabelText(name));
}

export async function openSite(name = 'Larch bench') {
  await tap(new RegExp(`^${name}, score`));
}

export async function setSlope(slopeDeg) {
  fireEvent(screen.getByLabelText('Slope'), 'valueChange', slopeDeg);
  await advanceTime();
}

export async function tickItems(...indexes) {
  for (const index of indexes) await press(screen.getAllByRole('checkbox')[index]);
}

/** Returns the names on the visible site cards, from top to bottom. */
export function getListedSiteNames() {
  const getListIndex = (card) => {
    let cell = card;
    while (cell.props.index === undefined) cell = cell.parent;
    return cell.props.index;
  };
  return screen
    .queryAllByRole('button', { name: /, score \d+/ })
    .sort((first, second) => getListIndex(first) - getListIndex(second))
    .map((card) => card.props.accessibilityLabel.split(', score')[0]);
}

export function getScoreText(score) {
  return within(screen.getByRole('img', { name: `Score ${score}` })).getByText(String(score));
}
