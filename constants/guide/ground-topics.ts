import type { TopicFactory } from './types';

export const slope: TopicFactory = (selectMeasurement) => ({
  summary: 'A tilt you can barely see is one you will feel all night.',
  figureDescription: `A camper lies in a tent on an 8 degree slope, head uphill. The foot of the pad is ${selectMeasurement('28 cm', '11 in')} lower than the head.`,
  actions: [
    'Lie down on the spot before you stake it.',
    'Put your head at the uphill end.',
    'Look above you for loose rock or steep snow.',
  ],
  sections: [
    {
      heading: 'Small angles add up',
      paragraphs: [
        `Your back notices a degree or two that your eyes miss. Over the length of a sleeping pad, 3° leaves your heels ${selectMeasurement('10 cm', '4 in')} below your head. At 5° the difference is ${selectMeasurement('17 cm', '7 in')}, and at 8° it is ${selectMeasurement('28 cm', '11 in')}.`,
        'The score starts to count slope above 3°. That is Leeside’s own rule of thumb, and you may put up with more or less. If you must sleep on a tilt, line the tent up with it and keep your head high. Sideways on, you will spend the night climbing back onto the pad.',
      ],
    },
    {
      heading: 'Test it first',
      paragraphs: [
        'Spread the groundsheet and stretch out for a moment. You will find the lean and the hidden roots while moving is still easy.',
        `A phone only knows about the ${selectMeasurement('15 cm', '6 in')} of ground it is lying on, and one bit of grit can throw it by a degree. Lay it on your pad or along a pole, and take a second reading to be sure.`,
      ],
    },
    {
      heading: 'Level is not everything',
      paragraphs: [
        'The flattest place is often where rain ends up. Be suspicious of a saucer of hard, bare earth, or the spot where a hillside levels out. A slight rise that sheds water makes a drier bed.',
        'Then see what is above you. Loose stones roll a long way. In snow, a slope of more than 30° can avalanche onto the ground beneath it, so a perfectly level pitch at its foot is still in danger.',
      ],
    },
  ],
});

export const water: TopicFactory = (selectMeasurement) => ({
  summary: 'Camp a short walk from water, and well above it.',
  figureDescription: `A stream in its channel, with a flood level marked far above it and rain on distant hills. A tent stands on higher ground, at least ${selectMeasurement('60 m', '200 ft')} away.`,
  actions: [
    `Pitch at least ${selectMeasurement('60 m', '200 ft')} from the bank.`,
    'Stay out of stream beds, even dry ones.',
    'Find your way to high ground before dark.',
  ],
  sections: [
    {
      heading: 'Give it room',
      paragraphs: [
        `Leave ${selectMeasurement('60 m', '200 ft')} or more between your tent and any lake or stream. It spares the bank, keeps the water clean and lets animals come down to drink. Some places set a different distance, and where there is a marked pitch you should use it.`,
        'Wash yourself and your pots just as far away. Biodegradable soap does not belong in a stream either. Sieve out the scraps to carry home, and fling the rest widely over the ground.',
      ],
    },
    {
      heading: 'When it rises',
      paragraphs: [
        `A dry, sandy stream bed looks like a perfect pitch because floods keep sweeping it smooth. The storm that fills it can be far out of sight while you lie under stars. In steep country, an ankle-deep trickle can be ${selectMeasurement('3 m', '10 ft')} deep less than an hour later, and in the dark you may not see it coming.`,
        `If the stream clouds with mud, starts to climb or begins to roar, leave the gear and go straight uphill. Never try to race it down the valley or wade across: just ${selectMeasurement('15 cm', '6 in')} of fast water can knock you over.`,
      ],
    },
    {
      heading: 'Before you drink',
      paragraphs: [
        `Clear water is not always clean. Bring it to a rolling boil and hold it there for a minute, or for three if you are higher than ${selectMeasurement('2,000 m', '6,500 ft')}. Other methods each leave a gap: viruses slip through most filters, while Cryptosporidium survives chlorine and iodine. If you cannot boil, filter first and then disinfect.`,
      ],
    },
  ],
});

export const leaveNoTrace: TopicFactory = (selectMeasurement) => ({
  summary: 'Sleep on ground that will not show you were there.',
  figureDescription:
    'On the left, flowers and moss are marked as too fragile to camp on. On the right, a tent stands on bare rock and gravel.',
  actions: [
    'Look for an existing pitch first.',
    'Otherwise choose rock, gravel, dry grass or snow.',
    'Move the tent to suit the ground. Never dig.',
  ],
  sections: [
    {
      heading: 'Choose tough ground',
      paragraphs: [
        'Bare rock, gravel, dry grass and snow shrug off a night under a tent. Moss, wild flowers and the dark, living crust on desert soil do not, so keep both tent and boots off them.',
        'Where many people camp, keep to the patch that is already worn and do not widen it. Where nobody does, set tents apart and vary your paths. If a spot is only just starting to look used, walk on and let it recover.',
      ],
    },
    {
      heading: 'What the score misses',
      paragraphs: [
        'Leeside takes points off for rock, sand and snow because they are less comfortable and harder to stake. Yet these are among the lowest-impact places to pitch. The score is about your night, not the health of the ground. When the softer choice is a fragile meadow, take the lower number.',
      ],
    },
    {
      heading: 'Leave it as you found it',
      paragraphs: [
        'A good pitch needs no building work. Do not scrape it level, cut a drain around it, break green branches or put nails in a trunk. If rain would run in, pick another spot.',
        `For a toilet, go ${selectMeasurement('60 m', '200 ft')} from camp, paths and water, and dig down ${selectMeasurement('15–20 cm', '6–8 in')}. Fill the hole afterwards and take the paper with you. Check before the trip whether you are expected to carry out everything.`,
        `Light a fire only where it is permitted, with at least ${selectMeasurement('4.5 m', '15 ft')} of clear space between the flames and your tent or anything else that could catch.`,
      ],
    },
  ],
});
