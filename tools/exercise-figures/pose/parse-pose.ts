import { z } from 'zod';
import { getLandmarks } from '../body/landmarks';
import { splitSide } from '../body/sides';
import { TINTS } from '../figure/tints';
import { getEntry, PoseError, resolveNames } from '../lookup';
import { HELD_PROPS } from '../props/held-props';
import { BASES } from './bases';
import { parseBase, parsePhase } from './parse-phase';
import { collectFixedProps, parseProps } from './parse-props';
import { DIRECTIONS, splitClauses } from './syntax';
import type { Effort, Pose, PropClause } from './types';
import { parseView, ZOOMS } from './views';

const clausesSchema = z.string().trim().min(1).optional();
const poseSchema = z.strictObject({
  base: z.string(),
  support: clausesSchema,
  props: clausesSchema,
  start: clausesSchema,
  end: clausesSchema,
  tint: clausesSchema,
  arrow: clausesSchema,
  effort: clausesSchema,
  view: z.union([z.string(), z.number().transform(String)]).optional(),
  zoom: clausesSchema,
});

const BODY_DIRECTIONS = ['in', 'out', 'headward', 'footward'];

function parseEfforts(text: string | undefined): Effort[] {
  return splitClauses(text).flatMap(([name, direction = '']) => {
    if (!DIRECTIONS.has(direction) && !BODY_DIRECTIONS.includes(direction)) {
      throw new PoseError(`Unknown effort direction "${direction}"`);
    }
    return getLandmarks(name).map((landmark) => ({ landmark, direction }));
  });
}

function parseArrows(text: string | undefined): Pose['arrows'] {
  if (text === undefined) return undefined;
  return text === 'none' ? [] : splitClauses(text).flat().flatMap(getLandmarks);
}

function getGripClauses(heldProps: PropClause[]): string[] {
  return heldProps
    .flatMap(({ landmarks }) => landmarks)
    .filter(({ stem }) => stem === 'hand')
    .map(({ side }) => `grip.${side}`);
}

/** Throws a PoseError when `input` does not follow docs/exercise-pictures.md. */
export function parsePose(input: unknown): Pose {
  const result = poseSchema.safeParse(input);
  if (!result.success) {
    const messages = result.error.issues.map(
      ({ path, message }) => `${['pose', ...path].join('.')}: ${message}`,
    );
    throw new PoseError(messages.join('; '));
  }
  const fields = result.data;
  const defaults = getEntry(BASES, fields.base, 'base');
  const support = fields.support ?? 'floor';
  const props = parseProps(fields.props);
  const heldProps = props.filter(({ name }) => HELD_PROPS.has(name));
  const zoom = fields.zoom ?? defaults.zoom;
  if (zoom && !ZOOMS.has(splitSide(zoom).stem)) throw new PoseError(`Unknown zoom "${zoom}"`);

  const base = parseBase(fields.base, support);
  const start = parsePhase([...getGripClauses(heldProps), fields.start].join(','), base, support);
  const end = parsePhase(fields.end, start, support);
  const contacts = [base, start, end].flatMap((phase) => phase.contacts);
  return {
    base,
    start,
    end,
    support,
    hasMat: support === 'floor' && defaults.hasMat === true,
    fixedProps: collectFixedProps(props, parseProps(defaults.props), contacts),
    heldProps,
    tints: splitClauses(fields.tint)
      .flat()
      .flatMap((name) => resolveNames(TINTS, name, 'tint')),
    arrows: parseArrows(fields.arrow),
    efforts: parseEfforts(fields.effort),
    view: parseView(fields.view ?? defaults.view, defaults.hasMat ? 16 : 8),
    zoom,
  };
}
