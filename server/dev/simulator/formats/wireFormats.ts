import type { StateCode } from '../../../src/states/states.js';
import { burgenlandFormat } from './burgenland.js';
import { lowerAustriaFormat } from './lowerAustria.js';
import { styriaFormat } from './styria.js';
import { tyrolFormat } from './tyrol.js';
import { upperAustriaFormat } from './upperAustria.js';
import { vorarlbergFormat } from './vorarlberg.js';
import type { WireFormat } from './wireFormat.js';

export const WIRE_FORMATS: Record<StateCode, WireFormat> = {
  NO: lowerAustriaFormat,
  OO: upperAustriaFormat,
  ST: styriaFormat,
  T: tyrolFormat,
  V: vorarlbergFormat,
  B: burgenlandFormat,
};
