import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { STATE_CODES } from '../states/states.js';

const GAZETTEER_FILE = new URL('../../data/gazetteer.json', import.meta.url);

const entrySchema = z.object({
  name: z.string(),
  municipalityCode: z.string(),
  districtId: z.string(),
  lat: z.number(),
  lon: z.number(),
  /** True if `name` is known to be the official name of the municipality. */
  isMunicipality: z.boolean(),
});

const gazetteerSchema = z.object({
  districts: z.array(
    z.object({ id: z.string(), stateCode: z.enum(STATE_CODES), name: z.string() }),
  ),
  settlements: z.array(entrySchema),
});

export type GazetteerEntry = z.output<typeof entrySchema>;

export const GAZETTEER = gazetteerSchema.parse(JSON.parse(readFileSync(GAZETTEER_FILE, 'utf8')));
