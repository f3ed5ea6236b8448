import { expect, test } from 'vitest';
import { parseDepartmentList } from '../../src/departmentImport/parseDepartmentList.js';
import { parseDetail } from '../../src/sources/lowerAustria/departments.js';
import { parseZone } from '../../src/sources/lowerAustria/zones.js';
import {
  burgenland,
  styria,
  tyrol,
  upperAustria,
  vorarlberg,
} from '../sources/support/fixtures.js';

const HEADER = 'state,name,number,municipality';

function parseLines(...lines) {
  return parseDepartmentList([HEADER, ...lines].join('\n'));
}

test.each([
  ['NO,FF Eggenburg,,', parseDetail('{"Dispo":[{"n":"Eggenburg (FF)"}]}', parseZone('08'))],
  ['NO,Winkl,089999,', parseDetail('{"Dispo":[{"n":"Winkl"}]}', parseZone('08'))],
  ['NO,Winkl,89999,', parseDetail('{"Dispo":[{"n":"Winkl"}]}', parseZone('08'))],
  ['OO,Föhrenhügel,407991,', upperAustria.parseRow().departments],
  ['OO,Föhrenhügel,0407991,', upperAustria.parseRow().departments],
  ['ST,FF Kürbisleiten,8801,', styria.parseRow().departments],
  ['T,Gämsenboden,,', tyrol.parseRow().departments],
  ['V,Götzis,,', vorarlberg.parseRow().departments],
  ['B,Freiwillige Feuerwehr Mönchhof,17,', burgenland.parseRow().departments],
])('"%s" has the id that the adapter gives it', (line, [{ id }]) => {
  expect(parseLines(line).departments).toMatchObject([{ id }]);
});

test.each([
  ['semicolons', 'state;name;number;municipality\nOO;Musterau;407991;Grein'],
  ['a byte order mark', `\ufeff${HEADER}\nOO,Musterau,407991,Grein`],
  ['header case', 'State,NAME,Number,Municipality\nOO,Musterau,407991,Grein'],
  ['column order', 'name,municipality,number,state\nMusterau,Grein,407991,OO'],
  ['padding', ' state , name,number ,municipality\n oo , "Musterau" , 407991 ,Grein '],
  ['empty rows', `\n,,,\n${HEADER}\n\n  \nOO,Musterau,407991,Grein\n,,,\n`],
  ['an empty row with the other delimiter', `;;;\n${HEADER}\nOO,Musterau,407991,Grein`],
  ['mixed line endings', `${HEADER}\r\n\nOO,Musterau,407991,Grein\r\n`],
  ['an empty last column', `${HEADER},\nOO,Musterau,407991,Grein,`],
  ["the state's name", `${HEADER}\nOberösterreich,Musterau,407991,Grein`],
])('%s makes no difference', (_variation, text) => {
  expect(parseDepartmentList(text).departments).toEqual([
    {
      id: 'oo-407991',
      name: 'Musterau',
      stateCode: 'OO',
      municipality: 'Grein',
      districtId: '411',
    },
  ]);
});

test('a value in a semicolon-separated file may contain a comma', () => {
  expect(parseDepartmentList('state;name\nB;Werk 1, Halle 2').departments).toMatchObject([
    { name: 'Werk 1, Halle 2' },
  ]);
});

test.each([
  ['SANKT PÖLTEN', 'St. Pölten', '302'],
  ['Mustertal', 'Mustertal', null],
])(
  'the municipality "%s" is stored as "%s" in the district %s',
  (value, municipality, districtId) => {
    expect(parseLines(`NO,Musterau,,${value}`).departments).toMatchObject([
      { municipality, districtId },
    ]);
  },
);

test('the first of several rows with one id counts', () => {
  expect(parseLines('OO,Neuname,407991,', 'OO,Altname,407991,')).toMatchObject({
    departments: [{ name: 'Neuname' }],
    repeatedRowCount: 1,
  });
});

test.each([
  ['W,Musterau,,', '`state` "W" is not one of'],
  ['B,,,', '`name` is empty'],
  ['B,???,,', '`name` "???" denotes no department'],
  ['OO,Musterau,,', '`number` is required'],
  ['ST,Musterau,,', '`number` is required'],
  ['OO,Musterau,4.08E+05,', '`number` "4.08E+05" must consist of digits'],
  ['NO,Winkl,,', 'several departments have this name'],
  ['NO,Musterau,021304,Eggenburg', '`municipality` "Eggenburg" is outside the district'],
  ['B,"Musterau,,\nB,Mustertal",,', 'a quote is misplaced or unclosed'],
  ['B,Musterau', 'the fields do not match'],
  ['B,Musterau,,Gols,Rest', 'the fields do not match'],
  ['B,"Musterau,,', 'a quote is misplaced or unclosed'],
  ['B,M\ufffdnchhof,,', 'the text is not UTF-8'],
])('"%s" is rejected with its line number', (line, cause) => {
  expect(() => parseLines('B,Gols,,', '', line, 'B,Rust,,')).toThrow(`Line 4: ${cause}`);
});

test.each(['', 'B,Gols,,', 'state,name,phone', 'state,name,name', 'state\tname'])(
  'the header %j is rejected',
  (header) => {
    expect(() => parseDepartmentList(header)).toThrow('Line 1: expected a header');
  },
);
