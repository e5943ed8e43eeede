/** Opens and fills the New task form. */
import { screen } from '@testing-library/react-native';

import type { TaskPage } from '../../src/shared/api/types';
import { renderApp } from './app';
import { fillField, openTab, pressButton, pressControl } from './interactions';
import { createTeam } from './server';

export async function openNewTask() {
  const team = await createTeam();
  const printer = await team.organization.createPrinter({ name: 'Law Mono 1' });
  const issue = await team.organization.reportIssue(printer, {
    summary: 'Fuser error',
  });
  await renderApp(team.lead);
  await openTab('Team');
  await pressButton('New task');

  async function fetchCreatedTasks() {
    await screen.findByText('Task created');
    const { data } = await team.lead.api.get<TaskPage>('/tasks?scope=team');
    return Promise.all(data.items.map(task => team.lead.fetchTask(task)));
  }
  return { ...team, printer, issue, fetchCreatedTasks };
}

export async function choosePrinter(name = 'Law Mono 1') {
  await pressButton('Printer');
  await pressControl('radio', name);
}

export async function fillRequiredFields() {
  await choosePrinter();
  await fillField('Title', 'Replace fuser');
}
