import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView, View } from 'react-native';

import { buildAppState, buildSite } from '../factories';
import {
  advanceTime,
  choose,
  getButton,
  getScoreText,
  openSite,
  renderApp,
  setSlope,
  tap,
  type,
} from '../render-app';

const WIND_FIELD = 'Wind from, in degrees';

async function openNewForm(options) {
  const device = await renderApp(options);
  await tap('New site');
  return device;
}

describe('saving', () => {
  test('stores every field', async () => {
    const device = await openNewForm({ sensors: { permission: 'denied' } });
    await type('Name', ' Larch bench ');
    await type('Area', 'North Fork');
    await tap('Increase slope', 'Downhill south-east', 'Wind from west');
    await choose(
      'Strong',
      'Shelter 2 of 5',
      'Snow',
      'Under 60 m',
      'Pond',
      'Dense',
      'Low point: yes',
    );
    await type('Notes', '<b>Flat</b>\nand dry');
    await tap('Save');

    expect(device.getRecords('sites')).toMatchObject([
      {
        name: 'Larch bench',
        areaTag: 'North Fork',
        slopeDeg: 1,
        slopeHeadingDeg: 135,
        windFromDeg: 270,
        windStrength: 'strong',
        shelterFeel: 2,
        ground: 'snow',
        waterDistance: 'under60m',
        waterType: 'pond',
        treeCover: 'dense',
        lowPoint: true,
        notes: '<b>Flat</b>\nand dry',
        score: 40,
      },
    ]);
  });

  test('Back from the new site goes to the Shelf', async () => {
    await openNewForm();
    await tap('Name it Spot 1', 'Save', 'Back');
    expect(getButton(/^Spot 1, score 95/)).toBeOnTheScreen();
  });

  test('two quick taps make one site', async () => {
    const device = await openNewForm();
    await tap('Name it Spot 1');
    fireEvent.press(getButton('Save'));
    fireEvent.press(getButton('Save'));
    await advanceTime();
    expect(device.getRecords('sites')).toHaveLength(1);
  });

  test('a failed write keeps the form, and a later Save succeeds', async () => {
    const device = await openNewForm();
    const freeDisk = device.fillDisk();
    await tap('Name it Spot 1', 'Save');
    expect(screen.getByText('Not saved')).toBeOnTheScreen();

    freeDisk();
    await tap('Save');
    expect(device.getRecords('sites')).toMatchObject([{ name: 'Spot 1' }]);
  });

  test('a notebook at the size limit says so', async () => {
    await openNewForm({ notebook: { sites: [buildSite({ notes: 'x'.repeat(1_799_500) })] } });
    await tap(/^Name it/, 'Save');
    expect(screen.getByText(/The notebook is full/)).toBeOnTheScreen();
  });
});

describe('validation', () => {
  test('text over the limit is kept whole beside its message', async () => {
    await openNewForm();
    await type('Name', 'x'.repeat(61));
    expect(screen.getByText(/Too long by 1/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('x'.repeat(61));
  });

  test('a failed Save announces the first invalid field', async () => {
    await openNewForm();
    await type('Notes', 'x'.repeat(1001));
    await tap('Save');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Give this site a name.',
    );
  });

  test('a failed Save scrolls to the invalid field', async () => {
    await openNewForm();
    jest
      .mocked(View.prototype.measureLayout)
      .mockImplementationOnce((_, onSuccess) => onSuccess(0, 508));
    await tap('Save');
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 500 });
  });

  test('a wind strength without a direction blocks Save', async () => {
    await openNewForm();
    await choose('Moderate');
    await tap('Name it Spot 1', 'Save');
    expect(screen.getByText(/Choose the side the wind comes from/)).toBeOnTheScreen();
  });

  test('a corrected bearing clears its message', async () => {
    await openNewForm();
    await type(WIND_FIELD, '360');
    expect(screen.getByText(/0 to 359/)).toBeOnTheScreen();
    await type(WIND_FIELD, '270°');
    expect(screen.queryByText(/0 to 359/)).toBeNull();
  });
});

describe('water', () => {
  test('"None seen" drops the type', async () => {
    const device = await openNewForm();
    await choose('Under 60 m', 'Stream', 'None seen');
    expect(screen.queryByRole('radio', { name: 'Stream' })).toBeNull();
    await tap('Name it Spot 1', 'Save');
    expect(device.getRecords('sites')).toMatchObject([{ waterType: 'none' }]);
  });

  test('labels follow the unit setting', async () => {
    await openNewForm({ notebook: { appState: [buildAppState({ units: 'imperial' })] } });
    expect(screen.getByRole('radio', { name: '200–650 ft' })).toBeOnTheScreen();
  });
});

describe('live score', () => {
  test('the bar and the section follow a change', async () => {
    await openNewForm();
    await setSlope(5);
    expect(getScoreText(87)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Slope' })).toHaveTextContent('Slope−8');
  });

  test('a danger replaces "Good pitch"', async () => {
    await openNewForm();
    await choose('Dead trees: yes');
    expect(screen.getByText('Dead trees overhead')).toBeOnTheScreen();
    expect(screen.queryByText('Good pitch')).toBeNull();
  });
});

test('the area chip feeds the name chip', async () => {
  await openNewForm({ notebook: { sites: [buildSite({ areaTag: 'North Fork' })] } });
  await tap('Area North Fork', 'Name it North Fork 2');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('North Fork 2');
});

test('two spots of a first visit can be compared without typing', async () => {
  await openNewForm();
  await tap(/^New area/, /^Name it/, 'Save', 'Another spot here', /^Name it/);
  await choose('Mud');
  await tap('Save', 'Compare 2 spots');
  expect(screen.getByRole('heading', { name: /camp 1 leads by 20$/ })).toBeOnTheScreen();
});

test('"Another spot here" copies the area and wind only', async () => {
  const site = buildSite({
    areaTag: 'North Fork',
    windFromDeg: 270,
    windStrength: 'strong',
    ground: 'mud',
    photoUri: 'photos/a.jpg',
  });
  const device = await renderApp({ notebook: { sites: [site] } });
  await openSite();
  await tap('Another spot here', /^Name it/, 'Save');
  expect(device.getRecords('sites')).toMatchObject([
    {
      areaTag: 'North Fork',
      windFromDeg: 270,
      windStrength: 'strong',
      ground: 'grass',
      photoUri: null,
    },
    site,
  ]);
});
