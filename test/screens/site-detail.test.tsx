import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { buildSite } from '../factories';
import { getButton, openSite, renderApp, tap } from '../render-app';

async function openDetail(fields, ...otherSites) {
  const device = await renderApp({ notebook: { sites: [buildSite(fields), ...otherSites] } });
  await openSite();
  return device;
}

test('a total over 100 keeps its term and gets a caption', async () => {
  await openDetail({ treeCover: 'dense' });
  expect(screen.getByRole('listitem')).toHaveTextContent(/\+5/);
  expect(screen.getByText('Capped at 100')).toBeOnTheScreen();
});

test('a danger is never called a good pitch or the best of its area', async () => {
  await openDetail(
    { deadTreeHazard: true, areaTag: 'Fork' },
    buildSite({ name: 'Worse', areaTag: 'Fork', slopeDeg: 12 }),
  );
  expect(screen.queryByText(/Good pitch|best of/)).toBeNull();
  expect(screen.getByText('Dead trees overhead')).toBeOnTheScreen();
});

test('the leader of an area says so', async () => {
  await openDetail(
    { areaTag: 'Fork' },
    buildSite({ name: 'Worse', areaTag: 'fork', slopeDeg: 12 }),
  );
  expect(screen.getByText('Good pitch · best of 2 here')).toBeOnTheScreen();
});

test.each(['Water', 'Leave-no-trace pitching'])(
  'the close-to-water warning opens "%s"',
  async (title) => {
    await openDetail({ waterDistance: 'under60m' });
    await tap(new RegExp(`Read: ${title}$`));
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  },
);

test('Checklist appears only while the site is active', async () => {
  await openDetail();
  await tap('Set active');
  expect(getButton('Checklist')).toBeOnTheScreen();
  await tap('Clear active');
  expect(screen.queryByRole('button', { name: 'Checklist' })).toBeNull();
});

test('there is no door warning before a plan is made', async () => {
  await openDetail({ windFromDeg: 0, windStrength: 'light' });
  expect(screen.getByText('Not planned yet')).toBeOnTheScreen();
  expect(screen.queryByText(/into the wind/)).toBeNull();
});

test('the photo opens full screen', async () => {
  await openDetail({ photoUri: 'photos/a.jpg' });
  await tap('View photo');
  expect(screen.getByRole('heading', { name: 'Photo' })).toBeOnTheScreen();
});

test('the list loads the thumbnail and the detail the photo', async () => {
  await openDetail({ photoUri: 'photos/a.jpg' });
  expect(screen.UNSAFE_getAllByType(Image).map((image) => image.props.source.uri)).toEqual([
    'file:///documents/photos/a-thumbnail.jpg',
    'file:///documents/photos/a.jpg',
  ]);
});

test('a missing file shows the placeholder', async () => {
  await openDetail({ photoUri: 'photos/a.jpg' });
  fireEvent(screen.getByLabelText('Photo of the site'), 'error', {
    nativeEvent: { error: 'No such file' },
  });
  expect(screen.getByText('Photo missing')).toBeOnTheScreen();
});

test('cancelling a deletion keeps the site', async () => {
  const device = await openDetail();
  await tap('Delete site', 'Cancel');
  expect(device.getRecords('sites')).toHaveLength(1);
});

test('a failed deletion says so and keeps the photo', async () => {
  const device = await openDetail({ photoUri: 'photos/a.jpg' });
  device.fillDisk();
  await tap('Delete site', 'Delete');
  expect(screen.getByText(/^Not deleted/)).toBeOnTheScreen();
  expect(device.photos.size).toBe(1);
});
