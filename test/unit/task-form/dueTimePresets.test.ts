/** The one-tap due times. */
import { listDueTimePresets } from '../../../src/features/task-form/utils/dueTimePresets';

it.each([
  ['In 2 hours', '2027-01-10T12:00:00'],
  ['End of day', '2027-01-10T17:00:00'],
  ['Tomorrow', '2027-01-11T09:00:00'],
  ['In a week', '2027-01-17T09:00:00'],
])('offers "%s" as %s local time', (label, expectedTime) => {
  expect(listDueTimePresets(Date.parse('2027-01-10T09:51:00'))).toContainEqual({
    label,
    dueAt: new Date(expectedTime).toISOString(),
  });
});

it('leaves out the end of a workday that is over', () => {
  const presets = listDueTimePresets(Date.parse('2027-01-10T17:00:00'));

  expect(presets.map(preset => preset.label)).not.toContain('End of day');
});
