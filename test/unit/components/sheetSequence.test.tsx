/** One sheet leading to another, which iOS permits only in sequence. */
import { act, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { BottomSheet } from '../../../src/shared/components/sheets/BottomSheet';
import { SHEET_EXIT_DURATION_MS } from '../../../src/shared/components/sheets/useSheetPresentation';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

function Sheets({ visibleTitle }: { visibleTitle: string }) {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      {['Confirm', 'Actions'].map(title => (
        <BottomSheet
          key={title}
          title={title}
          isVisible={title === visibleTitle}
          onClose={jest.fn()}
        />
      ))}
    </SafeAreaInsetsContext>
  );
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => {
  jest.useFakeTimers();
  render(<Sheets visibleTitle="Actions" />);
  advanceTime(1000);
  screen.rerender(<Sheets visibleTitle="Confirm" />);
});
afterEach(() => jest.useRealTimers());

it('unmounts the first Modal before it mounts the second', () => {
  advanceTime(SHEET_EXIT_DURATION_MS);

  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
});

it('presents the second sheet after the dismissal', () => {
  advanceTime(1000);

  expect(screen.getByRole('heading')).toHaveTextContent('Confirm');
});
