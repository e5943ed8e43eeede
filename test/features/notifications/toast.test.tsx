/** What screen readers find of the toast container. */
import {
  act,
  isHiddenFromAccessibility,
  render,
  screen,
} from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { showToast, ToastRoot } from '../../../src/shared/components';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function renderToastRoot() {
  render(
    <GestureHandlerRootView>
      <SafeAreaInsetsContext value={INSETS}>
        <ToastRoot />
      </SafeAreaInsetsContext>
    </GestureHandlerRootView>,
  );
}

function countAccessibleElements() {
  return screen.root.findAll(
    element =>
      typeof element.type === 'string' &&
      element.props.accessible === true &&
      !isHiddenFromAccessibility(element),
  ).length;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('exposes no element before the first toast', () => {
  renderToastRoot();

  expect(countAccessibleElements()).toBe(0);
});

it('exposes a toast only until it is hidden', () => {
  renderToastRoot();
  act(() => showToast({ title: 'Task created' }));
  expect(screen.getByRole('alert', { name: 'Task created' })).toBeOnTheScreen();

  act(() => jest.runAllTimers());

  expect(countAccessibleElements()).toBe(0);
});
