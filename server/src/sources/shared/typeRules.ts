import type { IncidentClassification } from '../adapter.js';
import type { WarningReporter } from './rows.js';

/** One row of a code table. */
export interface TypeRule {
  code: RegExp;
  /** Restricts the rule to rows with this wording, where one code covers several kinds of event. */
  text?: RegExp;
  type: IncidentClassification['type'];
  /** The meaning of the code, for a source that publishes no wording. */
  label?: string;
  isDrill?: true;
}

/** A planned fire watch has a fire code in several states, but is no fire. */
export const FIRE_WATCH = /brandsicherheitswache/i;

/** The first rule that matches. A `code` without a rule is reported as a warning. */
export function findTypeRule(
  rules: TypeRule[],
  { code, text }: { code: string | null; text?: string | null },
  reportWarning: WarningReporter,
): TypeRule | undefined {
  if (code === null) return undefined;
  const matchingRule = rules.find(
    (rule) => rule.code.test(code) && (rule.text?.test(text ?? '') ?? true),
  );
  if (!matchingRule) reportWarning(`has the unknown type code "${code}"`);
  return matchingRule;
}
