// jest-expo lacks this library's Android modules.
const addListener = jest.fn(() => ({ remove: jest.fn() }));

module.exports = {
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: addListener,
  addNotificationResponseReceivedListener: addListener,
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
};
