import type { TopicFactory } from './types';

export const stakesAndGuylines: TopicFactory = () => ({
  summary: 'A tent is only as strong as its hold on the ground.',
  figureDescription:
    'A tent with two guylines. One meets a stake at a right angle, with the head of the stake leaning away from the tent. The other runs to an anchor buried in sand or snow.',
  actions: [
    'Stake the upwind end before the poles go in.',
    'Sink each stake, head leaning away, and tug it.',
    'Tighten the lines again before you sleep.',
  ],
  sections: [
    {
      heading: 'Start upwind',
      paragraphs: [
        'A tent with its poles in and nothing holding it down is a kite. Pin the end that faces the wind while the fabric is still lying flat, then raise it. Freestanding tents need staking just as much as any other.',
        'Push each stake in until little more than its head shows, tilted away from the tent so that stake and line make a square corner. For a guyline, that is a lean of about 45°. Some makers prefer their stakes nearly upright; if yours does, do it their way.',
      ],
    },
    {
      heading: 'Firm, not straining',
      paragraphs: [
        'Take each line directly away from the point where it is tied, and give it enough length to slope down at 45° or less. Work round the tent a little at a time until the fly is smooth. If the shape warps or a zip is hard to close, ease off.',
        'Damp air makes nylon sag, so a pitch that was taut at supper may be loose by bedtime. Go round once more. Cord that shines in torchlight will save you a fall later.',
      ],
    },
    {
      heading: 'Sand, snow and rock',
      paragraphs: [
        'Loose ground lets an ordinary stake slide out. Tie the line round the middle of a stake, stick or stone and bury it sideways to the pull. Stamp snow down over it and allow time for it to set, which can take an hour.',
        'On bare rock, slip a stick through the loop and pile stones on it. Return them to their places in the morning.',
      ],
    },
  ],
});

export const vestibule: TopicFactory = (selectMeasurement) => ({
  summary: 'The porch is for boots and wet gear, never for a flame.',
  figureDescription:
    'A tent cut open to show a pack and boots in the vestibule. Air enters low down and leaves by a high vent. The stove stands outside, well away from the tent.',
  actions: [
    'Cook outside, well away from the tent.',
    'Open two vents and keep the way out clear.',
    'Take all food and toiletries out for the night.',
  ],
  sections: [
    {
      heading: 'Nothing that burns',
      paragraphs: [
        'On a wet evening it is tempting to light the stove under the fly. Do not. Stoves, heaters, fuel lamps and barbecues all make carbon monoxide, which has no colour or smell and has killed campers in their tents. Leaving the door unzipped is not enough to make it safe, and charcoal that looks finished goes on making the gas until it is stone cold.',
        'Treat a headache, sickness, giddiness, unusual sleepiness or shortness of breath as an alarm. Move everybody into fresh air straight away and get medical help.',
      ],
    },
    {
      heading: 'Let it breathe',
      paragraphs: [
        `Each sleeper adds up to ${selectMeasurement('1 litre', '2 pints')} of water to the air overnight. Zip everything shut and it ends up dripping from the roof. Give it a way out: two open vents, and a fly staked so that it never touches the inner. Soaked clothes belong in the porch, away from your bed. If snow is falling, keep clearing it from the vents and the bottom edge.`,
      ],
    },
    {
      heading: 'Keep a way out',
      paragraphs: [
        'Turn the doorway to the sheltered side, so that rain does not follow you in. Stack your pack and boots to one side and leave a gap you could crawl through in the dark.',
        'To a mouse or a bear, the porch is simply more tent. Anything with a scent, including tins, sealed packets, rubbish and toothpaste, goes in your food store for the night.',
      ],
    },
  ],
});

export const morningBreakdown: TopicFactory = () => ({
  summary: 'Ten careful minutes now make tonight’s pitch easier.',
  figureDescription:
    'Three steps at sunrise: shake the water from the fly, fold the poles from the middle, and pull the upwind stakes last.',
  actions: [
    'Shake the fly and bag it apart from the inner.',
    'Pull the upwind stakes last, then count them all.',
    'Walk the site once more with your pack on.',
  ],
  sections: [
    {
      heading: 'Keep wet from dry',
      paragraphs: [
        'You will often have to leave before the dew does. Shake off what you can, tip the grit out of the inner, and stow the two separately so that your bedroom stays dry. Keep the fly near the top of your pack and spread it out at your first break.',
        'A damp tent can begin to grow mildew in a single day, and if it stays that way the waterproof coating starts to fail. At home, air it until every seam is dry before you put it away.',
      ],
    },
    {
      heading: 'Take it down in order',
      paragraphs: [
        'On a breezy morning, undo the pitch backwards. The stakes on the windward side went in first and come out last, holding the fabric while you deal with everything else.',
        'Feed poles through their sleeves by pushing, as a pull only parts the joints inside. Break each pole at its centre and fold towards the ends, which shares the stretch along the elastic. Count your stakes into their bag while you can still see where they stood.',
      ],
    },
    {
      heading: 'One last look',
      paragraphs: [
        'If you had a fire, drown it, stir the ashes and drown it again. Hold a hand just over it, and carry on until there is no warmth at all.',
        'Then make a slow circuit for wrappers, crumbs and ends of cord. If nobody had camped here before you, ruffle the grass upright and return any stones, sticks and leaves that you moved. The next walker should pass without noticing.',
      ],
    },
  ],
});
