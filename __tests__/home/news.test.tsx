import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '@/dev/testing/actions';
import { backend } from '@/dev/testing/backend';
import { buildCourseDetail } from '@/dev/testing/fixtures/catalogue';
import { buildInstitute } from '@/dev/testing/fixtures/institute';
import { buildHome, buildPost } from '@/dev/testing/fixtures/news';
import { buildUser } from '@/dev/testing/fixtures/users';
import { renderApp } from '@/dev/testing/renderApp';

async function openPost(body) {
  backend.setResponse('getPost', buildPost({ body }));
  return renderApp('/news/post-1');
}

describe("a post's Markdown", () => {
  it('shows a script tag as text', async () => {
    await openPost('<script>alert(1)</script>');

    expect(await screen.findByText('<script>alert(1)</script>')).toBeOnTheScreen();
  });

  it.each(['javascript:alert(1)', 'tel:+12025550142', 'fairlead://settings'])(
    'does not make a link of %s',
    async (href) => {
      await openPost(`[Details](${href})`);

      expect(await screen.findByText('Details')).toBeOnTheScreen();
      expect(screen.queryByRole('link')).toBeNull();
    },
  );

  it('opens an https link', async () => {
    const device = await openPost('[Details](https://example.com/circular)');

    await pressControl('link', 'Details');

    expect(device.sharing.openUrl).toHaveBeenCalledWith('https://example.com/circular');
  });

  it.each([
    '![Bridge](https://images.test/a.png)',
    '[![Bridge](https://images.test/a.png)](javascript:alert(1))',
  ])('shows only the description of %s', async (body) => {
    await openPost(body);

    expect(await screen.findByText('Bridge')).toBeOnTheScreen();
    expect(screen.UNSAFE_queryByProps({ uri: 'https://images.test/a.png' })).toBeNull();
  });
});

describe('Home', () => {
  it('opens the offer from its banner', async () => {
    const offer = buildPost({
      kind: 'offer',
      title: 'Free hostel stay',
      offerEndDate: '2027-02-10',
    });
    backend.setResponse('getHome', buildHome({ offers: [offer] }));
    backend.setResponse('getPost', offer);
    await renderApp('/');

    await pressButton(/Free hostel stay/);

    expect(await screen.findByText('This offer ends on 10 Feb 2027.')).toBeOnTheScreen();
  });

  it("opens an action item's link", async () => {
    const item = {
      id: '1',
      badge: { label: 'Offered', tone: 'info' },
      title: 'AFF',
      reason: 'A seat is free.',
      buttonLabel: 'View',
      link: '/courses/course-1',
    };
    backend.setResponse('getHome', buildHome({ actionItems: [item] }));
    backend.setResponse('getCourse', buildCourseDetail({ description: 'Lead fire parties.' }));
    await renderApp('/', { user: buildUser() });

    await pressButton('View: AFF');

    expect(await screen.findByText('Lead fire parties.')).toBeOnTheScreen();
  });
});

it('shows only the About sections that the office has filled in', async () => {
  backend.setResponse(
    'getInstitute',
    buildInstitute({ certification: 'ISO 9001', placementRecord: null }),
  );

  await renderApp('/about');

  expect(await screen.findByText('ISO 9001')).toBeOnTheScreen();
  expect(screen.queryByText('Placement record')).toBeNull();
});
