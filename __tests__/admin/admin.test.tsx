import { screen } from '@testing-library/react-native';
import { advanceTime, pickDate, pressButton, pressControl, typeText } from '@/dev/testing/actions';
import { backend } from '@/dev/testing/backend';
import { buildBatch, buildCourseDetail, buildManagedBatch } from '@/dev/testing/fixtures/catalogue';
import { buildPage } from '@/dev/testing/fixtures/page';
import { buildAdmin } from '@/dev/testing/fixtures/users';
import { renderApp } from '@/dev/testing/renderApp';

const FILE = {
  uri: 'file:///chosen',
  name: 'march.csv',
  size: 100,
  formPart: new Blob(['content']),
};

function openAsAdmin(path) {
  return renderApp(path, { user: buildAdmin() });
}

beforeEach(() => {
  backend.setResponse(
    'listManagedCourses',
    buildPage([
      buildCourseDetail(),
      buildCourseDetail({ id: 'course-2', code: 'BST', name: 'Basic Safety' }),
    ]),
  );
  backend.setResponse(
    'listStandardDocumentTypes',
    buildPage([{ type: 'passport', label: 'Passport' }]),
  );
  backend.setResponse('listRoleHolders', buildPage([buildAdmin()]));
  backend.setResponse('listManagedBatches', buildPage([buildBatch()]));
  backend.setResponse('getManagedBatch', buildManagedBatch());
});

it('opens a queue from its count', async () => {
  backend.setResponse('getAdminHome', {
    refundCount: 2,
    deletionRequestCount: 0,
    overdueBalanceCount: 0,
    setupItems: [],
  });
  backend.setResponse('listRefunds', buildPage([]));
  await openAsAdmin('/admin');

  await pressButton('Refunds: 2');

  expect(await screen.findByText('No refunds waiting')).toBeOnTheScreen();
});

describe('course editor', () => {
  beforeEach(() => backend.setResponse('getCourse', buildCourseDetail()));

  it('adds a prerequisite and keeps the other values', async () => {
    backend.setResponse('updateCourse', buildCourseDetail());
    await openAsAdmin('/admin/courses/course-1');

    await pressButton('Prerequisites: Choose');
    await pressControl('checkbox', 'BST · Basic Safety');
    await pressButton('Done');
    await pressButton('Save course');

    expect(backend.getRequests('updateCourse')[0].body).toMatchObject({
      prerequisiteIds: ['course-2'],
      validityYears: 5,
      requiredDocTypes: ['Passport'],
    });
  });

  it("shows the server's field error and keeps the input", async () => {
    const message = 'Another course has this code';
    backend.setError('updateCourse', 422, {
      code: 'duplicate_code',
      message,
      fieldErrors: { code: message },
    });
    await openAsAdmin('/admin/courses/course-1');

    await typeText('Code', 'BST');
    await pressButton('Save course');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('BST');
  });
});

describe('batches', () => {
  it('duplicates a batch to new dates', async () => {
    backend.setResponse('createBatch', buildBatch());
    await openAsAdmin('/admin/batches/batch-1');
    // The editor waits for a response that is newer than this screen's.
    await advanceTime(1000);

    await pressButton('Duplicate to new dates');
    await pickDate('Start date', '2027-04-01');
    await pickDate('End date', '2027-04-05');
    await pressButton('Save batch');

    expect(backend.getRequests('createBatch')[0].body).toMatchObject({
      courseId: 'course-1',
      startDate: '2027-04-01',
      endDate: '2027-04-05',
      fee: 1_000_000,
      venue: 'Main campus',
    });
  });

  it('closes booking after a confirmation', async () => {
    backend.setResponse('changeBatchStatus');
    await openAsAdmin('/admin/batches/batch-1');

    await pressButton('Close booking');
    await pressButton('Confirm');

    expect(backend.getRequests('changeBatchStatus')).toMatchObject([{ body: { action: 'close' } }]);
  });
});

it('saves the same post again after its image upload failed', async () => {
  backend.setResponse('savePost');
  backend.setError('uploadPostImage', 503, {
    code: 'service_unavailable',
    message: 'We could not save the file.',
  });
  const device = await openAsAdmin('/admin/posts/new');
  device.filePicker.pickPhoto.mockResolvedValue(FILE);
  await typeText('Title', 'New simulator');
  await typeText('Summary', 'Now open.');
  await typeText('Text', 'Come and see.');
  await pressButton('Choose image');
  await pressButton('Save post');
  await screen.findByText('We could not save the file.');

  await pressButton('Save post');

  const [firstSave, secondSave] = backend.getRequests('savePost');
  expect(secondSave.path).toBe(firstSave.path);
});

it('explains why the last admin keeps the role', async () => {
  backend.setError('setUserRole', 422, { code: 'last_admin', message: 'This is the only admin.' });
  await openAsAdmin('/admin/staff');

  await pressButton(/Meera Iyer/);
  await pressControl('radio', /Faculty/);
  await pressButton('Save role');

  expect(await screen.findByText('This is the only admin.')).toBeOnTheScreen();
});

describe('import', () => {
  const rows = [
    { rowNumber: 2, action: 'create', title: 'AFF batch of 5 Mar 2027', detail: '₹5,000' },
  ];

  async function previewFile(errors) {
    backend.setResponse('importCatalogue', { isSaved: false, rows, errors });
    const device = await openAsAdmin('/admin/import');
    device.filePicker.pickFile.mockResolvedValue(FILE);
    await pressControl('tab', 'Batches');
    await pressButton('Choose a file');
  }

  it('saves after the preview', async () => {
    await previewFile([]);
    await screen.findByText('AFF batch of 5 Mar 2027');
    backend.setResponse('importCatalogue', { isSaved: true, rows, errors: [] });

    await pressButton('Import 1 row');

    expect(backend.getRequests('importCatalogue').map(({ body }) => body.get('mode'))).toEqual([
      'preview',
      'save',
    ]);
  });

  it('lists errors by row and offers no import', async () => {
    await previewFile([{ rowNumber: 3, message: 'No course has the code XYZ' }]);

    expect(await screen.findByText('No course has the code XYZ')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
  });
});

it("saves the institute's About content with its other details", async () => {
  backend.setResponse('updateInstitute');
  await openAsAdmin('/admin/institute');

  await typeText('Year founded', '2004');
  await pressButton('Save details');

  expect(backend.getRequests('updateInstitute')[0].body).toMatchObject({
    foundingYear: 2004,
    phone: '+12025550142',
  });
});

it('shows who made a change in the audit log', async () => {
  const event = {
    id: '1',
    summary: 'Changed the role',
    actorName: 'Meera Iyer',
    subjectName: 'Vikram Rao',
    createdAt: '2027-01-30T04:30:00Z',
  };
  backend.setResponse('listAuditEvents', buildPage([event]));

  await openAsAdmin('/admin/audit');

  expect(await screen.findByText('By Meera Iyer · for Vikram Rao')).toBeOnTheScreen();
});
