type: scale
descriptionById:
  apgar: How well a newborn baby is in the first minutes after birth
  ashworth: How stiff or tight the muscles are after a stroke or brain injury
  atrs: Recovery after a snapped heel tendon
  beighton: How bendy, flexible or double-jointed someone is, out of nine
  berg: How good an older person's balance is and how likely they are to fall, from fourteen tasks
  bode: Outlook and survival in smoker's lung disease
  cait: How wobbly an ankle is that keeps giving way
  cpax: How much a very sick patient in intensive care can do physically
  csi: Whether the nervous system has become oversensitive to pain
  fac: How much help someone needs to walk
  fes-i: How worried, nervous or afraid an older person is about falling or taking a tumble
  fga: Balance while walking, turning the head and stepping over things
  four-at: Quick check for sudden confusion in hospital
  gad-7: How anxious, worried or on edge someone feels
  gcs: How awake or conscious someone is after a bang on the head, from eyes, speech and movement
  gds-15: Whether an older person is sad, low or depressed
  hoehn-yahr: How far along or advanced Parkinson's is
  icu-mobility-scale: How far an intensive care patient gets, from lying in bed to walking
  ipss: A man's trouble weeing from the prostate
  katz-adl: Whether someone can wash, dress, feed and toilet themselves without help
  kujala: How much kneecap pain gets in the way
  lefs: How well someone manages everyday activities with a bad leg, hip, knee or ankle
  lysholm: How a knee is doing after a ligament or cartilage injury
  mmrc: How puffed or out of breath someone gets in daily life
  modified-oxford: How strong the pelvic floor squeeze is
  mrc-sum-score: Overall muscle strength after a long stay in intensive care
  mrs: How disabled or dependent someone is after a stroke
  neck-bournemouth: How much a sore neck affects life and mood
  nihss: How bad or severe a new stroke is
  nprs: Rate how much it hurts with a number out of ten, from zero or nought to 10
  nyha: How limited someone is by a weak heart
  painad: Telling whether someone with dementia who cannot speak is hurting
  pass: Sitting, standing and rolling over after a stroke
  pdi: How much long-term pain interferes with work, family and life
  pediatric-balance-scale: How good a child's balance is
  phq-9: How low, down or depressed someone has been feeling
  qbpds: How hard daily tasks are with a bad back
  rass: How sleepy, sedated or restless an intensive care patient is
  rmdq: How much a bad back gets in the way of everyday life
  rmi: How well someone gets about after a stroke or head injury
  ruis: How bad bladder leaks are
  silverman-andersen: How hard a premature baby is working to breathe
  sppb: An older person's leg function from standing balance, walking speed and chair rises
  sst: Yes or no questions on what a bad shoulder can do
  tinetti-poma: An older person's risk of falling, from balance and walking
  tsk-17: Being scared to move in case it hurts or does damage
  uefi-20: How well someone uses a bad arm or hand in daily tasks
  wexner-incontinence: How bad bowel leaks or accidents are
