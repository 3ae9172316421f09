import { set } from 'es-toolkit/compat';
import { AUDIO_BODY } from './account-fixture';
import { MALFORMED_JSON, MALFORMED_URL_VALUES } from './malformed-values';

const MARKER = 'MALFORMED_VALUE';
/** The bodies that no schema describes. */
const BINARY_BODIES = { 'POST /sessions/:id/audio': AUDIO_BODY };

/** Returns the URL and JSON body for `input`, with its placeholders still in them. */
export function buildTemplate(route, { params = {}, querystring = {}, body }) {
  const path = route.url.replace(/:(\w+)|\*/g, (_match, name = '*') => params[name]);
  const query = Object.entries(querystring)
    .map(([name, value]) => `${name}=${value}`)
    .join('&');
  return { url: `${path}?${query}`, payload: JSON.stringify(body), ...BINARY_BODIES[route.name] };
}

/** Returns the key path of the body, of each value inside it, and of each URL parameter. */
export function listFieldPaths(value: unknown, path: string[] = []): string[][] {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  const childPaths = entries.flatMap(([key, child]) => listFieldPaths(child, [...path, key]));
  return path[0] === 'body' || path.length > 1 ? [path, ...childPaths] : childPaths;
}

/** Returns one template for each malformed value at `fieldPath`. */
export function buildMalformedTemplates(route, input: object, fieldPath: string[]) {
  const template = buildTemplate(route, set(structuredClone(input), fieldPath, MARKER));
  const getLabel = (valueName: string) => `${valueName} in ${fieldPath.join('.')}`;

  if (fieldPath[0] === 'body') {
    return Object.entries(MALFORMED_JSON).map(([valueName, json]) => ({
      ...template,
      label: getLabel(valueName),
      payload: template.payload.replace(`"${MARKER}"`, () => json),
    }));
  }
  return Object.entries(MALFORMED_URL_VALUES).map(([valueName, value]) => ({
    ...template,
    label: getLabel(valueName),
    url: template.url.replace(MARKER, () => value),
  }));
}
