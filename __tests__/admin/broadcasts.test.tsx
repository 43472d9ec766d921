import { screen } from '@testing-library/react-native';
import { pressButton, selectOption, typeText } from '@/dev/testing/actions';
import { backend } from '@/dev/testing/backend';
import { buildBatch, buildCourseDetail, buildManagedBatch } from '@/dev/testing/fixtures/catalogue';
import { buildPage } from '@/dev/testing/fixtures/page';
import { buildAdmin } from '@/dev/testing/fixtures/users';
import { renderApp } from '@/dev/testing/renderApp';

beforeEach(async () => {
  backend.setResponse(
    'listManagedCourses',
    buildPage([buildCourseDetail(), buildCourseDetail({ id: 'course-2' })]),
  );
  backend.setResponse('listManagedBatches', buildPage([buildBatch()]));
  backend.setResponse('getManagedBatch', buildManagedBatch());
  backend.setResponse('previewBroadcast', { recipientCount: 12 });
  backend.setResponse('sendBroadcast');
  await renderApp('/admin/batches/batch-1', { user: buildAdmin() });
  await pressButton('Send a message');
  await typeText('Title', 'Gate closed');
  await typeText('Message', 'Use gate 2.');
});

it('sends to the batch after showing the recipient count', async () => {
  await pressButton('Preview');
  await pressButton('Send to 12 people');

  expect(backend.getRequests('sendBroadcast')[0].body).toEqual({
    topic: 'batch',
    audience: 'batch',
    batchId: 'batch-1',
    title: 'Gate closed',
    body: 'Use gate 2.',
  });
});

it('clears the batch when another course is chosen', async () => {
  await selectOption('Course', 'course-2');
  await pressButton('Preview');

  expect(backend.getRequests('previewBroadcast')[0].body).not.toHaveProperty('batchId');
});

it('asks before discarding a message that was only previewed', async () => {
  await pressButton('Preview');
  await pressButton('Close');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
