import { z } from 'zod';
import { cleanText } from '../../text/cleanText.js';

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

/** The non-blank texts of an array. Anything but an array gives an empty list. */
export const textList = z
  .array(optionalText)
  .catch([])
  .transform((texts) => texts.filter((text) => text !== null));

/** A nested object of optional fields. Anything but an object is read as an empty one. */
export function createOptionalObjectSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<z.output<z.ZodObject<Shape>>> {
  const schema = z.object(shape);
  return schema.catch(() => schema.parse({}));
}

/** A GeoJSON point geometry. */
export const optionalPointGeometry = createOptionalObjectSchema({
  coordinates: z.array(optionalNumber).catch([]),
}).transform(({ coordinates: [lon = null, lat = null] }) => ({ lat, lon }));
