/** State codes in the order of the first digit of an official code. */
const STATE_CODES = ['B', 'K', 'NO', 'OO', 'S', 'ST', 'T', 'V', 'W'];

/** The districts of the six covered states, by official code. */
export const DISTRICT_NAMES: Record<string, string> = {
  101: 'Eisenstadt',
  102: 'Rust',
  103: 'Eisenstadt-Umgebung',
  104: 'Güssing',
  105: 'Jennersdorf',
  106: 'Mattersburg',
  107: 'Neusiedl am See',
  108: 'Oberpullendorf',
  109: 'Oberwart',

  301: 'Krems-Stadt',
  302: 'St. Pölten-Stadt',
  303: 'Waidhofen an der Ybbs',
  304: 'Wiener Neustadt-Stadt',
  305: 'Amstetten',
  306: 'Baden',
  307: 'Bruck an der Leitha',
  308: 'Gänserndorf',
  309: 'Gmünd',
  310: 'Hollabrunn',
  311: 'Horn',
  312: 'Korneuburg',
  313: 'Krems-Land',
  314: 'Lilienfeld',
  315: 'Melk',
  316: 'Mistelbach',
  317: 'Mödling',
  318: 'Neunkirchen',
  319: 'St. Pölten-Land',
  320: 'Scheibbs',
  321: 'Tulln',
  322: 'Waidhofen an der Thaya',
  323: 'Wiener Neustadt-Land',
  325: 'Zwettl',

  401: 'Linz',
  402: 'Steyr',
  403: 'Wels',
  404: 'Braunau',
  405: 'Eferding',
  406: 'Freistadt',
  407: 'Gmunden',
  408: 'Grieskirchen',
  409: 'Kirchdorf',
  410: 'Linz-Land',
  411: 'Perg',
  412: 'Ried',
  413: 'Rohrbach',
  414: 'Schärding',
  415: 'Steyr-Land',
  416: 'Urfahr-Umgebung',
  417: 'Vöcklabruck',
  418: 'Wels-Land',

  601: 'Graz',
  603: 'Deutschlandsberg',
  606: 'Graz-Umgebung',
  610: 'Leibnitz',
  611: 'Leoben',
  612: 'Liezen',
  614: 'Murau',
  616: 'Voitsberg',
  617: 'Weiz',
  620: 'Murtal',
  621: 'Bruck-Mürzzuschlag',
  622: 'Hartberg-Fürstenfeld',
  623: 'Südoststeiermark',

  701: 'Innsbruck-Stadt',
  702: 'Imst',
  703: 'Innsbruck-Land',
  704: 'Kitzbühel',
  705: 'Kufstein',
  706: 'Landeck',
  707: 'Lienz',
  708: 'Reutte',
  709: 'Schwaz',

  801: 'Bludenz',
  802: 'Bregenz',
  803: 'Dornbirn',
  804: 'Feldkirch',
};

export function getDistrictId(municipalityCode: string): string {
  return municipalityCode.slice(0, 3);
}

/** `officialCode` is a district id or a municipality code. */
export function getStateCode(officialCode: string): string {
  const stateCode = STATE_CODES[Number(officialCode[0]) - 1];
  if (!stateCode) throw new Error(`Code "${officialCode}" does not start with a digit from 1 to 9`);
  return stateCode;
}

export function isCoveredDistrict(districtId: string): boolean {
  return districtId in DISTRICT_NAMES;
}
