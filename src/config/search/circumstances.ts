import type { TriggerId } from '@/config/triggers';
import type { TimeOfDay } from '@/types/pain';
import type { Phrase } from '@/types/search';

const trigger = (id: TriggerId, pattern: RegExp, more?: Partial<Phrase>): Phrase => ({
  pattern,
  worse: { triggers: [id] },
  ...more,
});
const time = (of: TimeOfDay, pattern: RegExp): Phrase => ({
  pattern,
  worse: { timesOfDay: [of] },
});
const eases = (id: string) => ({ better: { easedBy: [id] } });

/** What may make a pain worse or better. The words around it say which. */
// prettier-ignore
export const CIRCUMSTANCES: Phrase[] = [
  trigger('sitting', /(sit|sits|sitting)( down| back)?(?! bones?)/, { as: 'sitting', ...eases('rest') }),
  trigger('standing', /stand|stands|standing|(im|am|been|being) on my feet|on my feet all/, { as: 'standing' }),
  trigger('walking', /walk|walks|walking/, eases('movement')),
  trigger('running', /run|running|jog|jogging|sprint(ing)?/),
  trigger('jumping', /i jump|jumping/),
  trigger('stairs', /((go|going|walk|walking|running) )?((up|down|and|or|the) )*(up|down)?stairs/, { as: 'stairs' }),
  trigger('kneeling', /kneel(ing)?|squat(s|ting)?|crouch(ing)?/),
  trigger('getting-up', /(get|getting|stand|standing|rising) (back )?(up from|out of|from) (a |the |my )?(chair|seat|sofa|car|sitting)|stand(ing)? (back )?up/, { as: 'standing' }),
  trigger('first-steps', /first (few )?steps?/),
  trigger('uneven-ground', /uneven (ground|surfaces?)/),
  trigger('bending', /(bend|bending|stoop|stooping)( over| down| forwards?)?|lean(ing)? forwards?/, { as: 'bending' }),
  trigger('arching', /(bend|lean|arch)(ing)? back(wards?)?/, { as: 'bending' }),
  trigger('turning-in-bed', /(turn|roll)(ing)? (over )?in bed/, { as: 'turning' }),
  trigger('twisting', /twist|twisting/),
  trigger('lifting', /lift|lifting|carry|carrying/),
  trigger('coughing', /i (cough|sneeze)|(when|with|by|on) (coughing|sneezing)/),
  trigger('deep-breath', /deep breaths?|breath(e|ing) (in|deeply)|(when|as) (i |im )?breath(e|ing)/),
  trigger('lying', /(lie|lying|lay|laying|sleep|sleeping|roll) on(to)? (it|(my |the |that )?((left|right|either)( side|(?=$| ([,.]|and|my)))|side|back|front|stomach))/, { as: 'lying' }),
  trigger('reaching', /reach(ing)? (up|overhead)|overhead|(above|over) my head/, { as: 'reaching' }),
  trigger('reaching', /(?:lift|rais)\w* (?:my |the )?(left |right )?arm(s?)/, { as: '$1shoulder$2' }),
  trigger('dressing', /dressing|get(ting)? dressed|put(ting)? on (a|my) (coat|jacket|shirt|bra)/),
  trigger('socks', /(put|putting|get|getting) (on )?(my )?socks( on)?/, { as: 'dressing' }),
  trigger('shoes', /(in|wear|wearing) (tight |narrow )?shoes|(in|wear|wearing) high heels/, { as: 'shod' }),
  trigger('reaching-across', /reach(ing)? across( my (chest|body))?/, { as: 'reaching' }),
  trigger('light-or-noise', /bright lights?|loud noises?|light (and|or) noise/),
  trigger('gripping', /grip|gripping|open(ing)? (a )?jars?/),
  trigger('typing', /typing|writing|i (type|write)/),
  trigger('leaning', /lean(ing)? on it/),
  trigger('screen', /(at|on|using) (a|the|my) (computer|laptop|screen|desk)|(screen|desk|computer) work/),
  trigger('turning-head', /turn(ing)? (my |the )?head( to)?( the)?( left| right)?/, { as: 'headturn' }),
  trigger('looking-up', /look(ing)? (up|down)/, { as: 'looking' }),
  trigger('driving', /drive|driving/),
  trigger('chewing', /chew|chewing/),
  trigger('yawning', /yawn|yawning/),
  trigger('stress', /stress(ed)?(?! fracture)/),
  trigger('cold', /cold weather|in the cold/),
  trigger('sport', /sports?|exercis(e|ing)|work(ing)? ?out|playing \w+/, eases('movement')),
  { pattern: /(?:turn|look|lean|twist|bend|tilt)(?:ing)? (?:it |(?!my head)(my \w+ ))?(?:to )?(?:the |my )?(?:left|right|both)(?=$| (?:[,.]|(?:and|but|it|my|i|ways|hurts)\b))|behind my back/, as: '$1' },

  time('morning', /(?<!\b(this|yesterday|one|good|next|that|\w+day) )mornings?|when i wake( up)?|on waking/),
  time('daytime', /during the day|daytime/),
  time('evening', /(?<!\b(this|yesterday|one|good|last|that|\w+day) )evenings?|end of the day/),
  time('night', /(?<!\b(last|one|other|that|\w+day) )night(s| ?time)?(?! (sweats?|shifts?))/),

  { pattern: /rest(?! of)|resting|(lie|lying|lay|laying) down/, as: 'rest', ...eases('rest') },
  { pattern: /(move|moving) (about|around)(?! to)|movement|moving|stretch(es|ing)?/, as: 'moving', ...eases('movement') },
  { pattern: /heat(ing)?|warmth|(hot|warm) (bath|shower|water bottle)s?/, as: 'heat', ...eases('heat') },
  { pattern: /ice|icing|cold pack/, as: 'ice', ...eases('cold') },
  { pattern: /pain ?killers?|ibuprofen|paracetamol|naproxen|tylenol|advil|aleve|nurofen/, ...eases('painkillers') },
  { pattern: /chang(e|ing) (of )?positions?/, ...eases('position') },
  { pattern: /massag(e|es|ing)|rubbing/, ...eases('massage') },
];

/** The words that say what a circumstance does. With none, it makes the pain worse. */
// prettier-ignore
export const EFFECTS: Phrase[] = [
  { pattern: /hurts?|(makes?|making) (it|them|the pain) worse|aggravates?|(sets?|brings?) it (off|on)|(is|are) (painful|agony|the worst)/, before: 'worse', after: 'worse' },
  { pattern: /wors(e|t|ens)|aggravated|triggered|especially|cant|pains?|aches?|sore|stiff(ness)?|but/, after: 'worse' },

  { pattern: /(?<!(please|pls|to|you|need) )helps?(?! me)|(eases?|relieves?) (it|the pain)|makes? (it|them|the pain) (feel )?better/, before: 'better', after: 'better' },
  { pattern: /better|eas(es|ed|ier)|relie(f|ved)|improves|helped by|settles|goes away|less pain|hurts less/, after: 'better' },

  { pattern: /(is|are|feels?) (fine|ok|okay|alright|all right)|(doesnt|dont) hurt(?! [io]n)/, as: 'fine', before: 'none', after: 'none' },
  { pattern: /(doesnt|dont|didnt|not|isnt|hasnt|nothing) (help|work)\w*|makes? no difference|(not|no|isnt) (any )?(worse|better)/, as: 'same', before: 'none', after: 'none' },
  { pattern: /fine|no pain|(doesnt|dont) hurt(?= [io]n)|not(?= (at|when|while|with|in the|on|if)\b)|i can( still)?/, after: 'none' },
  // How it happened, and the rest of a life story.
  { pattern: /hurt (my|it|his|her)|injured|sprained|twisted|pulled|fell|(started|began|happened|came on)(?= (after|when|while|with|from|during)\b)|since|tried|taking|i (was|went|bent|did|like|love|want|work|used)|(can|should) i/, after: 'none' },
];
