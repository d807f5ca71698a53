import * as v from 'valibot';

import { getSitePosition } from './position';
import {
  DEFAULT_SITE_INPUT,
  signalsSchema,
  timestampSchema,
  type Site,
  type SiteInput,
} from './site';
import { collapseWhitespace, countCodePoints } from './text';

export const MAX_NAME_LENGTH = 60;
const MAX_AREA_LENGTH = 40;
const MAX_NOTES_LENGTH = 1000;
const BEARING_MESSAGE = 'Use a whole number from 0 to 359.';

/** The form as typed. Any text is allowed, so that a draft with errors is still kept. */
const formValuesSchema = v.object({
  photoUri: v.nullable(v.string()),
  name: v.string(),
  areaTag: v.string(),
  position: v.nullable(
    v.object({ lat: v.number(), lon: v.number(), accuracyM: v.nullable(v.number()) }),
  ),
  ...v.omit(signalsSchema, ['slopeHeadingDeg', 'windFromDeg']).entries,
  slopeHeadingText: v.string(),
  windFromText: v.string(),
  notes: v.string(),
});

export const draftSchema = v.object({
  siteId: v.string(),
  /** The site's `updatedAt` when editing began; null for a new site. */
  baseUpdatedAt: v.nullable(timestampSchema),
  values: formValuesSchema,
});

export type SiteFormValues = v.InferOutput<typeof formValuesSchema>;
export type Draft = v.InferOutput<typeof draftSchema>;

/** Parses a typed bearing such as "270", " 090 " or "270°". Returns null when it is invalid. */
export function parseBearing(text: string): number | null {
  // NFKC converts full-width digits; º and ˚ are what some keyboards offer as a degree sign.
  const digits = text
    .replace(/[°º˚]\s*$/, '')
    .normalize('NFKC')
    .trim();
  return /^\d{1,3}$/.test(digits) && Number(digits) < 360 ? Number(digits) : null;
}

function createLengthCheck(maxLength: number) {
  return v.check(
    (text: string) => countCodePoints(text) <= maxLength,
    ({ input }) =>
      `Too long by ${countCodePoints(input) - maxLength}. The limit is ${maxLength} characters.`,
  );
}

const singleLineSchema = v.pipe(v.string(), v.normalize('NFC'), v.transform(collapseWhitespace));

/** Validates the form and converts it to the input of a site. */
export const siteFormSchema = v.pipe(
  v.object({
    ...formValuesSchema.entries,
    name: v.pipe(
      singleLineSchema,
      v.nonEmpty('Give this site a name.'),
      createLengthCheck(MAX_NAME_LENGTH),
    ),
    areaTag: v.pipe(singleLineSchema, createLengthCheck(MAX_AREA_LENGTH)),
    slopeHeadingText: v.pipe(v.string(), v.transform(parseBearing), v.number(BEARING_MESSAGE)),
    windFromText: v.pipe(
      v.string(),
      v.trim(),
      v.check((text) => text === '' || parseBearing(text) !== null, BEARING_MESSAGE),
    ),
    notes: v.pipe(v.string(), v.trim(), v.normalize('NFC'), createLengthCheck(MAX_NOTES_LENGTH)),
  }),
  v.forward(
    v.partialCheck(
      [['windStrength'], ['windFromText']],
      ({ windStrength, windFromText }) => windStrength === 'calm' || windFromText !== '',
      'Choose the side the wind comes from, or choose Calm.',
    ),
    ['windFromText'],
  ),
  v.transform(({ position, slopeHeadingText, windFromText, ...fields }): SiteInput => ({
    ...fields,
    areaTag: fields.areaTag || null,
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
    positionAccuracyM: position?.accuracyM ?? null,
    slopeHeadingDeg: slopeHeadingText,
    windFromDeg: fields.windStrength === 'calm' ? null : parseBearing(windFromText),
  })),
);

function createFormValues(input: SiteInput): SiteFormValues {
  const position = getSitePosition(input);
  // Parsing drops the fields of a site that the form does not have.
  return v.parse(formValuesSchema, {
    ...input,
    areaTag: input.areaTag ?? '',
    position: position && { ...position, accuracyM: input.positionAccuracyM },
    slopeHeadingText: String(input.slopeHeadingDeg),
    windFromText: String(input.windFromDeg ?? ''),
  });
}

export function createEmptyDraft(siteId: string): Draft {
  return { siteId, baseUpdatedAt: null, values: createFormValues(DEFAULT_SITE_INPUT) };
}

export function createEditDraft(site: Site): Draft {
  return { siteId: site.id, baseUpdatedAt: site.updatedAt, values: createFormValues(site) };
}

/** Starts a new site with the area and wind of a neighbouring one. */
export function createDraftFromSite(
  siteId: string,
  { areaTag, windFromDeg, windStrength }: Site,
): Draft {
  const values = createFormValues({ ...DEFAULT_SITE_INPUT, areaTag, windFromDeg, windStrength });
  return { siteId, baseUpdatedAt: null, values };
}

/** The position of a new site arrives without user input, so it does not count as a change. */
export function hasUnsavedChanges(draft: Draft, values: SiteFormValues): boolean {
  const comparedValues =
    draft.baseUpdatedAt === null ? { ...values, position: draft.values.position } : values;
  return v
    .keyof(formValuesSchema)
    .options.some(
      (field) => JSON.stringify(comparedValues[field]) !== JSON.stringify(draft.values[field]),
    );
}

/** A draft is outdated once its site was saved or deleted without the draft being cleared. */
export function isDraftCurrent(draft: Draft, site: Site | undefined): boolean {
  return (site?.updatedAt ?? null) === draft.baseUpdatedAt;
}
