import { screen } from '@testing-library/react-native';
import { pickDate, pressButton } from '@/dev/testing/actions';
import { backend } from '@/dev/testing/backend';
import { buildBatch } from '@/dev/testing/fixtures/catalogue';
import { buildRoster, buildRosterEntry } from '@/dev/testing/fixtures/frontDesk';
import { buildPage } from '@/dev/testing/fixtures/page';
import { buildAdmin } from '@/dev/testing/fixtures/users';
import { renderApp } from '@/dev/testing/renderApp';

function openAsAdmin(path) {
  return renderApp(path, { user: buildAdmin() });
}

describe('roster', () => {
  it.each([
    [{ indosNo: null }, 'No INDoS'],
    [{ missingDocuments: ['Passport'] }, '1 document missing'],
    [{ balance: 700_000 }, '₹7,000 due'],
  ])('flags %j', async (overrides, expectedFlag) => {
    backend.setResponse('getRoster', buildRoster({ entries: [buildRosterEntry(overrides)] }));

    await openAsAdmin('/admin/batches/batch-1/roster');

    expect(await screen.findByText(expectedFlag)).toBeOnTheScreen();
  });

  it('mounts only the visible rows of 5,000', async () => {
    const entries = Array.from({ length: 5000 }, (_, index) =>
      buildRosterEntry({ enrolmentId: `enrolment-${index}`, fullName: `Seafarer ${index}` }),
    );
    backend.setResponse('getRoster', buildRoster({ entries }));

    await openAsAdmin('/admin/batches/batch-1/roster');

    expect((await screen.findAllByText(/^Seafarer /)).length).toBeLessThan(20);
  });

  it('lists who has yet to choose after the batch is cancelled', async () => {
    backend.setResponse('getRoster', buildRoster());
    backend.setResponse('cancelBatch');
    await openAsAdmin('/admin/batches/batch-1/cancel');
    backend.setResponse('getRoster', buildRoster({ batch: buildBatch({ status: 'cancelled' }) }));

    await pressButton('Cancel this batch');

    expect(await screen.findByText('Yet to choose a transfer or refund')).toBeOnTheScreen();
  });
});

describe("the day's collection", () => {
  beforeEach(() => {
    const subtotals = [{ label: 'Meera Iyer · Cash', amount: 300_000 }];
    backend.setResponse('getCollectionReport', {
      collected: 300_000,
      refunded: 50_000,
      voided: 0,
      byMethod: [],
      byStaff: subtotals,
      lines: [],
    });
  });

  it('shows refunds and voids apart from the total', async () => {
    await openAsAdmin('/admin/reports/collection');

    expect(await screen.findByText('₹500 refunded · ₹0 voided')).toBeOnTheScreen();
  });

  it('shows what each staff member took', async () => {
    await openAsAdmin('/admin/reports/collection');

    expect(await screen.findByLabelText('Meera Iyer · Cash: ₹3,000')).toBeOnTheScreen();
  });

  it('exports the chosen day', async () => {
    const device = await openAsAdmin('/admin/reports/collection');

    await pickDate('Day', '2027-01-30');
    await pressButton('Export');

    expect(device.sharing.shareFile).toHaveBeenCalledWith(
      expect.stringContaining('export?date=2027-01-30'),
      expect.stringContaining('spreadsheet'),
    );
  });
});

it('marks an overdue balance', async () => {
  backend.setResponse(
    'listBalances',
    buildPage([
      {
        ...buildRosterEntry(),
        ...buildBatch(),
        studentName: 'Arjun Nair',
        balance: 700_000,
        isOverdue: true,
      },
    ]),
  );

  await openAsAdmin('/admin/reports/balances');

  expect(await screen.findByText('Overdue')).toBeOnTheScreen();
});

it('charts the monthly collection', async () => {
  backend.setResponse(
    'listMonthlyCollection',
    buildPage([{ month: '2027-02', amount: 12_500_000 }]),
  );

  await openAsAdmin('/admin/reports/monthly');

  expect(await screen.findByLabelText('February 2027: ₹1,25,000')).toBeOnTheScreen();
});

it("asks for the next month's occupancy", async () => {
  backend.setResponse('listOccupancy', buildPage([buildBatch()]));
  await openAsAdmin('/admin/reports/occupancy');

  await pressButton('Next month');

  expect(backend.getRequests('listOccupancy').at(-1).query).toEqual({ month: '2027-03' });
});
