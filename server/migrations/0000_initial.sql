CREATE TABLE "feedback" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"received_at" timestamp with time zone DEFAULT now() NOT NULL,
	"message" text NOT NULL,
	"email" text,
	"diagnostics" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "screenshots" (
	"feedback_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"extension" text NOT NULL,
	"content" "bytea" NOT NULL,
	CONSTRAINT "screenshots_feedback_id_position_pk" PRIMARY KEY("feedback_id","position")
);
--> statement-breakpoint
ALTER TABLE "screenshots" ADD CONSTRAINT "screenshots_feedback_id_feedback_id_fk" FOREIGN KEY ("feedback_id") REFERENCES "public"."feedback"("id") ON DELETE cascade ON UPDATE no action;