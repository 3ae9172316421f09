- id: iliocostalis
  name: Iliocostalis
  otherNames: [Iliocostalis lumborum, Lateral column of erector spinae]
  type: muscle
  regions: [lumbar, thorax]
  origin: Iliac crest and sacrum through the erector spinae aponeurosis; higher parts arise from the ribs
  insertion: Angles of the ribs and transverse processes of C4–C6
  innervation: Posterior rami of the spinal nerves at each level (about C8–L3)
  action: Extends the spine; one side alone side-flexes it
  description: The outermost column of erector spinae has the best leverage for side flexion and works when a load is carried in the opposite hand. Its lateral edge is the landmark from which quadratus lumborum is palpated.
- id: longissimus
  name: Longissimus
  otherNames: [Erector spinae, Longissimus thoracis]
  type: muscle
  regions: [lumbar, thorax]
  origin: Sacrum and iliac crest through the erector spinae aponeurosis, and the lumbar transverse processes; higher parts arise from the upper thoracic and lower cervical vertebrae
  insertion: Transverse processes of T1–T12 and the adjacent ribs; higher parts reach the cervical transverse processes and mastoid process
  innervation: Posterior rami of the spinal nerves at each level (T1–L5 for the thoracic part)
  action: Extends and side-flexes the spine, and controls forward bending eccentrically
  description: The middle and largest column of erector spinae. It normally falls electrically silent at the end of forward bending as passive tissues take the load, and this flexion-relaxation response is often absent in people with low back pain.
- id: spinalis
  name: Spinalis
  otherNames: [Spinalis thoracis, Medial column of erector spinae]
  type: muscle
  regions: [thorax]
  origin: Spinous processes of T11–L2
  insertion: Spinous processes of the upper thoracic vertebrae, variably T1–T8
  innervation: Posterior rami of the thoracic nerves (about T2–T12)
  action: Extends the thoracic spine
  description: The slimmest column of erector spinae runs from spine to spine beside the midline. It is trained with the other thoracic extensors in programmes for age-related kyphosis and osteoporosis, where endurance matters more than peak force.
- id: multifidus
  name: Multifidus
  otherNames: [Lumbar multifidus, Multifidi]
  type: muscle
  regions: [lumbar, thorax]
  origin: Back of the sacrum, posterior superior iliac spine, mamillary processes of L1–L5, transverse processes of T1–T12 and articular processes of C4–C7
  insertion: Spinous processes two to five levels higher, throughout C2–L5
  innervation: Medial branches of the posterior rami at each level (C3–L5)
  action: Extends and stiffens individual segments; weakly rotates them to the opposite side, and offsets the flexion produced by the obliques during trunk rotation
  description: Its overlapping bundles fill the groove beside the spinous processes and are thickest at the lumbosacral junction. Local wasting and fatty change are common with back pain, although training it in isolation is not clearly better than general exercise.
- id: quadratus-lumborum
  name: Quadratus lumborum
  otherNames: [QL, Hip hiker]
  type: muscle
  regions: [lumbar]
  origin: Posterior iliac crest and iliolumbar ligament
  insertion: Lower border of the twelfth rib and transverse processes of L1–L4
  innervation: Anterior rami of T12–L4
  action: Side-flexes the trunk, hitches the pelvis and fixes the twelfth rib during inspiration; both together assist lumbar extension
  description: A flat muscle of the posterior abdominal wall, lying behind the kidney. Patients use it to hitch the pelvis and clear a stiff knee or dropped foot during swing, and the side plank loads it strongly.
- id: serratus-posterior-inferior
  name: Serratus posterior inferior
  otherNames: [Lower posterior serratus]
  type: muscle
  regions: [thorax, lumbar]
  origin: Spinous processes of T11–L2
  insertion: Lower borders of ribs 9–12, lateral to their angles
  innervation: Anterior rami of T9–T12
  action: Draws the lower ribs down and back
  description: Four thin slips lie between latissimus dorsi and erector spinae. Textbooks list it as a muscle of expiration, but recordings give little support for that role. Tenderness here must be distinguished from kidney pain and lower rib injury.
- id: rectus-abdominis
  name: Rectus abdominis
  otherNames: [Six-pack, Abs]
  type: muscle
  regions: [lumbar]
  origin: Pubic crest and pubic symphysis
  insertion: Costal cartilages of ribs 5–7 and xiphoid process of the sternum
  innervation: Thoracoabdominal and subcostal nerves (T7–T12)
  action: Flexes the trunk, tilts the pelvis posteriorly and compresses the abdomen
  description: Tendinous intersections divide this long strap into segments. The two sides move apart in late pregnancy and may remain separated. Upward movement of the umbilicus on lifting the head, Beevor's sign, indicates weakness of the part below T10.
- id: external-oblique
  name: External oblique
  otherNames: [Obliquus externus abdominis, External abdominal oblique]
  type: muscle
  regions: [lumbar]
  origin: Outer surfaces of ribs 5–12
  insertion: Linea alba, pubic tubercle and anterior half of the iliac crest
  innervation: Thoracoabdominal and subcostal nerves (T7–T12)
  action: Flexes and side-flexes the trunk, rotates it to the opposite side and compresses the abdomen
  description: Its fibres run down and forwards, like hands in front pockets, and the rolled lower edge of its aponeurosis is the inguinal ligament. It pairs with the opposite internal oblique in throwing, and in rolling over in bed.
- id: internal-oblique
  name: Internal oblique
  otherNames: [Obliquus internus abdominis, Internal abdominal oblique]
  type: muscle
  regions: [lumbar]
  origin: Anterior two-thirds of the iliac crest, thoracolumbar fascia and lateral part of the inguinal ligament
  insertion: Lower borders of ribs 10–12, linea alba and, through the conjoint tendon, the pubis
  innervation: Thoracoabdominal, subcostal, iliohypogastric and ilioinguinal nerves (T7–L1)
  action: Flexes and side-flexes the trunk, rotates it to the same side and compresses the abdomen
  description: The middle layer of the flank fans up and forwards, at right angles to the layer outside it. A tear at its rib attachment is the side strain of fast bowlers, typically on the side opposite the bowling arm.
- id: transversus-abdominis
  name: Transversus abdominis
  otherNames: [TrA, Transverse abdominal muscle]
  type: muscle
  regions: [lumbar]
  origin: Costal cartilages of ribs 7–12, thoracolumbar fascia, iliac crest and lateral third of the inguinal ligament
  insertion: Linea alba and, through the conjoint tendon, the pubic crest
  innervation: Thoracoabdominal, subcostal, iliohypogastric and ilioinguinal nerves (T7–L1)
  action: Draws in the abdominal wall, raises intra-abdominal pressure and assists forced expiration
  description: The deepest abdominal layer wraps the waist horizontally and contributes to an effective cough. Delayed activation has been recorded in low back pain, but recovery relates poorly to changes in its timing, so it need not be singled out.
- id: diaphragm
  name: Diaphragm
  otherNames: [Thoracic diaphragm, Breathing muscle]
  type: muscle
  regions: [thorax]
  origin: Xiphoid process of the sternum, inner surfaces of ribs 7–12 and their cartilages, the arcuate ligaments, and bodies of L1–L3 by two crura
  insertion: Central tendon
  innervation: Phrenic nerve (C3–C5)
  action: Produces inspiration by lowering its dome and widening the lower rib cage; raises intra-abdominal pressure
  description: This dome does most of the work of quiet breathing. The inferior vena cava, oesophagus and aorta cross it at T8, T10 and T12. Hyperinflation flattens and weakens it, and a complete cord lesion above C3 paralyses it.
- id: external-intercostals
  name: External intercostals
  otherNames: [External intercostal muscles]
  type: muscle
  regions: [thorax]
  origin: Lower borders of ribs 1–11
  insertion: Upper border of the rib below
  innervation: Intercostal nerves (T1–T11)
  action: Raise the ribs in inspiration and stiffen the intercostal spaces
  description: Eleven pairs slope down and forwards from the rib tubercles to the costal cartilages. When they are paralysed in tetraplegia, the upper chest is sucked inwards as the diaphragm descends, giving a paradoxical and inefficient breathing pattern.
- id: internal-intercostals
  name: Internal intercostals
  otherNames: [Internal intercostal muscles]
  type: muscle
  regions: [thorax]
  origin: Costal grooves of ribs 1–11
  insertion: Upper border of the rib below
  innervation: Intercostal nerves (T1–T11)
  action: The interosseous parts lower the ribs in forced expiration; the parasternal parts assist inspiration
  description: They slope down and backwards from the sternum to the rib angles, with the intercostal vein, artery and nerve on their deep surface. Prolonged coughing or sudden twisting can strain them, causing sharp local pain on deep breathing.
- id: levator-ani
  name: Levator ani
  otherNames: [Pelvic floor muscles, Pubococcygeus, Puborectalis, Iliococcygeus]
  type: muscle
  regions: [pelvis]
  origin: Back of the body of the pubis, tendinous arch of the obturator fascia and ischial spine
  insertion: Coccyx, anococcygeal raphe, perineal body and walls of the pelvic organs
  innervation: Nerve to levator ani (S3–S4), with a variable supply from the pudendal nerve (S2–S4)
  action: Supports and lifts the pelvic organs, helps to close the urethra and maintains the anorectal angle
  description: The main sheet of the pelvic floor is tonically active and must relax for voiding. Vaginal birth can stretch or avulse it. Supervised training for at least three months is first-line treatment for stress urinary incontinence.
- id: coccygeus
  name: Coccygeus
  otherNames: [Ischiococcygeus]
  type: muscle
  regions: [pelvis]
  origin: Ischial spine and sacrospinous ligament
  insertion: Lateral margins of the lower sacrum and coccyx
  innervation: Anterior rami of S4–S5 (S3–S4 in some sources)
  action: Supports the pelvic organs and draws the coccyx forwards
  description: This small triangle completes the back of the pelvic floor and lies on the inner face of the sacrospinous ligament. Overactivity can contribute to tailbone pain on sitting, for which relaxation is more appropriate than strengthening.
