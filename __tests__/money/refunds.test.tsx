import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, typeText } from '@/dev/testing/actions';
import { backend } from '@/dev/testing/backend';
import { buildRefund } from '@/dev/testing/fixtures/booking';
import { buildPage } from '@/dev/testing/fixtures/page';
import { buildAdmin } from '@/dev/testing/fixtures/users';
import { renderApp } from '@/dev/testing/renderApp';

async function openRefund(overrides) {
  backend.setResponse(
    'listRefunds',
    buildPage([buildRefund({ studentName: 'Arjun Nair', ...overrides })]),
  );
  await renderApp('/admin/refunds', { user: buildAdmin() });
  await pressButton(/Arjun Nair/);
}

it('removes a refund from the queue once the gateway has paid it', async () => {
  await openRefund();
  backend.setResponse('sendGatewayRefund', buildRefund({ status: 'refunded' }));
  backend.setResponse('listRefunds', buildPage([]));

  await pressButton('Refund by gateway');

  expect(await screen.findByText('No refunds waiting')).toBeOnTheScreen();
});

it('records a manual payout', async () => {
  backend.setResponse('recordManualPayout', buildRefund({ status: 'refunded' }));
  await openRefund({ canUseGateway: false });

  await pressControl('radio', 'Bank transfer');
  await typeText('Reference', 'UTR 4417');
  await pressButton('Record payout');

  expect(backend.getRequests('recordManualPayout')[0].body).toEqual({
    method: 'bank_transfer',
    reference: 'UTR 4417',
  });
});

it('offers no payout while the gateway is processing', async () => {
  await openRefund({ status: 'processing' });

  expect(await screen.findByText(/is on its way/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Refund by gateway' })).toBeNull();
});
