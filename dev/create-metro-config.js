const path = require('node:path');
const { createMetroConfig } = require('@siltline/mobile/create-metro-config');

/** Expo finds the monorepo only from a workspace, and the dev entry points are not workspaces. */
function createDevMetroConfig(projectRoot) {
  return { ...createMetroConfig(projectRoot), watchFolders: [path.join(__dirname, '..')] };
}

module.exports = { createDevMetroConfig };
