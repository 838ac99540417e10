export interface SearchNote {
  title: string;
  body: string;
}

/** For what exercise cannot help: whom to see instead. The most urgent comes first. */
export const NOTE_TERMS: (SearchNote & { terms: string })[] = [
  {
    terms:
      'heart attack, heart, angina, stroke, breathless, short of breath, chest pressure, crushing, palpitations',
    title: 'This may need help now',
    body: 'Call your emergency number if you have pressure in your chest, are short of breath, or have a drooping face or slurred speech. Otherwise, ask a doctor about it today.',
  },
  {
    terms: 'dvt, clot, thrombosis, fracture, broken, dislocated',
    title: 'Have this checked first',
    body: 'If you think that you have a clot, or a broken or dislocated bone, get medical advice today. Exercise can wait until you have been seen.',
  },
  {
    terms:
      'genitals, penis, testicle, testis, scrotum, vagina, vulva, private parts, privates, prostate, ovary, womb, uterus, period, menstrual, pelvic floor, perineum',
    title: 'A doctor is the right person for this',
    body: 'Pain here is common, and a doctor or a sexual health clinic can help. These exercises are not made for it. Get help now for sudden, strong pain in a testicle or low in the belly.',
  },
  {
    terms: 'eye, eyeball, eyelid, eyesight, vision',
    title: 'Eye pain needs an eye check',
    body: 'Exercise will not help a sore eye. Ask an optician, pharmacist or doctor. Get help now if the eye is red and painful, or your sight has changed.',
  },
  {
    terms: 'tooth, toothache, gum, molar, wisdom tooth, dental, mouth, tongue, lip',
    title: 'A dentist can help with this',
    body: 'Exercise will not help a sore tooth or mouth. See a dentist, and do so today if your face is swollen. If it is the jaw that hurts when you chew, search for "jaw".',
  },
  {
    terms: 'ear, earache, eardrum, inner ear, tinnitus',
    title: 'Ask a pharmacist or doctor about your ear',
    body: 'Exercise will not help an earache. Get advice today if you also have a fever, fluid from the ear or a change in hearing. If it hurts when you chew, search for "jaw".',
  },
  {
    terms: 'throat, tonsil, nose, sinus, sinuses, sinusitis, glands',
    title: 'Ask a pharmacist or doctor',
    body: 'Exercise will not help a sore throat or nose. A pharmacist is a good first step. Get help now if it is hard to breathe or swallow.',
  },
  {
    terms: 'breast, nipple, boob',
    title: 'Have breast pain checked by a doctor',
    body: 'It is rarely serious, but these exercises are not made for it. Book soon if you notice a lump or a change in the skin. For the muscles beneath, search for "chest".',
  },
  {
    terms:
      'kidney, bladder, urine, liver, gallbladder, gall bladder, gallstone, appendix, appendicitis, bowel, lung, heartburn, indigestion, ulcer, hernia, anus, rectum, piles, haemorrhoids, hemorrhoids',
    title: 'This is one for a doctor',
    body: 'These exercises are for muscles and joints, and will not help pain from inside the body. See a doctor, and do so today if the pain is strong or you have a fever. If you only mean the place, search for "flank" or "belly".',
  },
  {
    terms: 'rash, shingles, blister, eczema, wound, toenail, fingernail',
    title: 'Ask a pharmacist or doctor about your skin',
    body: 'Exercise will not help sore skin or nails. Get advice today for a painful rash, or for redness that is spreading.',
  },
  {
    terms: 'everywhere, allover, whole body, fibromyalgia, widespread',
    title: 'Start with the places that bother you most',
    body: 'Mark the worst one first. Under Measures you can then say that more places hurt, and get advice for that.',
  },
];
