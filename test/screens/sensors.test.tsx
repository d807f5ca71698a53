import { screen } from '@testing-library/react-native';

import { buildAppState, buildLayout, buildSite } from '../factories';
import {
  advanceTime,
  getButton,
  openSite,
  openTab,
  renderApp,
  setAppState,
  setSlope,
  tap,
} from '../render-app';

const MEASURE = 'Lay phone down to measure';
const LOCK_TIME_MS = 4000;

function expectSlope(slopeDeg, headingText) {
  expect(screen.getByLabelText('Slope').props['aria-valuenow']).toBe(slopeDeg);
  expect(screen.getByLabelText('Downhill, in degrees')).toHaveDisplayValue(headingText);
}

async function measureSlope(sensors, notebook) {
  const device = await renderApp({ sensors, notebook });
  await tap('New site', MEASURE);
  await advanceTime(LOCK_TIME_MS);
  return device;
}

describe('measure slope', () => {
  test('fills the slope and the downhill heading, and returns', async () => {
    await measureSlope({ slopeDeg: 7, downhillDeg: 200, headingDeg: 20 });
    expectSlope(7, '200');
  });

  test('buzzes once', async () => {
    const device = await measureSlope();
    await advanceTime(LOCK_TIME_MS);
    expect(device.services.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  test.each([
    [{ posture: 'handHeld' }, /^Let go of it/],
    [{ posture: 'faceDown' }, /^Turn the phone face up/],
    [{ slopeDeg: 50 }, /too steep to record/],
    [{ slopeDeg: NaN }, /^No tilt reading/],
    [{ tiltSensor: 'silent' }, /^No tilt reading/],
    [{ tiltSensor: 'missing' }, /^No tilt sensor/],
  ])('does not lock with %j', async (sensors, expected) => {
    await measureSlope(sensors);
    await advanceTime(LOCK_TIME_MS);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('a hand-held reading can be used on request', async () => {
    await measureSlope({ posture: 'handHeld', slopeDeg: 20 });
    await tap('Use this reading');
    expect(screen.getByText(/^Measured (19|20|21)°/)).toBeOnTheScreen();
  });

  test('a missing sensor leads back to manual entry', async () => {
    await measureSlope({ tiltSensor: 'missing' });
    await tap('Set the slope by hand');
    expectSlope(0, '0');
  });

  test.each([{ compass: 'missing' }, { compass: 'silent' }, { permission: 'denied' }])(
    'with %j it fills the slope alone and says so',
    async (sensors) => {
      await measureSlope(sensors);
      await advanceTime(LOCK_TIME_MS);
      expect(screen.getByText(/^Measured 5° without a compass/)).toBeOnTheScreen();
    },
  );

  test.each([
    ['Keep mine', 9, '0'],
    ['Use this reading', 5, '135'],
  ])('a slope set by hand waits for the choice "%s"', async (choice, slopeDeg, headingText) => {
    await renderApp();
    await tap('New site');
    await setSlope(9);
    await tap(MEASURE);
    await advanceTime(LOCK_TIME_MS);
    await tap(choice);
    expectSlope(slopeDeg, headingText);
  });

  test('the request for a direction goes once the dial is tapped', async () => {
    await measureSlope({ compass: 'missing' });
    expect(screen.getByText(/^Tap the downhill side/)).toBeOnTheScreen();
    await tap('Downhill north');
    expect(screen.queryByText(/^Tap the downhill side/)).toBeNull();
  });

  test('the stored bias comes off the reading', async () => {
    await measureSlope(
      { headingDeg: 135 },
      { appState: [buildAppState({ levelBias: { x: 0, y: 0.0349 } })] },
    );
    expectSlope(3, '135');
  });

  test('sensors stop after the reading', async () => {
    const device = await measureSlope();
    expect(device.simulator.getRunningSensorCount()).toBe(0);
  });
});

describe('calibration', () => {
  async function calibrate(firstDeg, secondDeg, turnDeg = 180) {
    const device = await renderApp({
      sensors: { slopeDeg: firstDeg, downhillDeg: 0, headingDeg: 0 },
    });
    await openTab('Settings');
    await tap(/Calibrate the level/);
    await advanceTime(LOCK_TIME_MS);
    device.simulator.updateState({
      slopeDeg: secondDeg,
      headingDeg: turnDeg,
      downhillDeg: turnDeg,
    });
    await tap('I have turned it');
    await advanceTime(LOCK_TIME_MS);
    return device;
  }

  test('stores the bias of a half turn', async () => {
    await calibrate(4, -2);
    await tap('Done');
    expect(screen.getByText('Correcting by 1.0°')).toBeOnTheScreen();
  });

  test.each([
    ['the bias is too large', 9, 180],
    ['the phone was not turned', 2, 0],
  ])('stores nothing when %s', async (_, tiltDeg, turnDeg) => {
    const device = await calibrate(tiltDeg, tiltDeg, turnDeg);
    expect(getButton('Start again')).toBeOnTheScreen();
    expect(device.getRecords('appState')).toEqual([]);
  });
});

describe('use compass', () => {
  async function startCompass(sensors) {
    await renderApp({ sensors });
    await tap('New site', 'Use compass');
  }

  test('sets the wind direction', async () => {
    await startCompass({ headingDeg: 359.6 });
    await advanceTime(1000);
    expect(screen.getByLabelText('Wind from, in degrees')).toHaveDisplayValue('0');
  });

  test('never overwrites a direction tapped meanwhile', async () => {
    await startCompass();
    await tap('Wind from west');
    await advanceTime(1000);
    expect(screen.getByLabelText('Wind from, in degrees')).toHaveDisplayValue('270');
  });

  test.each([
    [{ hasTrueNorth: false }, /magnetic north/],
    [{ hasLowCompassAccuracy: true }, /figure of eight/],
    [{ permission: 'denied' }, /needs location access/],
    [{ compass: 'missing' }, /^No compass$/],
    [{ compass: 'silent' }, /^No compass reading$/],
    [{ headingDeg: NaN }, /^No compass reading$/],
  ])('%j is explained', async (sensors, expected) => {
    await startCompass(sensors);
    await advanceTime(5500);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('line it up', () => {
  async function openAlignment(sensors) {
    const device = await renderApp({
      sensors,
      notebook: { sites: [buildSite()], layouts: [buildLayout({ tentRotationDeg: 120 })] },
    });
    await openSite();
    await tap('Layout', 'Line it up');
    await advanceTime(300);
    return device;
  }

  test('says which way to turn', async () => {
    await openAlignment({ headingDeg: 140 });
    expect(screen.getByText('Turn 20° left')).toBeOnTheScreen();
  });

  test('buzzes once while the heading jitters at the edge', async () => {
    const device = await openAlignment({ headingDeg: 140 });
    for (const headingDeg of [124, 127, 124, 128, 123]) {
      device.simulator.updateState({ headingDeg });
      await advanceTime(600);
    }
    expect(device.services.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  test('settles on the last heading when the compass goes quiet', async () => {
    const device = await openAlignment({ headingDeg: 160 });
    device.simulator.updateState({ headingDeg: 120 });
    await advanceTime(100);
    device.simulator.updateState({ compass: 'silent' });
    await advanceTime(6000);
    expect(screen.getByText('Lined up')).toBeOnTheScreen();
  });

  test('recovers from a transient compass error', async () => {
    const device = await openAlignment();
    device.simulator.updateState({ compass: 'missing' });
    await advanceTime(300);
    expect(screen.getByText('Finding north…')).toBeOnTheScreen();
    device.simulator.updateState({ compass: 'working' });
    await advanceTime(1500);
    expect(screen.getByText('Turn 20° left')).toBeOnTheScreen();
  });

  test('without a compass it gives the bearing', async () => {
    await openAlignment({ compass: 'missing' });
    expect(screen.getByText('120° SE')).toBeOnTheScreen();
  });

  test('recovers when permission is granted in the system settings', async () => {
    const device = await openAlignment({ permission: 'denied' });
    await setAppState('background');
    device.simulator.updateState({ permission: 'granted' });
    await setAppState('active');
    await advanceTime(300);
    expect(screen.getByText('Turn 20° left')).toBeOnTheScreen();
  });

  test('the compass stops in the background', async () => {
    const device = await openAlignment();
    await setAppState('background');
    expect(device.simulator.getRunningSensorCount()).toBe(0);
  });

  test('the screen stays awake', async () => {
    const device = await openAlignment();
    expect(device.wakeLocks.size).toBe(1);
  });
});
