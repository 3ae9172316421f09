import { z } from 'zod';

export const slugSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Expected a kebab-case id');
export const textSchema = z.string().trim().min(1);
export const textListSchema = z.array(textSchema).min(1);
export const idListSchema = z.array(slugSchema).default([]);

export const REGION_LABELS = {
  head: 'Head and jaw',
  neck: 'Neck',
  shoulder: 'Shoulder',
  elbow: 'Elbow and forearm',
  'wrist-hand': 'Wrist and hand',
  thorax: 'Chest and upper back',
  lumbar: 'Low back and abdomen',
  pelvis: 'Pelvis',
  hip: 'Hip and thigh',
  knee: 'Knee',
  'ankle-foot': 'Leg, ankle and foot',
  'whole-body': 'Whole body',
} as const;
export type Region = keyof typeof REGION_LABELS;
export const REGIONS = Object.keys(REGION_LABELS) as Region[];
export const regionSchema = z.enum(REGIONS);

export const CLINICAL_AREA_LABELS = {
  musculoskeletal: 'Musculoskeletal',
  sports: 'Sports',
  rheumatic: 'Rheumatic',
  neurological: 'Neurological',
  cardiorespiratory: 'Cardiorespiratory',
  paediatric: 'Paediatric',
  geriatric: 'Older adults',
  pelvic: 'Pelvic health',
  medical: 'Medical and urgent',
} as const;
export type ClinicalArea = keyof typeof CLINICAL_AREA_LABELS;
export const clinicalAreaSchema = z.enum(Object.keys(CLINICAL_AREA_LABELS) as ClinicalArea[]);

export const DIFFICULTY_LABELS = { 1: 'Easy', 2: 'Medium', 3: 'Hard' } as const;
export const difficultySchema = z.literal([1, 2, 3]);
export type Difficulty = z.infer<typeof difficultySchema>;

/** The content types that a `plinth:<type>/<id>` link, a favourite or a search result can name. */
export const ITEM_TYPE_LABELS = {
  topic: 'Summary',
  test: 'Test',
  scale: 'Scale',
  pathology: 'Pathology',
  anatomy: 'Anatomy',
  exercise: 'Exercise',
  glossary: 'Glossary',
} as const;
export type ItemType = keyof typeof ITEM_TYPE_LABELS;
export const itemTypeSchema = z.enum(Object.keys(ITEM_TYPE_LABELS) as ItemType[]);

export interface ItemReference {
  type: ItemType;
  id: string;
}

/** Unique across types, which an id alone is not. */
export function getItemKey({ type, id }: ItemReference): string {
  return `${type}/${id}`;
}
