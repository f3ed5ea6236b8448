import { createSlug } from '../../text/names.js';

/**
 * The slugs of names that several departments share, with the zones known to have one. A name in
 * this table gets the zone in its id, so adding or removing one changes stored ids. Namesakes
 * within one zone cannot be distinguished.
 */
export const REPEATED_NAME_ZONES = new Map([
  ['aigen', ['01', '02', '20', '21']],
  ['altenmarkt', ['02', '12', '13']],
  ['altmanns', ['05', '13']],
  ['asparn', ['13', '19']],
  ['atzelsdorf', ['08', '13']],
  ['brand', ['05', '22']],
  ['bruderndorf', ['09', '22']],
  ['diepolz', ['13', '15']],
  ['dietersdorf', ['07', '19']],
  ['dietmanns', ['05', '20']],
  ['eggendorf', ['09', '21']],
  ['eggersdorf', ['13', '20']],
  ['eschenau', ['11', '20']],
  ['fahrafeld', ['02', '17']],
  ['frauendorf', ['07', '17', '19']],
  ['goschenreith', ['20']],
  ['grafenschlag', ['20', '22']],
  ['griesbach', ['20', '22']],
  ['grossau', ['02', '20']],
  ['gschwendt', ['22']],
  ['gutenbrunn', ['17', '22']],
  ['haindorf', ['01', '17']],
  ['hetzmannsdorf', ['07', '09']],
  ['hochstrass', ['01', '02']],
  ['hoermanns', ['05', '22']],
  ['hohenau', ['04', '20']],
  ['hohenwarth', ['07', '20']],
  ['hollenstein', ['01', '05']],
  ['katzelsdorf', ['13', '19', '21']],
  ['kirchbach', ['19', '22']],
  ['kleinschoenau', ['20', '22']],
  ['koenigsbrunn', ['09', '19']],
  ['lembach', ['21', '22']],
  ['leopoldsdorf', ['03', '04', '05']],
  ['loosdorf', ['12', '13']],
  ['merkersdorf', ['07', '09']],
  ['mistelbach', ['05', '13']],
  ['neusiedl', ['02', '21']],
  ['nonndorf', ['20', '22']],
  ['obergruenbach', ['10', '20']],
  ['oed', ['01', '21']],
  ['ottenthal', ['13', '19']],
  ['peigarten', ['07', '20']],
  ['pellendorf', ['03', '13']],
  ['puch', ['07', '20']],
  ['roehrenbach', ['08', '19']],
  ['roggendorf', ['08', '12']],
  ['rohrbach', ['01', '07', '11', '20']],
  ['rohrendorf', ['07', '10']],
  ['roseldorf', ['07', '09']],
  ['schlag', ['05', '15', '21']],
  ['schoenau', ['04', '05']],
  ['schoenfeld', ['20', '22']],
  ['schwarzenbach', ['17', '21']],
  ['seebarn', ['09', '19']],
  ['siegersdorf', ['02', '17']],
  ['sierndorf', ['04', '09']],
  ['sittendorf', ['10', '14']],
  ['sparbach', ['14', '20']],
  ['steinbach', ['05', '09', '17']],
  ['suessenbach', ['05', '20']],
  ['tautendorf', ['08']],
  ['thal', ['21']],
  ['wachtberg', ['01', '05']],
  ['weissenbach', ['02', '14', '20']],
  ['wilfersdorf', ['13', '19']],
  ['willendorf', ['10', '15']],
  ['winkl', ['08', '19']],
  ['wolfsbach', ['01', '08']],
  ['zissersdorf', ['08', '09']],
  ['zwentendorf', ['13', '19']],
]);

/** The slugs of villages whose name matches a municipality in another zone, with their own zones. */
export const MUNICIPALITY_NAMESAKES = new Map([
  ['aggsbach', ['12']],
  ['buchbach', ['20']],
  ['harmannsdorf', ['08']],
  ['hoehenberg', ['05']],
  ['kirchstetten', ['13']],
  ['pyhra', ['13']],
  ['wolfpassing', ['19']],
]);

/** The zones in which a settlement with the ambiguous `name` is known. Empty for any other name. */
export function listNamesakeZoneCodes(name: string): string[] {
  const slug = createSlug(name);
  return REPEATED_NAME_ZONES.get(slug) ?? MUNICIPALITY_NAMESAKES.get(slug) ?? [];
}
