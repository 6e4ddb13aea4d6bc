export interface ServerAddress {
  url: string;
  databaseUrl: string;
  storageDirectory: string;
}

/** The server that `global-setup` started. Tests share it, and each uses its own organization. */
export function getSharedServer(): ServerAddress {
  const addressJson = process.env.SILTLINE_TEST_SERVER;
  if (!addressJson) {
    throw new Error('The globalSetup of this test run must be @siltline/dev/testing/global-setup');
  }
  return JSON.parse(addressJson) as ServerAddress;
}
