import { Platform } from 'react-native';

export const isIos = Platform.OS === 'ios';

// The preset would pass for Expo Go, in which the app does not run.
const modules = new Map([['ExpoGo', null]]);
const loader = require('expo-modules-core');
for (const method of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const original = loader[method];
  loader[method] = (name) => (modules.has(name) ? modules.get(name) : original(name));
}

/** Replaces only the native half of an Expo module, so that its own JavaScript still runs. */
export function standIn(name, members) {
  const module = Object.assign(new globalThis.expo.NativeModule(), members, {
    __expo_module_name__: name,
  });
  modules.set(name, module);
  return module;
}

/** An object that starts each test with the members that `initial` gives. */
export function perTest(initial) {
  const state = initial();
  beforeEach(() => void Object.assign(state, initial()));
  return state;
}

const endings = [];
/** Registers what the system discards when the app's process ends. */
export const onProcessEnd = (discard) => void endings.push(discard);
export const endProcess = () => endings.forEach((discard) => discard());

/**
 * One of the system's permissions. `answer` is what the user says when asked; iOS asks once and
 * Android twice.
 */
export function systemPermission() {
  return {
    isGranted: false,
    answer: 'allow',
    prompts: 0,
    get canAsk() {
      return this.prompts < (isIos ? 1 : 2);
    },
    ask() {
      if (this.isGranted || !this.canAsk) return;
      this.prompts += 1;
      this.isGranted = this.answer === 'allow';
    },
    grant() {
      this.isGranted = true;
    },
    /** Denied for good, as after the prompts or in the system's settings. */
    deny() {
      Object.assign(this, { isGranted: false, prompts: 2 });
    },
    response() {
      const refused = this.prompts > 0 ? 'denied' : 'undetermined';
      return {
        status: this.isGranted ? 'granted' : refused,
        granted: this.isGranted,
        canAskAgain: this.isGranted || this.canAsk,
        expires: 'never',
      };
    },
  };
}
