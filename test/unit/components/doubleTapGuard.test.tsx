import { fireEvent, render, screen } from '@testing-library/react-native';

import { PressableArea } from '../../../src/shared/components/primitives/PressableArea';

const POINT = { pageX: 200, pageY: 780 };
const NEARBY_POINT = { pageX: 206, pageY: 784 };
const DISTANT_POINT = { pageX: 200, pageY: 720 };

let timeStamp = 0;

function pressAfter(delayMs: number, name: string, nativeEvent: object) {
  timeStamp += delayMs;
  fireEvent.press(screen.getByRole('button', { name }), {
    nativeEvent,
    timeStamp,
  });
}

it.each([
  ['ignores', 'another control at the same point', 'Resume', NEARBY_POINT, 200],
  ['accepts', 'the same control', 'Pause', NEARBY_POINT, 200],
  ['accepts', 'a control elsewhere', 'Resume', DISTANT_POINT, 200],
  ['accepts', 'another control after the timeout', 'Resume', POINT, 400],
  ['accepts', 'another control by a screen reader', 'Resume', {}, 200],
])('%s a second press of %s', (outcome, _description, name, point, delayMs) => {
  const onPress = jest.fn();
  render(
    <>
      <PressableArea aria-label="Pause" onPress={onPress} />
      <PressableArea aria-label="Resume" onPress={onPress} />
    </>,
  );
  pressAfter(1000, 'Pause', POINT);

  pressAfter(delayMs, name, point);

  expect(onPress).toHaveBeenCalledTimes(outcome === 'accepts' ? 2 : 1);
});
