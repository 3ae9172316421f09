import { FINGERS, JOINTS, MOVEMENTS } from '../body/joints';
import { getLandmarks, LANDMARKS, LIMBS, type Landmark } from '../body/landmarks';
import { applySide, splitSide } from '../body/sides';
import { getEntry, PoseError, resolveNames } from '../lookup';
import { SURFACE_OWNERS } from '../props/fixed-props';
import { isContactWithProp } from '../props/placement';
import { BASES } from './bases';
import { PRESETS } from './presets';
import { parseNumber, parseOffset, splitClauses, type Clause } from './syntax';
import type { Contact, ContactTarget, JointTarget, Phase } from './types';

/** What the clauses of one phase state, before inheritance. */
interface PhaseChanges extends Phase {
  freedLimbs: Set<string>;
}

const CONTACT_VERBS = ['on', 'rests', 'moves'];

function expandPresets(clauses: Clause[]): Clause[] {
  return clauses.flatMap((words) => {
    if (words.length > 1) return [words];
    const { stem, side } = splitSide(words[0]);
    const expanded = expandPresets(splitClauses(getEntry(PRESETS, stem, 'preset')));
    if (!side) return expanded;
    return expanded
      .filter(([subject]) => (splitSide(subject).side ?? side) === side)
      .map(([subject, ...rest]): Clause => [`${splitSide(subject).stem}.${side}`, ...rest]);
  });
}

/** `mcpFlex`, `pipFlex` and `dipFlex`, and their opposites, denote all four fingers. */
function expandFingers(movement: string): string[] {
  if (!/^(mcp|pip|dip)/.test(movement)) return [movement];
  return FINGERS.map((finger) => finger + movement[0]!.toUpperCase() + movement.slice(1));
}

function parseTargets([movement, amount = '', ...extraWords]: Clause): [number, JointTarget][] {
  if (extraWords.length > 0) throw new PoseError(`Expected a comma after "${movement} ${amount}"`);
  const priority = amount.startsWith('~') ? 'hint' : 'exact';
  const value = parseNumber(amount.replace(/^~/, ''), movement);
  return expandFingers(movement)
    .flatMap((name) => resolveNames(MOVEMENTS, name, 'movement'))
    .map((name) => getEntry(MOVEMENTS, name, 'movement'))
    .map(({ jointIndex, sign }) => [jointIndex, { value: value * sign, priority }]);
}

function parseContactTarget(name: string, source: Landmark, isBilateral: boolean): ContactTarget {
  if (name === 'floor' || SURFACE_OWNERS.has(name)) return { kind: 'surface', name };
  const landmarkName = applySide(LANDMARKS, name, source.side);
  return {
    kind: 'body',
    landmark: getEntry(LANDMARKS, landmarkName, 'contact target'),
    isShared: isBilateral && landmarkName === name,
  };
}

function parseContacts([subject, verb, ...rest]: Clause, support: string): Contact[] {
  const landmarks = getLandmarks(subject);
  return landmarks.map((landmark) => {
    const common = { landmark, isSliding: rest.includes('slides'), isResting: verb === 'rests' };
    if (verb === 'moves')
      return { ...common, target: { kind: 'previous' }, offset: parseOffset(rest) };
    const [targetName = '', ...offsetWords] = rest.filter((word) => word !== 'slides');
    const target = parseContactTarget(
      targetName === 'support' ? support : targetName,
      landmark,
      landmarks.length > 1,
    );
    return { ...common, target, offset: parseOffset(offsetWords) };
  });
}

function parseChanges(clauses: Clause[], support: string): PhaseChanges {
  const changes: PhaseChanges = { targets: new Map(), contacts: [], freedLimbs: new Set() };
  for (const words of expandPresets(clauses)) {
    const [subject, verb = ''] = words;
    if (verb === 'free') {
      const limbs = resolveNames(LIMBS, subject, 'limb').map((name) =>
        getEntry(LIMBS, name, 'limb'),
      );
      limbs.forEach((limb) => changes.freedLimbs.add(limb));
      changes.contacts = changes.contacts.filter(({ landmark }) => !limbs.includes(landmark.limb));
    } else if (CONTACT_VERBS.includes(verb)) {
      changes.contacts.push(...parseContacts(words, support));
    } else {
      parseTargets(words).forEach(([jointIndex, target]) =>
        changes.targets.set(jointIndex, target),
      );
    }
  }
  return changes;
}

/** The hand shape and the solver hints that a contact implies. */
function getImpliedClauses({ landmark: { stem, side }, target }: Contact): Clause[] {
  if (stem === 'hand') return splitClauses(`grip.${side}`);
  if (stem !== 'palm') return [];
  if (target.kind !== 'surface') return splitClauses(`flatHand.${side}`);
  return splitClauses(`flatHand.${side}, pronation.${side} ~85, wristExt.${side} ~50`);
}

export function parseBase(name: string, support: string): Phase {
  const clauses = splitClauses(getEntry(BASES, name, 'base').clauses);
  const { contacts, targets } = parseChanges(clauses, support);
  const implied = parseChanges([['relaxedHand'], ...contacts.flatMap(getImpliedClauses)], support);
  const neutral = JOINTS.map((_, index): [number, JointTarget] => [
    index,
    { value: 0, priority: 'hint' },
  ]);
  return { contacts, targets: new Map([...neutral, ...implied.targets, ...targets]) };
}

/** Exact targets become held; hints are dropped, as the solver continues from solved values. */
function inheritPhase(previous: Phase): Phase {
  const heldTargets = [...previous.targets]
    .filter(([, { priority }]) => priority !== 'hint')
    .map(([index, { value }]): [number, JointTarget] => [index, { value, priority: 'held' }]);
  const contacts = previous.contacts.map((contact) => ({
    ...contact,
    offset: contact.target.kind === 'body' ? contact.offset : undefined,
  }));
  return { targets: new Map(heldTargets), contacts };
}

/** The new base brings no pillow, because that would also appear in the start picture. */
function switchBase(name: string, support: string): Phase {
  const base = parseBase(name, support);
  return {
    targets: new Map([...base.targets, ...inheritPhase(base).targets]),
    contacts: base.contacts
      .filter((contact) => !isContactWithProp(contact, 'pillow'))
      .map((contact) => ({ ...contact, isSliding: true })),
  };
}

/** Applies the clauses of `text` to `previous`, or to the base that the first clause names. */
export function parsePhase(text: string | undefined, previous: Phase, support: string): Phase {
  const clauses = splitClauses(text);
  const [firstWord = '', , baseSupport = 'floor'] = clauses[0] ?? [];
  const hasBase = BASES.has(firstWord);
  const inherited = hasBase ? switchBase(firstWord, baseSupport) : inheritPhase(previous);
  const changes = parseChanges(hasBase ? clauses.slice(1) : clauses, support);
  const implied = parseChanges(changes.contacts.flatMap(getImpliedClauses), support);

  const replacedLimbs = new Set([
    ...changes.freedLimbs,
    ...changes.contacts.map(({ landmark }) => landmark.limb),
  ]);
  const posedLimbs = new Set(
    [...changes.targets]
      .filter(([, { priority }]) => priority === 'exact')
      .map(([index]) => JOINTS[index]!.limb),
  );
  const keptContacts = inherited.contacts.filter(
    ({ landmark: { limb }, isResting }) =>
      !replacedLimbs.has(limb) && !(isResting && posedLimbs.has(limb)),
  );
  return {
    targets: new Map([...inherited.targets, ...implied.targets, ...changes.targets]),
    contacts: [...keptContacts, ...changes.contacts],
  };
}
