/** Three decimals are about 100 m. */
export const COORDINATE_DECIMALS = 3;

export function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMALS));
}
