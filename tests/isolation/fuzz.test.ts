import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { callsOf, createTenant, fill, ROWS, send, startWithCves } from './tenants';

let server, tenant, paths;
beforeAll(async () => {
  server = await startWithCves();
  tenant = await fill(server, await createTenant(server, 'tenant-a', 0));
  ({ paths } = await server.anonymous.get('/openapi.json'));
});
afterAll(() => server.close());

const day = fc.date({
  min: new Date('0001-01-01'),
  max: new Date('9999-12-31'),
  noInvalidDate: true,
});

/** Values that fit a JSON Schema, so that they get past validation and into the feature. */
function fitting(schema): fc.Arbitrary<unknown> {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map(fitting));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === 'uuid') return fc.uuid();
  if (schema.format === 'date') return day.map((date) => date.toISOString().slice(0, 10));
  switch (schema.type) {
    case 'object':
      return recordOf(Object.entries(schema.properties ?? {}));
    case 'array':
      return fc.array(fitting(schema.items), { maxLength: 4 });
    case 'integer':
      return fc.integer({ min: schema.minimum, max: schema.maximum });
    case 'boolean':
      return fc.boolean();
    case 'string':
      return fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
    default:
      return fc.jsonValue({ maxDepth: 2 });
  }
}

function recordOf(fields) {
  return fc.record(Object.fromEntries(fields.map(([name, schema]) => [name, fitting(schema)])), {
    requiredKeys: [],
  });
}

test('no route answers 500 to input made from its OpenAPI schema', async () => {
  for (const [route, row] of ROWS) {
    const [method, path] = route.split(' ');
    const { parameters = [], requestBody } =
      paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    const inQuery = parameters.filter(
      (parameter) => parameter.in === 'query' && parameter.name !== 'cursor',
    );
    if (inQuery.length === 0 && !requestBody) continue;

    const [valid] = await callsOf(row, tenant, server);
    const inputs = fc.record({
      query: recordOf(inQuery.map(({ name, schema }) => [name, schema])),
      body: requestBody
        ? fitting(requestBody.content['application/json'].schema)
        : fc.constant(null),
    });
    for (const { query, body } of fc.sample(inputs, { seed: 8, numRuns: 25 })) {
      const call = {
        params: valid.params,
        query: { ...valid.query, ...query },
        body: requestBody && { ...valid.body, ...body },
      };
      const { status } = await send(tenant.owner, route, tenant, call);
      expect(status, `${route} ${JSON.stringify(call)}`).toBeLessThan(500);
    }
    await row.restore?.(tenant, server);
    await server.settle();
  }
});
