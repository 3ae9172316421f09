id: csi
name: Central Sensitization Inventory (Part A)
otherNames: [CSI, Central Sensitization Inventory, Central Sensitisation Inventory]
summary: Twenty-five bodily and emotional symptoms that often accompany widespread or nociplastic pain.
area: pain
regions: [whole-body]
authors: Mayer and colleagues, 2012
rater: patient
higherIs: worse
instructions: The patient says how often each item applies. Offer privacy, as some items are personal and one concerns childhood trauma.
items:
  - text: Waking unrefreshed
    options: &frequency
      - { label: "Never", points: 0 }
      - { label: "Seldom", points: 1 }
      - { label: "Sometimes", points: 2 }
      - { label: "Often", points: 3 }
      - { label: "Always", points: 4 }
  - text: Stiff, aching muscles
    options: *frequency
  - text: Attacks of anxiety
    options: *frequency
  - text: Tooth grinding or jaw clenching
    options: *frequency
  - text: Diarrhoea or constipation
    options: *frequency
  - text: Needing help with everyday tasks
    options: *frequency
  - text: Discomfort in bright light
    options: *frequency
  - text: Tiring very quickly with activity
    options: *frequency
  - text: Pain throughout the body
    options: *frequency
  - text: Headaches
    options: *frequency
  - text: Bladder discomfort or burning on passing urine
    options: *frequency
  - text: Poor sleep
    options: *frequency
  - text: Poor concentration
    options: *frequency
  - text: Dry or itchy skin, or rashes
    options: *frequency
  - text: Physical symptoms that worsen under stress
    options: *frequency
  - text: Sadness or low mood
    options: *frequency
  - text: Lack of energy
    options: *frequency
  - text: Tense neck and shoulder muscles
    options: *frequency
  - text: Jaw pain
    options: *frequency
  - text: Dizziness or nausea from smells such as perfume
    options: *frequency
  - text: Needing to pass urine often
    options: *frequency
  - text: Restless, uncomfortable legs at bedtime
    options: *frequency
  - text: Forgetfulness
    options: *frequency
  - text: Traumatic experiences in childhood
    options: *frequency
  - text: Pelvic pain
    options: *frequency
bands:
  - { min: 0, max: 29, label: "Subclinical symptom level" }
  - { min: 30, max: 39, label: "Mild symptom level" }
  - { min: 40, max: 49, label: "Moderate symptom level" }
  - { min: 50, max: 59, label: "Severe symptom level" }
  - { min: 60, max: 100, label: "Extreme symptom level" }
notes:
  - A total of 40 or more is the usual screening cut-off.
  - It counts symptoms and overlaps with distress. A high score does not prove that the nervous system is sensitised.
  - Part B lists past diagnoses and is not scored. The CSI-9 is a separate short form.
topicIds: [pain-mechanisms-and-pain-assessment, fibromyalgia]
