type GuideSection = { heading: string; paragraphs: string[] };

export type GuideTopic = {
  summary: string;
  /** The text alternative of the topic's figure. */
  figureDescription: string;
  actions: [string, string, string];
  sections: GuideSection[];
};

/** Returns `metric` or `imperial`, according to the active unit system. */
export type MeasurementSelector = (metric: string, imperial: string) => string;

export type TopicFactory = (selectMeasurement: MeasurementSelector) => GuideTopic;
