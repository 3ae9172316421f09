- id: trapezius
  name: Trapezius
  otherNames: [Upper trapezius, Middle trapezius, Lower trapezius]
  type: muscle
  regions: [shoulder, neck, thorax]
  origin: Superior nuchal line and external protuberance of the occipital bone, ligamentum nuchae and spinous processes of C7–T12
  insertion: Lateral third of the clavicle, and acromion and spine of the scapula
  innervation: Spinal accessory nerve (CN XI), with proprioceptive fibres from C3–C4
  action: Upper fibres elevate, middle fibres retract and lower fibres depress the scapula; upper and lower together rotate it upwards
  description: It suspends the shoulder girdle and forms a force couple with serratus anterior during arm elevation. Accessory nerve injury, often after neck surgery, leaves a drooping shoulder, limited abduction and lateral winging of the scapula.
- id: latissimus-dorsi
  name: Latissimus dorsi
  otherNames: [Lats]
  type: muscle
  regions: [shoulder, thorax, lumbar]
  origin: Spinous processes of T7–L5 and the sacrum (largely through the thoracolumbar fascia), posterior iliac crest, lowest three or four ribs and sometimes the inferior angle of the scapula
  insertion: Floor of the intertubercular groove of the humerus
  innervation: Thoracodorsal nerve (C6–C8)
  action: Extends, adducts and medially rotates the shoulder; lifts the trunk when the arms are fixed
  description: The widest muscle of the back links the arm to the pelvis. Because its nerve supply is cervical, it is spared in paraplegia and becomes essential for lifting transfers, crutch walking and hitching the pelvis.
- id: levator-scapulae
  name: Levator scapulae
  otherNames: [Lev scap]
  type: muscle
  regions: [shoulder, neck]
  origin: Transverse processes of C1–C4
  insertion: Medial border of the scapula between the superior angle and the root of the spine
  innervation: Anterior rami of C3–C4 and dorsal scapular nerve (C5)
  action: Elevates the scapula and rotates it downwards; side-flexes the neck to the same side
  description: Tenderness at its insertion is very common in desk-related neck pain, although the lower cervical joints refer to the same spot. It is stretched by flexing the neck and turning away while the scapula is held down.
- id: rhomboid-major
  name: Rhomboid major
  otherNames: [Rhomboids, Rhomboideus major]
  type: muscle
  regions: [shoulder, thorax]
  origin: Spinous processes of T2–T5
  insertion: Medial border of the scapula from the root of the spine to the inferior angle
  innervation: Dorsal scapular nerve (C4–C5)
  action: Retracts and elevates the scapula, rotates it downwards and holds it against the chest wall
  description: It lies under trapezius and works in every rowing or pulling movement. Its nerve leaves the C5 root before the trunks of the brachial plexus form, so paralysis after a traction injury points to damage very close to the spinal cord.
- id: rhomboid-minor
  name: Rhomboid minor
  otherNames: [Rhomboideus minor]
  type: muscle
  regions: [shoulder, thorax]
  origin: Spinous processes of C7–T1 and the lower ligamentum nuchae
  insertion: Medial border of the scapula at the root of the spine
  innervation: Dorsal scapular nerve (C4–C5)
  action: Retracts and elevates the scapula and rotates it downwards
  description: A narrow band between levator scapulae and rhomboid major, often fused with the latter. Aching over it is frequently referred from the lower cervical discs or nerve roots, so examine the neck before treating the muscle.
- id: serratus-anterior
  name: Serratus anterior
  otherNames: [Boxer's muscle]
  type: muscle
  regions: [shoulder, thorax]
  origin: Outer surfaces of the upper eight or nine ribs
  insertion: Costal surface of the medial border of the scapula, mostly at the inferior angle
  innervation: Long thoracic nerve (C5–C7)
  action: Protracts the scapula, rotates it upwards and holds it against the chest wall
  description: Its finger-like slips wrap around the chest and pass beneath the scapula. The nerve runs exposed on its outer surface, and a palsy causes medial winging on a wall push-up with difficulty raising the arm fully overhead.
- id: pectoralis-major
  name: Pectoralis major
  otherNames: [Pec major, Pecs]
  type: muscle
  regions: [shoulder, thorax]
  origin: Medial half of the clavicle, front of the sternum, cartilages of the upper six ribs and the external oblique aponeurosis
  insertion: Lateral lip of the intertubercular groove of the humerus
  innervation: Lateral and medial pectoral nerves (C5–T1)
  action: Adducts and medially rotates the shoulder; the clavicular head flexes it and the sternocostal head extends it from flexion
  description: It forms the anterior fold of the axilla and assists inspiration when the arms are braced. Rupture typically occurs while lowering a heavy bench press, causing bruising and a thinned fold that warrant an early surgical opinion.
- id: pectoralis-minor
  name: Pectoralis minor
  otherNames: [Pec minor]
  type: muscle
  regions: [shoulder, thorax]
  origin: Ribs 3–5, near their costal cartilages
  insertion: Coracoid process of the scapula
  innervation: Medial pectoral nerve (C8–T1), with fibres from the lateral pectoral nerve
  action: Depresses and protracts the scapula, tilts it anteriorly and rotates it downwards; assists forced inspiration
  description: The cords of the brachial plexus and the axillary vessels pass beneath it and can be compressed there with the arm overhead. A short muscle holds the back of the acromion away from the couch in supine lying.
- id: subclavius
  name: Subclavius
  otherNames: [Subclavian muscle]
  type: muscle
  regions: [shoulder]
  origin: Junction of the first rib and its costal cartilage
  insertion: Groove on the underside of the middle third of the clavicle
  innervation: Nerve to subclavius (C5–C6)
  action: Depresses the clavicle and steadies it at the sternoclavicular joint
  description: This small muscle braces the collarbone against the sternum during arm movement and cannot be tested alone. It lies in the costoclavicular space, where it cushions the subclavian vessels and brachial plexus when the clavicle breaks.
- id: deltoid
  name: Deltoid
  otherNames: [Delts, Deltoideus]
  type: muscle
  regions: [shoulder]
  origin: Lateral third of the clavicle, and acromion and spine of the scapula
  insertion: Deltoid tuberosity of the humerus
  innervation: Axillary nerve (C5–C6)
  action: Abducts the shoulder; anterior fibres flex and medially rotate it, and posterior fibres extend and laterally rotate it
  description: It powers arm elevation while the rotator cuff cancels its upward shear. After a dislocation or a fracture of the surgical neck, check its contraction and the sensation over its lower half to detect axillary nerve injury.
- id: supraspinatus
  name: Supraspinatus
  otherNames: [Supraspinatus muscle]
  type: muscle
  regions: [shoulder]
  origin: Supraspinous fossa of the scapula
  insertion: Superior facet of the greater tubercle of the humerus
  innervation: Suprascapular nerve (C5–C6)
  action: Abducts the shoulder and compresses the humeral head into the glenoid
  description: The uppermost rotator cuff muscle passes under the acromion and works with deltoid throughout abduction, although older texts credit it only with the first 15°. Strength is tested at 90° of elevation in the scapular plane.
- id: infraspinatus
  name: Infraspinatus
  otherNames: [Infraspinatus muscle]
  type: muscle
  regions: [shoulder]
  origin: Infraspinous fossa of the scapula
  insertion: Middle facet of the greater tubercle of the humerus
  innervation: Suprascapular nerve (C5–C6)
  action: Laterally rotates the shoulder and stabilises the humeral head
  description: The main lateral rotator with the arm at the side. A large tear gives an external rotation lag sign, while painless isolated wasting in a volleyball player suggests nerve compression or traction at the spinoglenoid notch.
- id: teres-minor
  name: Teres minor
  otherNames: [Teres minor muscle]
  type: muscle
  regions: [shoulder]
  origin: Upper two-thirds of the lateral border of the scapula
  insertion: Inferior facet of the greater tubercle of the humerus
  innervation: Axillary nerve (C5–C6)
  action: Laterally rotates the shoulder, especially in abduction, and stabilises the humeral head
  description: The smallest rotator cuff muscle usually survives even a massive tear and then preserves useful rotation. If it also fails, the patient must lift the elbow to bring the hand to the mouth, which is the hornblower's sign.
- id: teres-major
  name: Teres major
  otherNames: [Teres major muscle]
  type: muscle
  regions: [shoulder]
  origin: Back of the inferior angle of the scapula
  insertion: Medial lip of the intertubercular groove of the humerus
  innervation: Lower subscapular nerve (C5–C6; some sources add C7)
  action: Adducts, extends and medially rotates the shoulder
  description: It joins latissimus dorsi in the posterior axillary fold and is not part of the rotator cuff. When short or spastic, it drags the inferior angle of the scapula outwards early as the arm is raised.
- id: subscapularis
  name: Subscapularis
  otherNames: [Subscap]
  type: muscle
  regions: [shoulder]
  origin: Subscapular fossa on the costal surface of the scapula
  insertion: Lesser tubercle of the humerus
  innervation: Upper and lower subscapular nerves (C5–C6)
  action: Medially rotates the shoulder and resists anterior translation of the humeral head
  description: The largest rotator cuff muscle is the only one in front of the joint, and is examined with the lift-off and belly-press tests. Its spasticity is a major cause of painful, restricted lateral rotation after stroke.
- id: biceps-brachii
  name: Biceps brachii
  otherNames: [Biceps]
  type: muscle
  regions: [elbow, shoulder]
  origin: Supraglenoid tubercle (long head) and coracoid process (short head) of the scapula
  insertion: Tuberosity of the radius, and forearm fascia through the bicipital aponeurosis
  innervation: Musculocutaneous nerve (C5–C6)
  action: Supinates the forearm and flexes the elbow; weakly flexes the shoulder
  description: It spans the humerus without attaching to it, and is the strongest supinator when the elbow is at a right angle. It contributes less to flexion with the forearm pronated. Its tendon jerk tests C5 and C6.
- id: brachialis
  name: Brachialis
  otherNames: [Brachialis anticus]
  type: muscle
  regions: [elbow]
  origin: Distal half of the front of the humerus
  insertion: Coronoid process and tuberosity of the ulna
  innervation: Musculocutaneous nerve (C5–C6), with a small radial nerve branch (C7)
  action: Flexes the elbow in every forearm position
  description: Since the ulna does not rotate, this muscle pulls equally well in pronation and supination. It lies directly on the joint capsule and is a classic site of myositis ossificans, so forceful stretching is avoided after elbow trauma.
- id: coracobrachialis
  name: Coracobrachialis
  otherNames: [Coracobrachial muscle]
  type: muscle
  regions: [shoulder]
  origin: Tip of the coracoid process of the scapula
  insertion: Middle of the medial surface of the humerus
  innervation: Musculocutaneous nerve (C5–C7)
  action: Flexes and adducts the shoulder
  description: A slender muscle in the lateral wall of the axilla, pierced by the musculocutaneous nerve. Entrapment within it is rare, but weakens elbow flexion and numbs the lateral forearm while sparing the other muscles supplied by C5 and C6.
- id: triceps-brachii
  name: Triceps brachii
  otherNames: [Triceps]
  type: muscle
  regions: [elbow, shoulder]
  origin: Infraglenoid tubercle of the scapula (long head), and back of the humerus above (lateral head) and below (medial head) the radial groove
  insertion: Olecranon of the ulna
  innervation: Radial nerve (C6–C8)
  action: Extends the elbow; the long head also extends and adducts the shoulder
  description: The key muscle for C7, whose preservation makes independent transfers much easier after spinal cord injury. It usually escapes in radial palsy from a mid-shaft humeral fracture because most of its branches leave the nerve higher up.
- id: anconeus
  name: Anconeus
  otherNames: [Anconaeus]
  type: muscle
  regions: [elbow]
  origin: Back of the lateral epicondyle of the humerus
  insertion: Lateral side of the olecranon and upper posterior surface of the ulna
  innervation: Radial nerve (C6–C8; C7–T1 in some sources)
  action: Assists elbow extension and steadies the ulna during pronation
  description: This small triangle adds dynamic support to the posterolateral elbow. It covers the soft spot between the lateral epicondyle, radial head and olecranon, where a joint effusion is most easily seen, felt and aspirated.
