import {
  type Endpoint,
  failureSchema,
  FILE,
  fullPathOf,
  isCompanyScoped,
  permissionsOf,
  rolesGranting,
  scopesGranting,
} from '@sfr/contract';
import * as z from 'zod';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';

/** OpenAPI 3.1 lists under a scheme what its caller must hold: here a key's scope, or a desk user's role. */
const securityOf = (endpoint: Endpoint): Record<string, string[]>[] => {
  if (endpoint.access === 'user') return [{ deskCookie: [] }];
  const permissions = permissionsOf(endpoint);
  return [
    ...scopesGranting(permissions).map((scope) => ({ apiKey: [scope] })),
    ...rolesGranting(permissions).map((role) => ({ deskCookie: [role] })),
  ];
};

const contentOf = (schema: z.ZodType | typeof FILE) =>
  schema === FILE ? { 'application/octet-stream': {} } : { 'application/json': { schema } };

const operationOf = (endpoint: Endpoint): ZodOpenApiOperationObject => {
  const { summary, path, params, query, body, answer } = endpoint;
  const pathParams = { ...(isCompanyScoped(endpoint) && { companyId: z.string() }), ...params?.shape };
  return {
    summary,
    tags: [path.split('/')[1] ?? 'company'],
    security: securityOf(endpoint),
    requestParams: { path: z.object(pathParams), ...(query && { query }) },
    requestBody: body && { required: true, content: contentOf(body) },
    responses: {
      ...(answer ? { '2XX': { description: 'Done', content: contentOf(answer) } } : { 204: { description: 'Done' } }),
      default: {
        description: 'Refused',
        content: contentOf(failureSchema.extend({ details: z.unknown().optional() })),
      },
    },
  };
};

export const openApiDocument = (endpoints: readonly Endpoint[]) => {
  const paths: ZodOpenApiPathsObject = {};
  for (const endpoint of endpoints) {
    const path = fullPathOf(endpoint).replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: operationOf(endpoint) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Sales Force Route office API', version: '1' },
    paths,
    components: {
      securitySchemes: {
        apiKey: { type: 'http', scheme: 'bearer', description: "A company's API key, made on the desk" },
        deskCookie: { type: 'apiKey', in: 'cookie', name: 'sfr.desk' },
      },
    },
  });
};
