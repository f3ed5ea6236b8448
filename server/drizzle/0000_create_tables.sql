CREATE TABLE "departments" (
	"id" text PRIMARY KEY NOT NULL,
	"state_code" text NOT NULL,
	"name" text NOT NULL,
	"municipality" text,
	"district_id" text,
	"search_name" text NOT NULL,
	"search_municipality" text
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
	"absent_since" timestamp (3) with time zone,
	"detail_fetched_at" timestamp (3) with time zone,
	"notified_department_ids" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "outbox" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "outbox_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"incident_id" text NOT NULL,
	"subscription_id" bigint NOT NULL,
	"provider" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"next_attempt_at" timestamp (3) with time zone,
	"retry_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "outbox_incident_subscription_unique" UNIQUE("incident_id","subscription_id")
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
	"source_update_seen_at" timestamp (3) with time zone,
	"skipped_row_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "subscriptions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"push_token" text NOT NULL,
	"department_ids" text[] NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "subscriptions_push_token_unique" UNIQUE("push_token")
);
--> statement-breakpoint
ALTER TABLE "outbox" ADD CONSTRAINT "outbox_incident_id_incidents_id_fk" FOREIGN KEY ("incident_id") REFERENCES "public"."incidents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outbox" ADD CONSTRAINT "outbox_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "incidents_state_alarm_index" ON "incidents" USING btree ("state_code","alarm_at");--> statement-breakpoint
CREATE INDEX "incidents_active_index" ON "incidents" USING btree ("state_code") WHERE "incidents"."status" = 'active';--> statement-breakpoint
CREATE INDEX "incidents_department_ids_index" ON "incidents" USING gin ("department_ids");--> statement-breakpoint
CREATE INDEX "outbox_subscription_index" ON "outbox" USING btree ("subscription_id");--> statement-breakpoint
CREATE INDEX "outbox_pending_index" ON "outbox" USING btree ("provider","next_attempt_at") WHERE "outbox"."next_attempt_at" is not null;--> statement-breakpoint
CREATE INDEX "subscriptions_department_ids_index" ON "subscriptions" USING gin ("department_ids");