export const GUIDE_TOPIC_IDS = [
  'windCorridors',
  'frostHollows',
  'nightWindShifts',
  'lightning',
  'slope',
  'water',
  'leaveNoTrace',
  'stakesAndGuylines',
  'vestibule',
  'morningBreakdown',
] as const;

export type GuideTopicId = (typeof GUIDE_TOPIC_IDS)[number];

export const GUIDE_TOPIC_TITLES: Record<GuideTopicId, string> = {
  windCorridors: 'Wind corridors',
  frostHollows: 'Frost hollows',
  nightWindShifts: 'Night wind shifts',
  lightning: 'Lightning',
  slope: 'Slope',
  water: 'Water',
  leaveNoTrace: 'Leave-no-trace pitching',
  stakesAndGuylines: 'Stakes and guylines',
  vestibule: 'The vestibule',
  morningBreakdown: 'Morning breakdown',
};
