import { screen, within } from '@testing-library/react-native';

import { createTeam } from '../support';
import { renderPrinters } from '../support/printers';

it('lists a printer with 2 open issues under Needs attention with a badge reading 2', async () => {
  const { organization, technician } = await createTeam();
  await organization.createPrinter({ name: 'Arts Color 1' });
  const printer = await organization.createPrinter({ name: 'Union Mono 2' });
  await organization.reportIssue(printer, { summary: 'Paper jam' });
  await organization.reportIssue(printer, { summary: 'Card reader is dead' });

  await renderPrinters(technician);

  const texts = await screen.findAllByText(
    /^(Needs attention|Other printers|Arts|Union)/,
  );
  expect(texts.flatMap(text => text.children)).toEqual([
    'Needs attention · 1',
    'Union Mono 2',
    'Other printers · 1',
    'Arts Color 1',
  ]);
  const card = screen.getByRole('button', { name: /2 open issues$/ });
  expect(within(card).getByText('2')).toBeOnTheScreen();
});
