CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"revision" integer NOT NULL,
	"connection" json,
	"settings" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "movements" (
	"sequence" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "movements_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"connection_id" uuid NOT NULL,
	"posting_id" uuid NOT NULL,
	"posting_date" text NOT NULL,
	"posted_at" timestamp (3) with time zone NOT NULL,
	"erp_numbers" json NOT NULL,
	"document_id" text NOT NULL,
	"document_number" text NOT NULL,
	"kind" text NOT NULL,
	"location_code" text NOT NULL,
	"line_id" text NOT NULL,
	"source_no" text NOT NULL,
	"partner_name" text NOT NULL,
	"item_no" text NOT NULL,
	"item_name" text NOT NULL,
	"variant_code" text NOT NULL,
	"uom" text NOT NULL,
	"id" uuid NOT NULL,
	"bin_code" text,
	"lot_no" text,
	"expiry_date" text,
	"pallet_id" text,
	"qty" text NOT NULL,
	"scanned_at" text NOT NULL,
	"scan_date" text NOT NULL,
	"user_id" uuid NOT NULL,
	"user_name" text NOT NULL,
	"device_id" uuid NOT NULL,
	"typed" boolean NOT NULL,
	"per_unit" boolean NOT NULL,
	"split_from" uuid
);
--> statement-breakpoint
CREATE TABLE "posting_voids" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"state" text NOT NULL,
	"request" json NOT NULL,
	"user_name" text NOT NULL,
	"user_email" text NOT NULL,
	"connection" json,
	"erp_numbers" json NOT NULL,
	CONSTRAINT "posting_voids_pkey" PRIMARY KEY("id","company_id")
);
--> statement-breakpoint
CREATE TABLE "postings" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"state" text NOT NULL,
	"connection_id" uuid NOT NULL,
	"connection" json NOT NULL,
	"document_id" text NOT NULL,
	"document_number" text NOT NULL,
	"kind" text NOT NULL,
	"location_code" text NOT NULL,
	"partner_name" text NOT NULL,
	"device_id" uuid NOT NULL,
	"created_at" text NOT NULL,
	"posting_date" text NOT NULL,
	"author_id" uuid NOT NULL,
	"author_name" text NOT NULL,
	"author_email" text NOT NULL,
	"approver_name" text,
	"entry_count" integer NOT NULL,
	"pallet_ids" text[] NOT NULL,
	"shorts" json,
	"open_attempt_count" integer NOT NULL,
	"sent_at" timestamp (3) with time zone,
	"checked_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"error" json,
	"is_stale" boolean NOT NULL,
	"erp_numbers" json NOT NULL,
	"payload_hash" text NOT NULL,
	"payload" json NOT NULL,
	CONSTRAINT "postings_pkey" PRIMARY KEY("id","company_id")
);
--> statement-breakpoint
CREATE TABLE "presence" (
	"connection_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"location_code" text NOT NULL,
	"user_name" text NOT NULL,
	"document_ids" json NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "presence_pkey" PRIMARY KEY("connection_id","device_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"previous_token_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_failures" (
	"email_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "snapshot_records" (
	"connection_id" uuid NOT NULL,
	"location_code" text NOT NULL,
	"type" text NOT NULL,
	"key" text NOT NULL,
	"version" bigint NOT NULL,
	"hash" text,
	"size" integer NOT NULL,
	"value" json,
	CONSTRAINT "snapshot_records_pkey" PRIMARY KEY("key","type","connection_id","location_code")
);
--> statement-breakpoint
CREATE TABLE "snapshots" (
	"connection_id" uuid NOT NULL,
	"location_code" text NOT NULL,
	"version" bigint NOT NULL,
	"floor" bigint NOT NULL,
	"read_at" timestamp (3) with time zone,
	"last_started_refresh" bigint NOT NULL,
	"last_finished_refresh" bigint NOT NULL,
	"leased_at" timestamp (3) with time zone,
	"failed_at" timestamp (3) with time zone,
	"error" json,
	CONSTRAINT "snapshots_pkey" PRIMARY KEY("connection_id","location_code")
);
--> statement-breakpoint
CREATE TABLE "sscc_counters" (
	"gs1_prefix" text PRIMARY KEY NOT NULL,
	"next_serial" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"role" text NOT NULL,
	"location_code" text,
	"active" boolean NOT NULL,
	"password_hash" text NOT NULL,
	"badge_hash" text,
	"pin_hash" text,
	"pin_failure_count" integer NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_badge_hash_unique" UNIQUE("badge_hash")
);
--> statement-breakpoint
ALTER TABLE "posting_voids" ADD CONSTRAINT "posting_voids_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "postings" ADD CONSTRAINT "postings_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "movements_by_lot" ON "movements" USING btree ("lot_no","item_no") WHERE lot_no is not null;--> statement-breakpoint
CREATE INDEX "movements_by_pallet" ON "movements" USING btree ("pallet_id") WHERE pallet_id is not null;--> statement-breakpoint
CREATE INDEX "movements_by_source" ON "movements" USING btree ("source_no","kind");--> statement-breakpoint
CREATE INDEX "movements_by_document" ON "movements" USING btree ("document_id");--> statement-breakpoint
CREATE INDEX "movements_typed" ON "movements" USING btree ("posting_date") WHERE typed;--> statement-breakpoint
CREATE INDEX "postings_by_state" ON "postings" USING btree ("state","company_id","updated_at");--> statement-breakpoint
CREATE INDEX "postings_by_date" ON "postings" USING btree ("connection_id","posting_date");--> statement-breakpoint
CREATE INDEX "postings_open" ON "postings" USING btree ("connection_id") WHERE open_attempt_count > 0;--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_failures_by_email" ON "sign_in_failures" USING btree ("email_hash");--> statement-breakpoint
CREATE INDEX "snapshot_records_by_version" ON "snapshot_records" USING btree ("connection_id","location_code","version") WHERE version > 0;