import type { IncidentClassification } from '../adapter.js';
import type { WarningReporter } from './rows.js';

/** One row of a code table. It matches if all of its patterns do. */
export interface TypeRule {
  code?: RegExp;
  /** The wording or subtype, where one code covers several kinds of event. */
  text?: RegExp;
  /** The coarse class that some sources publish beside the code. */
  category?: RegExp;
  type: IncidentClassification['type'];
  /** The meaning of the code, for a source that publishes no wording. */
  label?: string;
  isDrill?: true;
}

const MATCHED_FIELDS = ['code', 'text', 'category'] as const;

type TypeFields = Partial<Record<(typeof MATCHED_FIELDS)[number], string | null>>;

/** The label of a row without a code, in a source that publishes no wording. */
export const DEFAULT_LABEL = 'Einsatz';

/** The first rule that matches. A `code` without a rule is reported as a warning. */
export function findTypeRule(
  rules: TypeRule[],
  fields: TypeFields,
  reportWarning: WarningReporter,
): TypeRule | undefined {
  const matchingRule = rules.find((rule) =>
    MATCHED_FIELDS.every((field) => rule[field]?.test(fields[field] ?? '') ?? true),
  );
  if (!matchingRule && fields.code) reportWarning(`has the unknown type code "${fields.code}"`);
  return matchingRule;
}
