module.exports = {
  projects: [
    '<rootDir>/{domain,tiles,backend,dev}/jest.config.js',
    '<rootDir>/frontend/*/jest*.config.js',
  ],
  testTimeout: 60_000,
};
