import { createHash } from 'node:crypto';

const COMPLEXIONS = [
  { skin: '#f3cdb1', lips: '#c9776c', hairColours: ['#8a5a34', '#c79a55', '#a5502e', '#b9bcc2'] },
  { skin: '#e9b994', lips: '#bb6a5e', hairColours: ['#4a3226', '#6e4630', '#2e2a2e', '#a9adb4'] },
  { skin: '#d9a277', lips: '#a85a4e', hairColours: ['#2e2a2e', '#4a3226'] },
  { skin: '#bd8459', lips: '#8a463c', hairColours: ['#2b2528', '#3d2a22'] },
  { skin: '#96623f', lips: '#61302a', hairColours: ['#241f22', '#2f2320', '#b4b6bb'] },
];
// No garment is red or orange, so that the tint and the arrows stay distinct.
const TOP_COLOURS = ['#3fb0a8', '#4d9fe0', '#7dbb78', '#9189d8', '#5fbfd9', '#6f93d6', '#a3c2b4'];
const TROUSER_COLOURS = ['#3f5280', '#4d5869', '#35606e', '#554c78'];
const HAIR_STYLES = ['short', 'bun', 'curly', 'bob'] as const;

export type HairStyle = (typeof HAIR_STYLES)[number];
export type Material = 'skin' | 'lips' | 'hair' | 'top' | 'trousers' | 'lowerLeg' | 'shoe' | 'sole';

export interface Appearance {
  colours: Record<Material, string>;
  hairStyle: HairStyle;
}

/** Derives a stable appearance from an exercise id. */
export function getAppearance(exerciseId: string): Appearance {
  const digest = createHash('sha256').update(exerciseId).digest();
  const selectOption = <Option>(options: readonly Option[], byteIndex: number) =>
    options[digest.readUInt8(byteIndex) % options.length]!;
  const { skin, lips, hairColours } = selectOption(COMPLEXIONS, 0);
  const trousers = selectOption(TROUSER_COLOURS, 1);
  return {
    hairStyle: selectOption(HAIR_STYLES, 2),
    colours: {
      skin,
      lips,
      trousers,
      hair: selectOption(hairColours, 3),
      top: selectOption(TOP_COLOURS, 4),
      lowerLeg: selectOption([trousers, skin], 5),
      shoe: '#f7f9fb',
      sole: '#9fb0bf',
    },
  };
}
