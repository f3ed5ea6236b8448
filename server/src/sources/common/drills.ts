import { splitWords } from '../../text/names.js';
import type { IncidentClassification } from '../adapter.js';

export type DrillFlags = Pick<IncidentClassification, 'isDrill' | 'isDrillUncertain'>;

// The patterns apply to the output of `splitWords`: lower case, with umlauts transliterated.
const DRILL_KEYWORD = /uebung|probe|testeinsatz|morgen ?check/;
const UNCERTAIN_DRILL = /einsatz (od|oder) (einsatz)?uebung/;
/** Words that contain a drill keyword and occur in real incidents. */
const KEYWORD_EXCEPTIONS =
  /truebung|uebungsplatz|proben?(ent)?nahme|proben?(raum|lokal)|(wasser|boden)probe/g;

/** `isMarkedAsDrill` is true if a code or a test location already identifies a drill. */
export function detectDrill(texts: (string | null)[], isMarkedAsDrill = false): DrillFlags {
  const words = splitWords(texts.join(' ')).join(' ');
  return {
    isDrill: isMarkedAsDrill || DRILL_KEYWORD.test(words.replace(KEYWORD_EXCEPTIONS, ' ')),
    isDrillUncertain: !isMarkedAsDrill && UNCERTAIN_DRILL.test(words),
  };
}
