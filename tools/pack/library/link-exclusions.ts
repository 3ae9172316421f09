/** Too common for a link to help. */
const EVERYDAY_NAMES = `
  abduction, adduction, ankle dorsiflexion, dorsiflexion, pronation, supination, inflammation,
  inflammatory response, nervous system, skeleton, skeletal muscles, musculature, skull, ribs,
  rib cage, knuckles, kneecap, collarbone, shoulder blade, finger joints, calf muscle, thumb base,
  breathing muscle, range of motion, range of movement, pins and needles, slurred speech,
  fragile bones, nerve pain, floppiness, incoordination, muscle growth, tissue death, glutes, abs,
  twisted ankle, swallowing difficulty, shortness of breath, high blood pressure, hypertension`;

/** The text uses each of these in a sense that its entry does not cover. */
const AMBIGUOUS_NAMES = `
  agonist, antagonist, steroid, scoliosis, Duchenne, head injury, collapsed lung, lumbricals,
  dorsal interossei, abductor digiti minimi, straight leg raise, strap muscle, low bone density,
  coronary artery disease, hip dysplasia, hip arthritis, aortic aneurysm, quadriplegia, talipes,
  low energy availability, boom and bust, nerve impulse, human factors, painful arc, myasthenia,
  lymph nodes, lymphatics, tendon jerks, plantar response, floor of the mouth, positional vertigo`;

/** Other names that help search, but denote a part of the entry or a group that contains it. */
const PARTIAL_NAMES = `
  acetabulum, acromion, ASIS, PSIS, cervical spine, thoracic spine, lumbar spine, coracoid process,
  costal cartilages, distal radius, erector spinae, greater trochanter, iliac crest, olecranon,
  ischial tuberosity, lateral malleolus, medial malleolus, pelvic floor muscles, radial head,
  suboccipital muscle, tibial tuberosity`;

/** Each contains an entry's name with another meaning, and wins over it as the longer match. */
const OTHER_SENSE_PHRASES = `
  strokes, heat stroke, power stroke, to stroke, creeps, pelvic diaphragm, deltoid tuberosity,
  deltoid (medial), multiple system atrophy, progressive muscular atrophy, manual hyperinflation,
  subcutaneous emphysema, exertional compartment syndrome, ciliary dyskinesia, triceps surae,
  eccentric hypertrophy, fibres synapse, biceps tendon, supinator crest, supinator reflex,
  incentive spirometry, tumour necrosis factor, osteitis pubis, long head of biceps femoris,
  calcaneus foot, transient osteoporosis, fear-avoidance beliefs, ventilator hyperinflation,
  vestibular migraine, internal validity, external validity, pressure biofeedback, marrow oedema`;

function splitList(list: string): string[] {
  return list.split(',').map((name) => name.trim());
}

/** Never linked automatically. An explicit `plinth:` link can still use them. */
export const EXCLUDED_NAMES = [
  EVERYDAY_NAMES,
  AMBIGUOUS_NAMES,
  PARTIAL_NAMES,
  OTHER_SENSE_PHRASES,
].flatMap(splitList);

/** By item key: the keys of the entries whose names have another sense in that item's text. */
export const EXCLUDED_TARGETS: Record<string, string[]> = {
  'glossary/effleurage': ['pathology/stroke'],
  'topic/ankle-and-foot': ['anatomy/deltoid'],
  'topic/blood-pressure-and-its-control': ['anatomy/radius'],
  'topic/dermatomes-myotomes-and-reflexes': ['pathology/stroke'],
  'topic/lymphoedema': ['anatomy/radius', 'pathology/stroke'],
  'topic/mechanics-of-breathing': ['anatomy/radius'],
  'topic/mens-pelvic-health': ['glossary/rigidity'],
  'topic/primitive-reflexes-and-postural-reactions': ['pathology/stroke'],
  'topic/therapeutic-massage': ['pathology/stroke'],
};
