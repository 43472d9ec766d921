import { screen } from '@testing-library/react-native';
import { advanceTime, pickDate, pressButton, pressControl, typeText } from '@/dev/testing/actions';
import { backend } from '@/dev/testing/backend';
import { buildHold } from '@/dev/testing/fixtures/booking';
import {
  buildBatch,
  buildCourseDetail,
  buildCourseSummary,
} from '@/dev/testing/fixtures/catalogue';
import { buildPage } from '@/dev/testing/fixtures/page';
import { buildUser } from '@/dev/testing/fixtures/users';
import { renderApp } from '@/dev/testing/renderApp';

function setBatch(overrides) {
  backend.setResponse('getCourse', buildCourseDetail({ batches: [buildBatch(overrides)] }));
}

describe('Catalogue', () => {
  beforeEach(() => {
    backend.setResponse(
      'listCourses',
      buildPage([
        buildCourseSummary({ id: 'course-1', code: 'AFF', category: 'advanced' }),
        buildCourseSummary({
          id: 'course-2',
          code: 'ERS-OL',
          name: 'Engine Room Simulator',
          category: 'simulator',
        }),
      ]),
    );
  });

  it.each(['ersol', 'ERS-OL', 'room engine'])('finds a course by "%s"', async (searchText) => {
    await renderApp('/courses');

    await typeText('Search by code or name', searchText);

    expect(await screen.findByText('ERS-OL')).toBeOnTheScreen();
    expect(screen.queryByText('AFF')).toBeNull();
  });

  it('says when it was last updated while online', async () => {
    await renderApp('/courses');

    expect(await screen.findByText('Last updated 1 Feb 2027, 10:00 am IST')).toBeOnTheScreen();
  });

  it('filters by group', async () => {
    await renderApp('/courses');

    await pressControl('radio', 'Advanced STCW');

    expect(await screen.findByText('AFF')).toBeOnTheScreen();
    expect(screen.queryByText('ERS-OL')).toBeNull();
  });

  it('asks the server for courses within the dates ashore', async () => {
    await renderApp('/courses');

    await pressButton('Dates ashore');
    await pickDate('First day', '2027-03-01');
    await pickDate('Last day', '2027-04-12');
    await pressButton('Show courses');

    expect(backend.getRequests('listCourses').at(-1).query).toEqual({
      ashoreFrom: '2027-03-01',
      ashoreUntil: '2027-04-12',
    });
  });
});

describe('Course detail', () => {
  it('acceptance check 1: disables Book when the last seat goes while the screen is open', async () => {
    setBatch({ seatsLeft: 1 });
    await renderApp('/courses/course-1');
    await screen.findByText('1 seat left');

    setBatch({ seatsLeft: 0, status: 'full' });
    await advanceTime(10_000);

    expect(await screen.findByText('Full · 0 seats left')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Book 1 Mar 2027' })).toBeDisabled();
  });

  it('acceptance check 2: shows the seat again when a hold lapses', async () => {
    setBatch({ seatsLeft: 0, status: 'full' });
    await renderApp('/courses/course-1');
    await screen.findByText('Full · 0 seats left');

    setBatch({ seatsLeft: 1 });
    await advanceTime(10_000);

    expect(await screen.findByText('1 seat left')).toBeOnTheScreen();
  });

  it('disables Book on a closed batch', async () => {
    setBatch({ status: 'closed' });

    await renderApp('/courses/course-1');

    expect(await screen.findByRole('button', { name: 'Book 1 Mar 2027' })).toBeDisabled();
  });

  it('shows a member the member price', async () => {
    setBatch({ fee: 1_000_000, memberFee: 900_000 });

    await renderApp('/courses/course-1', { user: buildUser() });

    expect(await screen.findByText('₹9,000')).toBeOnTheScreen();
  });

  it('lets the owner of a hold resume it on a full batch', async () => {
    setBatch({ seatsLeft: 0, status: 'full' });
    backend.setResponse('listEnrolments', buildPage([buildHold()]));

    await renderApp('/courses/course-1', { user: buildUser() });

    expect(await screen.findByRole('button', { name: 'Resume' })).toBeEnabled();
  });

  it('says when there are no upcoming batches', async () => {
    backend.setResponse('getCourse', buildCourseDetail({ batches: [] }));

    await renderApp('/courses/course-1');

    expect(await screen.findByText('No upcoming batches')).toBeOnTheScreen();
  });
});
