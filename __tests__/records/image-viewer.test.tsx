import { screen } from '@testing-library/react-native';
import { pressButton } from '@/dev/testing/actions';
import { buildUser } from '@/dev/testing/fixtures/users';
import { renderApp } from '@/dev/testing/renderApp';

it('rotates a photographed document', async () => {
  await renderApp('/documents/files/document-1?mediaType=image/jpeg', { user: buildUser() });

  await pressButton('Rotate');

  expect(screen.getByLabelText('Uploaded document')).toHaveStyle({
    transform: [{ rotate: '90deg' }],
  });
});
