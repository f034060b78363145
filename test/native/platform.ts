import { Platform } from 'react-native';
import { registerTeardown } from '../teardown';

/** Sets `Platform.OS` and `Platform.Version` for the current test. Jest's default is iOS. */
export function setPlatform(os, version = 36) {
  const osProperty = jest.replaceProperty(Platform, 'OS', os);
  const versionGetter = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  registerTeardown(() => {
    osProperty.restore();
    versionGetter.mockRestore();
  });
}
