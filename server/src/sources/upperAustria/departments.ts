import type { Department } from '../../departments/schemas.js';
import { stripDepartmentPrefix } from '../../text/names.js';
import type { DirectoryEntry } from '../adapter.js';
import { createDepartment, requireNumber } from '../common/departments.js';
import { getDistrictId } from './districts.js';

const CALL_SIGN_PREFIX = /^Feuerwehr\/Florian /i;
const CALL_SIGN_NUMBER = / ?\(\d+\)$/;
const LEADING_ZEROS = /^0+(?=\d)/;
/** The digit 4, the source's district number and a serial number. */
const LOCAL_DEPARTMENT_NUMBER = /^4(\d{2})\d{3}$/;

/** Numbers that several units share, each of them under its own name. */
const SHARED_NUMBERS = new Map([
  ['403102', { name: 'Bad Ischl', districtId: '407' }],
  ['415101', { name: 'Steyr', districtId: '402' }],
  ['417180', { name: 'Bezirks-Feuerwehrkommando', districtId: null }],
  ['418920', { name: 'Wasserrettung (ÖWR)', districtId: null }],
]);

export function parseDepartment(number: string, publishedName: string): Department | null {
  const districtNumber = LOCAL_DEPARTMENT_NUMBER.exec(number)?.[1];
  const name = publishedName.replace(CALL_SIGN_PREFIX, '').replace(CALL_SIGN_NUMBER, '');
  return createDepartment({
    stateCode: 'OO',
    key: number,
    name: stripDepartmentPrefix(name),
    districtId: districtNumber ? getDistrictId(Number(districtNumber)) : null,
    ...SHARED_NUMBERS.get(number),
  });
}

export function parseDirectoryEntry(entry: DirectoryEntry): Department | null {
  return parseDepartment(requireNumber(entry).replace(LEADING_ZEROS, ''), entry.name);
}
