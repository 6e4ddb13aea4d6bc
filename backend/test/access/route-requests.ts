import { randomUUID } from 'node:crypto';
import { GEOJSON_RESOURCES } from '@siltline/domain/imports';
import { FILTER_RESOURCES, REPORTS, REPORT_TYPES, listFileFormats } from '@siltline/domain/reports';
import { RESOURCE_NAMES, canWrite, listReferences } from '@siltline/domain/resources';
import { createAnonymousClient } from '../harness';
import { getFullChanges } from './agency';

/** The routes that answer without credentials. None of them reads a record. */
export const PUBLIC_ROUTES = {
  'GET /': () => [{ path: '/' }],
  'GET /app/{*route}': () => [{ path: '/app/projects' }],
  'GET /health': () => [{ path: '/health' }],
  'GET /tiles/:z/:x/:y': () => [{ path: '/tiles/0/0/0' }],
};

/** The OpenAPI page, its document and its scripts, which are public too. */
export const OPENAPI_ROUTE_PATTERN =
  /^GET \/docs(-json|-yaml|\/|\/index\.html|\/LICENSE|(\/docs)?\/swagger-ui-init\.js)?$/;

const listWritable = (operation) =>
  RESOURCE_NAMES.filter((resource) => canWrite('admin', resource, operation));

function listQueries(resource, ids) {
  return [
    { sort: 'createdAt' },
    { search: 'e' },
    { updatedSince: '2000-01-01T00:00:00.000Z', afterId: ids[resource] },
    { id: ids[resource] },
    ...listReferences(resource).map(([field, target]) => ({ [field]: ids[target], sort: field })),
  ];
}

function listReportRequests(reportType, ids) {
  const { views, filters } = REPORTS[reportType];
  const path = `/reports/${reportType}`;
  const resourcesByFilter = { ...FILTER_RESOURCES, snapshotId: 'report-snapshots' };
  const queries = [
    {},
    ...filters.map((filter) => ({ [filter]: ids[resourcesByFilter[filter]] ?? 'inlet' })),
  ];
  return [
    ...views.flatMap(({ groupBy }) => queries.map((query) => ({ groupBy, ...query }))),
    ...listFileFormats(reportType).map((format) => ({ format })),
  ].map((query) => ({ path, query }));
}

function createImportRequests(path) {
  const options = { resource: 'bmps', columnMappings: { id: 'ID', notes: 'Notes' } };
  return (ids) => [
    {
      path,
      fields: { options: JSON.stringify(options) },
      file: { name: 'bmps.csv', content: `ID,Notes\n${ids.bmps},Imported\n` },
    },
  ];
}

/** Each other route, with requests that are valid for an administrator who owns the records `ids`. */
export const PROTECTED_ROUTES = {
  'POST /invitations': () => [{ path: '/invitations', body: { email: 'new@example.com' } }],
  'GET /changes': () => [{ path: '/changes', query: { cursor: '' } }],
  'POST /changes/missing': (ids) => [
    {
      path: '/changes/missing',
      body: { mutationIds: ['first'], photoIds: [ids['photo-records']] },
    },
  ],
  'POST /photos': (ids) => [
    {
      path: '/photos',
      fields: { id: ids['photo-records'] },
      file: { name: 'plan.pdf', content: '%PDF-1.7' },
    },
  ],
  'GET /photos/:id': (ids) =>
    [{}, { size: 'thumbnail' }].map((query) => ({
      path: `/photos/${ids['photo-records']}`,
      query,
    })),
  'GET /search': () => [{ path: '/search', query: { q: 'e' } }],
  'GET /contacts/duplicates': () => [
    { path: '/contacts/duplicates', query: { email: 'owner@example.com' } },
  ],
  'GET /contacts/:id/projects': (ids) => [{ path: `/contacts/${ids.contacts}/projects` }],
  'GET /contacts/:id/projects/csv': (ids) => [{ path: `/contacts/${ids.contacts}/projects/csv` }],
  'GET /reports/:reportType': (ids) =>
    REPORT_TYPES.flatMap((reportType) => listReportRequests(reportType, ids)),
  'GET /dashboard': () => [{ path: '/dashboard' }],
  'POST /report-snapshots': (ids) =>
    [
      { id: ids['report-snapshots'], reportType: 'bmp-loads', parameters: {} },
      { id: randomUUID(), reportType: 'bmp-loads', parameters: { projectId: ids.projects } },
      {
        id: randomUUID(),
        reportType: 'load-changes',
        parameters: { snapshotId: ids['report-snapshots'] },
      },
    ].map((body) => ({ path: '/report-snapshots', body: { ...body, name: 'Filed' } })),
  'GET /report-snapshots': () => [{ path: '/report-snapshots' }],
  'GET /report-snapshots/:id': (ids) =>
    [{}, { format: 'csv' }, { reportType: 'load-credits', watershedId: ids.watersheds }].map(
      (query) => ({
        path: `/report-snapshots/${ids['report-snapshots']}`,
        query,
      }),
    ),
  'GET /due-list': (ids) =>
    [{}, { inspectorId: ids.users }, { order: 'distance', originProjectId: ids.projects }].map(
      (query) => ({ path: '/due-list', query }),
    ),
  'GET /due-list/csv': (ids) =>
    [{}, { inspectorId: ids.users }].map((query) => ({ path: '/due-list/csv', query })),
  'GET /bmps/:id/credit': (ids) => [{ path: `/bmps/${ids.bmps}/credit` }],
  'POST /factor-change-previews': (ids) =>
    ['bmp-types', 'loading-rates'].map((resource) => ({
      path: '/factor-change-previews',
      body: { resource, id: ids[resource], values: getFullChanges(resource, ids, 'Renamed') },
    })),
  'POST /imports': createImportRequests('/imports'),
  'POST /imports/analysis': createImportRequests('/imports/analysis'),
  'POST /imports/rejected-rows': createImportRequests('/imports/rejected-rows'),
  'GET /exports/archive': () => [{ path: '/exports/archive' }],
  'POST /exports/archive/links': () => [{ path: '/exports/archive/links' }],
  'GET /exports/:resource': (ids) => [
    ...RESOURCE_NAMES.flatMap((resource) =>
      [{}, { id: ids[resource] }].map((query) => ({ path: `/exports/${resource}`, query })),
    ),
    ...GEOJSON_RESOURCES.map((resource) => ({
      path: `/exports/${resource}`,
      query: { format: 'geojson' },
    })),
  ],
  'GET /map/overview': () => [{ path: '/map/overview' }],
  'GET /map/features': () => [
    { path: '/map/features', query: { bbox: '-78,38,-77,39', zoom: 18 } },
  ],
  'GET /inspections/:id/pdf': (ids) => [{ path: `/inspections/${ids.inspections}/pdf` }],
  'GET /:resource': (ids) =>
    RESOURCE_NAMES.flatMap((resource) =>
      listQueries(resource, ids).map((query) => ({ path: `/${resource}`, query })),
    ),
  'GET /:resource/:id': (ids) =>
    RESOURCE_NAMES.map((resource) => ({ path: `/${resource}/${ids[resource]}` })),
  'POST /:resource': (ids) =>
    listWritable('create').map((resource) => ({
      path: `/${resource}`,
      body: {
        mutationId: randomUUID(),
        id: randomUUID(),
        changes: getFullChanges(resource, ids, randomUUID()),
        clientTimestamp: new Date().toISOString(),
      },
    })),
  'PATCH /:resource/:id': (ids) =>
    listWritable('update').map((resource) => ({
      path: `/${resource}/${ids[resource]}`,
      body: {
        mutationId: randomUUID(),
        changes:
          resource === 'inspections'
            ? { status: 'draft', reopenReason: 'Wrong site' }
            : getFullChanges(resource, { ...ids, [resource]: undefined }, randomUUID()),
        baseValues: getFullChanges(resource, ids, 'Earlier'),
      },
    })),
  'DELETE /:resource/:id': (ids) =>
    listWritable('delete').map((resource) => ({
      path: `/${resource}/${ids[resource]}`,
      query: { mutationId: randomUUID() },
    })),
};

/** The routes that take a password or a token of their own, with requests that have a wrong one. */
export const CREDENTIAL_ROUTES = {
  'POST /auth/session': () => [
    {
      path: '/auth/session',
      body: {
        email: 'nobody@example.com',
        password: 'wrong password',
        invitationCode: 'WRONG',
        displayName: 'Noor',
      },
    },
  ],
  'POST /auth/refresh': () => [{ path: '/auth/refresh', body: { refreshToken: 'wrong' } }],
  'DELETE /auth/session': () => [{ path: '/auth/session', body: { refreshToken: '' } }],
  'POST /auth/password': () => [
    {
      path: '/auth/password',
      body: { currentPassword: 'wrong password', newPassword: 'a new passphrase' },
    },
  ],
  'GET /exports/archive/file': () => [{ path: '/exports/archive/file', query: { token: 'wrong' } }],
};

/** Sends one request of `route`. The response's `body` is a `Buffer`. */
export function sendRequest(route, { path, query = {}, body, fields, file }, accessToken?) {
  const method = route.split(' ')[0].toLowerCase();
  const request = createAnonymousClient()[method](path).query(query).responseType('blob');
  if (accessToken) request.auth(accessToken, { type: 'bearer' });
  if (file) return request.field(fields).attach('file', Buffer.from(file.content), file.name);
  return body === undefined ? request : request.type('json').send(JSON.stringify(body));
}
