import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { useState } from 'react';
import { Modal } from 'react-native';
import RootLayout from '@/app/_layout';
import { AppProviders } from '@/components/AppProviders';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Sheet } from '@/components/ui/Sheet';
import { advanceTime, pressButton } from '@/dev/testing/actions';
import { createTestDevice } from '@/dev/testing/testDevice';
import { showToast } from '@/store/toastStore';

function SheetWithDialog() {
  const [openOverlayCount, setOpenOverlayCount] = useState(1);
  return (
    openOverlayCount > 0 && (
      <Sheet title="Question" onClose={() => setOpenOverlayCount(0)}>
        <Button label="Remove" onPress={() => setOpenOverlayCount(2)} />
        {openOverlayCount === 2 && (
          <ConfirmDialog
            title="Remove it?"
            confirmLabel="Yes"
            onConfirm={() => setOpenOverlayCount(0)}
            onCancel={() => setOpenOverlayCount(1)}
          />
        )}
      </Sheet>
    )
  );
}

function pressAndroidBack() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
}

beforeEach(async () => {
  const device = createTestDevice();
  renderRouter(
    { _layout: RootLayout, index: SheetWithDialog, other: () => null },
    { wrapper: (props) => <AppProviders adapters={device} apiUrl="https://api.test" {...props} /> },
  );
  await advanceTime(0);
  await screen.findByText('Question');
});

it('shows a dialog in the Modal of the sheet that opened it', async () => {
  await pressButton('Remove');

  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Remove it?')).toBeOnTheScreen();
});

it('hides a covered sheet from screen readers', async () => {
  await pressButton('Remove');

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});

it('closes a sheet and its dialog together', async () => {
  await pressButton('Remove');

  await pressButton('Yes');

  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

it("closes a sheet on Android's back button", () => {
  pressAndroidBack();

  expect(screen.queryByText('Question')).toBeNull();
});

it("closes only the topmost overlay on Android's back button", async () => {
  await pressButton('Remove');

  pressAndroidBack();

  expect(screen.getByRole('heading')).toHaveTextContent('Question');
});

it('draws a toast inside the open Modal', () => {
  act(() => showToast('Copied'));

  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Copied')).toBe(
    screen.getByText('Copied'),
  );
});

it('keeps showing a toast after the Modal closes', async () => {
  act(() => showToast('Saved'));

  await pressButton('Close');

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

it('hides the Modal while another screen is on top', () => {
  act(() => router.push('/other'));

  expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false);
});
