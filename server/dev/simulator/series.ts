import type { StateCode } from '../../src/states/states.js';
import type { IncidentTemplate } from './createIncident.js';
import { hasOwnAreaCode, MUNICIPALITIES } from './municipalities.js';
import type { Random } from './random.js';
import { SCENARIO_NAMES, SCENARIOS } from './scenarios.js';

/** A sequence of incidents, with one draw of templates per period. */
export interface Series {
  periodMinutes: number;
  /** Its incidents last for their whole period, so the series is visible at every moment. */
  isContinuous: boolean;
  drawTemplates(stateCode: StateCode, random: Random): IncidentTemplate[];
}

const WEIGHTED_SCENARIO_NAMES = SCENARIO_NAMES.flatMap((name) =>
  Array.from({ length: SCENARIOS[name].weight }, () => name),
);

function defineRandomSeries(periodMinutes: number): Series {
  return {
    periodMinutes,
    isContinuous: false,
    drawTemplates: (stateCode, random) => [
      {
        scenario: random.drawElement(WEIGHTED_SCENARIO_NAMES),
        municipality: random.drawElement(MUNICIPALITIES[stateCode]),
      },
    ],
  };
}

function defineContinuousSeries(
  periodMinutes: number,
  template: Omit<IncidentTemplate, 'municipality'>,
  isEligible = hasOwnAreaCode,
): Series {
  return {
    periodMinutes,
    isContinuous: true,
    drawTemplates: (stateCode, random) => [
      {
        ...template,
        municipality: random.drawElement(MUNICIPALITIES[stateCode].filter(isEligible)),
      },
    ],
  };
}

/** Three incidents in one district, two of them at one point. */
const STORM_SERIES: Series = {
  periodMinutes: 130,
  isContinuous: true,
  drawTemplates(stateCode, random) {
    const municipality = random.drawElement(MUNICIPALITIES[stateCode]);
    const neighbor = random.drawElement(
      MUNICIPALITIES[stateCode].filter(({ districtId }) => districtId === municipality.districtId),
    );
    return [
      { scenario: 'stormDamage', municipality },
      { scenario: 'flooding', municipality },
      { scenario: 'technical', municipality: neighbor },
    ];
  },
};

/** Keeps a department that the search for "Ba" finds in an active incident. */
const FIRE_SERIES = defineContinuousSeries(110, { scenario: 'fire' }, ({ name }) =>
  name.startsWith('Ba'),
);

const COMMON_SERIES = [
  STORM_SERIES,
  FIRE_SERIES,
  defineContinuousSeries(100, { scenario: 'drill' }),
  defineContinuousSeries(140, { scenario: 'technical', omit: ['location', 'departments'] }),
];

export const SERIES_BY_STATE: Record<StateCode, Series[]> = {
  NO: [
    ...COMMON_SERIES,
    defineRandomSeries(14),
    defineContinuousSeries(70, { scenario: 'rescue' }),
    defineContinuousSeries(90, { scenario: 'hazmat' }),
    defineContinuousSeries(150, { scenario: 'fireWatch', omit: ['departments'] }),
    defineContinuousSeries(80, {
      scenario: 'roadAccident',
      locationText: 'FR Wien',
      omit: ['municipality'],
    }),
  ],
  OO: [
    ...COMMON_SERIES,
    defineRandomSeries(24),
    defineContinuousSeries(70, { scenario: 'uncertainDrill' }),
    defineContinuousSeries(90, { scenario: 'uncertainDrill' }),
  ],
  ST: [...COMMON_SERIES, defineRandomSeries(40)],
  T: [...COMMON_SERIES, defineRandomSeries(60)],
  V: [...COMMON_SERIES, defineRandomSeries(90)],
  B: [...COMMON_SERIES, defineRandomSeries(70)],
};
