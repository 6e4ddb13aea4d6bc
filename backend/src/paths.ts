import path from 'node:path';

/** Resolved through the package name, so it is the same from `src/` and from the bundle. */
export const BACKEND_DIRECTORY = path.dirname(require.resolve('@siltline/backend/package.json'));
