import { fireEvent, screen } from '@testing-library/react-native';

import { buildSite } from '../factories';
import { advanceTime, openSite, renderApp } from '../render-app';

const SENSOR_WAIT_MS = 4000;

/** Taps each control and waits for any sensor it starts. Nothing is typed. */
async function completeTaps(labels) {
  for (const label of labels) {
    fireEvent.press(
      screen.queryByRole('button', { name: label }) ?? screen.getByRole('radio', { name: label }),
    );
    await advanceTime(/measure|compass/.test(label) ? SENSOR_WAIT_MS : 200);
  }
}

const MEASURED_SITE = { name: 'Spot 1', lat: 37.8745, slopeDeg: 5, slopeHeadingDeg: 135 };

test('a site with name, position, slope and heading takes 4 taps', async () => {
  const device = await renderApp();
  await completeTaps(['New site', 'Name it Spot 1', 'Lay phone down to measure', 'Save']);
  expect(device.getRecords('sites')).toMatchObject([MEASURED_SITE]);
});

test('with wind, shelter, ground, water and cover it takes 11 taps', async () => {
  const device = await renderApp();
  await completeTaps([
    'New site',
    'Name it Spot 1',
    'Lay phone down to measure',
    'Use compass',
    'Moderate',
    'Shelter 4 of 5',
    'Duff',
    'Over 200 m',
    'Lake',
    'Dense',
    'Save',
  ]);
  expect(device.getRecords('sites')).toMatchObject([
    {
      ...MEASURED_SITE,
      windFromDeg: 140,
      windStrength: 'moderate',
      shelterFeel: 4,
      ground: 'duff',
      waterDistance: 'over200m',
      waterType: 'lake',
      treeCover: 'dense',
    },
  ]);
});

test('the best door and Line it up take 3 taps from Site detail', async () => {
  await renderApp({
    notebook: { sites: [buildSite({ windFromDeg: 270, windStrength: 'light' })] },
  });
  await openSite();
  await completeTaps(['Layout', 'Best door', 'Line it up']);
  expect(screen.getByText('The door should face 90° E')).toBeOnTheScreen();
});
