import { screen } from '@testing-library/react-native';
import { pressButton, typeText } from '@/dev/testing/actions';
import { backend } from '@/dev/testing/backend';
import { buildPayment } from '@/dev/testing/fixtures/booking';
import { buildAdmin, buildUser } from '@/dev/testing/fixtures/users';
import { renderApp } from '@/dev/testing/renderApp';

const PLAN = { isOnSale: true, price: 199_900, discountPercent: 10, validityMonths: 12 };

beforeEach(() => backend.setResponse('getMembershipPlan', PLAN));

it('buys at the price shown', async () => {
  backend.setResponse('buyMembership', buildPayment({ purpose: 'membership' }));
  await renderApp('/membership', { user: buildUser() });

  await pressButton('Buy for ₹1,999');

  expect(backend.getRequests('buyMembership')).toMatchObject([
    { body: { expectedPrice: 199_900 } },
  ]);
});

it('shows a member the expiry date', async () => {
  await renderApp('/membership', {
    user: buildUser({ isMember: true, memberUntil: '2028-02-01' }),
  });

  expect(await screen.findByText('Member until 1 Feb 2028')).toBeOnTheScreen();
});

it('saves the price that an admin types in rupees as paise', async () => {
  backend.setResponse('updateMembershipPlan', PLAN);
  await renderApp('/admin/membership-plan', { user: buildAdmin() });

  await typeText('Price', '2499');
  await pressButton('Save plan');

  expect(backend.getRequests('updateMembershipPlan')[0].body).toEqual({ ...PLAN, price: 249_900 });
});

it('leaves a saved editor without asking to discard', async () => {
  backend.setResponse('updateMembershipPlan', PLAN);
  await renderApp('/admin/membership-plan', { user: buildAdmin() });

  await typeText('Price', '2499');
  await pressButton('Save plan');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
