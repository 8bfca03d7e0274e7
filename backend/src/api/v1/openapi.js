import { convertSchema } from '@sodaru/yup-to-json-schema';
import { ERROR_STATUS } from '#core/errors.js';
import { MEMBER_ACCESS } from '#policies/actors.js';
import { API_PREFIX } from './routes.js';

const PATH_PARAMETER = /:(\w+)/g;
const BYTES = { schema: { type: 'string', format: 'binary' } };

const objectOf = (properties) => ({ type: 'object', properties, required: Object.keys(properties) });
const asJson = (schema) => ({ 'application/json': { schema } });

const REFUSAL = objectOf({
  success: { const: false },
  message: { type: 'string' },
  error: objectOf({ code: { enum: Object.keys(ERROR_STATUS) }, details: { type: 'object' } }),
});

function parametersOf({ path, query, access }) {
  const required = (place, name) => ({ in: place, name, required: true, schema: { type: 'string' } });
  const filters = query ? convertSchema(query) : {};
  return [
    ...[...path.matchAll(PATH_PARAMETER)].map(([, name]) => required('path', name)),
    ...(access in MEMBER_ACCESS ? [required('header', 'X-Org-Id')] : []),
    ...Object.entries(filters.properties ?? {}).map(([name, schema]) => ({
      in: 'query',
      name,
      required: filters.required?.includes(name) ?? false,
      schema,
    })),
  ];
}

function operationOf(route) {
  const { summary, access, body, accepts, returns, produces, path } = route;
  const envelope = objectOf({
    success: { const: true },
    data: returns ? convertSchema(returns) : { type: 'null' },
  });
  const content = accepts ? { [accepts]: BYTES } : body && asJson(convertSchema(body));
  return {
    summary,
    tags: [path.split('/')[1]],
    'x-access': access,
    security: access === 'public' ? [] : [{ accessToken: [] }],
    parameters: parametersOf(route),
    requestBody: content && { content },
    responses: {
      200: { description: 'Success', content: produces ? { [produces]: BYTES } : asJson(envelope) },
      default: { description: 'A refusal', content: asJson({ $ref: '#/components/schemas/Refusal' }) },
    },
  };
}

export function describeApi(routes) {
  const paths = {};
  for (const route of routes) {
    const path = API_PREFIX + route.path.replace(PATH_PARAMETER, '{$1}');
    (paths[path] ??= {})[route.method.toLowerCase()] = operationOf(route);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Crewline API', version: '1' },
    paths,
    components: {
      schemas: { Refusal: REFUSAL },
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
    },
  };
}
