- id: skull
  name: Skull
  otherNames: [Cranium]
  type: bone
  regions: [head]
  description: The bones of the vault, base and face are locked together by sutures, and the brainstem meets the spinal cord at the foramen magnum. After trauma, bruising behind the ear or clear fluid from the nose suggests a basal fracture and is an emergency.
- id: mandible
  name: Mandible
  otherNames: [Jawbone, Lower jaw]
  type: bone
  regions: [head]
  description: A horseshoe-shaped body carries the lower teeth, and each ramus ends in a coronoid process and a condyle. Like any ring it often breaks in two places, so a changed bite after a blow needs imaging.
- id: hyoid-bone
  name: Hyoid bone
  otherNames: [Hyoid]
  type: bone
  regions: [neck]
  description: This small U-shaped bone hangs at the level of C3 and articulates with no other. It anchors the tongue and larynx, and its upward and forward movement is palpated during a bedside assessment of swallowing.
- id: atlas
  name: Atlas vertebra
  otherNames: [Atlas, First cervical vertebra]
  type: bone
  regions: [neck]
  description: The first cervical vertebra is a ring with no body or spinous process. Its lateral masses carry the skull, and its transverse processes can be felt below the mastoids. Axial loading, as in diving, can burst it in a Jefferson fracture.
- id: axis
  name: Axis vertebra
  otherNames: [Second cervical vertebra, Odontoid process, Dens]
  type: bone
  regions: [neck]
  description: The second cervical vertebra carries the dens, around which the atlas turns, and has the first palpable spinous process below the skull. In older people a simple fall can fracture the dens, sometimes with surprisingly little pain.
- id: cervical-vertebrae
  name: Cervical vertebrae
  otherNames: [Cervical spine, Neck bones]
  type: bone
  regions: [neck]
  description: There are seven, of which C3 to C6 are typical, with small bodies, bifid spines and foramina for the vertebral arteries. C7 has the prominent spine. Each root leaves above its own vertebra, and C8 leaves below C7.
- id: thoracic-vertebrae
  name: Thoracic vertebrae
  otherNames: [Thoracic spine, Dorsal spine]
  type: bone
  regions: [thorax]
  description: Twelve vertebrae carry the ribs and form a natural kyphosis, with long spines that slope downwards. They are a common site of osteoporotic wedge fractures and metastases, so new thoracic pain in an older person deserves careful screening.
- id: lumbar-vertebrae
  name: Lumbar vertebrae
  otherNames: [Lumbar spine, Lower back bones]
  type: bone
  regions: [lumbar]
  description: Five massive kidney-shaped bodies carry the trunk, with facets that allow bending but little rotation. The spinal cord ends at about L1–L2. Repeated extension in young athletes can cause a stress fracture of the pars interarticularis, usually at L5.
- id: sacrum
  name: Sacrum
  otherNames: [Sacral bone]
  type: bone
  regions: [pelvis, lumbar]
  description: Five fused vertebrae form a wedge that passes the weight of the trunk to the pelvis, pierced by four pairs of foramina. It is a leading site of pressure injury in bed and of insufficiency fracture in osteoporosis.
- id: coccyx
  name: Coccyx
  otherNames: [Tailbone]
  type: bone
  regions: [pelvis]
  description: Three to five rudimentary vertebrae anchor the pelvic floor and part of gluteus maximus. A fall or childbirth can leave it painful on sitting and on standing up, which a wedge cushion with a cut-out often eases.
- id: sternum
  name: Sternum
  otherNames: [Breastbone, Manubrium, Xiphoid process]
  type: bone
  regions: [thorax]
  description: It consists of manubrium, body and xiphoid process. The sternal angle marks the second costal cartilage, from which ribs are counted for auscultation. After sternotomy, patients are taught to keep the arms close to the trunk when loading them.
- id: ribs
  name: Ribs
  otherNames: [Rib cage, Costal cartilages]
  type: bone
  regions: [thorax]
  description: Seven pairs reach the sternum through their own cartilages, three join the cartilage above and two float. Fractures inhibit deep breathing and coughing, so good analgesia and early mobility are central to preventing pneumonia, especially in older people.
- id: clavicle
  name: Clavicle
  otherNames: [Collarbone]
  type: bone
  regions: [shoulder]
  description: This S-shaped strut is the only bony link between the arm and trunk, and rotates backwards as the arm rises. It usually breaks in its middle third, when sternocleidomastoid lifts the inner fragment and the arm drags down the outer.
- id: scapula
  name: Scapula
  otherNames: [Shoulder blade, Acromion, Coracoid process]
  type: bone
  regions: [shoulder]
  description: A flat triangle over ribs 2 to 7 carries the glenoid, acromion and coracoid process. The root of its spine lies near T3 and its inferior angle near T7. Held mainly by muscle, it wings when those muscles are paralysed.
- id: humerus
  name: Humerus
  otherNames: [Upper arm bone]
  type: bone
  regions: [shoulder, elbow]
  description: Three nerves lie directly against this bone and are at risk when it breaks. They are the axillary nerve at the surgical neck, the radial nerve in the spiral groove and the ulnar nerve behind the medial epicondyle.
- id: radius
  name: Radius
  otherNames: [Radial head, Distal radius]
  type: bone
  regions: [elbow, wrist-hand]
  description: The lateral forearm bone rolls over the ulna in pronation and takes about four-fifths of the load at the wrist. A fall on the outstretched hand may fracture its head or, especially in osteoporosis, its distal end.
- id: ulna
  name: Ulna
  otherNames: [Olecranon]
  type: bone
  regions: [elbow, wrist-hand]
  description: Its olecranon and coronoid process grip the trochlea like a spanner, and its posterior border is palpable from elbow to wrist. A fracture of the upper shaft with dislocation of the radial head is a Monteggia injury.
- id: scaphoid
  name: Scaphoid
  otherNames: [Scaphoid bone]
  type: bone
  regions: [wrist-hand]
  description: The most often fractured carpal bone bridges the two rows. Its blood enters distally, so a waist fracture threatens the proximal pole. Snuffbox tenderness after a fall is managed as a fracture even when the first radiograph is normal.
- id: lunate
  name: Lunate
  otherNames: [Semilunar bone]
  type: bone
  regions: [wrist-hand]
  description: This crescent sits between the radius and capitate in the middle of the proximal row. It is the carpal bone most often dislocated, when it can compress the median nerve, and its avascular necrosis is Kienböck's disease.
- id: triquetrum
  name: Triquetrum
  otherNames: [Triquetral bone]
  type: bone
  regions: [wrist-hand]
  description: A pyramid on the ulnar side of the proximal row, separated from the ulna by the triangular fibrocartilage. A dorsal chip from it is the second commonest carpal fracture and is best seen on a lateral radiograph.
- id: pisiform
  name: Pisiform
  otherNames: [Pisiform bone]
  type: bone
  regions: [wrist-hand]
  description: This pea-sized sesamoid lies in the tendon of flexor carpi ulnaris, in front of the triquetrum. It marks the medial wall of Guyon's canal, where prolonged pressure from handlebars or a walking aid can compress the ulnar nerve.
- id: trapezium
  name: Trapezium
  otherNames: [Greater multangular]
  type: bone
  regions: [wrist-hand]
  description: The most radial bone of the distal row offers a saddle to the first metacarpal and anchors the thenar muscles. It may be removed in a trapeziectomy when thumb base osteoarthritis fails to respond to splinting and exercise.
- id: trapezoid
  name: Trapezoid bone
  otherNames: [Lesser multangular]
  type: bone
  regions: [wrist-hand]
  description: The smallest bone of the distal row is wedged tightly at the base of the second metacarpal, giving the index finger a rigid base for pinch. Its sheltered position makes it the carpal bone least likely to be fractured.
- id: capitate
  name: Capitate
  otherNames: [Os magnum]
  type: bone
  regions: [wrist-hand]
  description: The largest carpal bone lies in line with the third metacarpal, and the axes of wrist movement pass through its head. The dip over its dorsal surface is the goniometer landmark for radial and ulnar deviation.
- id: hamate
  name: Hamate
  otherNames: [Hook of hamate, Unciform bone]
  type: bone
  regions: [wrist-hand]
  description: It supports the fourth and fifth metacarpals and sends a hook forwards into the palm. The butt of a golf club or bat can break the hook, causing grip pain and ulnar nerve symptoms, often with normal routine radiographs.
- id: metacarpals
  name: Metacarpals
  otherNames: [Metacarpal bones, Palm bones]
  type: bone
  regions: [wrist-hand]
  description: Five bones form the palm, with their heads as the knuckles. A punch typically breaks the neck of the fifth. After any fracture, watch the fingers close into a fist, because overlapping reveals a rotation that will not remodel.
- id: phalanges-of-the-hand
  name: Phalanges of the hand
  otherNames: [Finger bones]
  type: bone
  regions: [wrist-hand]
  description: Each finger has three and the thumb has two, making fourteen. Tendons glide directly over them and adhere quickly after a fracture, so stable injuries are strapped to a neighbouring finger and moved within days.
- id: ilium
  name: Ilium
  otherNames: [Iliac crest, ASIS, PSIS]
  type: bone
  regions: [pelvis, hip]
  description: The fan-shaped upper part of the hip bone has a crest that runs between the anterior and posterior superior iliac spines. The top of the crest lies near L4 and the posterior spine near S2, both everyday palpation landmarks.
- id: ischium
  name: Ischium
  otherNames: [Ischial tuberosity, Sitting bone]
  type: bone
  regions: [pelvis, hip]
  description: The lower rear part of the hip bone has a spine between the two sciatic notches and a tuberosity for the hamstrings. The tuberosity bears weight in sitting, making it the main site of pressure injury in wheelchair users.
- id: pubis
  name: Pubis
  otherNames: [Pubic bone, Pubic rami]
  type: bone
  regions: [pelvis, hip]
  description: Its body and two rami frame the front of the obturator foramen and anchor the adductors and rectus abdominis. Ramus fractures follow low falls in older people and are usually stable enough for walking as pain allows.
- id: femur
  name: Femur
  otherNames: [Thigh bone, Greater trochanter]
  type: bone
  regions: [hip, knee]
  description: The longest bone has a neck set at about 125° to the shaft and turned roughly 15° forwards. A displaced intracapsular neck fracture endangers the blood supply of the head, so older patients usually receive an arthroplasty.
- id: patella
  name: Patella
  otherNames: [Kneecap]
  type: bone
  regions: [knee]
  description: The largest sesamoid bone lengthens the moment arm of the quadriceps and carries the thickest cartilage in the body. It almost always dislocates laterally. Inability to lift the straight leg after a fracture means that the extensor mechanism may be disrupted.
- id: tibia
  name: Tibia
  otherNames: [Shin bone, Medial malleolus, Tibial tuberosity]
  type: bone
  regions: [ankle-foot, knee]
  description: It carries most of the load from the knee to the ankle, and its medial surface lies just under the skin. Diffuse tenderness along the inner border suggests medial tibial stress syndrome, whereas a focal spot suggests stress fracture.
- id: fibula
  name: Fibula
  otherNames: [Calf bone, Lateral malleolus]
  type: bone
  regions: [ankle-foot, knee]
  description: This slender bone bears little weight but forms the outer wall of the ankle mortise. The common fibular nerve winds around its neck, where a fracture, a tight cast or prolonged leg crossing can cause foot drop.
- id: talus
  name: Talus
  otherNames: [Ankle bone, Astragalus]
  type: bone
  regions: [ankle-foot]
  description: It passes body weight to the foot, has no muscle attachments and is largely covered by cartilage. Neck fractures risk avascular necrosis, and deep pain that persists after a sprain may come from an osteochondral lesion of its dome.
- id: calcaneus
  name: Calcaneus
  otherNames: [Heel bone, Calcaneum, Os calcis]
  type: bone
  regions: [ankle-foot]
  description: The largest tarsal bone projects backwards as a lever for the calf. Fractures follow falls from a height and call for a check of the spine too. Pain on squeezing its sides suggests a stress fracture.
- id: navicular
  name: Navicular
  otherNames: [Navicular bone]
  type: bone
  regions: [ankle-foot]
  description: It lies between the talus and cuneiforms near the top of the medial arch. Its central third has a poor blood supply, so a stress fracture there is a high-risk injury that usually needs a period without weight bearing.
- id: cuboid
  name: Cuboid
  otherNames: [Cuboid bone]
  type: bone
  regions: [ankle-foot]
  description: The keystone of the lateral arch links the calcaneus with the fourth and fifth metatarsals and is grooved beneath by fibularis longus. Its joints can be sprained in an inversion injury, leaving lateral midfoot pain at push-off.
- id: cuneiforms
  name: Cuneiforms
  otherNames: [Cuneiform bones, Medial cuneiform]
  type: bone
  regions: [ankle-foot]
  description: Three wedges form the crown of the transverse arch. The short middle one leaves a recess that locks the second metatarsal in place, and widening beside that recess on a standing radiograph indicates a Lisfranc injury.
- id: metatarsals
  name: Metatarsals
  otherNames: [Metatarsal bones]
  type: bone
  regions: [ankle-foot]
  description: Five long bones end in the ball of the foot. The second and third shafts are the classic sites of march fracture, while a Jones fracture just beyond the base of the fifth is prone to delayed union.
- id: phalanges-of-the-foot
  name: Phalanges of the foot
  otherNames: [Toe bones]
  type: bone
  regions: [ankle-foot]
  description: The great toe has two and the others usually three. They enlarge the area of support as the heel rises. Claw and hammer deformities create pressure points that can ulcerate unnoticed in a person with diabetic neuropathy.
