import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { G } from 'react-native-svg';

import { WindArrow } from '@/components/layout-diagram/plan-arrows';
import { getPolarPoint } from '@/lib/bearing';

import { buildLayout, buildSite } from '../factories';
import { advanceTime, choose, getButton, openSite, renderApp, tap } from '../render-app';

const WESTERLY = { windFromDeg: 270, windStrength: 'moderate' };
const TREE = { x: 0.5, y: 0.15 };

async function openLayout(siteFields = WESTERLY, layoutFields = {}) {
  const device = await renderApp({
    notebook: { sites: [buildSite(siteFields)], layouts: [buildLayout(layoutFields)] },
  });
  await openSite();
  await tap('Layout');
  return { ...device, getLayout: () => device.getRecords('layouts')[0] };
}

/** Drags the door handle from north through `bearings`. */
async function dragDoor(bearings, endState = State.END) {
  const handleOrbitRadius = 168;
  const touches = [0, ...bearings].map((bearingDeg) => {
    const { x, y } = getPolarPoint(bearingDeg, handleOrbitRadius);
    return { x: 24, y: 24, absoluteX: 200 + x, absoluteY: 400 + y };
  });
  fireGestureHandler(getByGestureTestId('door-handle'), [
    ...touches,
    { ...touches.at(-1), state: endState },
  ]);
  await advanceTime();
}

describe('rotation', () => {
  test('a drag snaps to 15°', async () => {
    const { getLayout } = await openLayout();
    await dragDoor([20, 50, 94]);
    expect(getLayout().tentRotationDeg).toBe(90);
  });

  test('a drag across north goes the short way, with one tick a step', async () => {
    const { getLayout, services } = await openLayout();
    await dragDoor([358, 350, 345, 340, 335, 330]);
    expect(getLayout().tentRotationDeg).toBe(330);
    expect(services.haptics.playTick).toHaveBeenCalledTimes(2);
  });

  test('a drag makes one storage write', async () => {
    const { services } = await openLayout();
    const setItem = jest.spyOn(services.storage, 'setItem');
    await dragDoor([15, 30, 45, 60]);
    expect(setItem).toHaveBeenCalledTimes(1);
  });

  test('a drag that the system cancels is saved', async () => {
    const { getLayout } = await openLayout();
    await dragDoor([15, 30], State.CANCELLED);
    expect(getLayout().tentRotationDeg).toBe(30);
  });

  test('a screen reader can turn the door', async () => {
    const { getLayout } = await openLayout();
    fireEvent(screen.getByRole('adjustable', { name: 'Door direction' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    await advanceTime();
    expect(getLayout().tentRotationDeg).toBe(345);
  });

  test('Flip door changes the side, not the rotation', async () => {
    const { getLayout } = await openLayout();
    await tap('Flip door');
    expect(getLayout()).toMatchObject({ tentRotationDeg: 0, doorSide: 'back' });
  });

  test('Best door keeps the side and gives its reason', async () => {
    const { getLayout } = await openLayout(WESTERLY, { doorSide: 'back' });
    await tap('Best door');
    expect(getLayout()).toMatchObject({ tentRotationDeg: 270, doorSide: 'back' });
    expect(screen.getByText(/so it faces downwind/)).toBeOnTheScreen();
  });

  test('Best door on calm, level ground says that any direction works', async () => {
    await openLayout({});
    await tap('Best door');
    expect(screen.getByText(/^Any direction works/)).toBeOnTheScreen();
  });
});

describe('hint and drawing', () => {
  test('a new hint is announced', async () => {
    await openLayout();
    await dragDoor([60, 120]);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Door faces 30° off downwind – good',
    );
  });

  test('calm reads "no wind set"', async () => {
    await openLayout({});
    expect(screen.getByText(/no wind set/)).toBeOnTheScreen();
  });

  test('wind from 270° rotates the southward arrow to point east', async () => {
    await openLayout();
    expect(screen.UNSAFE_getAllByType(WindArrow).at(-1).findByType(G).props.transform).toBe(
      'rotate(270)',
    );
  });

  test('level ground is described as level', async () => {
    await openLayout();
    expect(screen.getByRole('img', { name: /Level ground/ })).toBeOnTheScreen();
  });

  test('the night-air note opens its guide topic', async () => {
    await openLayout({ slopeDeg: 3, slopeHeadingDeg: 180 });
    fireEvent.press(screen.getByRole('link', { name: /may drain from the north/ }));
    await advanceTime();
    expect(screen.getByRole('heading', { name: 'Night wind shifts' })).toBeOnTheScreen();
  });

  test('changing the wind rescores the site and updates the hint', async () => {
    const device = await openLayout({});
    await tap('Set wind', 'Wind from north');
    await choose('Moderate');
    await tap('Save');
    expect(device.getRecords('sites')).toMatchObject([{ windFromDeg: 0, score: 88 }]);
    expect(screen.getByText('Door faces into the wind')).toBeOnTheScreen();
  });
});

describe('markers', () => {
  test('a dragged tree stays inside the plan', async () => {
    const { getLayout } = await openLayout(WESTERLY, { trees: [TREE] });
    const farAway = { absoluteX: 0, absoluteY: 2000 };
    fireGestureHandler(getByGestureTestId('marker-0'), [
      { absoluteX: 0, absoluteY: 0 },
      farAway,
      farAway,
      farAway,
    ]);
    await advanceTime();
    expect(getLayout().trees).toEqual([{ x: 0.5, y: 0.935 }]);
  });

  test('a tree moves without a drag', async () => {
    const { getLayout } = await openLayout(WESTERLY, { trees: [TREE] });
    await tap('Tree 1, north of the tent', 'Move east');
    expect(getLayout().trees).toEqual([{ x: 0.551, y: 0.15 }]);
  });

  test('Remove takes the selected tree only', async () => {
    const { getLayout } = await openLayout(WESTERLY, { trees: [{ x: 0.15, y: 0.5 }, TREE] });
    await tap(/^Tree 1,/, 'Remove');
    expect(getLayout().trees).toEqual([TREE]);
  });

  test('the 21st tree gets an explanation', async () => {
    await openLayout(WESTERLY, { trees: Array(20).fill(TREE) });
    await tap('Add tree');
    expect(screen.getByText('The plan holds 20 trees')).toBeOnTheScreen();
  });

  test('a second tap on Water selects the one marker', async () => {
    const { getLayout } = await openLayout();
    await tap('Water', 'Water', 'Remove');
    expect(getLayout().water).toBeNull();
  });
});

describe('saving', () => {
  test('Undo reverses changes in order', async () => {
    const { getLayout } = await openLayout();
    await tap('Turn 15° right', 'Add tree', 'Flip door', 'Undo', 'Undo');
    expect(getLayout()).toEqual(buildLayout({ tentRotationDeg: 15 }));
  });

  test('leaving at once loses nothing', async () => {
    await openLayout();
    fireEvent.press(getButton('Turn 15° right'));
    await tap('Back');
    expect(screen.getByText('Door 15° N')).toBeOnTheScreen();
  });

  test('Retry writes the latest layout after failures', async () => {
    const { getLayout, fillDisk } = await openLayout();
    const freeDisk = fillDisk();
    await tap('Turn 15° right', 'Turn 15° right');
    freeDisk();
    await tap('Retry');
    expect(getLayout().tentRotationDeg).toBe(30);
  });

  test('a Retry after reopening the layout is built upon', async () => {
    const { getLayout, fillDisk } = await openLayout();
    const freeDisk = fillDisk();
    await tap('Add tree', 'Back', 'Layout');
    freeDisk();
    await tap('Retry', 'Turn 15° right');
    expect(getLayout().trees).toHaveLength(1);
  });

  test('a later successful write clears the failure', async () => {
    const { fillDisk } = await openLayout();
    const freeDisk = fillDisk();
    await tap('Turn 15° right');
    expect(screen.getByText('That change was not saved')).toBeOnTheScreen();
    freeDisk();
    await tap('Turn 15° right');
    expect(screen.queryByText('That change was not saved')).toBeNull();
  });
});

test('the screen stays awake only while it has focus', async () => {
  const { wakeLocks } = await openLayout();
  expect(wakeLocks.size).toBe(1);
  await tap('Set wind');
  expect(wakeLocks.size).toBe(0);
});
