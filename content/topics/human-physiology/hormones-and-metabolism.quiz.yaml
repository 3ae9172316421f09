- id: posterior-pituitary
  type: mcq
  difficulty: 1
  section: The hypothalamus and pituitary
  prompt: Which hormone is released from the posterior pituitary?
  options:
    - Prolactin
    - Growth hormone
    - Cortisol
    - Oxytocin
  answerIndex: 3
  explanation: Oxytocin and antidiuretic hormone are made in the hypothalamus and released from the posterior pituitary. Prolactin also has a role in breastfeeding, that of producing the milk, but like growth hormone it comes from the anterior pituitary.
- id: thyroid-tests
  type: mcq
  difficulty: 3
  section: The thyroid and metabolic rate
  prompt: Which blood results indicate failure of the thyroid gland itself?
  options:
    - High thyroid-stimulating hormone, low thyroxine
    - Low thyroid-stimulating hormone, low thyroxine
    - Low thyroid-stimulating hormone, high thyroxine
    - High thyroid-stimulating hormone, high thyroxine
  answerIndex: 0
  explanation: A failing thyroid makes little thyroxine, which removes negative feedback, so the healthy pituitary secretes more thyroid-stimulating hormone. If both hormones are low, the gland is not being stimulated and the fault lies in the pituitary or hypothalamus.
- id: intracellular-receptor
  type: mcq
  difficulty: 2
  section: How hormones act
  prompt: Which hormone acts mainly on a receptor inside its target cells?
  options:
    - Insulin
    - Adrenaline
    - Cortisol
    - Glucagon
  answerIndex: 2
  explanation: Cortisol is a fat-soluble steroid, so it crosses the cell membrane, binds a receptor inside and alters which genes are read. Insulin moves glucose into cells, but it is a water-soluble peptide that acts on a surface receptor.
- id: cortisol-excess
  type: mcq
  difficulty: 2
  section: The adrenal glands
  prompt: Which finding is typical of long-term corticosteroid excess?
  options:
    - Low blood glucose
    - Proximal muscle weakness
    - Increased bone density
    - Postural hypotension
  answerIndex: 1
  explanation: Excess corticosteroid breaks down muscle protein, especially around the hips and shoulders, so rising from a chair becomes hard. Postural hypotension suggests cortisol deficiency, as in Addison's disease, since an excess raises both blood pressure and glucose.
- id: insulin-source
  type: mcq
  difficulty: 1
  section: Controlling blood glucose
  prompt: Which cells secrete insulin?
  options:
    - Pancreatic alpha cells
    - Adrenal medullary cells
    - Pancreatic acinar cells
    - Pancreatic beta cells
  answerIndex: 3
  explanation: Beta cells in the pancreatic islets release insulin when blood glucose rises, and their destruction causes type 1 diabetes. The neighbouring alpha cells secrete glucagon, which has the opposite effect and makes the liver release glucose.
- id: contraction-uptake
  type: tf
  difficulty: 2
  section: Controlling blood glucose
  prompt: Contracting muscle can increase its glucose uptake without a rise in insulin.
  answerIndex: 0
  explanation: Contraction brings GLUT4 transporters to the membrane by its own signalling route.
- id: parathyroid-effect
  type: tf
  difficulty: 1
  section: Calcium and the sex hormones
  prompt: Parathyroid hormone lowers plasma calcium.
  answerIndex: 1
  explanation: It raises calcium by releasing it from bone, conserving it in the kidney and activating vitamin D.
- id: exercise-insulin
  type: tf
  difficulty: 3
  section: Controlling blood glucose
  prompt: Insulin secretion normally rises during prolonged moderate exercise.
  answerIndex: 1
  explanation: It falls, which lets the liver release glucose and fat tissue release fatty acids.
- id: oestrogen-bone
  type: tf
  difficulty: 2
  section: Calcium and the sex hormones
  prompt: Oestrogen restrains bone resorption.
  answerIndex: 0
  explanation: Its withdrawal at the menopause, or with low energy availability, accelerates bone loss.
- id: negative-feedback
  type: card
  difficulty: 1
  section: How hormones act
  prompt: What is negative feedback in hormone control?
  explanation: The hormone or its effect suppresses the signal that caused its release, keeping the level stable.
- id: hypoglycaemia-action
  type: card
  difficulty: 2
  section: Controlling blood glucose
  prompt: How is hypoglycaemia treated in an alert patient during exercise?
  explanation: Stop, give 15 to 20 g of fast-acting carbohydrate and recheck the glucose after 10 to 15 minutes.
- id: steroid-withdrawal
  type: card
  difficulty: 3
  section: The adrenal glands
  prompt: Why must a long course of corticosteroids not be stopped abruptly?
  explanation: Negative feedback has suppressed the patient's own cortisol production, which takes time to recover.
