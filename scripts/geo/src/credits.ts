import type { Credit } from './input';

export const GEONAMES_CREDIT: Credit = {
  name: 'GeoNames',
  license: 'CC BY 4.0',
  url: 'https://www.geonames.org/',
};

export const OPENSTREETMAP_CREDIT: Credit = {
  name: 'OpenStreetMap',
  license: 'ODbL 1.0',
  url: 'https://www.openstreetmap.org/copyright',
};

export const STATISTIK_AUSTRIA_CREDIT: Credit = {
  name: 'Statistik Austria',
  license: 'CC BY 4.0',
  url: 'https://data.statistik.gv.at/',
};
