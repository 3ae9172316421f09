import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createAccountFixture } from './account-fixture';
import { MALFORMED_MESSAGES } from './malformed-values';
import { buildMalformedTemplates, buildTemplate, listFieldPaths } from './request-templates';
import { startObservedServer } from './route-table';
import { generateInputs } from './valid-inputs';

const INPUT_COUNT = 150;

const { server, routes, reachedRouteNames } = await startObservedServer();

/** Sends templates to `route` and collects the labels of those that were mishandled. */
async function createRouteClient(route) {
  const failures: string[] = [];
  let fixture = await createAccountFixture(server);

  function injectRequest({ url, payload, headers = {} }) {
    const values = { ...fixture, newId: randomUUID() };
    const fillPlaceholders = (text: string) =>
      text.replace(/{{(\w+)}}/g, (_match, name) => values[name]);
    return server.fastify.inject({
      method: route.method,
      url: fillPlaceholders(url),
      payload: typeof payload === 'string' ? fillPlaceholders(payload) : payload,
      headers: {
        authorization: `Bearer ${fixture.token}`,
        ...(payload !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
  }

  async function sendTemplate(template): Promise<number> {
    let response = await injectRequest(template);
    if (response.statusCode === 429) {
      await server.database.query('DELETE FROM rate_limits');
      response = await injectRequest(template);
    }
    const { statusCode, body } = response;
    const hasErrorFormat = statusCode < 400 || /^{"code":"[a-z_]+","message":/.test(body);
    if (statusCode === 500 || !hasErrorFormat)
      failures.push(`${template.label}: ${statusCode} ${body.slice(0, 100)}`);

    // The request may have deleted a resource, the session or the account.
    if (statusCode === 204) fixture = await createAccountFixture(server);
    return statusCode;
  }

  return { sendTemplate, failures };
}

test('the observed routes are those of the OpenAPI description', () => {
  const operations = Object.values(server.fastify.swagger().paths).flatMap(Object.keys);

  expect(routes).toHaveLength(operations.length);
});

test.for(routes)(
  '$name answers malformed and over-limit requests without a 500',
  { timeout: 180_000 },
  async (route) => {
    await server.database.query('DELETE FROM rate_limits');
    const { sendTemplate, failures } = await createRouteClient(route);
    const coveredCases = new Set<string>();

    // Each field is malformed once for each status that an unmodified input gets.
    for (const input of generateInputs(route, INPUT_COUNT)) {
      const template = buildTemplate(route, input);
      const status = await sendTemplate({ ...template, label: JSON.stringify(input) });

      for (const malformedTemplate of [
        ...listFieldPaths(input).flatMap((fieldPath) =>
          buildMalformedTemplates(route, input, fieldPath),
        ),
        ...Object.entries(MALFORMED_MESSAGES).map(([label, message]) => ({
          ...template,
          ...message,
          label,
        })),
      ]) {
        const caseKey = `${status} ${malformedTemplate.label}`;
        if (!coveredCases.has(caseKey)) await sendTemplate(malformedTemplate);
        coveredCases.add(caseKey);
      }
    }

    expect(failures).toEqual([]);
    expect(reachedRouteNames, 'no input passed validation: extend valid-inputs.ts').toContain(
      route.name,
    );
  },
);
