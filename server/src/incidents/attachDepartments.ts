import type { Incident } from './schemas.js';

export type IncidentWithoutNames = Omit<Incident, 'departments'>;

/** `departmentNames` maps department ids to names. */
export function attachDepartments(
  incident: IncidentWithoutNames,
  departmentNames: ReadonlyMap<string, string>,
): Incident {
  const departments = incident.departmentIds.flatMap((id) => {
    const name = departmentNames.get(id);
    return name === undefined ? [] : { id, name };
  });
  return { ...incident, departments };
}
