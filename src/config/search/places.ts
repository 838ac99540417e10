import type { BodyArea } from '@/config/regions';
import type { RegionCode, Side } from '@/types/region';

export interface PlaceTerms {
  /** The likeliest first. */
  regions: RegionCode[];
  /** Separated by commas. Word order, plurals and small words do not matter. */
  terms: string;
  /** Only where the words themselves name a side. */
  side?: Side;
  /** For a whole limb, the areas that it holds. */
  limb?: BodyArea[];
}

const at = (regions: RegionCode[], terms: string, side?: Side): PlaceTerms => ({
  regions,
  terms,
  side,
});

const HEAD: RegionCode[] = ['forehead', 'head-back', 'head-top'];
const BACK: RegionCode[] = ['lower-back', 'mid-back', 'upper-back'];
const ELBOW: RegionCode[] = ['elbow-outer', 'elbow-inner'];
const THIGH: RegionCode[] = ['thigh-front', 'thigh-back'];
const KNEE: RegionCode[] = ['knee-front', 'knee-inner', 'knee-outer', 'knee-back'];

/**
 * What people call each place. A condition's name only leads to where it is felt.
 * Earlier rows come first while a word is half typed, so the commonest pains lead.
 */
// prettier-ignore
export const PLACE_TERMS: PlaceTerms[] = [
  at(BACK, 'back, backache, spine, spinal, backbone, vertebra, scoliosis, paraspinal, erector spinae'),
  at(['lower-back'], 'lower back, lower backache, lumbar, lumbago, small of back, lumbar spine, lbp, l1, l2, l3, l4, l5, quadratus lumborum, ql, spondylolisthesis, belt line, above buttock, above bum'),
  at(KNEE, 'knee, knee joint, gonarthrosis, acl, cruciate, tkr'),
  at(['neck'], 'neck, neckache, back of neck, nape, cervical, cervical spine, cervicalgia, whiplash, crick, wry neck, torticollis, text neck, tech neck, lower neck, upper neck, top of neck, top of spine, c3, c4, c5, c6, c7'),
  at(['shoulder', 'shoulder-top', 'shoulder-blade'], 'shoulder'),
  at(['hip'], "hip, hip joint, hip bone, outer hip, outer thigh, trochanter, trochanteric, coxarthrosis, iliac crest, snapping hip, tfl, gtps"),
  at(HEAD, 'head, headache, migraine, skull, scalp, tension headache, cranium'),
  at(['foot', 'heel'], 'foot'),
  at(['hand', 'thumb'], 'hand'),
  at(ELBOW, 'elbow, back of elbow, olecranon, epicondylitis'),
  at(['ankle'], 'ankle, ankle bone, inner ankle, outer ankle, front of ankle, malleolus, peroneal, talus, tarsal tunnel'),
  at(['wrist'], 'wrist, back of wrist, carpal, ganglion, scaphoid, tfcc'),
  { ...at(['upper-arm', 'forearm', ...ELBOW], 'arm, upper limb'), limb: ['arm', 'hand'] },
  { ...at([...THIGH, 'calf', 'shin'], 'leg, lower limb'), limb: ['hip', 'knee', 'foot'] },

  at(['head-top'], 'top of head, crown, vertex, top of skull, top of scalp'),
  at(['forehead'], 'forehead, temple, brow, eyebrow, front of head, frontal, temporal, side of head, above eye, back of eye'),
  at(['head-back'], 'back of head, back of headache, lower skull, back of skull, occiput, occipital, suboccipital'),
  at(['head-back', 'neck'], 'cervicogenic, cervicogenic headache'),
  at(['head-back', 'jaw'], 'back of ear'),
  at(['jaw'], 'jaw, jawbone, jawline, jaw joint, face, facial, cheek, cheekbone, chin, tmj, tmd, temporomandibular, mandible, masseter, bruxism, teeth grinding, grind teeth, teeth clenching, clench teeth, front of ear'),
  at(['neck-front'], "front of neck, adam's apple, under chin, sternocleidomastoid, scm, scalene"),

  at(['shoulder-top'], 'top of shoulder, upper shoulder, trapezius, traps, upper traps, between neck and shoulder, neck meets shoulder, levator scapulae, coat hanger'),
  at(['shoulder-top', 'shoulder'], 'collarbone, collar bone, clavicle, ac joint, acromioclavicular, thoracic outlet'),
  at(['shoulder'], "shoulder joint, frozen shoulder, rotator cuff, deltoid, delts, front of shoulder, outer shoulder, shoulder tip, impingement, supraspinatus, subacromial, adhesive capsulitis, swimmer's shoulder, glenohumeral"),
  at(['shoulder', 'shoulder-blade'], 'back of shoulder, infraspinatus'),
  at(['shoulder-blade'], 'shoulder blade, blade, back of shoulder blade, scapula, scapular, wing bone, rhomboid'),
  at(['shoulder', 'ribs', 'upper-arm'], 'armpit, arm pit, underarm, under arm, axilla, oxter'),

  at(['upper-arm'], 'upper arm, top of arm, biceps, triceps, humerus, above elbow, between shoulder and elbow'),
  at(['upper-arm', 'forearm'], 'back of arm, front of arm, inner arm, outer arm'),
  at(['elbow-outer'], 'outer elbow, tennis elbow, outer epicondylitis, outer epicondyle, radial tunnel'),
  at(['elbow-inner'], "inner elbow, golfer's elbow, golf elbow, thrower's elbow, funny bone, inner epicondylitis, inner epicondyle, crook of arm, crook of elbow"),
  at(['elbow-inner', 'hand'], 'cubital tunnel, ulnar nerve'),
  at(['forearm'], 'forearm, fore arm, lower arm, under elbow, above wrist, between elbow and wrist, radius, ulna, brachioradialis'),
  at(['wrist', 'hand'], 'carpal tunnel, cts, median nerve'),
  at(['wrist', 'forearm', 'hand'], 'rsi, repetitive strain, mouse arm'),
  at(['thumb'], "thumb, lower thumb, ball of thumb, thumb joint, trigger thumb, skier's thumb, texting thumb, thenar, cmc"),
  at(['thumb', 'wrist'], 'de quervain, quervain'),
  at(['hand'], "finger, fingertip, knuckle, palm, back of hand, heel of hand, palm of hand, index finger, middle finger, ring finger, little finger, forefinger, pinky, pinkie, trigger finger, dupuytren, metacarpal, fist, writer's cramp"),

  at(['chest'], 'chest, pecs, pectoral, costochondritis, chest wall, thorax'),
  at(['chest'], 'breastbone, breast bone, sternum', 'centre'),
  at(['ribs'], 'ribs, ribcage, rib cage, flank, intercostal, side stitch, stitch, obliques, loin, lower ribs, back ribs, under breast'),
  at(['lower-back', 'ribs', 'mid-back'], 'waist'),
  at(['abdomen'], 'belly, tummy, stomach, abdomen, abdominal, abs, gut, stomachache, bellyache, tummyache, midriff, lower belly, upper belly'),
  at(['abdomen'], 'navel, belly button, solar plexus', 'centre'),
  at(['chest', 'ribs', 'abdomen'], 'torso, trunk'),

  at(['upper-back'], "upper back, upper backache, top of back, upper spine, dowager's hump, kyphosis"),
  at(['upper-back'], 'between shoulder blades, between shoulders, between blades, between scapula, middle of shoulder blades, interscapular', 'centre'),
  at(['upper-back', 'mid-back'], 'thoracic, thoracic spine, dorsal'),
  at(['mid-back'], 'middle back, middle backache, middle spine, bra line, bra strap, lats, latissimus, thoracolumbar'),
  at(['lower-back', 'neck'], 'disc, disk, slipped disc, herniated disc, bulging disc, prolapsed disc, facet, stenosis, spondylosis, trapped nerve, pinched nerve, radiculopathy'),
  at(['lower-back', 'buttock', 'thigh-back', 'calf'], 'sciatica, sciatic, sciatic nerve'),
  at(['lower-back', 'sacrum', 'tailbone'], 'lower spine'),
  at(['sacrum', 'lower-back'], 'lumbosacral, s1, spondylitis, ankylosing spondylitis'),
  at(['sacrum'], 'sacrum, sacral, sacroiliac, si joint, sij, sacroiliitis, back of pelvis'),
  at(['sacrum', 'groin', 'hip'], 'pelvis, pelvic, pelvic girdle, pgp'),
  at(['tailbone'], 'tailbone, tail bone, coccyx, coccydynia, coccygeal'),

  at(['buttock'], 'buttock, bum, butt, bottom, backside, glutes, gluteal, gluteus, piriformis, sit bone, sitting bone, ischial, bum cheek, butt cheek, arse, ass, rear end, back of hip'),
  at(['groin'], 'groin, inner thigh, inner leg, adductor, inguinal, crotch, inner hip, leg meets body'),
  at(['groin'], 'pubic bone, pubic, pubis, symphysis, spd', 'both'),
  at(['groin', 'hip'], 'hip flexor, front of hip, psoas, iliopsoas, hip impingement'),
  at(['hip', 'shoulder'], 'labrum, labral'),
  at([...THIGH, 'groin'], 'thigh, upper leg, top of leg, femur, between hip and knee'),
  at(['thigh-front'], 'front of thigh, quads, quadriceps, above knee, meralgia, dead leg'),
  at(['thigh-back'], 'back of thigh, hamstring, hammy, hammies, under buttock, under bum'),
  at(['thigh-back', 'calf', 'knee-back'], 'back of leg'),
  at(['thigh-front', 'shin'], 'front of leg'),
  at(['hip', 'knee-outer', 'shin'], 'outer leg'),

  at(['knee-front'], "kneecap, knee cap, front of knee, back of kneecap, patella, patellar, patellofemoral, runner's knee, jumper's knee, housemaid's knee, chondromalacia, osgood schlatter, pfps"),
  at(['knee-front', 'shin'], 'under knee'),
  at(['knee-inner'], 'inner knee, inner meniscus, mcl, pes anserine'),
  at(['knee-outer'], 'outer knee, outer meniscus, lcl'),
  at(['knee-outer', 'hip'], 'itb, itbs, itband, iliotibial'),
  at(['knee-inner', 'knee-outer'], 'meniscus, side of knee, torn cartilage'),
  at(['knee-back'], "back of knee, baker's cyst, popliteal, knee pit, hollow of knee, crook of knee"),

  at(['calf', 'shin'], 'lower leg, between knee and ankle'),
  at(['shin'], 'shin, shinbone, shin splints, tibia, tibialis, front of lower leg'),
  at(['calf'], 'calf, back of lower leg, back of calf, gastrocnemius, gastroc, soleus, charley horse, tennis leg'),
  at(['achilles'], "achilles, achilles heel, back of ankle, heel cord, above heel, haglund"),
  at(['achilles', 'heel'], 'back of heel'),
  at(['heel'], "heel, sole, arch, sole of foot, arch of foot, heel of foot, plantar, plantar fasciitis, fasciitis, heel spur, lower foot, under foot, calcaneus, fallen arches, policeman's heel"),
  at(['foot'], "toe, big toe, little toe, middle toe, pinky toe, top of foot, ball of foot, forefoot, midfoot, instep, bunion, hallux, metatarsal, metatarsalgia, morton's neuroma, neuroma, hammer toe, turf toe, sesamoid"),
];

/** Names that fit many places. They count only when no place is named. */
// prettier-ignore
export const CONDITION_TERMS: PlaceTerms[] = [
  at([...KNEE, 'hip', 'hand', 'thumb', 'lower-back', 'neck'], 'arthritis, osteoarthritis, arthrosis, rheumatism, rheumatoid, joint'),
  at(['shoulder', 'elbow-outer', 'achilles', 'knee-front', 'wrist'], 'tendon, tendinitis, tendonitis, tendinopathy'),
  at(['hip', 'shoulder', 'knee-front', 'elbow-outer'], 'bursitis, bursa'),
  at(['ankle', 'wrist', 'thumb', 'knee-inner'], 'sprain, ligament'),
  at(['foot', 'ankle', 'knee-front'], 'gout'),
  at(['jaw'], 'chew, chewing, yawning'),
  at(['neck'], 'headturn'),
  at(['foot', 'hand'], 'neuropathy'),
  at(['calf', 'foot', 'thigh-back'], 'cramp'),
  at(['shoulder', 'hip', 'neck'], 'polymyalgia'),
];
