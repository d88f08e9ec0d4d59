import { type Access, type Endpoint, failureSchema, FILE, fullPathOf, isCompanyScoped } from '@sfr/contract';
import * as z from 'zod';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';

const SECURITY: Record<Access, Record<string, []>[]> = {
  anyone: [],
  user: [{ deskCookie: [] }],
  desk: [{ deskCookie: [] }],
  company: [{ apiKey: [] }, { deskCookie: [] }],
};

const contentOf = (schema: z.ZodType | typeof FILE) =>
  schema === FILE ? { 'application/octet-stream': {} } : { 'application/json': { schema } };

const operationOf = (endpoint: Endpoint): ZodOpenApiOperationObject => {
  const { summary, access, path, params, query, body, answer } = endpoint;
  const pathParams = { ...(isCompanyScoped(endpoint) && { companyId: z.string() }), ...params?.shape };
  return {
    summary,
    tags: [path.split('/')[1] ?? 'company'],
    security: SECURITY[access],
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
