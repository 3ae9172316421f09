- id: granulation-phase
  type: mcq
  difficulty: 1
  section: Proliferation
  prompt: What are the main components of granulation tissue?
  options:
    - Platelets and a mesh of fibrin
    - New capillaries and fibroblasts
    - Dead neutrophils and bacteria
    - Dense, aligned type I collagen
  answerIndex: 1
  explanation: In the proliferative phase, sprouting capillaries and fibroblasts fill the wound with a loose, red, moist tissue rich in type III collagen. Dense, aligned type I collagen belongs to the mature scar that replaces it during remodelling.
- id: scar-strength
  type: mcq
  difficulty: 2
  section: Skin wounds
  prompt: About how strong does a mature skin scar become, compared with uninjured skin?
  options:
    - 10% to 20%
    - 40% to 50%
    - 70% to 80%
    - 100% to 110%
  answerIndex: 2
  explanation: Collagen becomes cross-linked and aligned over about three months, and strength then levels off at 70% to 80% of normal. A scar may feel tougher than the skin around it, but it never regains 100% of the original tensile strength.
- id: poorest-healing
  type: mcq
  difficulty: 1
  section: Typical times by tissue
  prompt: Which of these tissues has the least capacity to heal?
  options:
    - Hyaline articular cartilage
    - Skeletal muscle
    - Spongy bone
    - Collateral ligament
  answerIndex: 0
  explanation: Articular cartilage has no blood vessels, so an injury confined to it produces no clot and no inflammation to start repair. A collateral ligament is poorly supplied and slow to recover, but it does bleed and usually heals by scar.
- id: callus-order
  type: mcq
  difficulty: 2
  section: Fracture healing
  prompt: Which sequence describes secondary fracture healing?
  options:
    - Soft callus, haematoma, hard callus, remodelling
    - Haematoma, hard callus, soft callus, remodelling
    - Haematoma, remodelling, soft callus, hard callus
    - Haematoma, soft callus, hard callus, remodelling
  answerIndex: 3
  explanation: The haematoma is replaced by a soft callus of fibrous tissue and cartilage, then by a hard callus of woven bone, which is finally remodelled. Hard callus cannot bridge the gap first, because the soft callus must steady the fragments.
- id: plate-no-callus
  type: mcq
  difficulty: 3
  section: Fracture healing
  prompt: Eight weeks after rigid compression plating, a painless forearm fracture has a fading fracture line and no callus. What does this suggest?
  options:
    - Atrophic non-union
    - Primary bone healing
    - Deep implant infection
    - Secondary bone healing
  answerIndex: 1
  explanation: Rigid compression lets osteons tunnel straight across the fracture, so primary healing is expected to show no callus. Atrophic non-union also lacks callus, but the fracture line would persist instead of fading and the site would usually still hurt.
- id: collagen-switch
  type: tf
  difficulty: 2
  section: Remodelling
  prompt: As a scar matures, type I collagen is replaced by type III collagen.
  answerIndex: 1
  explanation: The change runs the other way. Early type III collagen gives way to stronger type I.
- id: keloid-border
  type: tf
  difficulty: 1
  section: When repair overshoots
  prompt: A keloid extends beyond the borders of the original wound.
  answerIndex: 0
  explanation: This distinguishes it from a hypertrophic scar, which stays within them.
- id: pain-strength
  type: tf
  difficulty: 2
  section: Matching load to the phase
  prompt: Once a sprained ligament is painless, it has regained its normal strength.
  answerIndex: 1
  explanation: Pain often settles in weeks, whereas remodelling continues for many months.
- id: framework
  type: tf
  difficulty: 3
  section: Regeneration or scar
  prompt: A tissue whose cells can divide will still scar if its connective tissue framework is destroyed.
  answerIndex: 0
  explanation: Regenerating cells need an intact scaffold to restore the original structure.
- id: four-phases
  type: card
  difficulty: 1
  section: The phases of healing
  prompt: What are the four phases of soft tissue healing?
  explanation: Bleeding and haemostasis, inflammation, proliferation and remodelling.
- id: intention
  type: card
  difficulty: 2
  section: Skin wounds
  prompt: How do healing by primary and secondary intention differ?
  explanation: In primary intention the edges are together and little new tissue is needed. In secondary intention an open wound fills with granulation tissue and contracts.
- id: cruciate-healing
  type: card
  difficulty: 3
  section: Typical times by tissue
  prompt: Why does the anterior cruciate ligament heal less reliably than the medial collateral ligament?
  explanation: It lies within the joint, where synovial fluid disperses the clot that would otherwise bridge its torn ends.
