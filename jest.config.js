const ES_MODULE_PACKAGES = [
  "@?(react-native|expo|react-navigation)[^/]*",
  "@shopify/flash-list",
  "@reduxjs/toolkit",
  "react-redux",
  "immer",
  "uuid",
  "i18n-js",
  "make-plural",
];

const sharedConfig = {
  modulePathIgnorePatterns: ["<rootDir>/server/"],
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join("|")})/)`],
};

/** `*.test.tsx` files need React Native, and run once for each phone platform. */
function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/{src,test}/**/*.test.tsx"],
    setupFilesAfterEnv: ["<rootDir>/test/setupPhone.ts"],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Every screen test file loads React Native again; this restarts a worker that has grown large.
  workerIdleMemoryLimit: "2GB",
  projects: [
    {
      ...sharedConfig,
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/{src,test,tools}/**/*.test.ts"],
    },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
