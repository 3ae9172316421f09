# Ordinary situations that share words with emergencies and have no pathology of their own.
- id: recovery-after-surgery
  findings:
    - Weeks after a knee or hip replacement, reconstruction or repair and progressing well
    - Wound healed, clean and dry
    - Mild swelling and warmth after exercises that settle overnight
    - Calf soft
    - Walking with one stick or crutch and regaining range

- id: healed-fracture
  findings:
    - Cast or boot came off and the fracture has healed or united on X-ray
    - Wrist or ankle is stiff and weak after weeks in plaster
    - Discharged from the fracture clinic and improving

- id: stable-neurological-condition
  findings:
    - Stroke months or years ago with residual weakness on one side
    - Long-standing spinal cord injury and uses a wheelchair
    - Stable, at baseline and the same as usual
    - Attending rehabilitation to improve walking, balance or arm function

- id: stable-heart-or-lung-condition
  findings:
    - Cardiac rehabilitation weeks after a heart attack, stent or bypass
    - Exercises comfortably and recovers quickly
    - Usual breathlessness on hills that settles with rest
    - Observations stable and blood pressure well controlled

- id: muscle-soreness
  findings:
    - Muscles sore and stiff a day or two after the gym, a class or a long walk
    - Both thighs or calves ache and are easing each day
    - Pulled a chest, rib or stomach muscle lifting, twisting or coughing

- id: minor-injury
  findings:
    - Knock, bump or trip with a small fading bruise
    - Got straight up, carried on playing and is walking normally
    - Checked in the emergency department and the X-ray was clear
    - Getting better every day and otherwise well

- id: postural-thoracic-pain
  findings:
    - Ache between the shoulder blades or in the upper back after hours at a desk
    - Stiff mid back on twisting that eases with stretching and moving about
    - Better at weekends

- id: tension-type-headache
  findings:
    - Mild dull band around the head at the end of a stressful day
    - Same headaches for years, eased by paracetamol or a walk

- id: normal-childhood-variant
  findings:
    - Growing pains in both legs in the evening after active days, gone by morning
    - Happy child who runs, plays, feeds and grows well
    - Painless flexible flat feet, in-toeing or toe walking
    - Sore heels after football during a growth spurt
