import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from '@/components/ui/Text';
import { advanceTime, typeText } from '@/dev/testing/actions';
import { backend } from '@/dev/testing/backend';
import { buildQuote } from '@/dev/testing/fixtures/booking';
import { buildCourseSummary } from '@/dev/testing/fixtures/catalogue';
import { buildNotification } from '@/dev/testing/fixtures/news';
import { buildPage } from '@/dev/testing/fixtures/page';
import { buildUser } from '@/dev/testing/fixtures/users';
import { renderApp, restartApp } from '@/dev/testing/renderApp';

// All text goes through this component, so its calls show which parts of a screen rendered.
jest.mock('@/components/ui/Text', () => ({
  Text: jest.fn(jest.requireActual('@/components/ui/Text').Text),
}));

async function recordRenderedTexts(action) {
  await advanceTime(1000);
  Text.mockClear();
  await action();
  return Text.mock.calls.map(([{ children }]) => [children].flat().join(''));
}

async function openCatalogue(courseCount) {
  const courses = Array.from({ length: courseCount }, (_, index) =>
    buildCourseSummary({ id: `course-${index}`, name: `Course ${index}` }),
  );
  backend.setResponse('listCourses', buildPage(courses));
  await renderApp('/courses');
  await screen.findByText('Course 0');
}

it('mounts under 20 of 5,000 rows when 9 are visible', async () => {
  await openCatalogue(5000);
  await advanceTime(1000);

  expect(screen.getAllByText(/^Course \d+$/).length).toBeLessThan(20);
});

it('animates the entry of only the first ten rows', async () => {
  await openCatalogue(5000);
  await advanceTime(1000);

  const animatedViews = screen.root.findAll(({ type, props }) => type === 'View' && props.entering);

  expect(screen.getByText('Course 10')).toBeOnTheScreen();
  expect(animatedViews).toHaveLength(10);
});

it('re-renders no row, chip or header for a keystroke that keeps the same rows', async () => {
  await openCatalogue(5);

  const texts = await recordRenderedTexts(() => typeText('Search by code or name', 'c'));

  // The list's caption and its one section title.
  expect([...new Set(texts)]).toEqual(['Last updated 1 Feb 2027, 10:00 am IST', 'Advanced STCW']);
});

it('re-renders the amounts, but not the header, batch or policy, when the slider moves', async () => {
  backend.setResponse('getQuote', buildQuote({ coinBalance: 800, maxCoins: 800 }));
  await renderApp('/checkout/batch-1', { user: buildUser() });
  const slider = await screen.findByLabelText('Coins to redeem');
  const screenTexts = ['Checkout', 'Advanced Fire Fighting', 'If your plans change', 'Pay ₹9,700'];

  const texts = await recordRenderedTexts(() => fireEvent(slider, 'valueChange', 300));

  screenTexts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
  expect(screenTexts.filter((text) => texts.includes(text))).toEqual(['Pay ₹9,700']);
});

describe('a list that was scrolled to its second page', () => {
  async function scrollInbox() {
    backend.setResponse('listNotifications', async ({ query }) =>
      query.cursor
        ? buildPage([buildNotification({ id: 'older', title: 'Older notice' })])
        : buildPage(
            Array.from({ length: 30 }, (_, index) => buildNotification({ id: `newer-${index}` })),
            'second-page',
          ),
    );
    const device = await renderApp('/notifications', { user: buildUser() });
    await screen.findAllByText('New AFF batch');
    act(() => screen.UNSAFE_getByType(FlashList.type).props.onEndReached());
    await advanceTime(0);
    return device;
  }

  it('reopens with one request', async () => {
    const device = await scrollInbox();

    await restartApp('/notifications', device);
    await advanceTime(1000);

    const cursors = backend.getRequests('listNotifications').map(({ query }) => query.cursor);
    expect(cursors).toEqual(['', 'second-page', '']);
  });

  it('keeps both pages offline', async () => {
    const device = await scrollInbox();
    device.setOnline(false);

    await restartApp('/notifications', device);

    expect(screen.UNSAFE_getByType(FlashList.type).props.data).toHaveLength(31);
  });
});
