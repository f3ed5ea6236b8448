import { STATES } from '../../src/constants/states';
import { STORE_TEXTS, TRANSLATIONS } from './texts';

const findText = (texts, expectedKey) => texts.find(({ key }) => key === expectedKey).text;

describe.each(['de', 'en'])('the %s store listing', (language) => {
  const description = findText(STORE_TEXTS[language], 'Description');

  test.each(STORE_TEXTS[language])('$key fits $maxLength characters', ({ text, maxLength }) => {
    expect(text.length).toBeLessThanOrEqual(maxLength);
  });

  test("contains the app's independence statement", () => {
    expect(description).toContain(findText(TRANSLATIONS[language], 'independence.statement'));
  });

  test.each(Object.values(STATES))('links to $sourceName', ({ sourceName, sourceUrl }) => {
    expect(description).toContain(`${sourceName}: ${sourceUrl}`);
  });
});
