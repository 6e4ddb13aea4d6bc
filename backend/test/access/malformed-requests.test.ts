import { getDefinition, isResourceName } from '@siltline/domain/resources';
import fc from 'fast-check';
import { createAnonymousClient } from '../harness';
import { createAgency } from './agency';
import { corruptJson, malformedText, malformedValue } from './arbitraries';
import { checkRequests } from './check-requests';
import { CREDENTIAL_ROUTES, PROTECTED_ROUTES, PUBLIC_ROUTES, sendRequest } from './route-requests';

const ROUTES = { ...PUBLIC_ROUTES, ...CREDENTIAL_ROUTES, ...PROTECTED_ROUTES };

let agency, openApiPaths;
beforeAll(async () => {
  agency = await createAgency('Alder');
  openApiPaths = (await createAnonymousClient().get('/docs-json')).body.paths;
});

function listQueryNames(route) {
  const [method, path] = route
    .replace(' /:resource', ' /bmps')
    .replace(/:(\w+)/g, '{$1}')
    .split(' ');
  return (openApiPaths[path]?.[method.toLowerCase()]?.parameters ?? []).map(({ name }) => name);
}

function corruptRequest(route, request) {
  const { path, query = {}, body } = request;
  const resource = path.split('/')[1];
  const queryName = fc.constantFrom(
    'cursor',
    '__proto__',
    ...Object.keys(query),
    ...listQueryNames(route),
  );
  const urlText = malformedText.map((text) => text.toWellFormed());
  const variants = [
    fc
      .tuple(queryName, fc.oneof(urlText, urlText, fc.array(urlText, { maxLength: 2 })))
      .map(([name, value]) => ({ query: { ...query, [name]: value } })),
  ];
  if (/[:*]/.test(route)) {
    const segments = path.split('/');
    variants.push(
      fc
        .tuple(fc.integer({ min: 1, max: segments.length - 1 }), urlText.filter(Boolean))
        .map(([index, text]) => ({
          path: segments.with(index, encodeURIComponent(text)).join('/'),
        })),
    );
  }
  if (body) variants.push({ weight: 4, arbitrary: fc.record({ body: corruptJson(body) }) });
  if (body && isResourceName(resource)) {
    const field = fc.constantFrom(...Object.keys(getDefinition(resource).schema.shape));
    const arbitrary = fc
      .tuple(field, malformedValue)
      .map(([name, value]) => ({ body: { ...body, changes: { ...body.changes, [name]: value } } }));
    variants.push({ weight: 8, arbitrary });
  }
  return fc.oneof(...variants).map((variant) => ({ ...request, ...variant }));
}

it.each(Object.keys(ROUTES))('%s handles malformed paths, queries and bodies', (route) => {
  const createRequests = () => ROUTES[route](agency.ids);
  const requestCount = createRequests().length;
  const request = fc
    .noBias(fc.nat(requestCount - 1))
    .chain((index) => corruptRequest(route, createRequests()[index]));
  // With the administrator's token, this route would end the session that the other tests use.
  const { accessToken } = route === 'DELETE /auth/session' ? agency.reviewer : agency.admin;

  return checkRequests(agency, request, Math.min(12 * requestCount, 200), (input) =>
    sendRequest(route, input, accessToken),
  );
});
