/** Row animation and the reduced motion setting. */
import { renderHookAsync } from '@testing-library/react-native';
import { AccessibilityInfo, LayoutAnimation } from 'react-native';

import { useRowAnimation } from '../../../src/shared/hooks/motion';

it.each([
  { isMotionReduced: false, rowCount: 2, expectedCount: 1 },
  { isMotionReduced: false, rowCount: 1, expectedCount: 0 },
  { isMotionReduced: true, rowCount: 2, expectedCount: 0 },
])(
  'starts $expectedCount animations from 1 to $rowCount rows when reduced motion is $isMotionReduced',
  async ({ isMotionReduced, rowCount, expectedCount }) => {
    jest
      .spyOn(AccessibilityInfo, 'isReduceMotionEnabled')
      .mockResolvedValue(isMotionReduced);
    const configureNext = jest
      .spyOn(LayoutAnimation, 'configureNext')
      .mockReset();
    const { rerenderAsync } = await renderHookAsync(useRowAnimation, {
      initialProps: 1,
    });

    await rerenderAsync(rowCount);

    expect(configureNext).toHaveBeenCalledTimes(expectedCount);
  },
);
