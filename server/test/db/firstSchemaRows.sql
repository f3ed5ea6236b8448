-- Rows in the format of the first migration. Do not update them when the schema changes.
insert into departments (id, state_code, name, search_name) values ('b-gols', 'B', 'Gols', 'gols');

insert into incidents (
  id, state_code, source_id, type, type_text, is_drill, is_drill_uncertain, location_precision,
  alarm_at, alarm_time_precision, status, department_ids, fetched_at, first_seen_at,
  notified_department_ids
) values (
  'incident-1', 'B', '1', 'fire', 'Kaminbrand', false, false, 'none',
  '2026-05-12T11:59Z', 'exact', 'active', '{b-gols}', '2026-05-12T12:00Z', '2026-05-12T12:00Z',
  '{b-gols}'
);

insert into subscriptions (push_token, department_ids, updated_at)
values ('fcm:device', '{b-gols}', '2026-05-12T12:00Z');
