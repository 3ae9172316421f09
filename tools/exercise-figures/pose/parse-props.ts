import { getLandmarks } from '../body/landmarks';
import { PoseError } from '../lookup';
import { FIXED_PROPS, SURFACE_OWNERS } from '../props/fixed-props';
import { HELD_PROPS } from '../props/held-props';
import { DIRECTIONS, isNumeric, parseNumber, splitClauses, type Clause } from './syntax';
import type { Contact, PropClause } from './types';

function parsePropClause([name, ...words]: Clause): PropClause {
  if (!FIXED_PROPS.has(name) && !HELD_PROPS.has(name))
    throw new PoseError(`Unknown prop "${name}"`);
  const clause: PropClause = { name, landmarks: [], directions: [] };
  for (let word = words.shift(); word !== undefined; word = words.shift()) {
    if (DIRECTIONS.has(word)) {
      const distance = isNumeric(words[0]!) ? Number(words.shift()) : undefined;
      clause.directions.push({ name: word, distance });
    } else if (word === 'height' || word === 'size') {
      clause.size = parseNumber(words.shift(), word);
    } else if (word === 'turn') {
      clause.turn = parseNumber(words.shift(), word);
    } else if (word === 'start' || word === 'end') {
      clause.onlyIn = word;
    } else {
      clause.landmarks.push(...getLandmarks(word));
    }
  }
  if (HELD_PROPS.has(name) && clause.landmarks.length === 0) {
    throw new PoseError(`Prop "${name}" requires a landmark`);
  }
  if (FIXED_PROPS.has(name) && clause.landmarks.length > 0) {
    throw new PoseError(
      `Prop "${name}" takes no landmark; use the contact "<landmark> on ${name}"`,
    );
  }
  return clause;
}

export function parseProps(text: string | undefined): PropClause[] {
  return splitClauses(text).map(parsePropClause);
}

/** Returns the listed fixed props, followed by those that only a contact names. */
export function collectFixedProps(
  listed: PropClause[],
  defaults: PropClause[],
  contacts: Contact[],
): PropClause[] {
  const props = listed.filter(({ name }) => FIXED_PROPS.has(name));
  for (const { target } of contacts) {
    const owner = target.kind === 'surface' ? SURFACE_OWNERS.get(target.name) : undefined;
    if (!owner || props.some(({ name }) => name === owner)) continue;
    props.push(defaults.find(({ name }) => name === owner) ?? parsePropClause([owner]));
  }
  return props;
}
