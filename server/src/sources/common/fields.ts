import { z } from 'zod';
import { cleanText } from '../../text/cleanText.js';

/** Checked before the entries are read, which bounds the parsing time of a row. */
const MAX_LIST_LENGTH = 1000;
const DECIMAL_NUMBER = /^[+-]?\d+(\.\d+)?$/;

function readText(value: unknown): string | null {
  if (typeof value === 'number') return String(value);
  return typeof value === 'string' ? cleanText(value) : null;
}

/** Clean text from a string or number. A missing key, a blank and any other type give null. */
export const optionalText = z.unknown().optional().transform(readText);

export const requiredText = optionalText.pipe(z.string());

/** `optionalText` in upper case, for lookup in a code table. */
export const optionalCode = optionalText.transform((text) => text?.toUpperCase() ?? null);

/** A number or a numeric string. Anything else gives null, never 0. */
export const optionalNumber = optionalText.transform((text) =>
  text !== null && DECIMAL_NUMBER.test(text) ? Number(text) : null,
);

/** True for `true` and `1`, also as strings. */
export const optionalFlag = z
  .unknown()
  .optional()
  .transform((value) => value === true || /^(true|1)$/i.test(readText(value) ?? ''));

/** A list within a row. Anything but an array is read as an empty one. */
export function createListSchema<Entry>(entrySchema: z.ZodType<Entry>): z.ZodType<Entry[]> {
  const listSchema = z.array(z.unknown());
  return listSchema.catch([]).pipe(listSchema.max(MAX_LIST_LENGTH)).pipe(z.array(entrySchema));
}

/** The non-blank texts of a list. */
export const textList = createListSchema(optionalText).transform((texts) =>
  texts.filter((text) => text !== null),
);

/** A nested object of optional fields. Anything but an object is read as an empty one. */
export function createOptionalObjectSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<z.output<z.ZodObject<Shape>>> {
  const schema = z.object(shape);
  return schema.catch(() => schema.parse({}));
}

/** A GeoJSON point geometry. */
export const optionalPointGeometry = createOptionalObjectSchema({
  coordinates: createListSchema(optionalNumber),
}).transform(({ coordinates: [lon = null, lat = null] }) => ({ lat, lon }));
