module.exports = {
  dependencies: {
    // Crashlytics' symbol upload phase fails the iOS build unless ios/GoogleService-Info.plist exists. That file is
    // optional here, and prebuild copies it to another directory. docs/builds.md has the upload command.
    '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } },
  },
};
