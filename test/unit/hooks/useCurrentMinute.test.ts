/** The shared minute clock. */
import { act, renderHook } from '@testing-library/react-native';

import { useCurrentMinute } from '../../../src/shared/hooks/useCurrentMinute';

beforeEach(() =>
  jest.useFakeTimers({ now: Date.parse('2027-01-10T09:41:50Z') }),
);
afterEach(() => jest.useRealTimers());

it('advances at the start of the next minute', () => {
  const { result } = renderHook(useCurrentMinute);

  act(() => jest.advanceTimersByTime(10_000));

  expect(result.current).toBe(Date.parse('2027-01-10T09:42:00Z'));
});

it('keeps advancing after another subscriber unmounts', () => {
  const otherSubscriber = renderHook(useCurrentMinute);
  const { result } = renderHook(useCurrentMinute);

  otherSubscriber.unmount();
  act(() => jest.advanceTimersByTime(70_000));

  expect(result.current).toBe(Date.parse('2027-01-10T09:43:00Z'));
});
