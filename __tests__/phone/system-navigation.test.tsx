import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { ScreenStackItem } from 'react-native-screens';
import { pressButton, typeText } from '@/dev/testing/actions';
import { buildUser } from '@/dev/testing/fixtures/users';
import { renderApp } from '@/dev/testing/renderApp';

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  useSafeAreaInsets: () => ({ top: 59, bottom: 48, left: 0, right: 0 }),
}));

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

function pressAndroidBack() {
  const [, listener] = addBackListener.mock.lastCall;
  act(() => void listener());
}

async function openProfileEditor() {
  await renderApp('/settings/profile', { user: buildUser() });
  await screen.findByLabelText('Full name');
}

function listSwipeBlockers() {
  return screen
    .UNSAFE_getAllByType(ScreenStackItem)
    .filter(({ props }) => props.preventNativeDismiss);
}

function findAncestor(element, isMatch) {
  return isMatch(element.props) ? element : findAncestor(element.parent, isMatch);
}

function getFooter() {
  return findAncestor(screen.getByRole('button', { name: /^Save/ }), (props) => props.onLayout);
}

describe('leaving a form', () => {
  beforeEach(openProfileEditor);

  it("leaves an unchanged one on Android's back button", async () => {
    pressAndroidBack();

    expect(await screen.findByText('No upcoming batches')).toBeOnTheScreen();
  });

  it("leaves a changed one on Android's back button only after Discard", async () => {
    await typeText('Full name', 'Arjun K Nair');

    pressAndroidBack();
    await pressButton('Discard');

    expect(await screen.findByText('No upcoming batches')).toBeOnTheScreen();
  });

  it("blocks iOS's swipe in the form's stack and in the stack around it", async () => {
    await typeText('Full name', 'Arjun K Nair');

    expect(listSwipeBlockers()).toHaveLength(2);
  });

  it('asks after a blocked swipe', async () => {
    await typeText('Full name', 'Arjun K Nair');

    fireEvent(listSwipeBlockers()[0], 'nativeDismissCancelled', {
      nativeEvent: { dismissCount: 1 },
    });

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('with insets of 59 above and 48 below', () => {
  it('starts a header below the status bar', async () => {
    await openProfileEditor();

    const frame = findAncestor(screen.getByLabelText('Back'), (props) => props.style?.paddingTop);

    expect(frame).toHaveStyle({ paddingTop: 59 });
  });

  it('keeps the tab bar above the system buttons', async () => {
    await renderApp('/');

    const tabBar = findAncestor(screen.getByText('Home'), (props) => props.role === 'tablist');

    expect(tabBar).toHaveStyle({ bottom: 48 });
  });

  it("keeps a footer's button above the system buttons", async () => {
    await openProfileEditor();

    expect(getFooter()).toHaveStyle({ paddingBottom: 48 });
  });
});

it('scrolls a focused field clear of the footer that rises with the keyboard', async () => {
  await openProfileEditor();

  fireEvent(getFooter(), 'layout', { nativeEvent: { layout: { height: 120 } } });

  expect(screen.UNSAFE_getAllByType(KeyboardAwareScrollView).at(-1).props.bottomOffset).toBe(168);
});
