import { REGIONS, type BodyArea } from '@/config/regions';
import type { RegionCode } from '@/types/region';

const nhs = (topic: string, path: string) => ({
  label: `NHS: ${topic}`,
  url: `https://www.nhs.uk/${path}/`,
});
const medlinePlus = (topic: string, page: string) => ({
  label: `MedlinePlus: ${topic}`,
  url: `https://medlineplus.gov/${page}.html`,
});

export const LINKS = {
  head: nhs('headaches', 'symptoms/headaches'),
  jaw: nhs('jaw pain', 'conditions/temporomandibular-disorder-tmd'),
  neck: nhs('neck pain', 'symptoms/neck-pain-and-stiff-neck'),
  back: nhs('back pain', 'conditions/back-pain'),
  sciatica: nhs('sciatica', 'conditions/sciatica'),
  shoulder: nhs('shoulder pain', 'symptoms/shoulder-pain'),
  arm: nhs('elbow and arm pain', 'symptoms/elbow-and-arm-pain'),
  wrist: nhs('wrist pain', 'symptoms/hand-pain/wrist-pain'),
  hand: nhs('hand pain', 'symptoms/hand-pain'),
  hip: nhs('hip pain', 'symptoms/hip-pain'),
  knee: nhs('knee pain', 'symptoms/knee-pain'),
  ankle: nhs('ankle pain', 'symptoms/foot-pain/ankle-pain'),
  heel: nhs('heel pain', 'symptoms/foot-pain/heel-pain'),
  foot: medlinePlus('foot problems', 'footinjuriesanddisorders'),
  heart: nhs('signs of a heart attack', 'conditions/heart-attack'),
  clot: nhs('blood clots', 'conditions/deep-vein-thrombosis-dvt'),
  jointInfection: nhs('joint infection', 'conditions/septic-arthritis'),
  crisis: nhs(
    'urgent help for mental health',
    'nhs-services/mental-health-services/where-to-get-urgent-help-for-mental-health'
  ),
  mood: nhs(
    'mental wellbeing',
    'mental-health/self-help/guides-tools-and-activities/five-steps-to-mental-wellbeing'
  ),
  sleep: nhs('sleep and tiredness', 'live-well/sleep-and-tiredness'),
  activity: nhs('exercise', 'live-well/exercise'),
  smoking: nhs('stopping smoking', 'live-well/quit-smoking'),
  weight: nhs('losing weight', 'better-health/lose-weight'),
  workstation: medlinePlus('ergonomics', 'ergonomics'),
  rehabilitation: medlinePlus('rehabilitation', 'rehabilitation'),
};

type Link = (typeof LINKS)[keyof typeof LINKS];

const AREA_LINKS: Partial<Record<BodyArea, Link>> = {
  head: LINKS.head,
  neck: LINKS.neck,
  shoulder: LINKS.shoulder,
  arm: LINKS.arm,
  hand: LINKS.hand,
  back: LINKS.back,
  hip: LINKS.hip,
  knee: LINKS.knee,
};

/** Regions with a closer page than their area's. */
const REGION_PAGES: Partial<Record<RegionCode, Link>> = {
  jaw: LINKS.jaw,
  wrist: LINKS.wrist,
  ankle: LINKS.ankle,
  achilles: LINKS.heel,
  heel: LINKS.heel,
  foot: LINKS.foot,
};

export const pageFor = (region: RegionCode) =>
  REGION_PAGES[region] ?? AREA_LINKS[REGIONS[region].area];
