import { screen } from '@testing-library/react-native';
import { pressButton } from '@/dev/testing/actions';
import { backend } from '@/dev/testing/backend';
import { buildPage } from '@/dev/testing/fixtures/page';
import { buildUser } from '@/dev/testing/fixtures/users';
import { renderApp } from '@/dev/testing/renderApp';

function openReferrals(transactions = []) {
  backend.setResponse('listCoinTransactions', buildPage(transactions));
  return renderApp('/referrals', { user: buildUser({ referralCode: 'K7M2QX' }) });
}

it('acceptance check 5: the ledger shows +100 from a referral', async () => {
  await openReferrals([
    {
      id: 'coin-1',
      delta: 100,
      reason: 'referral',
      refId: 'enrolment-1',
      createdAt: '2027-02-01T04:30:00Z',
    },
  ]);

  expect(await screen.findByText('Referral reward')).toBeOnTheScreen();
  expect(screen.getByText('+100')).toBeOnTheScreen();
});

it.each([
  ['Share code', 'shareText'],
  ['Copy code', 'copyText'],
])('%s passes the code to the phone', async (label, method) => {
  const device = await openReferrals();

  await pressButton(label);

  expect(device.sharing[method]).toHaveBeenCalledWith(expect.stringContaining('K7M2QX'));
});
