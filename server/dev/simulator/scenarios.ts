/** `weight` is the relative frequency in the background activity. */
export const SCENARIOS = {
  fire: { weight: 2, departmentCount: 4 },
  vehicleFire: { weight: 2, departmentCount: 2 },
  chimneyFire: { weight: 2, departmentCount: 1 },
  fireAlarm: { weight: 7, departmentCount: 1 },
  technical: { weight: 9, departmentCount: 1 },
  roadAccident: { weight: 5, departmentCount: 2 },
  stormDamage: { weight: 5, departmentCount: 1 },
  flooding: { weight: 4, departmentCount: 1 },
  doorOpening: { weight: 5, departmentCount: 1 },
  rescue: { weight: 2, departmentCount: 3 },
  animalRescue: { weight: 2, departmentCount: 1 },
  hazmat: { weight: 3, departmentCount: 2 },
  fireWatch: { weight: 3, departmentCount: 1 },
  drill: { weight: 2, departmentCount: 2 },
  uncertainDrill: { weight: 2, departmentCount: 1 },
};

export type ScenarioName = keyof typeof SCENARIOS;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];
