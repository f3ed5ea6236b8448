/** Official district codes, indexed by the source's district number. */
export const DISTRICT_IDS = [
  '404', // Braunau
  '405', // Eferding
  '406', // Freistadt
  '407', // Gmunden
  '408', // Grieskirchen
  '409', // Kirchdorf
  '410', // Linz-Land
  '411', // Perg
  '412', // Ried im Innkreis
  '413', // Rohrbach
  '414', // Schärding
  '415', // Steyr-Land
  '416', // Urfahr-Umgebung
  '417', // Vöcklabruck
  '418', // Wels-Land
  '402', // Steyr
  '403', // Wels
  '401', // Linz
];

export function getDistrictId(districtNumber: number | null): string | null {
  return districtNumber === null ? null : (DISTRICT_IDS[districtNumber] ?? null);
}
