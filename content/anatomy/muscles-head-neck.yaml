- id: masseter
  name: Masseter
  otherNames: [Jaw muscle]
  type: muscle
  regions: [head]
  origin: Zygomatic arch of the skull
  insertion: Lateral surface of the ramus and angle of the mandible
  innervation: Masseteric branch of the mandibular nerve (CN V3)
  action: Elevates the mandible; the superficial fibres help to protrude it
  description: A thick rectangular muscle that stands out over the angle of the jaw on clenching. It is often tender and enlarged in people who grind their teeth, and pressure on it may reproduce pain felt in the molars or ear.
- id: temporalis
  name: Temporalis
  otherNames: [Temporal muscle]
  type: muscle
  regions: [head]
  origin: Temporal fossa of the skull and the overlying fascia
  insertion: Coronoid process and anterior border of the ramus of the mandible
  innervation: Deep temporal branches of the mandibular nerve (CN V3)
  action: Elevates the mandible; the posterior fibres retract it
  description: This fan converges beneath the zygomatic arch and is a common source of headache in temporomandibular disorders. New temple tenderness with jaw pain on chewing in someone over 50 suggests giant cell arteritis and needs same-day medical review.
- id: medial-pterygoid
  name: Medial pterygoid
  otherNames: [Internal pterygoid]
  type: muscle
  regions: [head]
  origin: Medial surface of the lateral pterygoid plate of the sphenoid (deep head); maxillary tuberosity and adjoining palatine bone (superficial head)
  insertion: Medial surface of the ramus and angle of the mandible
  innervation: Nerve to medial pterygoid from the mandibular nerve (CN V3)
  action: Elevates and protrudes the mandible; one side alone moves it to the opposite side
  description: It mirrors masseter on the inside of the jaw, and the two form a sling around the angle. Spasm or bleeding within it after a dental nerve block is a recognised cause of restricted mouth opening.
- id: lateral-pterygoid
  name: Lateral pterygoid
  otherNames: [External pterygoid]
  type: muscle
  regions: [head]
  origin: Greater wing of the sphenoid (upper head) and lateral surface of the lateral pterygoid plate (lower head)
  insertion: Neck of the mandible, and the capsule and disc of the temporomandibular joint
  innervation: Nerve to lateral pterygoid from the mandibular nerve (CN V3)
  action: Protrudes the mandible and assists opening; one side alone moves it to the opposite side
  description: Alone among the four muscles of mastication it helps to open the mouth, by drawing the condyle and disc forwards. When one side is weak, as in a trigeminal motor lesion, the opening jaw deviates towards that side.
- id: digastric
  name: Digastric
  otherNames: [Digastricus]
  type: muscle
  regions: [head, neck]
  origin: Digastric fossa of the mandible (anterior belly) and mastoid notch of the temporal bone (posterior belly)
  insertion: Intermediate tendon, held to the hyoid bone by a fibrous sling
  innervation: Nerve to mylohyoid (CN V3) to the anterior belly; facial nerve (CN VII) to the posterior belly
  action: Depresses the mandible, or raises the hyoid during swallowing
  description: Its two bellies develop from different pharyngeal arches, which explains their separate nerves. Head-lift and resisted chin-tuck exercises for dysphagia train it with the other suprahyoid muscles, aiming to improve opening of the upper oesophageal sphincter.
- id: mylohyoid
  name: Mylohyoid
  otherNames: [Floor of the mouth]
  type: muscle
  regions: [head, neck]
  origin: Mylohyoid line on the inner surface of the mandible
  insertion: Body of the hyoid bone and a midline raphe
  innervation: Nerve to mylohyoid from the inferior alveolar nerve (CN V3)
  action: Raises the floor of the mouth and the hyoid; helps to depress the mandible
  description: The right and left sheets join as a hammock under the tongue and tighten at the start of each swallow. Weakness after stroke reduces the lift of the hyoid and larynx, which can leave food in the pharynx.
- id: sternohyoid
  name: Sternohyoid
  otherNames: [Strap muscle]
  type: muscle
  regions: [neck]
  origin: Back of the manubrium of the sternum and medial end of the clavicle
  insertion: Lower border of the body of the hyoid bone
  innervation: Ansa cervicalis (C1–C3)
  action: Depresses the hyoid after swallowing and steadies it during jaw opening
  description: This thin strap runs beside the midline in front of the larynx and trachea, and is parted from its fellow during tracheostomy. Visible strap muscle activity during a gentle chin nod suggests substitution for the deep neck flexors.
- id: sternocleidomastoid
  name: Sternocleidomastoid
  otherNames: [SCM, Sternomastoid]
  type: muscle
  regions: [neck]
  origin: Manubrium of the sternum and medial third of the clavicle
  insertion: Mastoid process of the temporal bone and lateral part of the superior nuchal line
  innervation: Spinal accessory nerve (CN XI), with proprioceptive fibres from C2–C3
  action: Side-flexes the neck to the same side and rotates it to the opposite side; both together flex the lower neck, extend the head on it and assist forced inspiration
  description: It divides the neck into anterior and posterior triangles. Shortening in congenital muscular torticollis tilts the head towards the affected side and turns the face away. Contraction with every breath at rest signals increased work of breathing.
- id: scalenus-anterior
  name: Scalenus anterior
  otherNames: [Anterior scalene]
  type: muscle
  regions: [neck]
  origin: Anterior tubercles of the transverse processes of C3–C6
  insertion: Scalene tubercle of the first rib
  innervation: Anterior rami of C4–C6
  action: Raises the first rib; flexes and side-flexes the neck
  description: The key landmark at the root of the neck. The phrenic nerve and subclavian vein cross in front of it, while the subclavian artery and brachial plexus pass behind, where they can be compressed in thoracic outlet syndrome.
- id: scalenus-medius
  name: Scalenus medius
  otherNames: [Middle scalene]
  type: muscle
  regions: [neck]
  origin: Posterior tubercles of the transverse processes of C2–C7
  insertion: Upper surface of the first rib, behind the groove for the subclavian artery
  innervation: Anterior rami of C3–C8
  action: Side-flexes the neck and raises the first rib
  description: The largest scalene forms the back wall of the interscalene triangle. The dorsal scapular nerve and the upper roots of the long thoracic nerve pierce it, so a problem here occasionally presents as winging of the scapula.
- id: scalenus-posterior
  name: Scalenus posterior
  otherNames: [Posterior scalene]
  type: muscle
  regions: [neck]
  origin: Posterior tubercles of the transverse processes of C4–C6
  insertion: Outer surface of the second rib
  innervation: Anterior rami of C6–C8
  action: Side-flexes the lower neck and raises the second rib
  description: The smallest scalene is the only one to reach the second rib, a favourite examination point. It lies just in front of levator scapulae and works hard in people who breathe mainly with the upper chest.
- id: longus-colli
  name: Longus colli
  otherNames: [Longus cervicis]
  type: muscle
  regions: [neck]
  origin: Bodies of C5–T3 and anterior tubercles of the transverse processes of C3–C5
  insertion: Anterior tubercle of the atlas, bodies of C2–C4 and transverse processes of C5–C6
  innervation: Anterior rami of C2–C6
  action: Flexes the neck and flattens the cervical lordosis
  description: This deep neck flexor lies directly on the vertebral bodies and supports the cervical curve segment by segment. Its activation and endurance are often reduced in persistent neck pain, and are assessed with the craniocervical flexion test.
- id: longus-capitis
  name: Longus capitis
  otherNames: [Long muscle of the head]
  type: muscle
  regions: [neck]
  origin: Anterior tubercles of the transverse processes of C3–C6
  insertion: Basilar part of the occipital bone
  innervation: Anterior rami of C1–C3
  action: Flexes the head on the upper cervical spine
  description: It produces the small nod of craniocervical flexion, a movement that sternocleidomastoid cannot perform. Low-load nodding practice, with the superficial muscles kept quiet, is used in the treatment of cervicogenic headache and whiplash-associated disorder.
- id: splenius-capitis
  name: Splenius capitis
  otherNames: [Bandage muscle]
  type: muscle
  regions: [neck]
  origin: Spinous processes of C7–T3 and lower half of the ligamentum nuchae
  insertion: Mastoid process of the temporal bone and lateral third of the superior nuchal line
  innervation: Posterior rami of the upper and middle cervical nerves (C2–C4; sources differ)
  action: Extends the head and neck; one side alone side-flexes and rotates them to the same side
  description: A broad strap in the floor of the posterior triangle, palpable between trapezius and sternocleidomastoid. It turns the head in partnership with the opposite sternocleidomastoid, and that pair is commonly injected with botulinum toxin in cervical dystonia.
- id: splenius-cervicis
  name: Splenius cervicis
  otherNames: [Splenius colli]
  type: muscle
  regions: [neck, thorax]
  origin: Spinous processes of T3–T6
  insertion: Transverse processes of C1–C3
  innervation: Posterior rami of the lower cervical nerves (about C5–C8)
  action: Extends the neck; one side alone side-flexes and rotates it to the same side
  description: This narrow muscle spirals from the upper back around the deeper extensors to the top of the neck. Its low origin is one reason to examine the upper thoracic spine whenever neck rotation is painful or limited.
- id: semispinalis-capitis
  name: Semispinalis capitis
  otherNames: [Complexus]
  type: muscle
  regions: [neck]
  origin: Transverse processes of C7–T6 and articular processes of C4–C6
  insertion: Occipital bone between the superior and inferior nuchal lines
  innervation: Posterior rami of the cervical nerves, including the greater occipital nerve (C2) and C3
  action: Extends the head and neck; one side alone adds side flexion and slight rotation, usually given as to the opposite side (sources differ)
  description: It forms the rounded column on each side of the nape and holds the head up against gravity. The greater occipital nerve pierces it just below the skull, a possible site of irritation in occipital neuralgia.
- id: rectus-capitis-posterior-major
  name: Rectus capitis posterior major
  otherNames: [Suboccipital muscle]
  type: muscle
  regions: [neck]
  origin: Spinous process of the axis
  insertion: Lateral part of the inferior nuchal line of the occipital bone
  innervation: Suboccipital nerve (posterior ramus of C1)
  action: Extends the head and rotates it to the same side
  description: The medial border of the suboccipital triangle. Like its neighbours it is densely packed with muscle spindles and helps to signal head position, which may explain why upper neck disorders can disturb balance and eye–head coordination.
- id: obliquus-capitis-inferior
  name: Obliquus capitis inferior
  otherNames: [Inferior oblique of the head]
  type: muscle
  regions: [neck]
  origin: Spinous process of the axis
  insertion: Transverse process of the atlas
  innervation: Suboccipital nerve (posterior ramus of C1)
  action: Rotates the atlas, and with it the head, to the same side
  description: Despite its name, this suboccipital muscle has no attachment to the skull. The greater occipital nerve hooks under its lower border, and it is often tender in headache associated with restricted rotation between the first two vertebrae.
