- id: lupus-modality
  type: mcq
  difficulty: 1
  section: Systemic lupus erythematosus
  prompt: Which treatment is contraindicated in systemic lupus erythematosus?
  options:
  - Warm-water exercise
  - Light resistance training
  - Ultraviolet therapy
  - Static cycling
  answerIndex: 2
  explanation: People with lupus are often photosensitive, and ultraviolet light can provoke both the rash and a systemic flare. Light resistance training is sometimes feared too, but in stable disease it improves fitness and fatigue without causing flares.
- id: heliotrope
  type: mcq
  difficulty: 2
  section: Inflammatory myopathies
  prompt: A woman has proximal weakness, a violet rash on her eyelids and papules over her knuckles. What is most likely?
  options:
  - Dermatomyositis
  - Systemic sclerosis
  - Fibromyalgia
  - Polymyalgia rheumatica
  answerIndex: 0
  explanation: A heliotrope rash on the eyelids and Gottron's papules over the knuckles, with proximal weakness, are characteristic of dermatomyositis. Polymyalgia rheumatica also affects the limb girdles, but causes aching and stiffness with normal strength and no rash.
- id: jaw-pain
  type: mcq
  difficulty: 2
  section: Polymyalgia rheumatica and giant cell arteritis
  prompt: A 74-year-old with polymyalgia rheumatica reports a new temporal headache and jaw pain on chewing. What should you do?
  options:
  - Mobilise the upper cervical spine
  - Teach jaw relaxation
  - Review in two weeks
  - Arrange medical assessment the same day
  answerIndex: 3
  explanation: New headache and jaw pain on chewing in someone with polymyalgia suggest giant cell arteritis, which can cause sudden, permanent blindness. Teaching jaw relaxation mistakes ischaemic pain for a temporomandibular problem and delays urgent treatment.
- id: sclerosis-stretch
  type: mcq
  difficulty: 3
  section: Systemic sclerosis
  prompt: Which movement most needs to be preserved by stretching in the hand affected by systemic sclerosis?
  options:
  - Metacarpophalangeal extension
  - Metacarpophalangeal flexion
  - Adduction of the thumb
  - Ulnar deviation of the fingers
  answerIndex: 1
  explanation: The hand tends to fix with the knuckles extended, the fingers flexed and the thumb adducted, so metacarpophalangeal flexion must be kept for grip. Stretching those joints into extension would only reinforce the position in which they are stiffening.
- id: steroid-groin
  type: mcq
  difficulty: 3
  section: Exercising safely
  prompt: A 32-year-old treated with high-dose steroids for lupus has new groin pain on walking and a normal radiograph. What must be excluded?
  options:
  - Adductor tendinopathy
  - Early primary hip osteoarthritis
  - Osteonecrosis of the femoral head
  - Meralgia paraesthetica
  answerIndex: 2
  explanation: High-dose corticosteroids are a major cause of osteonecrosis of the femoral head, which shows on MRI before radiographs change. Adductor tendinopathy also gives groin pain with a normal film, but assuming it could allow the head to collapse.
- id: lupus-erosive
  type: tf
  difficulty: 2
  section: Systemic lupus erythematosus
  prompt: The arthritis of lupus typically erodes bone.
  answerIndex: 1
  explanation: It is usually non-erosive. Deformity comes from lax ligaments and can be passively corrected.
- id: ice-raynaud
  type: tf
  difficulty: 1
  section: Systemic sclerosis
  prompt: Ice treatment should be avoided in a patient with Raynaud's phenomenon.
  answerIndex: 0
  explanation: Cold provokes the vasospasm of Raynaud's phenomenon and can worsen ischaemia of the fingers, so the patient is kept warm during treatment.
- id: myositis-rest
  type: tf
  difficulty: 2
  section: Inflammatory myopathies
  prompt: Resistance exercise is contraindicated in medically controlled myositis.
  answerIndex: 1
  explanation: Once medical treatment has begun, graded resistance training improves strength and function in myositis without increasing muscle inflammation.
- id: polymyalgia-ck
  type: tf
  difficulty: 3
  section: Polymyalgia rheumatica and giant cell arteritis
  prompt: Creatine kinase is normal in polymyalgia rheumatica.
  answerIndex: 0
  explanation: The condition causes pain and stiffness without damaging muscle fibres, so inflammatory markers rise but creatine kinase does not. A raised level suggests myositis.
- id: crest
  type: card
  difficulty: 2
  section: Systemic sclerosis
  prompt: What does CREST stand for?
  explanation: Calcinosis, Raynaud's phenomenon, oesophageal dysmotility, sclerodactyly and telangiectasia.
- id: raynaud-colours
  type: card
  difficulty: 1
  section: Systemic sclerosis
  prompt: What is the classic colour sequence in Raynaud's phenomenon?
  explanation: White from vasospasm, blue from deoxygenation, then red as blood returns.
- id: inclusion-body
  type: card
  difficulty: 3
  section: Inflammatory myopathies
  prompt: Which muscles are characteristically weak in inclusion body myositis?
  explanation: The quadriceps and the long finger flexors, often asymmetrically.
