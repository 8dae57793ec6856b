module.exports = {
  // Only Android shows a notification, and linking this on iOS would bring push-notification code into the app.
  dependencies: { 'react-native-notify-kit': { platforms: { ios: null } } },
};
