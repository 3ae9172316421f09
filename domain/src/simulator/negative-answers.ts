import type { ScreeningId } from '../content/scenario';

/**
 * The answer to a screening question that a scenario omits. Each names its subject, so it is
 * unambiguous beside another answer, and has no pronoun, so a parent or carer can give it.
 */
export const NEGATIVE_SCREENING_ANSWERS: Record<ScreeningId, string> = {
  'bladder-bowel': 'Nothing has changed with going to the toilet.',
  'saddle-numbness': "There's no numbness or anything different down there.",
  'weight-loss': "There's been no weight loss to speak of.",
  fever: "There's been no temperature and no sweats.",
  'night-pain': "Pain at night isn't really a problem.",
  'cancer-history': "There's never been any cancer.",
  trauma: "There hasn't been a fall or an accident.",
  'steroids-osteoporosis': "No steroids, and nobody's mentioned thin bones.",
  'infection-risk': "There haven't been any infections lately.",
  'chest-pain': "There's been no chest pain and no palpitations.",
  breathlessness: "Breathing hasn't been a problem.",
  cough: "There's no cough.",
  'calf-swelling': 'Neither calf is swollen or tender.',
  'clot-risk': 'No clots ever, and no long journeys or spells in bed.',
  dizziness: "There's been no dizziness or fainting.",
  'vision-speech-swallowing': 'Nothing has changed with seeing, talking or swallowing.',
  'severe-headache': "There haven't been any bad headaches.",
  'gait-coordination': "There's been no unsteadiness or clumsiness.",
  'hot-joint': 'No joint has been hot or red.',
  'skin-change': "There's no rash or sore anywhere.",
  'abdominal-symptoms': "There's been no tummy pain or sickness.",
  bleeding: "There's been no unusual bleeding or bruising.",
  'self-harm': 'No, there have been no thoughts of that kind.',
};
