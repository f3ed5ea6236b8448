// The rules of docs/wording.md that a pattern can check.
import { STORE_TEXTS, TRANSLATIONS } from './texts';

/** Denials, and the fire brigade's own alarm. They are removed before the rules apply. */
const ALLOWED_PHRASES = {
  de: /kein(e| offizieller)? Alarmierung\w*|Alarmzeit|Alarmierung am|alarmiert/gi,
  en: /not an (official alerting|alerting|alarm)|alarm times?|alarmed/gi,
};

test.each([
  ['de', 'promises speed or completeness', /\blive\b|echtzeit|\bvollständig|lückenlos|komplett/i],
  ['en', 'promises speed or completeness', /\blive\b|real.?time|\bcomplete\b|\binstant/i],
  ['de', 'calls a notification an alarm', /alarm|warn|benachrichtig/i],
  ['en', 'calls a notification an alarm', /alarm|alert|warn/i],
  ['de', 'gives an all-clear', /ruhig|\bsicher\b|keine gefahr|alles (gut|in ordnung)/i],
  ['en', 'gives an all-clear', /quiet|all.clear|\bsafe\b|no danger/i],
  ['de', 'suggests an affiliation', /partner|zusammenarbeit|kooperation|\boffiziell/i],
  ['en', 'suggests an affiliation', /partner|cooperation|\bofficial/i],
  ['de', 'has an exclamation mark', /!/],
  ['en', 'has an exclamation mark', /!/],
  ['de', 'uses a month name that is not Austrian', /Januar/],
])('no %s text %s', (language, _violation, forbiddenPattern) => {
  const violations = [...TRANSLATIONS[language], ...STORE_TEXTS[language]].filter(({ text }) => {
    const prose = text.replace(/\u00ad|https:\S+/g, '').replace(ALLOWED_PHRASES[language], '');
    return forbiddenPattern.test(prose);
  });

  expect(violations).toEqual([]);
});
