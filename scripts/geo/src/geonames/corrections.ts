import type { Settlement } from '../input';

/** Municipality codes that mergers replaced after GeoNames recorded them. */
export const REPLACED_CODES: Record<string, string> = {
  41301: '41346',
  41302: '41345',
  61056: '61060',
  61058: '61061',
};

/** Replacement values by GeoNames id. */
export const ROW_CORRECTIONS: Record<number, Partial<Settlement>> = {
  2761314: { municipalityCode: '32016' }, // Wieselburg
  2761542: { municipalityCode: '61061' }, // Weitersfeld an der Mur
  2771271: { municipalityCode: '62279' }, // Mönichwald
  2782915: { municipalityCode: '61254' }, // Aich
  2766645: { lat: 47.21, lon: 15.82 }, // Sankt Johann bei Herberstein
  2767221: { lat: 48.67, lon: 15.88 }, // Röschitz
  2769504: { lat: 48.12, lon: 14.75 }, // Oed
  2781924: { lat: 48.03, lon: 14.49 }, // Behamberg
  2762732: { lat: 47.26, lon: 11.25 }, // Unterperfuss
  2763300: { lat: 47, lon: 16.31 }, // Tschanigraben
  2763466: { lat: 48.05, lon: 15.61 }, // Traisen
  2763888: { lat: 47.96, lon: 16.3 }, // Tattendorf
  2766437: { lat: 46.76, lon: 15.25 }, // Sankt Peter im Sulmtal
  2768175: { lat: 47.65, lon: 15.93 }, // Raach am Hochgebirge
  2770041: { lat: 47.3, lon: 11.09 }, // Oberhofen im Inntal
  2775796: { lat: 47.07, lon: 15.75 }, // Hofstätten an der Raab
  2780397: { lat: 48.11, lon: 13.9 }, // Edt bei Lambach
  2781764: { lat: 47.46, lon: 9.78 }, // Bildstein
  2761615: { name: 'Weissenbach an der Triesting' },
  2766444: { name: 'St. Peter am Kammersberg' },
  2766553: { name: 'St. Margarethen an der Raab' },
  2766626: { name: 'St. Kathrein am Hauenstein' },
  2771921: { name: 'Maria-Lanzendorf' },
  2777701: { name: 'Groß Gerungs' },
  2777839: { name: 'Großengersdorf' },
  2782321: { name: 'Aspang-Markt' },
  2782347: { name: 'Aschbach-Markt' },
  // Another row of the municipality counts the same inhabitants.
  2601384: { population: 0 }, // Neu-Guntramsdorf
  2768271: { population: 0 }, // Puchheim
  2782285: { population: 0 }, // Attnang
  11551033: { population: 0 }, // Schärding Vorstadt
  11593866: { population: 0 }, // Kirchenviertel
};

/** GeoNames ids of duplicates and of villages with a wrong position or municipality. */
export const EXCLUDED_ROW_IDS = new Set([
  2761669, // Weinzierl bei Krems
  2765095, // Siegersdorf bei Herberstein
  2768148, // Rabenwald
  2768854, // Pichling bei Mooskirchen
  2774294, // Klaus
  2778454, // Glojach
  2772944, // Lanzendorf
  3335088, // Höf
  11592349, // Sonnseite
]);
