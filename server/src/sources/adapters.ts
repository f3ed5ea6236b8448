import type { StateCode } from '../states/states.js';
import type { SourceAdapter } from './adapter.js';
import { burgenlandAdapter } from './burgenland/adapter.js';
import { lowerAustriaAdapter } from './lowerAustria/adapter.js';
import { styriaAdapter } from './styria/adapter.js';
import { tyrolAdapter } from './tyrol/adapter.js';
import { upperAustriaAdapter } from './upperAustria/adapter.js';
import { vorarlbergAdapter } from './vorarlberg/adapter.js';

export const SOURCE_ADAPTERS: Record<StateCode, SourceAdapter> = {
  NO: lowerAustriaAdapter,
  OO: upperAustriaAdapter,
  ST: styriaAdapter,
  T: tyrolAdapter,
  V: vorarlbergAdapter,
  B: burgenlandAdapter,
};
