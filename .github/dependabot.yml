version: 2
updates:
  - package-ecosystem: npm
    directory: /
    schedule:
      interval: weekly
    groups:
      minor-and-patch:
        update-types: [minor, patch]
    # The Expo SDK fixes these versions. Upgrade them together with `npx expo install expo@latest --fix`.
    ignore:
      - dependency-name: expo
      - dependency-name: expo-*
      - dependency-name: '*-expo'
      - dependency-name: '@expo/*'
      - dependency-name: '@react-native-community/netinfo'
      - dependency-name: '@types/react'
      - dependency-name: jest
      - dependency-name: react
      - dependency-name: react-dom
      - dependency-name: react-native
      - dependency-name: react-native-gesture-handler
      - dependency-name: react-native-reanimated
      - dependency-name: react-native-safe-area-context
      - dependency-name: react-native-screens
      - dependency-name: react-native-svg
      - dependency-name: react-native-web
      - dependency-name: react-native-worklets
      - dependency-name: react-test-renderer
      # NativeWind 4 supports only Tailwind CSS 3.
      - dependency-name: tailwindcss
        update-types: [version-update:semver-major]
