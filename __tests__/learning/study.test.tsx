import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, pressControl, typeText } from '@/dev/testing/actions';
import { backend } from '@/dev/testing/backend';
import { buildStudyItem } from '@/dev/testing/fixtures/learning';
import { buildPage } from '@/dev/testing/fixtures/page';
import { buildAdmin, buildUser } from '@/dev/testing/fixtures/users';
import { renderApp, restartApp } from '@/dev/testing/renderApp';
import { createTestDevice } from '@/dev/testing/testDevice';
import { setSavedItems } from '@/store/savedItemStore';

const ITEM = buildStudyItem();
const REPLACED_ITEM = buildStudyItem({ pdfPath: '/study-items/item-1/file?version=2' });
const LOCKED_ITEM = buildStudyItem({ isLocked: true, enrolledOnlyCourseName: 'ECDIS' });

function setItems(items) {
  backend.setResponse('listStudyItems', buildPage(items));
}

function findPdf(item) {
  return screen.findByText(`PDF file://${item.pdfPath}`);
}

async function openItem(device = createTestDevice()) {
  await renderApp('/study/item-1', { device, user: buildUser() });
  await findPdf(ITEM);
  await advanceTime(0);
  return device;
}

beforeEach(() => setItems([ITEM]));

it('leads from a subject through a topic to the PDF', async () => {
  await renderApp('/learn', { user: buildUser() });

  await pressButton('Navigation');
  await pressButton(/Collision regulations/);
  await pressButton(/Lights and shapes/);

  expect(await findPdf(ITEM)).toBeOnTheScreen();
});

it('finds and opens a saved item after an offline cold start', async () => {
  const device = await openItem();
  device.setOnline(false);
  await restartApp('/learn', device);

  await typeText('Search notes and papers', 'SHAPES navigation');
  await pressButton(/Available offline/);

  expect(await findPdf(ITEM)).toBeOnTheScreen();
});

it('evicts the least recently opened of 21 items', async () => {
  const device = createTestDevice();
  const olderItems = Array.from({ length: 20 }, (_, index) =>
    buildStudyItem({ id: `old-${index}` }),
  );
  olderItems.forEach((item) => device.cachedPaths.add(item.pdfPath));
  await setSavedItems(olderItems);

  await openItem(device);

  expect([...device.cachedPaths]).toEqual(
    [...olderItems.slice(0, 19), ITEM].map((item) => item.pdfPath),
  );
});

it('replaces the saved copy of a replaced PDF', async () => {
  const device = await openItem();
  setItems([REPLACED_ITEM]);

  await restartApp('/study/item-1', device);
  await findPdf(REPLACED_ITEM);

  expect([...device.cachedPaths]).toEqual([REPLACED_ITEM.pdfPath]);
});

it('opens the saved copy offline until its replacement is downloaded', async () => {
  const device = await openItem();
  setItems([REPLACED_ITEM]);
  await restartApp('/learn', device);
  device.setOnline(false);

  await pressButton(/Lights and shapes/);

  expect(await findPdf(ITEM)).toBeOnTheScreen();
});

it('deletes the saved copy of an item that has become locked', async () => {
  const device = await openItem();
  setItems([LOCKED_ITEM]);

  await restartApp('/learn', device);
  await advanceTime(100);

  expect(device.cachedPaths.size).toBe(0);
});

it('gives the reason for a locked item instead of downloading it', async () => {
  setItems([LOCKED_ITEM]);
  const device = await renderApp('/learn', { user: buildUser() });
  await typeText('Search notes and papers', 'lights');

  await pressButton(/For students enrolled in ECDIS/);

  expect(device.fileCache.download).not.toHaveBeenCalled();
});

it('asks an admin for the PDF of a new item', async () => {
  await renderApp('/admin/study-items/edit', { user: buildAdmin() });
  await typeText('Title', 'Sound signals');
  await pressControl('radio', 'Navigation');
  await pressControl('radio', 'Collision regulations');

  await pressButton('Save item');

  expect(await screen.findByText('Choose a PDF')).toBeOnTheScreen();
});
