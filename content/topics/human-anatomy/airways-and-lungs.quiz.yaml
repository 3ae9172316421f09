- id: lingula-lobe
  type: mcq
  difficulty: 1
  section: Lobes and segments
  prompt: To which lobe does the lingula belong?
  options:
    - Right middle lobe
    - Left lower lobe
    - Left upper lobe
    - Right upper lobe
  answerIndex: 2
  explanation: The lingula is the tongue-like lowest part of the left upper lobe, lying above the oblique fissure. It corresponds to the right middle lobe, but is not a separate lobe because the left lung has no horizontal fissure.
- id: right-bronchus
  type: mcq
  difficulty: 1
  section: The bronchial tree
  prompt: How does the right main bronchus compare with the left?
  options:
    - Wider, shorter and more vertical
    - Wider, longer and more horizontal
    - Narrower, shorter and more vertical
    - Narrower, longer and more horizontal
  answerIndex: 0
  explanation: The wide, short right main bronchus continues almost in line with the trachea, so inhaled objects and tubes pushed too far tend to enter it. Narrower, longer and more horizontal describes the left, which passes under the aortic arch.
- id: last-conducting
  type: mcq
  difficulty: 2
  section: The bronchial tree
  prompt: Which airways form the last part of the conducting zone?
  options:
    - Respiratory bronchioles
    - Segmental bronchi
    - Alveolar ducts
    - Terminal bronchioles
  answerIndex: 3
  explanation: Terminal bronchioles are the smallest airways with no alveoli in their walls, so they only carry air. The respiratory bronchioles just beyond them do have alveoli, which makes them the first part of the respiratory zone.
- id: supine-aspiration
  type: mcq
  difficulty: 3
  section: Lobes and segments
  prompt: A patient aspirates while lying supine. Which lung segment is most likely to be affected?
  options:
    - Apical segment of the right upper lobe
    - Superior segment of the right lower lobe
    - Medial segment of the right middle lobe
    - Inferior segment of the left lingula
  answerIndex: 1
  explanation: The bronchus to the superior segment of the lower lobe points backwards, so it is dependent in supine, and the right main bronchus is the easier to enter. The middle lobe lies at the front and is uppermost in this position.
- id: middle-lobe-site
  type: mcq
  difficulty: 2
  section: Surface markings
  prompt: Which lobe lies under a stethoscope placed over the right fifth rib at the front of the chest?
  options:
    - The right upper lobe
    - The right lower lobe
    - The right middle lobe
    - The lingula
  answerIndex: 2
  explanation: At the front, the middle lobe lies between the horizontal fissure at the fourth rib and the oblique fissure at the sixth. The right lower lobe lies below and behind the oblique fissure, so it is examined from the back.
- id: bronchiole-cartilage
  type: tf
  difficulty: 2
  section: The bronchial tree
  prompt: Bronchioles are held open by rings of cartilage.
  answerIndex: 1
  explanation: They have no cartilage and depend on the elastic pull of the surrounding lung.
- id: surfactant-cell
  type: tf
  difficulty: 1
  section: The alveoli
  prompt: Type II alveolar cells secrete surfactant.
  answerIndex: 0
  explanation: They make surfactant and repair the lining, while the flat type I cells form the exchange surface.
- id: visceral-pain
  type: tf
  difficulty: 2
  section: The pleura
  prompt: Sharp, localised pleuritic pain arises from the visceral pleura.
  answerIndex: 1
  explanation: It arises from the parietal pleura, which has somatic nerves. The visceral layer does not.
- id: hoarseness
  type: tf
  difficulty: 3
  section: The upper airway
  prompt: A tumour beside the aortic arch can cause hoarseness.
  answerIndex: 0
  explanation: The left recurrent laryngeal nerve loops under the arch on its way to the larynx.
- id: lung-borders
  type: card
  difficulty: 3
  section: Surface markings
  prompt: At which ribs do the lung and pleura end in the midclavicular line, midaxillary line and beside the spine?
  explanation: The lung ends at ribs 6, 8 and 10, and the pleura at ribs 8, 10 and 12.
- id: segment-definition
  type: card
  difficulty: 2
  section: Lobes and segments
  prompt: What is a bronchopulmonary segment?
  explanation: A wedge of lung with its own segmental bronchus and artery. The right lung has ten.
- id: carina
  type: card
  difficulty: 1
  section: The bronchial tree
  prompt: What is the carina, and where does it lie?
  explanation: The ridge where the trachea divides into the main bronchi, at about the level of the sternal angle.
