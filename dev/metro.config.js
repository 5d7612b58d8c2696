const { getDefaultConfig } = require("expo/metro-config");

// Expo finds the repository root through the `workspaces` entry, and watches it.
const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push("wasm");
config.watchFolders.push(require("node:path").resolve(__dirname, ".."));

module.exports = config;
