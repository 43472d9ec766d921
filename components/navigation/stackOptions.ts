export const STACK_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back, which would take drags from the coin slider.
  fullScreenGestureEnabled: false,
};
