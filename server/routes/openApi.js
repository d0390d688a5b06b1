import { OpenApiGeneratorV31 } from '@asteasolutions/zod-to-openapi';
import { once } from 'es-toolkit';

const json = (schema) => ({ content: { 'application/json': { schema } } });
const bearer = (description) => ({ type: 'http', scheme: 'bearer', description });
const object = (properties) => ({ type: 'object', properties, required: Object.keys(properties) });

const COMPONENTS = {
  securitySchemes: {
    operator: bearer('The OPERATOR_KEY setting'),
    traveller: bearer('The token of a session on a booking'),
    guide: bearer("The token of a guide's session"),
    checkout: bearer('The token of an unpaid checkout'),
  },
  responses: {
    refusal: {
      description: 'Refused, or failed',
      ...json(object({ error: object({ code: { type: 'string' }, message: { type: 'string' } }) })),
    },
  },
};

function describe({ method, path, summary, access, params, query, headers, file, ...route }) {
  const body = route.describeBody?.() ?? route.body;
  return {
    method,
    path: path.replace(/:(\w+)/g, '{$1}'),
    summary,
    tags: [path.split('/')[1]],
    security: access === 'public' ? [] : [access].flat().map((role) => ({ [role]: [] })),
    request: { params, query, headers, body: body && { required: true, ...json(body) } },
    responses: {
      '2XX': file
        ? { description: 'A file', content: { [file]: {} } }
        : { description: 'The answer, or 204 where there is none', ...json({}) },
      default: { $ref: '#/components/responses/refusal' },
    },
  };
}

function generateDocument(routes) {
  const definitions = routes.map((route) => ({ type: 'route', route: describe(route) }));
  const document = new OpenApiGeneratorV31(definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Solferd', version: '1', description: 'Money is in whole øre.' },
  });
  return { ...document, components: COMPONENTS };
}

/** Returns `apiRoutes` plus a route that serves the OpenAPI document for all of them. */
export function addOpenApiRoute(apiRoutes) {
  const openApiRoute = {
    method: 'get',
    path: '/openapi.json',
    summary: 'This document',
    access: 'public',
    handle: once(() => generateDocument([...apiRoutes, openApiRoute])),
  };
  return [...apiRoutes, openApiRoute];
}
