// The libraries that install themselves as globals: Nitro, which makes MMKV and
// the sound player, and the animation libraries, whose worklets never run here.

import nitro from 'react-native-nitro-modules/package.json';
import { withIdleMethods, type Host, type NativeModules } from '../host';
import { soundPlayer } from './sound';
import { mmkvFactory } from './storage';

const HYBRID_OBJECTS: Partial<Record<string, (host: Host) => object>> = {
  MMKVFactory: mmkvFactory,
  Sound: soundPlayer,
};

export const INSTALLER_MODULES: NativeModules = {
  NitroModules: {},
  ReanimatedModule: { installTurboModule: () => true },
  WorkletsModule: { installTurboModule: () => true },
};

export function libraryBindings(host: Host): object {
  return {
    NitroModulesProxy: withIdleMethods({
      version: nitro.version,
      createHybridObject: (name: string) =>
        withIdleMethods(HYBRID_OBJECTS[name]?.(host)),
      isHybridObject: () => false,
      box: (object: object) => ({ unbox: () => object }),
    }),
    __reanimatedModuleProxy: withIdleMethods(),
    // Its answers are used as keys.
    __workletsModuleProxy: withIdleMethods({}, () => ({})),
  };
}
