import { createRequire } from 'node:module';

// Packages that ship only ES modules, JSX or Flow, which Jest must transform.
const UNCOMPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'uuid',
  'n2words',
];

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/{screens,device}/**/*.test.jsx'],
  // The per-platform presets expect a Babel config file, which the app does not need.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        presets: ['expo/internal/babel-preset'],
        caller: { name: 'metro', bundler: 'jest', platform },
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  // The presets have no working XMLHttpRequest, so requests leave through Node's own sockets.
  moduleNameMapper: { '^axios$': createRequire(import.meta.url).resolve('axios') },
  setupFilesAfterEnv: ['<rootDir>/test/screens/support/nativeModules.js'],
});

export default { projects: [phone('android'), phone('ios')], testTimeout: 120_000 };
