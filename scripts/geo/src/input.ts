import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson';

export interface Settlement {
  name: string;
  municipalityCode: string;
  /** True only if `name` is the official name of the municipality `municipalityCode`. */
  isMunicipality: boolean;
  population: number;
  lat: number;
  lon: number;
}

export interface Credit {
  name: string;
  license: string;
  url: string;
}

export type PolygonLayer<Properties> = FeatureCollection<Polygon | MultiPolygon, Properties>;

/** What either data source provides to the pipeline. */
export interface Input {
  /** WGS 84 polygons that cover Austria without gaps; a district may have any number of them. */
  areas: PolygonLayer<{ districtId: string }>;
  /** Resolution at which the outlines fit the app's size limit. */
  simplifyIntervalMeters: number;
  settlements: Settlement[];
  origin: { isApproximate: boolean; credits: Credit[] };
}
