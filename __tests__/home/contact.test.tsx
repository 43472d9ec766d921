import { screen } from '@testing-library/react-native';
import { pressButton } from '@/dev/testing/actions';
import { backend } from '@/dev/testing/backend';
import { buildCourseDetail } from '@/dev/testing/fixtures/catalogue';
import { buildInstitute } from '@/dev/testing/fixtures/institute';
import { renderApp } from '@/dev/testing/renderApp';

it.each([
  ['WhatsApp', 'https://wa.me/12025550143'],
  ['Call', 'tel:+12025550142'],
])('opens %s with one tap', async (label, expectedUrl) => {
  backend.setResponse(
    'getInstitute',
    buildInstitute({ phone: '+12025550142', whatsapp: '+12025550143' }),
  );
  const device = await renderApp('/');

  await pressButton(label);

  expect(device.sharing.openUrl).toHaveBeenCalledWith(expectedUrl);
});

it("offers admissions' contacts on a course", async () => {
  backend.setResponse('getCourse', buildCourseDetail());

  await renderApp('/courses/course-1');

  expect(await screen.findByRole('button', { name: 'WhatsApp' })).toBeOnTheScreen();
});
