import { screen } from '@testing-library/react-native';
import { pressButton } from '@/dev/testing/actions';
import { backend } from '@/dev/testing/backend';
import { buildBatch, buildManagedBatch } from '@/dev/testing/fixtures/catalogue';
import { buildPage } from '@/dev/testing/fixtures/page';
import { buildAdmin } from '@/dev/testing/fixtures/users';
import { renderApp } from '@/dev/testing/renderApp';

it("opens a batch's tests for an admin", async () => {
  backend.setResponse('getManagedBatch', buildManagedBatch());
  backend.setResponse('getFacultyBatch', { ...buildBatch(), students: [], tests: [] });
  await renderApp('/admin/batches/batch-1', { user: buildAdmin() });

  await pressButton('Tests');

  expect(await screen.findByRole('button', { name: 'New test' })).toBeOnTheScreen();
});

it('opens the batch import from an empty schedule', async () => {
  backend.setResponse('listManagedCourses', buildPage([]));
  backend.setResponse('listManagedBatches', buildPage([]));
  await renderApp('/admin/batches', { user: buildAdmin() });

  await pressButton('Import batches');

  expect(await screen.findByText('Import batches from .xlsx or CSV')).toBeOnTheScreen();
});
