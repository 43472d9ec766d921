import { getLabel, getText, payAtGateway, pressButton, signUp } from './support/actions';
import { expect, test } from './support/fixtures';

for (const { coinBalance, sliderText, amountDue } of [
  { coinBalance: 800, sliderText: '800 of 800', amountDue: '₹8,200' },
  { coinBalance: 8000, sliderText: '4,500 of 4,500', amountDue: '₹4,500' },
]) {
  test(`acceptance check 4: a member with ${coinBalance} coins owes ${amountDue}`, async ({
    server,
    openApp,
  }) => {
    const member = await server.createUser({
      coinBalance,
      memberUntil: await server.getDateAfter(30),
    });
    const batch = await server.createBatch({ fee: 1_000_000 });
    const page = await openApp(`/checkout/${batch.id}`, member);

    await pressButton(page, 'Use maximum');

    await expect(getText(page, sliderText)).toBeVisible();
    await expect(getLabel(page, `Amount due: ${amountDue}`)).toBeVisible();
  });
}

test('acceptance check 5: a referral earns 100 coins, for the first course only', async ({
  server,
  openApp,
}) => {
  const referrer = await server.createUser();
  const friendPage = await openApp('/sign-in');
  await signUp(friendPage, server, {
    email: 'check-5@example.com',
    referralCode: referrer.referralCode,
  });
  await friendPage.getByRole('tab', { name: 'Home' }).waitFor();

  for (const batch of [await server.createBatch(), await server.createBatch()]) {
    await friendPage.goto(`/checkout/${batch.id}`);
    await payAtGateway(friendPage, 'Pay ₹10,000');
  }

  const page = await openApp('/referrals', referrer);
  await expect(getText(page, '100 coins')).toBeVisible();
  await expect(getText(page, '+100')).toHaveCount(1);
});

test('a student buys a membership', async ({ server, openApp }) => {
  const page = await openApp('/membership', await server.createUser());

  await payAtGateway(page, 'Buy for ₹1,999');
  await pressButton(page, 'View membership');

  await expect(getText(page, /^Member until /)).toBeVisible();
});

test('an admin refunds a payment that arrived after the seat was gone', async ({
  server,
  openApp,
}) => {
  const [user, batch] = await Promise.all([
    server.createUser({ fullName: 'Late Payer' }),
    server.createBatch({ capacity: 1 }),
  ]);
  const { payment } = await server.createHold(user, batch);
  await server.advanceClock(16 * 60);
  await server.createPaidBooking(await server.createUser(), batch);
  await server.completeOrder(payment);

  const adminPage = await openApp('/admin/refunds', await server.createUser({ role: 'admin' }));
  await pressButton(adminPage, /Late Payer/);
  await pressButton(adminPage, 'Refund by gateway');
  await getText(adminPage, 'Refund paid').waitFor();

  const page = await openApp('/profile', user);
  await expect(getText(page, /^₹10,000 was refunded on /)).toBeVisible();
});
