- id: inflammatory-feature
  type: mcq
  difficulty: 1
  section: Inflammatory back pain
  prompt: Which feature of chronic back pain most suggests axial spondyloarthritis?
  options:
  - Sudden onset while lifting
  - First onset after 60 years of age
  - Relief with exercise, not rest
  - Stiffness for five minutes
  answerIndex: 2
  explanation: Inflammatory back pain builds during inactivity and eases with movement, so patients wake late in the night and feel better on getting up. Stiffness for five minutes is usual in mechanical pain; inflammatory stiffness lasts more than 30 minutes.
- id: commonest-extra
  type: mcq
  difficulty: 2
  section: Complications and precautions
  prompt: What is the commonest non-musculoskeletal feature of axial spondyloarthritis?
  options:
  - Acute anterior uveitis
  - Aortic regurgitation
  - Upper-lobe lung fibrosis
  - Renal amyloidosis
  answerIndex: 0
  explanation: About a quarter of patients develop acute anterior uveitis, and a painful red eye needs assessment the same day. Aortic regurgitation is a recognised association too, but like upper-lobe fibrosis it is uncommon and appears late.
- id: schober-result
  type: mcq
  difficulty: 3
  section: Measuring mobility and activity
  prompt: In a modified Schober test, marks 15 cm apart move to 17 cm apart on full bending. What does this show?
  options:
  - Normal lumbar flexion
  - Excessive lumbar flexion
  - Restricted hip flexion
  - Reduced lumbar flexion
  answerIndex: 3
  explanation: The gap grew by only 2 cm, whereas normal lumbar flexion adds 5 cm or more. Restricted hip flexion would limit how far the patient reaches, but both marks lie over the spine, so it cannot explain this result.
- id: exercise-emphasis
  type: mcq
  difficulty: 1
  section: Exercise and medication
  prompt: Which muscles most need strengthening to oppose the typical posture of ankylosing spondylitis?
  options:
  - Pectorals and upper abdominals
  - Spinal and hip extensors
  - Hip and knee flexors
  - Shoulder internal rotators
  answerIndex: 1
  explanation: The disease draws the trunk and hips into flexion, so the spinal and hip extensors are strengthened to keep the patient upright. The pectorals and upper abdominals pull further into the stoop, and the front of the body needs stretching.
- id: minor-fall
  type: mcq
  difficulty: 3
  section: Complications and precautions
  prompt: A man with a fused spine from ankylosing spondylitis has new neck pain after slipping off a chair. What is the right action?
  options:
  - Apply gentle manual traction
  - Review after a week of rest
  - Support the neck and call an ambulance
  - Begin active neck rotation
  answerIndex: 2
  explanation: A rigid, osteoporotic spine can sustain an unstable fracture from trivial force, so he needs emergency imaging with the neck supported in its usual posture. Reviewing him after a week of rest would leave the spinal cord at risk.
- id: hla-diagnostic
  type: tf
  difficulty: 2
  section: One disease in a wider family
  prompt: Most people who carry HLA-B27 develop ankylosing spondylitis.
  answerIndex: 1
  explanation: The gene is common and only a small minority of carriers develop the disease.
- id: restrictive
  type: tf
  difficulty: 2
  section: Complications and precautions
  prompt: Advanced ankylosing spondylitis causes a restrictive ventilatory defect.
  answerIndex: 0
  explanation: Stiff costovertebral joints and kyphosis limit expansion of the chest, so lung volumes fall and breathing comes to depend on the diaphragm.
- id: radiograph-excludes
  type: tf
  difficulty: 1
  section: Inflammatory back pain
  prompt: Normal sacroiliac radiographs exclude axial spondyloarthritis.
  answerIndex: 1
  explanation: Radiographic change takes years and may never occur. MRI can show inflammation much earlier.
- id: basdai-four
  type: tf
  difficulty: 3
  section: Measuring mobility and activity
  prompt: A BASDAI score of 6 suggests active axial spondyloarthritis.
  answerIndex: 0
  explanation: The index runs from 0 to 10, and 4 or more is the usual threshold for active disease.
- id: enthesitis
  type: card
  difficulty: 1
  section: One disease in a wider family
  prompt: What is enthesitis?
  explanation: Inflammation where a tendon, ligament or capsule attaches to bone, as at the heel.
- id: bamboo-spine
  type: card
  difficulty: 2
  section: One disease in a wider family
  prompt: What produces a bamboo spine?
  explanation: Vertical syndesmophytes that form in the outer annulus and bridge neighbouring vertebrae.
- id: basmi
  type: card
  difficulty: 3
  section: Measuring mobility and activity
  prompt: Which five measurements make up the BASMI?
  explanation: Cervical rotation, tragus-to-wall distance, lumbar side flexion, lumbar flexion and intermalleolar distance.
