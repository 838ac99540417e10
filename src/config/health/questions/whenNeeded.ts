import type { AnswerId } from '@/types/health';
import type { Question } from '@/types/question';

import { yesNo } from './build';

const CLOTS = 'This makes a blood clot a little more likely.';
const PAINKILLERS = 'Some painkillers are not safe with this.';

/** Asked only when the answer could change what the person is told. */
// prettier-ignore
export const WHEN_NEEDED_QUESTIONS = {
  oestrogen: yesNo('I take the pill or HRT tablets', 'Combined hormonal contraception or oral HRT', 'you take the pill or HRT', CLOTS, { hint: 'A contraceptive patch or ring counts too' }),
  'past-clot': yesNo('I have had a blood clot in a leg or lung', 'Previous venous thromboembolism or thrombophilia', 'you have had a blood clot, or are prone to them', CLOTS, { hint: 'Or such clots run in my close family' }),
  'long-travel': yesNo('I sat through a journey of over four hours in the last month', 'Travel over 4 hours within a month', 'you recently made a long journey', CLOTS, { expiresAfterDays: 28 }),
  immobile: yesNo('I have been laid up in the last month', 'Cast or bed rest within a month', 'you were recently laid up', CLOTS, { hint: 'In a cast or boot, or in bed for three days or more', expiresAfterDays: 28 }),
  'past-smoker': yesNo('I have been a smoker', 'Ever smoked', 'you have been a smoker', 'Smoking affects the lungs and blood vessels, even years later.', { hint: 'Now, or in the past' }),
  'high-blood-pressure': yesNo('I have high blood pressure', 'Hypertension', 'you have high blood pressure', 'It affects the heart and blood vessels, and which painkillers suit you.', { hint: 'Even if tablets keep it down' }),
  'recent-infection': yesNo('I have had an infection in the last month', 'Bacterial infection within a month', 'you recently had an infection', 'Rarely, an infection settles in a bone or a joint.', { hint: 'Such as a boil, a bad tooth or a urine infection. A cold does not count', expiresAfterDays: 28 }),
  statin: yesNo('I take a statin for cholesterol', 'Statin', 'you take a statin', 'Statins can sometimes make muscles ache.', { hint: 'Such as atorvastatin or simvastatin' }),
  'bone-medicine': yesNo('I have taken medicine for thin bones for a year or more', 'Long-term bisphosphonate or denosumab', 'you take medicine for thin bones', 'After years of it, a new thigh or jaw ache is checked sooner.', { hint: 'Such as alendronic acid, or denosumab injections' }),
  'heavy-drinking': yesNo('I drink heavily', 'Heavy alcohol use', 'you drink heavily', 'Alcohol affects the bones, the stomach and the liver.', { hint: 'Four drinks or more on most days' }),
  'sickle-cell': yesNo('I have sickle cell disease', 'Sickle cell disease', 'you have sickle cell disease', 'It can affect the blood supply to a bone.'),
  'kidney-disease': yesNo('I have kidney disease', 'Kidney disease', 'you have kidney disease', PAINKILLERS),
  'liver-disease': yesNo('I have liver disease', 'Liver disease', 'you have liver disease', PAINKILLERS),
  'stomach-ulcer': yesNo('I have had a stomach ulcer or bleed', 'Previous peptic ulcer or gastrointestinal bleed', 'you have had a stomach ulcer or bleed', PAINKILLERS),
  asthma: yesNo('I have asthma', 'Asthma', 'you have asthma', PAINKILLERS),
  'nsaid-reaction': yesNo('I have reacted badly to ibuprofen or aspirin', 'NSAID hypersensitivity', 'you have reacted badly to ibuprofen or aspirin', PAINKILLERS, { hint: 'With wheezing, swelling or a rash' }),
  'past-stroke': yesNo('I have had a stroke', 'Previous stroke', 'you have had a stroke', PAINKILLERS),
  'other-medicines': yesNo('I take other medicine regularly', 'Other regular medicines', 'you take other medicine', 'Painkillers clash with some other medicines.', { hint: 'On prescription or not, such as daily aspirin' }),
  'low-weight': yesNo('I weigh under 50 kg', 'Weight under 50 kg', 'you weigh under 50 kg', 'A light person may need less paracetamol.', { hint: 'That is about 8 stone, or 110 pounds' }),
  sex: {
    kind: 'choice',
    label: 'What was your sex at birth?',
    clinical: 'Sex at birth',
    why: 'Bones tend to thin earlier in women.',
    choices: [
      { value: 'female', label: 'Female', said: 'you are female' },
      { value: 'male', label: 'Male', said: 'you are male' },
      { value: 'not-said', label: 'Prefer not to say', said: 'you prefer not to give your sex' },
    ],
  },
} satisfies Partial<Record<AnswerId, Question>>;
