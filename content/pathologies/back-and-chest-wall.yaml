- id: non-specific-low-back-pain
  name: Non-specific low back pain
  otherNames: [NSLBP, Mechanical low back pain, Lumbago, Back strain]
  summary: Back pain with no identifiable serious or radicular cause; about nine in ten presentations in primary care.
  area: musculoskeletal
  regions: [lumbar]
  presentation: I bent to empty the washing machine and my back seized up. It aches across the belt line and into my buttock, and it is easier once I am pottering about.
  signs:
    - Guarded or restricted lumbar movement, sometimes with a directional preference
    - Diffuse paraspinal tenderness
    - Normal lower limb power, reflexes and sensation
  symptoms:
    - Pain between the lowest ribs and the gluteal folds, which may refer to the thigh
    - Clear variation with posture, activity and time of day
  symptomIds: [low-back-pain, buttock-pain, sitting-pain, start-up-stiffness]
  causes:
    - Sensitised spinal tissues interacting with psychological and social factors
  riskFactors:
    - Previous episodes, heavy lifting, smoking and obesity
    - Fear of movement, low mood and poor job satisfaction predict persistence
  differentials: [Lumbar radiculopathy, Axial spondyloarthritis, Vertebral fracture, Spinal infection, Abdominal aortic aneurysm, Sacroiliac joint pain]
  treatment: Screen for serious disease, explain the favourable outlook and encourage normal activity and work. Avoid bed rest and routine imaging. A short course of an anti-inflammatory drug may help. For slower recovery, offer an exercise programme that the patient prefers, with manual therapy only as an addition. Persistent disability calls for combined physical and psychological rehabilitation; traction, corsets and long-term opioids are not recommended.
  scaleIds: [rmdq, qbpds, nprs, tsk-17]
  exerciseIds: [supine-pelvic-tilt, crook-lying-knee-rolls, cat-camel, glute-bridge, side-plank-from-knees, bird-dog, standing-roll-down, squat-lift-from-floor]
  topicIds: [low-back-pain, red-and-yellow-flags, trunk-and-motor-control-exercise]

- id: lumbar-radiculopathy
  name: Lumbar radiculopathy
  otherNames: [Sciatica, Lumbar disc herniation, Slipped disc, Prolapsed disc, Trapped nerve in the back]
  summary: Irritation and impaired conduction of a lumbosacral root, usually L5 or S1 and usually from disc herniation.
  area: musculoskeletal
  regions: [lumbar, hip, ankle-foot]
  presentation: The pain shoots from my buttock right down to my foot and is far worse than my back. Sitting and sneezing set it off, and my toes feel fuzzy.
  signs:
    - Familiar leg pain on straight leg raising or slump testing
    - Weak great toe extension with L5, or weak heel raises and a reduced ankle jerk with S1
    - Dermatomal sensory loss, sometimes with a lateral trunk shift
  symptoms:
    - Sharp or burning pain in one leg, typically below the knee
    - Tingling or numbness in the foot
  symptomIds: [radiating-leg-pain, low-back-pain, foot-numbness, foot-drop, burning-pain, sitting-pain]
  causes:
    - Posterolateral disc herniation that inflames and compresses the traversing root
    - Foraminal or lateral recess stenosis
  riskFactors: [Age 30–50, Smoking, Family history, Heavy lifting and whole-body vibration]
  differentials: [Cauda equina syndrome, Lumbar spinal stenosis, Deep gluteal syndrome, Common fibular nerve palsy, Hip osteoarthritis]
  treatment: Many people improve over six to twelve weeks, and herniations often shrink. Encourage tolerable activity, easing positions and graded exercise, and give clear written warning of cauda equina symptoms. Severe acute pain may justify an epidural injection. Discectomy speeds relief when disabling pain persists and MRI matches the findings, though longer-term results are similar without it. Progressive or severe weakness needs urgent referral.
  scaleIds: [rmdq, qbpds, nprs]
  exerciseIds: [supine-pelvic-tilt, supine-sciatic-nerve-slider, prone-prop-on-elbows, prone-press-up, seated-sciatic-nerve-slider, bird-dog, interval-walking]
  topicIds: [lumbar-radiculopathy-and-stenosis, dermatomes-myotomes-and-reflexes, neurodynamics]

- id: lumbar-spinal-stenosis
  name: Lumbar spinal stenosis
  otherNames: [LSS, Neurogenic claudication, Narrowing of the spinal canal]
  summary: Narrowing of the lumbar canal that brings on leg symptoms in standing and walking, relieved by sitting or flexion.
  area: musculoskeletal
  regions: [lumbar]
  presentation: After five minutes of walking both legs go heavy and numb and I have to sit down. I can get round the whole supermarket if I lean on the trolley.
  signs:
    - A stooped, sometimes wide-based gait
    - Symptoms provoked by sustained lumbar extension
    - Normal foot pulses and often a normal neurological examination at rest
  symptoms:
    - Aching, tingling or weakness in the buttocks and legs when upright
    - Better tolerance of cycling and walking uphill than of walking downhill
  symptomIds: [claudication, radiating-leg-pain, buttock-pain, low-back-pain, foot-numbness]
  causes:
    - Disc bulging, facet enlargement and thickening of the ligamentum flavum
    - Degenerative spondylolisthesis, most often at L4–L5
  riskFactors: [Age over 60, A congenitally narrow canal, Obesity, Previous spinal surgery]
  differentials: [Peripheral arterial disease, Hip osteoarthritis, Peripheral neuropathy, Cauda equina syndrome, Cervical myelopathy]
  treatment: Offer education and supervised exercise that combines cycling or inclined walking, flexion-biased mobility, leg strength and balance, with manual therapy as an adjunct. Many people remain stable for years. Epidural steroids add little. Decompression is considered when walking stays severely limited or neurological loss progresses. Ask regularly about bladder and saddle symptoms, because cauda equina compression can develop slowly in this group.
  scaleIds: [rmdq, qbpds, sppb]
  exerciseIds: [supine-pelvic-tilt, single-knee-to-chest-stretch, standing-pelvic-tilt-at-wall, repeated-flexion-in-sitting, sit-to-stand, tandem-stance, nordic-pole-walking]
  topicIds: [lumbar-radiculopathy-and-stenosis, vertebral-column-and-back]

- id: spondylolysis-and-spondylolisthesis
  name: Spondylolysis and spondylolisthesis
  otherNames: [Spondylolysis, Spondylolisthesis, Pars defect, Pars stress fracture, Slipped vertebra]
  summary: A stress fracture of the pars interarticularis, usually at L5, and the forward slip that can follow bilateral defects.
  area: sports
  regions: [lumbar]
  referral: routine
  presentation: I am fifteen and I get a sharp pain on one side of my lower back every time I bowl. It settles with a week off but comes straight back when I arch.
  signs:
    - Focal pain on lumbar extension, particularly with rotation
    - Hamstring tightness and paraspinal guarding
    - A palpable step between spinous processes with a larger slip
  symptoms:
    - Activity-related back pain that comes on progressively earlier in training
    - Buttock or leg pain if the exiting root is narrowed
  symptomIds: [low-back-pain, buttock-pain, running-pain]
  causes:
    - Repeated extension and rotation of an immature spine
    - In older adults, facet degeneration that allows a slip with the pars intact
  riskFactors: [Fast bowling or gymnastics, The adolescent growth spurt, Spina bifida occulta, Low energy availability]
  differentials: [Non-specific low back pain, Lumbar radiculopathy, Axial spondyloarthritis, Bone tumour]
  treatment: Persistent extension pain in a young athlete warrants early MRI, since early lesions can heal. Stop the provoking sport for roughly three months, build trunk and hip control, then reintroduce extension and impact with a review of technique and workload. Routine bracing has no clear benefit. Slips beyond 50%, progression or neurological loss need a spinal surgical opinion.
  scaleIds: [rmdq, nprs]
  exerciseIds: [abdominal-drawing-in, supine-marching, side-plank-from-knees, dead-bug, bird-dog, pallof-press, tall-kneeling-band-overhead-raise]
  topicIds: [low-back-pain, bone-stress-injury, vertebral-column-and-back]

- id: sacroiliac-joint-pain
  name: Sacroiliac joint pain
  otherNames: [SIJ pain, Sacroiliac joint dysfunction, SI joint pain]
  summary: Pain from the sacroiliac joint or its ligaments, felt below L5 and identified by a cluster of provocation tests.
  area: musculoskeletal
  regions: [pelvis, lumbar]
  presentation: Ever since I landed on my bottom I have had a pain right by the dimple on one side of my back. It catches when I turn over in bed or stand on that leg.
  signs:
    - The patient points just inferomedial to the posterior superior iliac spine
    - Three or more provocation tests reproduce the familiar pain
    - No centralisation with repeated lumbar movements
  symptoms:
    - One-sided buttock pain that may spread to the groin or thigh
    - Pain on rising from sitting, climbing stairs and rolling over
  symptomIds: [buttock-pain, low-back-pain, pelvic-pain, stair-pain]
  causes:
    - A fall on the buttock or an unexpected step down
    - Repeated asymmetrical loading or degenerative change
  riskFactors: [Previous pregnancy, Lumbar fusion, Sports with repeated single-leg landing]
  differentials: [Axial spondyloarthritis, Non-specific low back pain, Deep gluteal syndrome, Hip osteoarthritis, Sacral stress fracture]
  treatment: Explain that the joint is sensitive but strong, and avoid suggesting that it is out of place. Modify single-leg loading, then strengthen the trunk and hips progressively. Manual therapy or a pelvic belt may relieve pain without changing joint position. Refer to rheumatology if there are inflammatory features. Image-guided injection, denervation and, rarely, fusion are later options with limited evidence.
  scaleIds: [qbpds, nprs]
  exerciseIds: [bent-knee-fall-out, supine-hand-to-knee-isometric-press, glute-bridge, clamshell, bird-dog, bridge-with-marching, split-squat]
  topicIds: [low-back-pain, hip-and-pelvic-motion]

- id: adolescent-idiopathic-scoliosis
  name: Adolescent idiopathic scoliosis
  otherNames: [Scoliosis, Idiopathic scoliosis, Curvature of the spine]
  summary: A structural lateral curve of at least 10° with vertebral rotation, appearing between the age of ten and maturity.
  area: paediatric
  regions: [thorax, lumbar]
  referral: routine
  presentation: Mum noticed on holiday that one of my shoulder blades sticks out and my waist is uneven. It does not really hurt, but my tops hang crooked.
  signs:
    - A rib or loin prominence on the convex side during forward bending
    - Uneven shoulders and waist creases, most often with a right thoracic curve
    - Normal neurology, including symmetrical abdominal reflexes
  symptoms:
    - Concern about appearance, with at most mild backache
    - Severe or night pain is atypical and suggests another cause
  symptomIds: [visible-deformity, thoracic-pain]
  causes:
    - Unknown, with a strong polygenic contribution
  riskFactors:
    - Female sex and family history
    - A larger curve with much growth remaining predicts progression
  differentials: [Leg length discrepancy, Neuromuscular scoliosis, Scheuermann's disease, Syringomyelia, Bone tumour]
  treatment: Management depends on the Cobb angle and skeletal maturity. Curves below about 20–25° are monitored, and scoliosis-specific exercise may help, though its evidence is of low certainty. Bracing for around 18 hours or more a day reduces progression of curves from about 25° to 40–45° in a growing child. Fusion is discussed beyond 45–50°. Encourage sport throughout and ask about body image.
  scaleIds: [nprs]
  exerciseIds: [scoliosis-active-self-correction, seated-elongation-with-poles, scoliosis-side-shift, bird-dog, forearm-plank]
  topicIds: [scoliosis, inspection-palpation-and-posture]

- id: costochondritis
  name: Costochondritis
  otherNames: [Costosternal syndrome, Anterior chest wall pain, Inflamed rib cartilage]
  summary: Benign pain and tenderness where the upper ribs meet the sternum, diagnosed after heart and lung causes are excluded.
  area: musculoskeletal
  regions: [thorax]
  referral: urgent
  presentation: Since a bad cough I have had a sharp pain beside my breastbone when I breathe in or twist. It is sore to press, and I was frightened that it was my heart.
  signs:
    - Familiar pain on palpating several of the second to fifth costal cartilages
    - No swelling, unlike Tietze syndrome
    - Normal pulse, temperature, oxygen saturation and breath sounds
  symptoms:
    - Sharp or aching parasternal pain, usually on one side
    - Aggravation by deep breaths, pushing and trunk rotation
  symptomIds: [pleuritic-pain, side-lying-pain]
  causes:
    - Often unknown
    - Strain of the costosternal junctions by coughing or unaccustomed arm work
  riskFactors: [Recent respiratory infection, Rowing or heavy pressing exercise, Female sex]
  differentials: [Acute coronary syndrome, Pulmonary embolism, Pneumothorax, Axial spondyloarthritis, Rib fracture]
  treatment: New chest pain needs medical assessment the same day, as an emergency if there are any cardiac features or breathlessness, because tenderness does not exclude a heart attack. Once cleared, offer reassurance, heat, simple analgesia and temporary reduction of provoking loads. Most cases settle over weeks or months. Thoracic and rib mobility work and pectoral stretching may help lingering pain, on limited evidence.
  scaleIds: [nprs]
  exerciseIds: [diaphragmatic-breathing, seated-scapular-retraction, thoracic-extension-over-chair-back, open-book-rotation, doorway-pectoral-stretch, wall-press-up]
  topicIds: [thorax-and-abdominal-wall, red-and-yellow-flags]
