/** Plurals and interpolation of the string catalog. */
import * as i18n from '../../../src/shared/i18n';

it('chooses English plurals without Intl.PluralRules, as on Hermes', () => {
  const pluralRules = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });

  jest.isolateModules(() => {
    const { t } = jest.requireActual<typeof i18n>('../../../src/shared/i18n');
    expect([0, 1, 2].map(count => t('team.taskCount', { count }))).toEqual([
      '0 tasks',
      '1 task',
      '2 tasks',
    ]);
  });
  pluralRules.mockRestore();
});

it.each(['A & <b>', '{{name}}', '$t(common.back)', '$&'])(
  'interpolates the user text %s unchanged',
  title => {
    expect(i18n.t('tasks.available.takeTask', { title })).toBe(`Take ${title}`);
  },
);
