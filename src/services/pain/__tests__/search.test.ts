import fc from 'fast-check';

import { PLACE_TERMS } from '@/config/search/places';
import { REGIONS } from '@/config/regions';
import { REGION_CODES } from '@/types/region';

import { PLACES, placeLabel, sidesOf } from '../places';
import { searchPlaces } from '../search';

const found = (query: string) =>
  searchPlaces(query).matches.map(({ regionCode, side, painType }) =>
    [regionCode, side, painType].filter(Boolean).join(' ')
  );

describe('searching for a place', () => {
  it.each([
    ['left knee sharp', 'knee-front left sharp'],
    ['tennis elbow', 'elbow-outer'],
    ['LUMBAGO', 'lower-back'],
    ['between my shoulder blades', 'upper-back centre'],
    ['between my neck and shoulder', 'shoulder-top'],
    ['pins and needles right hand', 'hand right tingling'],
    ['NÉCK!!', 'neck'],
    ['R. shoulder', 'shoulder right'],
    ['outside of rt elbow', 'elbow-outer right'],
    ['my knees', 'knee-front both'],
    ["my knee's sore", 'knee-front'],
    ['calves', 'calf both'],
    ['left and right heel', 'heel both'],
    ['fingers on my left hand', 'hand left'],
    ['back of my left knee', 'knee-back left'],
    ['upper left back', 'upper-back left'],
    ['middle of my lower back', 'lower-back centre'],
    ['knee hurts after a walk, on the inside', 'knee-inner'],
    ['the pain in my knee came back', 'knee-front'],
    ['my hip hurts right now', 'hip'],
    ["it's not sharp, more of a dull hip pain", 'hip dull'],
    ['a horrible pain in the bottom of my right foot since Christmas', 'heel right'],
    ['left tailbone', 'tailbone'],
    ['my left side', 'ribs left'],
    ['my side', 'ribs'],
    ['it hurts when I chew', 'jaw'],
    ['behind the knee cap', 'knee-front'],
    ['trapped nerve in neck', 'neck'],
    ['cramp in my legs at night', 'calf both'],
    ["can't lift my left arm", 'shoulder left'],
    ["can't turn my head to the left", 'neck'],
    ["can't turn my head to reverse the car", 'neck'],
    ['tendonitis from opening jars', 'shoulder'],
    ['rotator cuff tear right', 'shoulder right'],
    ['ham string left', 'thigh-back left'],
    ['B/L knee OA', 'knee-front both'],
    ['crook knee', 'knee-front'],
    ['back side of head', 'head-back'],
    ['between wrist and elbow', 'forearm'],
    ['halfway down my back on the right', 'mid-back right'],
  ])('reads "%s"', (query, best) => {
    expect(found(query)[0]).toBe(best);
  });

  it.each([
    ['sholder', 'shoulder'],
    ['sholder blaid', 'shoulder-blade'],
    ['lwoer back', 'lower-back'],
    ['lowerback', 'lower-back'],
    ['rigth ankel', 'ankle right'],
    ['acheles tendon', 'achilles'],
    ['akilles tendon', 'achilles'],
    ['heal pain', 'heel'],
    ['soul of my foot', 'heel'],
    ['calve muscle', 'calf'],
    ['leftknee', 'knee-front left'],
    ['my write soldier', 'shoulder right'],
    ['my left four arm', 'forearm left'],
    ['tale bone', 'tailbone'],
    ['kn', 'knee-front'],
    ['should', 'shoulder'],
    ['shoulder bl', 'shoulder-blade'],
    ['tenn', 'elbow-outer'],
  ])('forgives the misspelt or half-typed "%s"', (query, best) => {
    expect(found(query)[0]).toBe(best);
  });

  it('offers every part of the knee, and the places of a condition with no side or type', () => {
    expect(found('knee')).toEqual([
      'knee-front',
      'knee-inner',
      'knee-outer',
      'knee-back',
    ]);
    expect(found('sciatica')).toEqual(['lower-back', 'buttock', 'thigh-back', 'calf']);
    expect(found('arthritis in my thumb')).toEqual(['thumb']);
  });

  it('keeps each side with its own place, however the two are joined', () => {
    fc.assert(
      fc.property(
        fc.shuffledSubarray(['hip', 'wrist', 'ankle', 'neck', 'calf'], {
          minLength: 2,
          maxLength: 2,
        }),
        fc.shuffledSubarray(['left', 'right'], { minLength: 2 }),
        fc.constantFrom(
          'SIDE PLACE',
          'my SIDE PLACE hurts',
          'PLACE SIDE',
          'PLACE on the SIDE',
          'PLACE, the SIDE one'
        ),
        fc.constantFrom(' ', ', ', ' and ', '. Also '),
        (places, sides, wording, joiner) => {
          const say = (form: string) =>
            places.map((place, nth) =>
              form.replace('PLACE', place).replace('SIDE', `${sides[nth]}`)
            );
          fc.pre(joiner !== ' ' || !wording.includes(','));
          expect(found(say(wording).join(joiner))).toEqual(say('PLACE SIDE'));
        }
      )
    );
    expect(found('neck, and my hip, the left one')).toEqual(['neck', 'hip left']);
    expect(found('my left arthritic hip')).toEqual(['hip left']);
  });

  it.each(['hurt my back now my hip aches', 'my back my hip', 'back bad hip too'])(
    'does not join the two places in "%s" into a third',
    (query) => {
      expect(found(query).slice(0, 2)).toEqual(['lower-back', 'hip']);
    }
  );

  it('does not take everyday words for slips', () => {
    expect(found('a hard time with my neck when I lift')).toEqual(['neck']);
    expect(found('my hip is acting up')).toEqual(['hip']);
    expect(found('wrist hurts swinging a club')).toEqual(['wrist']);
    expect(found('hip replacement')).toEqual(['hip']);
    expect(searchPlaces('xyzzy')).toEqual({ matches: [] });
  });

  it.each([
    ['my eye', /optician/],
    ['toothache', /dentist/],
    ['ears', /earache/],
    ['genitals', /sexual health/],
    ['heart attack', /emergency/],
  ])('says whom to see for "%s"', (query, advice) => {
    expect(searchPlaces(query)).toEqual({
      matches: [],
      note: expect.objectContaining({ body: expect.stringMatching(advice) }),
    });
  });

  it.each([
    ['my shoulder doesn’t feel right', 'shoulder'],
    ["Right, it's my hip", 'hip'],
    ['the right exercises for my hip', 'hip'],
    ['right behind knee', 'knee-back'],
    ['gardening has left my back stiff', 'lower-back stiff'],
    ['neck hurts when I turn to the left', 'neck'],
    ['hip hurts when I lie on my left side', 'hip'],
    ['both sharp and burning in my left heel', 'heel left sharp'],
    ['both my wrist and my hip', 'wrist'],
    ['one of my hips', 'hip'],
    ['neck pain in the middle of the night', 'neck'],
    ['hurt my back pulling weeds', 'lower-back'],
    ['hip bur', 'hip'],
  ])('takes no side or type from a word in another sense: "%s"', (query, best) => {
    expect(found(query)[0]).toBe(best);
  });

  it.each([
    ['my left artificial hip', 'hip left'],
    ['hip pain right', 'hip right'],
    ['hip, mostly the right one', 'hip right'],
    ['turning left ankle hurts', 'ankle left'],
    ['slept on my right shoulder', 'shoulder right'],
    ['across my lower back', 'lower-back both'],
    ['a pulling sensation in my calf', 'calf pulling'],
    ["it's back pain", 'lower-back'],
  ])('keeps the same words where they are meant: "%s"', (query, best) => {
    expect(found(query)[0]).toBe(best);
  });

  it('does not take a direction for the back', () => {
    expect(found('wrist hurts when I lean back')).toEqual(['wrist']);
    expect(found('behind my breastbone')).toEqual(['chest centre']);
    expect(found('my knee, at the back')).toEqual(['knee-back']);
  });

  it.each([
    ['not the left, the right hip', 'hip right'],
    ['not my left hip, the right one', 'hip right'],
    ["not my lower back it's my hip", 'hip'],
    ['left hip not the neck', 'hip left'],
    ['not the inside of my knee, the outside', 'knee-outer'],
    ['left hip is fine but the right one hurts', 'hip right'],
    ['my hip is fine but aches at night', 'hip'],
    ["my hip is all right now it's the left wrist", 'wrist left'],
    ['left, sorry I mean right ankle', 'ankle right'],
    ['neck pain without numbness or tingling', 'neck'],
    ['hip doesn’t burn it’s just stiff', 'hip stiff'],
    ['no pain in my neck, only the wrist', 'wrist'],
    ['not sure, my left hip', 'hip left'],
    ['never had neck pain like it', 'neck'],
  ])('leaves out just what is denied in "%s"', (query, only) => {
    expect(found(query)).toEqual([only]);
  });

  it.each([
    ['my chest feels heavy and I am sweating', /chest is tight/],
    ['hard to breathe', /short of breath/],
    ['her face is drooping', /drooping face/],
    ['no feeling in my left leg', /lost feeling/],
    ['I can’t feel my feet', /lost feeling/],
    ['no strength in my arm', /lost feeling or strength/],
    ['numb between my legs', /newly numb/],
    ['back pain and no bladder control', /control your bladder/],
    ["back pain, can't pee", /cannot pee/],
    ['worst headache of my life', /severe headache/],
    ['calf is swolen', /clot/],
    ["I hope it's not a clot", /clot/],
    ['knee is hot and swollen', /hot, red and swollen/],
    ['burning when I wee', /inside the body/],
    ['I want to die', /crisis line/],
    ['took too many pain killers', /poisons line/],
    ['like an elephant sitting on my chest', /chest is tight/],
    ["my jaw aches and I've gone clammy", /sweaty/],
    ['tearing pain between my shoulder blades', /tearing/],
    ['belly pain and black poo', /black and sticky/],
    ["can't feel the toilet paper", /newly numb/],
    ["bad back and haven't been able to wee", /cannot pee/],
    ['sore temple and my eyesight is blurry', /emergency care if your sight/],
    ['foot has gone cold and blue', /cold and pale/],
    ['the bone is sticking out', /through the skin/],
    ["knee is red and I've got the shivers", /fever/],
    ['back pain, losing weight without trying', /losing weight/],
    ["I don't want to be here anymore, the pain is too much", /crisis line/],
    ['I feel like ending things', /crisis line/],
    ["I've taken 20 paracetamol", /poisons/],
    ['arm went numb and my speech is funny', /speech/],
    ['pain in my chest when I walk uphill', /chest/],
    ['threw up blood', /vomit blood/],
    ['back pain, trouble peeing since yesterday', /cannot pee/],
    ["can't feel when I need a wee", /cannot pee/],
    ['both legs numb', /emergency/],
    ["my neck is stiff and I'm burning up", /rigid neck/],
    ['headache and seeing double', /sight/],
    ['fell off a ladder and my back hurts', /Keep still/],
    ['wrist looks bent after a fall', /broken/],
    ["heard a pop in my calf and can't push off", /snap or pop/],
    ['neck pain and my hands are clumsy', /clumsy/],
    ['swallowed all my tramadol', /poisons/],
    ["they would be better off if I wasn't here", /crisis line/],
    ['my words are coming out wrong', /speech/],
    ['leaking wee since my back went', /bladder/],
    ['worst head pain ever', /severe headache/],
    ['came off my motorbike, neck is sore', /Keep still/],
    ['wish I was dead', /crisis line/],
    ["can't go on like this", /crisis line/],
    ['jaw pain and sweating', /sweaty/],
    ['back pain and I passed out', /faint/],
    ['pregnant and bleeding with back pain', /midwife/],
    ['my foot keeps slapping the floor', /lost feeling or strength/],
    ['one calf has doubled in size', /clot/],
    ['my left leg is much bigger than the other', /clot/],
    ['I cannot move my leg', /lost feeling or strength/],
    ["can't lift my right foot", /lost feeling or strength/],
    ["my legs won't work", /lost feeling or strength/],
    ['my legs keep giving way', /lost feeling or strength/],
    ['had breast cancer, now my back hurts', /had cancer/],
  ])('warns about "%s"', (query, advice) => {
    expect(searchPlaces(query).note?.body).toMatch(advice);
  });

  it.each([
    'sore chest, no pressure or breathlessness',
    'stiff neck without a fever',
    "can't feel any pain in my hip today",
    'a wee ache in my back',
    'swollen ankle',
    "sore hip and can't lose weight",
    'numb fingers',
    'hurts when I overdo it.',
    'hurts after a stroll.',
    'sore from the gym.',
    'a colder feeling in general.',
    'losing weight to help my knees',
    'hands ache in cold weather',
    'took too many steps',
    'took 2 paracetamol and 400 ibuprofen',
    'took 30 mg codeine',
    "sore knee, can't go on walks",
    "I don't want to wake up with a stiff neck",
    'back hurts after long periods of sitting',
  ])('does not warn about "%s"', (query) => {
    expect(searchPlaces(query).note).toBeUndefined();
  });

  it('still offers the place beside a warning', () => {
    expect(found('no feeling in my left thumb')).toEqual(['thumb left tingling']);
  });

  it.each([
    ['the ankle of my left leg', 'ankle left'],
    ['left leg behind the knee', 'knee-back left'],
    ['left wrist right arm', 'wrist left'],
    ['lower back left leg', 'lower-back'],
    ['right down my leg', 'thigh-front'],
  ])('gives the side of a limb only to a part of it: "%s"', (query, best) => {
    expect(found(query)[0]).toBe(best);
  });

  it.each([
    ['sharp pain on the left side of my right knee', 'knee-inner right sharp'],
    ['the right side of my right knee', 'knee-outer right'],
    ['my left elbow hurts on the right side', 'elbow-inner left'],
    ['left side of my right ankle', 'ankle right'],
    ['left side of my ankle', 'ankle'],
    ['ankle, left side', 'ankle left'],
    ['both sides of my left wrist', 'wrist left'],
    ['burning across the front of my left knee', 'knee-front left burning'],
    ['across the front of my knee', 'knee-front'],
    ['across my left hip', 'hip left'],
    ['in the middle of my left calf', 'calf left'],
    ['my foot hurts on the bottom', 'heel'],
    ['my back hurts at the bottom', 'lower-back'],
    ['the back part of my head', 'head-back'],
  ])('tells which part from where on it: "%s"', (query, only) => {
    expect(found(query)).toEqual([only]);
  });

  it('keeps each type with its own place', () => {
    expect(found('dull hip sharp wrist')).toEqual(['hip dull', 'wrist sharp']);
    expect(found('hip dull wrist sharp')).toEqual(['hip dull', 'wrist sharp']);
  });

  it('finds each of more than 300 lay terms', () => {
    const terms = PLACE_TERMS.flatMap((row) =>
      row.terms.split(', ').map((term) => ({ term, regionCode: row.regions[0] }))
    );
    expect(terms.length).toBeGreaterThan(300);
    expect(
      terms.filter(
        ({ term, regionCode }) => searchPlaces(term).matches[0]?.regionCode !== regionCode
      )
    ).toEqual([]);
  });

  it('finds every region and place by the name that the app gives it', () => {
    expect(
      REGION_CODES.filter(
        (code) => searchPlaces(REGIONS[code].name).matches[0]?.regionCode !== code
      )
    ).toEqual([]);
    expect(
      PLACES.filter(
        (place) =>
          place.side !== 'centre' &&
          !found(placeLabel(place)).includes(`${place.regionCode} ${place.side}`)
      )
    ).toEqual([]);
  });

  it('puts each place first for the words that the sheet says it in', () => {
    expect(
      PLACES.map((place) => [place, REGIONS[place.regionCode].phrases[place.side]])
        .filter(
          ([{ regionCode }, phrase]) =>
            searchPlaces(phrase.replace('your', 'my')).matches[0]?.regionCode !==
            regionCode
        )
        .map(([, phrase]) => `${phrase}: ${found(phrase.replace('your', 'my'))}`)
    ).toEqual([]);
  });

  it('reads the start of a very long text', () => {
    expect(found('My left wrist hurts dreadfully. '.repeat(5000))).toEqual([
      'wrist left',
    ]);
  });

  it('gives only valid sides, whatever is typed', () => {
    const word = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('left', 'middle', 'both', 'crown', 'knees', 'back', 'constructor')
    );
    fc.assert(
      fc.property(fc.array(word), (words) =>
        searchPlaces(words.join(' ')).matches.every(
          ({ regionCode, side }) => !side || sidesOf(regionCode).includes(side)
        )
      )
    );
  });
});
