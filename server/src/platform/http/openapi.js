import * as z from 'zod';
import { ANYONE } from './access.js';

const errorAnswer = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    field: z.string().optional(),
    params: z.looseObject({}).optional(),
    others: z.array(z.string()).optional(),
  }),
});
const FILE_FORM = { type: 'object', required: ['file'], properties: { file: { type: 'string', format: 'binary' } } };

const schemaOf = (schema, io) => z.toJSONSchema(schema, { io, target: 'openapi-3.0', unrepresentable: 'any' });
const json = (schema, io) => ({ 'application/json': { schema: schemaOf(schema, io) } });

function parametersOf({ url, query }) {
  const { properties = {}, required = [] } = query ? schemaOf(query, 'input') : {};
  return [
    ...[...url.matchAll(/:(\w+)/g)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: { type: 'string' },
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
  ];
}

function requestBodyOf({ body, file }) {
  if (file) return { content: { 'multipart/form-data': { schema: FILE_FORM } } };
  return body && { content: json(body, 'input') };
}

const operationOf = (route) => ({
  summary: route.summary,
  description: `Who may call it: ${[route.access].flat().join(', ')}.`,
  security: route.access === ANYONE ? [] : [{ bearer: [] }],
  parameters: parametersOf(route),
  requestBody: requestBodyOf(route),
  responses: {
    200: { description: 'Done', content: route.answer ? json(route.answer, 'output') : { [route.produces]: {} } },
    default: { $ref: '#/components/responses/Refusal' },
  },
});

export function describeRoutes(routes, version) {
  const paths = {};
  for (const route of routes) {
    const path = route.url.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operationOf(route) };
  }
  return {
    openapi: '3.0.3',
    info: { title: 'Doorstep Car Service', version },
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: { Refusal: { description: 'Refused', content: json(errorAnswer, 'output') } },
    },
  };
}
