import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { range } from 'es-toolkit';

import {
  createOrganization,
  disconnectNetwork,
  pressButton,
  proxy,
} from '../../support';
import { renderHistory } from './historySteps';

const PAGE_SIZE = 50;
const NEXT_PAGE_ROUTE = 'GET /tasks?cursor=';

let organization: Awaited<ReturnType<typeof createOrganization>>;

const countFirstPageRows = () => screen.getAllByText('Newer job').length;

/**
 * The list mounts further rows once it knows a row's height, and reaches its
 * end only on a scroll after the last row has mounted.
 */
async function scrollToEnd() {
  const list = screen.getByTestId('history-list');
  const layout = { x: 0, y: 0, width: 390, height: 100 };
  const sizes = {
    layoutMeasurement: { width: 390, height: 600 },
    contentSize: { width: 390, height: 5200 },
  };
  fireEvent(screen.getByText('Today'), 'layout', { nativeEvent: { layout } });
  await userEvent.scrollTo(list, { ...sizes, y: 1 });
  await waitFor(() => expect(countFirstPageRows()).toBe(PAGE_SIZE));
  await userEvent.scrollTo(list, { ...sizes, y: 2000, momentumY: 4600 });
}

beforeAll(async () => {
  organization = await createOrganization();
  const { id: printerId } = await organization.createPrinter();
  const createCancelledTask = (title: string) =>
    organization.createTask({ title, printerId, status: 'cancelled' });
  await createCancelledTask('Oldest job');
  await Promise.all(
    range(PAGE_SIZE).map(() => createCancelledTask('Newer job')),
  );
});

beforeEach(() => renderHistory(organization.admin));

it('loads the next page when the end of the list is in view', async () => {
  await scrollToEnd();

  expect(await screen.findByText('Oldest job')).toBeOnTheScreen();
  expect(proxy.countRequests(NEXT_PAGE_ROUTE)).toBe(1);
});

describe('a failed next page', () => {
  async function failNextPage() {
    const removeFailure = proxy.failRequests(
      NEXT_PAGE_ROUTE,
      429,
      'rate_limited',
    );
    await scrollToEnd();
    await screen.findByText('Could not load older tasks');
    removeFailure();
  }

  it('keeps the loaded tasks', async () => {
    await failNextPage();

    expect(countFirstPageRows()).toBe(PAGE_SIZE);
  });

  it('loads on Retry', async () => {
    await failNextPage();

    await pressButton('Retry');

    expect(await screen.findByText('Oldest job')).toBeOnTheScreen();
    expect(proxy.countRequests(NEXT_PAGE_ROUTE)).toBe(2);
  });
});

it('says that older tasks need a connection while offline', () => {
  disconnectNetwork();

  expect(screen.getByText('Connect to see older tasks')).toBeOnTheScreen();
});
