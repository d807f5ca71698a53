import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, choose, renderApp, tap } from '../render-app';

const WIND_FIELD = 'Wind from, in degrees';

beforeEach(async () => {
  await renderApp();
  await tap('New site');
});

test('a direction selects Light when calm', async () => {
  await tap('Wind from north');
  expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
});

test('Calm clears the direction', async () => {
  await tap('Wind from west');
  await choose('Calm');
  expect(screen.getByLabelText(WIND_FIELD)).toHaveDisplayValue('');
});

test('dragging the knob sets single degrees', async () => {
  await tap('Wind from north');
  fireGestureHandler(getByGestureTestId('wind-dial'), [
    { x: 24, y: 24, absoluteX: 100, absoluteY: 12 },
    { absoluteX: 120, absoluteY: 12 },
  ]);
  await advanceTime();
  expect(screen.getByLabelText(WIND_FIELD)).toHaveDisplayValue('13');
});

test('a screen reader can adjust the dial', async () => {
  await tap('Wind from north');
  fireEvent(screen.getByRole('adjustable', { name: 'Wind from dial' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  await advanceTime();
  expect(screen.getByLabelText(WIND_FIELD)).toHaveDisplayValue('355');
});

test.each([
  ['Shelter 4 of 5', /cancels the wind penalty/],
  ['Open', /raises the wind penalty/],
])('%s explains its effect on the penalty', async (option, expected) => {
  await tap('Wind from west');
  await choose(option);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});
