CREATE TABLE "recording_gaps" (
	"state_code" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "recording_gaps_state_code_ended_at_pk" PRIMARY KEY("state_code","ended_at")
);
