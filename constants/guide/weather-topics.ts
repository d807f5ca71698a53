import type { TopicFactory } from './types';

export const windCorridors: TopicFactory = (selectMeasurement) => ({
  summary: 'Wind runs fastest where the land squeezes it.',
  figureDescription:
    'A map of two hills. Lines of wind crowd together and speed up in the gap between them. A tent stands off to one side, beyond a belt of trees.',
  actions: [
    'Move out of the saddle or valley mouth.',
    'Put a belt of living trees upwind of you.',
    'Check that no dead tree can reach the tent.',
  ],
  sections: [
    {
      heading: 'Where wind gathers',
      paragraphs: [
        'Think of a river entering a gorge. Air does the same at a pass, a saddle or the mouth of a valley: there is less room, so it moves faster. The level patch in the gap may be the roughest bed on the hill.',
        'Tops and ridges catch gusts from changing directions. Tucking in just behind a sharp edge is no sure cure, because air tumbles over it and curls back on itself.',
      ],
    },
    {
      heading: 'Read the trees',
      paragraphs: [
        'Even on a quiet evening, trees show what usually blows through. Be wary where they have grown one-sided, lost limbs or all fallen the same way.',
        `They measure today’s wind too. Leaves rustle at about ${selectMeasurement('10 km/h', '5 mph')} and small branches stir at about ${selectMeasurement('25 km/h', '15 mph')}. Once the big boughs are moving it is ${selectMeasurement('40 km/h', '25 mph')} or more, and worth walking on to find shelter.`,
      ],
    },
    {
      heading: 'Shelter without the risk',
      paragraphs: [
        `You can borrow a wood’s shelter without sleeping under it. Trees ${selectMeasurement('10 m', '30 ft')} tall take the edge off the wind for roughly ${selectMeasurement('100 m', '300 ft')} behind them.`,
        'Before you unpack, look up and all around. Bare trunks, snapped tops, bracket fungus and rows of woodpecker holes are signs of a tree that could come down at any time, and so is a lean. Keep well outside the ground it could land on. When it is blowing hard, choose a clearing.',
      ],
    },
  ],
});

export const frostHollows: TopicFactory = (selectMeasurement) => ({
  summary: 'Cold air runs downhill like water and pools in the same places.',
  figureDescription:
    'A valley at night. Cold air slides down both sides and pools at the bottom. A tent stands on a bench partway up, above the pool.',
  actions: [
    'Climb to a bench above the valley floor.',
    'Skip the flat, lush meadow bottom.',
    'Tuck in by living trees, clear of dead wood.',
  ],
  sections: [
    {
      heading: 'Why it happens',
      paragraphs: [
        'After sunset the ground gives up its warmth to the sky and chills the air that touches it. That air is heavier than the rest, so it creeps downhill until something stops it. Any bowl, lake basin or flat valley bottom slowly fills, and frost comes there sooner and bites harder.',
        'A camp beside the water can be several degrees colder than one a short climb away. It is usually damper as well, so you wake to a wet tent.',
      ],
    },
    {
      heading: 'Which nights to watch',
      paragraphs: [
        'Bright stars and still air are the warning. A layer of cloud holds some of the warmth in, and a breeze keeps the air mixed, so a hollow matters less on a grey or blowy night.',
        `Allow a margin on the forecast. Air temperature is measured at about head height, and you sleep lower down, where it is colder. A low of ${selectMeasurement('2 °C', '36 °F')} can still leave the grass white.`,
      ],
    },
    {
      heading: 'Where to go instead',
      paragraphs: [
        'Picture the valley filling with water, and pitch above the shoreline. There is no need to go to the top: on a calm, clear night the mildest air tends to lie about halfway up the side. Look for a shelf there, with open ground below it for the cold to drain into.',
        'Healthy trees overhead help, because they slow the loss of heat. Look through the branches for anything dead before you settle beneath them.',
      ],
    },
  ],
});

export const nightWindShifts: TopicFactory = (selectMeasurement) => ({
  summary: 'The breeze you pitch in may turn right round after dark.',
  figureDescription:
    'The same hillside twice. Under the sun, air flows up the slope past a tent. Under the moon, it flows back down.',
  actions: [
    'Work out which way the valley drains.',
    'In settled weather, turn the door downhill.',
    'Guy every side, even if dusk is calm.',
  ],
  sections: [
    {
      heading: 'Up by day, down by night',
      paragraphs: [
        'When the weather is settled, hills make their own wind. Sun warms the slopes and air climbs them all afternoon. Once they cool, the flow reverses and drains towards low ground. A door that was sheltered at supper can be facing a cold draught by midnight.',
        `On an open hillside this is a gentle drift of ${selectMeasurement('3–11 km/h', '2–7 mph')}. Gathered into a valley it is more like ${selectMeasurement('13–23 km/h', '8–14 mph')}, enough to keep a slack fly flapping. The coast has its own version: in from the sea by day, out from the land at night.`,
      ],
    },
    {
      heading: 'The lull at dusk',
      paragraphs: [
        'Many of us pitch just as one wind has died and the other has yet to start. Do not take that stillness as a promise. Expect the valley wind to pick up between one and three hours after the sun goes down, and to keep going for an hour or two past sunrise.',
        'Judge its path from the whole hillside and the way the stream runs. The patch under your tent may tilt a different way.',
      ],
    },
    {
      heading: 'When the pattern breaks',
      paragraphs: [
        `All this is a tendency, not a forecast. A front or a strong general wind sweeps it aside, and then that is the wind to pitch for. A thunderstorm can send out sudden gusts above ${selectMeasurement('80 km/h', '50 mph')} from a quarter you never expected. Setting every guyline while it is light saves doing it by torch.`,
      ],
    },
  ],
});

export const lightning: TopicFactory = (selectMeasurement) => ({
  summary: 'A tent is no shelter from lightning, so choose your ground early.',
  figureDescription:
    'Lightning strikes a lone tree on a ridge and current spreads through the ground. Lower down, a tent among trees of even height is at less risk, but is not safe.',
  actions: [
    'At the first thunder, get into a building or car. Failing that, go lower.',
    'Keep away from lone trees, water and overhangs.',
    'Wait 30 minutes after the last thunder.',
  ],
  sections: [
    {
      heading: 'If you can hear it',
      paragraphs: [
        `Any thunder you can hear is close enough to matter. A bolt can reach some ${selectMeasurement('16 km', '10 miles')} beyond the rain, so dry ground and a patch of blue mean little. Every ${selectMeasurement('three seconds', 'five seconds')} between flash and sound is about ${selectMeasurement('1 km', '1 mile')}, but move at once, however long the count.`,
        'Real shelter is a solid building or a closed, metal-bodied vehicle. No place in the open is safe. Your tent, its poles, your sleeping pad and your boots do nothing to change that.',
      ],
    },
    {
      heading: 'Lower the odds',
      paragraphs: [
        'Lightning favours whatever is tall, pointed or standing alone. If storms are possible, camp well below tops and ridges and out of wide open spaces. Low, rolling country with trees of much the same height is a better bet.',
        'Give a wide berth to a single tree or the tallest in the wood, and to shorelines, fences, cave entrances and overhanging rock. As you lose height, keep out of gullies that could flood.',
      ],
    },
    {
      heading: 'Caught in the storm',
      paragraphs: [
        `Getting to better ground comes first, because no crouch or posture makes you safe. Much of the harm is done by current running through the earth, so do not lie down. If you can go no further, keep your feet together and put about ${selectMeasurement('15 m', '50 ft')} between people, so that one strike is less likely to hurt you all.`,
        'Someone who has been hit is safe to touch. Call the emergency services and help straight away. If they do not respond and are not breathing normally, begin CPR. Stay off exposed ground until half an hour has passed without thunder.',
      ],
    },
  ],
});
