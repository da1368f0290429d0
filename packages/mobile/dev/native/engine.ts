// Runs a release bundle in a JavaScript context of its own, with the globals
// that React Native's native side would install.

import vm from 'node:vm';
import { withIdleMethods, type Host, type NativeModules } from './host';
import { createTimers } from './timers';

const WARNING_LEVEL = 2;

type CallableModule = Record<string, (...args: unknown[]) => void>;

export interface Engine extends Pick<Host, 'emit' | 'startHeadlessTask'> {
  /** `bindings` are the globals that native code installs beside its modules. */
  load(bundle: vm.Script, modules: NativeModules, bindings: object): void;
  showScreens(initialProps: object): void;
}

/** Only Hermes' own features: Node's, such as `URL`, must stay out. */
const HERMES_GLOBALS = {
  atob,
  btoa,
  TextEncoder,
  HermesInternal: { hasPromise: () => true },
};

const VIEW_REGISTRY_GLOBALS = {
  __nativeComponentRegistry__hasComponent: () => true,
  // The views that are still written for the old architecture.
  RN$LegacyInterop_UIManager_getConstants: () => ({
    AIRGoogleMapCircle: {},
    AIRGoogleMapPolyline: {},
  }),
  RN$LegacyInterop_UIManager_getConstantsForViewManager: () => ({}),
};

export function createEngine({
  clock,
  outputs,
  platform,
  world,
}: Pick<Host, 'clock' | 'outputs' | 'platform' | 'world'>): Engine {
  const context = vm.createContext(vm.constants.DONT_CONTEXTIFY);
  const callables = new Map<string, () => CallableModule>();
  const headlessTaskIds = new Set<number>();
  let lastTaskId = 0;

  const timers = createTimers(
    clock,
    () =>
      platform === 'android' &&
      !world.get().screenOn &&
      headlessTaskIds.size === 0
  );
  world.watch('screenOn', timers.runOverdue);

  function call(module: string, method: string, ...args: unknown[]): void {
    const callable = callables.get(module)?.();
    callable?.[method]?.(...args);
  }

  const ownModules: NativeModules = {
    ExceptionsManager: {
      reportException: ({ message }: Error) => outputs.errors.push(message),
    },
    HeadlessJsTaskSupport: {
      notifyTaskFinished: (id: number) => headlessTaskIds.delete(id),
    },
    NativeMicrotasksCxx: { queueMicrotask },
  };

  return {
    emit: (event, body) => call('RCTDeviceEventEmitter', 'emit', event, body),
    startHeadlessTask(name, data) {
      headlessTaskIds.add(++lastTaskId);
      call('AppRegistry', 'startHeadlessTask', lastTaskId, name, data);
      timers.runOverdue();
    },
    load(bundle, modules, bindings) {
      const filledOut = Object.entries({ ...ownModules, ...modules }).map(
        ([name, module]) => [name, withIdleMethods(module)]
      );
      Object.assign(context, HERMES_GLOBALS, VIEW_REGISTRY_GLOBALS, {
        ...timers.globals,
        ...bindings,
        global: context,
        nativeModuleProxy: Object.fromEntries(filledOut),
        nativeLoggingHook(message: string, level: number) {
          if (level >= WARNING_LEVEL) outputs.errors.push(message);
        },
        RN$Bridgeless: true,
        RN$registerCallableModule: callables.set.bind(callables),
      });
      bundle.runInContext(context);
    },
    showScreens: initialProps =>
      call('AppRegistry', 'runApplication', 'Softpedal', {
        initialProps,
        rootTag: 1,
        fabric: true,
      }),
  };
}
