import { screen } from '@testing-library/react-native';
import { advanceTime, pickDate, pressButton, pressControl, typeText } from '@/dev/testing/actions';
import { backend } from '@/dev/testing/backend';
import { buildQuote } from '@/dev/testing/fixtures/booking';
import { buildCourseDetail } from '@/dev/testing/fixtures/catalogue';
import { buildInstitute } from '@/dev/testing/fixtures/institute';
import { buildUser } from '@/dev/testing/fixtures/users';
import { renderApp } from '@/dev/testing/renderApp';

function acceptCode() {
  backend.setResponse('verifyCode', { token: 'new-token', user: buildUser() });
  backend.setResponse('getMe', buildUser());
}

function refuseCode(code, fieldErrors) {
  backend.setError('verifyCode', 422, { code, message: code, fieldErrors });
}

async function sendCode(contact = 'arjun@example.com') {
  await typeText('Email or mobile number', contact);
  await pressButton('Send code');
}

async function enterCode(contact, code = '004217') {
  await sendCode(contact);
  await typeText('Six-digit code', code);
}

async function fillSignUpForm() {
  refuseCode('profile_required');
  await enterCode();
  await typeText('Full name', 'Arjun Nair');
  await pickDate('Date of birth', '1996-03-01');
  await typeText('Mobile number', '9123456789');
  await pressControl('checkbox', 'I accept the privacy notice');
}

beforeEach(() => backend.setResponse('requestCode'));

it('acceptance check 12: Profile prompts for sign-in, then shows no enrolments after sign-up', async () => {
  await renderApp('/profile');
  await pressButton('Sign in');
  await fillSignUpForm();
  acceptCode();

  await pressButton('Create account');

  expect(await screen.findByText('No enrolments yet — browse courses')).toBeOnTheScreen();
});

it('sends the date of birth as picked, on a phone in Los Angeles', async () => {
  await renderApp('/sign-in');
  await fillSignUpForm();

  await pressButton('Create account');

  expect(backend.getRequests('verifyCode').at(-1).body.profile.dob).toBe('1996-03-01');
});

it.each(['referralCode', 'profile.indosNo'])("shows the server's error for %s", async (field) => {
  await renderApp('/sign-in');
  await fillSignUpForm();
  refuseCode('invalid_input', { [field]: 'Check this value' });

  await pressButton('Create account');

  expect(await screen.findByText('Check this value')).toBeOnTheScreen();
  expect(screen.getByText('Check the marked fields above')).toBeOnTheScreen();
});

it('keeps the typed details when the code expires during sign-up', async () => {
  await renderApp('/sign-in');
  await fillSignUpForm();
  refuseCode('code_expired');
  await pressButton('Create account');
  refuseCode('profile_required');

  await typeText('Six-digit code', '111111');

  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Arjun Nair');
});

it('asks an email sign-up for its mobile number along with the other fields', async () => {
  refuseCode('profile_required');
  await renderApp('/sign-in');
  await enterCode('arjun@example.com');

  await pressButton('Create account');

  expect(await screen.findByText('Enter your mobile number')).toBeOnTheScreen();
});

it('asks before discarding a half-filled sign-up', async () => {
  await renderApp('/sign-in');
  await fillSignUpForm();

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('links a new contact to an existing account', async () => {
  backend.setResponse('linkContact', buildUser());
  await renderApp('/sign-in');
  refuseCode('profile_required');
  await enterCode('9123456789', '111111');
  await pressButton('Link to my existing account');
  acceptCode();

  await enterCode('arjun@example.com', '222222');

  expect(backend.getRequests('linkContact')).toMatchObject([
    { body: { contact: '9123456789', code: '111111' } },
  ]);
});

it('asks for the date of birth on an account that the office opened', async () => {
  refuseCode('dob_required');
  await renderApp('/sign-in');
  await enterCode();

  await pickDate('Date of birth', '1996-04-12');
  await pressButton('Continue');

  expect(backend.getRequests('verifyCode').at(-1).body).toEqual({
    contact: 'arjun@example.com',
    code: '004217',
    dob: '1996-04-12',
  });
});

it('continues from Book to Checkout after sign-in', async () => {
  backend.setResponse('getCourse', buildCourseDetail());
  backend.setResponse('getQuote', buildQuote());
  acceptCode();
  await renderApp('/courses/course-1');

  await pressButton('Book 1 Mar 2027');
  await enterCode();

  expect(await screen.findByRole('button', { name: 'Pay ₹10,000' })).toBeOnTheScreen();
});

it('keeps the token in secure storage', async () => {
  acceptCode();
  const device = await renderApp('/sign-in');

  await enterCode();

  expect(await device.secureStorage.getItem('session')).toContain('new-token');
});

it('shows a wrong code inline', async () => {
  refuseCode('code_incorrect', { code: 'That code is not right.' });
  await renderApp('/sign-in');

  await enterCode();

  expect(await screen.findByText('That code is not right.')).toBeOnTheScreen();
});

it('offers a resend after 30 seconds', async () => {
  await renderApp('/sign-in');
  await sendCode();
  await advanceTime(30_000);

  await pressButton('Resend code');

  expect(backend.getRequests('requestCode')).toHaveLength(2);
});

it('shows an inline error when the server is unreachable', async () => {
  await renderApp('/sign-in');
  backend.isReachable = false;

  await sendCode();

  expect(await screen.findByText(/can't reach the server/)).toBeOnTheScreen();
});

it('asks only for an email address when the server cannot text', async () => {
  backend.setResponse(
    'getInstitute',
    buildInstitute({ capabilities: { sms: false, push: false, onlinePayment: false } }),
  );

  await renderApp('/sign-in');

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});
