CREATE TABLE "departments" (
	"id" text PRIMARY KEY NOT NULL,
	"state_code" text NOT NULL,
	"name" text NOT NULL,
	"municipality" text,
	"district_id" text
);
--> statement-breakpoint
CREATE TABLE "incidents" (
	"id" text PRIMARY KEY NOT NULL,
	"state_code" text NOT NULL,
	"source_id" text NOT NULL,
	"district_id" text,
	"municipality" text,
	"location_text" text,
	"type" text NOT NULL,
	"type_code" text,
	"type_text" text,
	"is_drill" boolean NOT NULL,
	"is_drill_uncertain" boolean NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"location_precision" text NOT NULL,
	"alarm_at" timestamp (3) with time zone NOT NULL,
	"alarm_time_precision" text NOT NULL,
	"ended_at" timestamp (3) with time zone,
	"end_time_precision" text,
	"status" text NOT NULL,
	"department_ids" text[] NOT NULL,
	"source_updated_at" timestamp (3) with time zone,
	"fetched_at" timestamp (3) with time zone NOT NULL,
	"first_seen_at" timestamp (3) with time zone NOT NULL,
	"last_listed_at" timestamp (3) with time zone,
	"detail_fetched_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sources" (
	"state_code" text PRIMARY KEY NOT NULL,
	"next_poll_at" timestamp (3) with time zone,
	"last_poll_ok" boolean DEFAULT false NOT NULL,
	"first_ok_at" timestamp (3) with time zone,
	"last_ok_at" timestamp (3) with time zone,
	"last_error" text,
	"last_error_at" timestamp (3) with time zone,
	"source_updated_at" timestamp (3) with time zone,
	"skipped_row_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE INDEX "incidents_state_alarm_index" ON "incidents" USING btree ("state_code","alarm_at");--> statement-breakpoint
CREATE INDEX "incidents_active_index" ON "incidents" USING btree ("state_code") WHERE "incidents"."status" = 'active';--> statement-breakpoint
CREATE INDEX "incidents_department_ids_index" ON "incidents" USING gin ("department_ids");