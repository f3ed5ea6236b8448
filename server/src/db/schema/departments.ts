import { pgTable, text } from 'drizzle-orm/pg-core';
import type { StateCode } from '../../states/states.js';

export const departments = pgTable('departments', {
  id: text().primaryKey(),
  stateCode: text().$type<StateCode>().notNull(),
  name: text().notNull(),
  municipality: text(),
  districtId: text(),
  /** `name` and `municipality` as `createSearchText` folds them. */
  searchName: text().notNull(),
  searchMunicipality: text(),
});
