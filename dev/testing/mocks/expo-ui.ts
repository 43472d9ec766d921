// expo-router loads @expo/ui for Android toolbars, which the app lacks, at 3 seconds a test file.
export {};
