import type { Ground, TreeCover, WaterDistance, WaterType, WindStrength } from '@/lib/site';

/** `pictogram` is SVG path data in a 40×28 box. `cue` tells how to judge the value in the field. */
export type SignalOption = { pictogram: string; cue: string };

export const WIND_STRENGTH_OPTIONS: Record<WindStrength, SignalOption> = {
  calm: { pictogram: 'M17 26V3M17 5l6 2-1 13h-3L17 11', cue: 'Smoke goes straight up.' },
  light: { pictogram: 'M13 26V3M13 5l7 1 8 11-3 2-12-7M19 15l4-5', cue: 'Leaves and twigs move.' },
  moderate: {
    pictogram: 'M9 26V3M9 4l23 5-1 4-22 0M17 6v7M24 7.5V13',
    cue: 'Branches or small trees sway.',
  },
  strong: {
    pictogram: 'M4 26V3M4 4l24 2v4L4 13M12 5v7M20 5.5V11M32 5h6M33 10h5M18 18h14M25 23h11',
    cue: 'Big branches move.',
  },
};

export const GROUND_OPTIONS: Record<Ground, SignalOption> = {
  grass: {
    pictogram:
      'M9 24c0-6-1-10-4-13M15 24c0-7 0-13 2-19M21 24c0-5 1-9 4-12M28 24c0-7 0-11-1-16M33 24c0-4 1-7 3-9',
    cue: 'Soft, and holds stakes well.',
  },
  duff: {
    pictogram: 'M4 21l10-3M7 12l9 3M17 8l8 9M15 24l10-3M25 10l10-2M28 15l8 3M29 24l7-2M9 7l4 1',
    cue: 'Needles and leaf litter under trees.',
  },
  sand: {
    pictogram:
      'M3 18c6-9 11-9 17-3s11 4 17-3M8 23h.1M15 20h.1M20 25h.1M27 22h.1M34 21h.1M24 7h.1M31 6h.1',
    cue: 'Loose: stakes pull out unless buried.',
  },
  gravel: {
    pictogram:
      'M4 24l2-6 6 1 1 5zM17 24l1-7 6 1 1 6zM29 24l1-5 5-1 2 6zM10 14l2-6 5 1 1 5zM23 13l3-6 5 3-1 4z',
    cue: 'Small stones that drain well.',
  },
  rock: {
    pictogram: 'M4 24l4-12 9-7 9 3 8 7 2 9zM17 5l-2 10-4 9M15 15l10 1 1-8M25 16l3 8',
    cue: 'Slab or boulders: no stake goes in.',
  },
  snow: {
    pictogram:
      'M3 24c7-5 11-4 17-1s11 1 17-2M20 3v12M15 6l10 6M25 6l-10 6M7 11h.1M33 9h.1M30 15h.1',
    cue: 'Cold underneath; needs buried anchors.',
  },
  mud: {
    pictogram:
      'M4 19c0-4 6-4 9-6s11-2 14 0 9 2 9 6-9 5-16 5-16-1-16-5zM13 19c4 1.5 9 1.5 13 0M16 7h.1M24 5h.1',
    cue: 'Your boot leaves a wet print.',
  },
};

const TENT = 'M2 22l6-11 6 11z';

export const WATER_DISTANCE_OPTIONS: Record<WaterDistance, SignalOption> = {
  none: {
    pictogram: 'M20 3c4 6 8 10 8 14a8 8 0 0 1-16 0c0-4 4-8 8-14zM9 4l22 21',
    cue: 'No stream, lake or pond in sight.',
  },
  under60m: {
    pictogram: 'M6 22l6-11 6 11zM21 16q2-3 4 0t4 0 4 0M21 22q2-3 4 0t4 0 4 0',
    cue: 'Less than a minute’s walk.',
  },
  '60to200m': {
    pictogram: `${TENT}M18 22h.1M22 22h.1M26 17q2-3 4 0t4 0 4 0M26 22q2-3 4 0t4 0 4 0`,
    cue: 'One to three minutes’ walk.',
  },
  over200m: {
    pictogram: `${TENT}M18 22h.1M22 21h.1M26 19h.1M29 16h.1M31 7q1.5-2 3.5 0t3.5 0M31 11q1.5-2 3.5 0t3.5 0`,
    cue: 'More than three minutes’ walk.',
  },
};

export const WATER_TYPE_OPTIONS: Record<WaterType, SignalOption> = {
  stream: {
    pictogram: 'M19 3c-9 7 6 10-9 22M25 3c-6 7 12 11 1 22M20 19l-2 4',
    cue: 'Flowing water, which can rise overnight.',
  },
  lake: {
    pictogram: 'M4 12l7-8 6 6 5-4 7 6M3 12h34M6 18q3.5-3 7 0t7 0 7 0 7 0M13 24q3.5-3 7 0t7 0',
    cue: 'Wide, still water with a cold shore.',
  },
  pond: {
    pictogram: 'M7 20a13 5 0 1 0 26 0 13 5 0 1 0-26 0M26 19V5M30 18l2-10M14 20h6',
    cue: 'Small, still water; expect insects.',
  },
  none: {
    pictogram: 'M15 9a5 5 0 1 1 7.5 4.5C20.5 14.5 20 16 20 18M20 23h.1',
    cue: 'The type is optional and never changes the score.',
  },
};

export const TREE_COVER_OPTIONS: Record<TreeCover, SignalOption> = {
  open: {
    pictogram:
      'M3 25h34M16 12a4 4 0 1 0 8 0 4 4 0 1 0-8 0M20 3v2M11 12h2M27 12h2M14 6l1 1M26 6l-1 1M8 25l-1-4M32 25l1-4',
    cue: 'Nothing but sky overhead.',
  },
  scattered: {
    pictogram: 'M3 25h34M11 25v-5M5 20l6-15 6 15zM30 25v-4M26 21l4-10 4 10z',
    cue: 'Some trees, with wide gaps between.',
  },
  dense: {
    pictogram:
      'M3 25h34M20 25v-5M14 20l6-17 6 17zM9 25v-4M14 21H3L9 7l5 12M31 25v-4M26 21h11L31 7l-5 12',
    cue: 'Crowns hide most of the sky.',
  },
};
