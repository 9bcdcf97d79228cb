/** Packages that reach Jest as ES modules or TypeScript, by the start of their names. */
const untranspiled = [
  '@expo',
  '@legendapp',
  '@noble',
  '@react-native',
  '@scure',
  '@streamparser',
  'burnt',
  'expo',
  'filename',
  'lucide-react-native',
  'mime',
  'nanoid',
  'react-native',
  'standard-navigation',
  'webdav',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/e2e/phone', '<rootDir>/src/phone'],
  testMatch: ['**/*.test.{ts,tsx}'],
  runtime: '<rootDir>/e2e/phone/support/runtime.js',
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/e2e/phone/support/setup.ts'],
  moduleNameMapper: {
    '^@test/(.*)$': '<rootDir>/test/$1',
    '^lib0/webcrypto$': 'expo-crypto',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${untranspiled.join('|')})`,
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
});

// The harness ends the app itself, the way the system does.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
// A zone with daylight saving and an offset, so that a mix-up with UTC shows.
process.env.TZ = 'Europe/Berlin';

module.exports = { projects: [project('ios'), project('android')], testTimeout: 240_000 };
