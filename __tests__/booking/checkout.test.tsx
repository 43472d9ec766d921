import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { advanceTime, pressButton, pressControl } from '@/dev/testing/actions';
import { backend } from '@/dev/testing/backend';
import {
  buildHold,
  buildPayment,
  buildQuote,
  buildSucceededPayment,
} from '@/dev/testing/fixtures/booking';
import { buildUser } from '@/dev/testing/fixtures/users';
import { renderApp } from '@/dev/testing/renderApp';

function openCheckout(quoteOverrides) {
  backend.setResponse('getQuote', buildQuote(quoteOverrides));
  backend.setResponse('bookSeat', { enrolment: buildHold(), payment: buildPayment() });
  backend.setResponse('getPayment', buildPayment());
  return renderApp('/checkout/batch-1', { user: buildUser() });
}

it('acceptance check 3: a minimum payment leaves a balance and a receipt', async () => {
  await openCheckout({ grossFee: 1_000_000, minPayment: 300_000 });
  backend.setResponse('getPayment', buildSucceededPayment());

  await pressControl('radio', /Minimum/);
  await pressButton('Pay ₹3,000');

  expect(await screen.findByLabelText('Balance: ₹7,000')).toBeOnTheScreen();
  await pressButton('View receipt');
  expect(await screen.findByText('PDF file:///payments/payment-1/receipt')).toBeOnTheScreen();
});

it.each([
  { coinBalance: 800, maxCoins: 800, amountDue: '₹8,200' },
  { coinBalance: 8000, maxCoins: 4500, amountDue: '₹4,500' },
])(
  'acceptance check 4: a member with $coinBalance coins owes $amountDue',
  async ({ amountDue, ...coins }) => {
    await openCheckout({ grossFee: 1_000_000, discount: 100_000, ...coins });

    await pressButton('Use maximum');

    expect(screen.getByLabelText('Coins to redeem')).toHaveProp('maximumValue', coins.maxCoins);
    expect(screen.getByLabelText(`Amount due: ${amountDue}`)).toBeOnTheScreen();
  },
);

it('reopens with the choices that were made before', async () => {
  await openCheckout({ grossFee: 1_000_000, minPayment: 300_000 });
  await pressControl('radio', /Minimum/);

  act(() => router.replace('/checkout/batch-1'));

  expect(await screen.findByLabelText('Amount due: ₹3,000')).toBeOnTheScreen();
});

it('sends the coins and the price that the slider shows', async () => {
  await openCheckout({ grossFee: 1_000_000, coinBalance: 800, maxCoins: 800 });

  fireEvent(await screen.findByLabelText('Coins to redeem'), 'valueChange', 250);
  await pressButton('Pay ₹9,750');

  expect(backend.getRequests('bookSeat')[0].body).toEqual({
    batchId: 'batch-1',
    coinsUsed: 250,
    paymentOption: 'full',
    expectedNetFee: 975_000,
  });
});

it("opens the gateway's page", async () => {
  const device = await openCheckout();

  await pressButton('Pay ₹10,000');

  expect(device.sharing.openUrl).toHaveBeenCalledWith('https://gateway.test/order-1');
});

it('repeats the idempotency key after a lost response', async () => {
  await openCheckout();
  backend.setTimeout('bookSeat');
  await pressButton('Pay ₹10,000');
  await advanceTime(15_000);

  await pressButton('Pay ₹10,000');

  const keys = backend.getRequests('bookSeat').map((request) => request.headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

it('says that no seats are left on a 409', async () => {
  await openCheckout();
  backend.setError('bookSeat', 409, { code: 'no_seats', message: 'No seats left in this batch' });

  await pressButton('Pay ₹10,000');

  expect(await screen.findByText('No seats left in this batch')).toBeOnTheScreen();
});

it('shows the new price after a price change', async () => {
  await openCheckout({ grossFee: 1_000_000 });
  backend.setError('bookSeat', 422, { code: 'price_changed', message: 'The price has changed' });
  backend.setResponse('getQuote', buildQuote({ grossFee: 1_200_000 }));

  await pressButton('Pay ₹10,000');

  expect(await screen.findByRole('button', { name: 'Pay ₹12,000' })).toBeEnabled();
});

it('sends the student to the office when there is no gateway', async () => {
  await openCheckout({ canPayOnline: false });

  expect(await screen.findByText(/Contact the office to pay/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Pay/ })).toBeNull();
});
