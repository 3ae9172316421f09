const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** The Metro configuration for an Expo project in this repository that renders `src/`. */
exports.createMetroConfig = (projectDirectory) =>
  withNativeWind(
    { ...getDefaultConfig(projectDirectory), watchFolders: [__dirname] },
    {
      input: path.join(__dirname, 'src/global.css'),
      // NativeWind's default of 14 would shrink the 44 pt `h-11` touch target to 38.5 on phones.
      inlineRem: 16,
      disableTypeScriptGeneration: true,
    },
  );
