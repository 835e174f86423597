CREATE TABLE "circles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"key_version" integer DEFAULT 1 NOT NULL,
	"key_was_in_invite" boolean DEFAULT false NOT NULL,
	"key_is_with_leaver" boolean DEFAULT false NOT NULL,
	"last_record_ts" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"lookup_hash" text PRIMARY KEY NOT NULL,
	"circle_id" uuid NOT NULL,
	"sealed" "bytea" NOT NULL,
	"expires_at" bigint NOT NULL,
	"used_by" uuid
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY NOT NULL,
	"circle_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"role" text NOT NULL,
	"joined_ts" bigint NOT NULL,
	"lost_by" uuid
);
--> statement-breakpoint
CREATE TABLE "challenges" (
	"id" uuid PRIMARY KEY NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seal_key" text NOT NULL,
	"sign_key" text NOT NULL,
	"token_hash" text NOT NULL,
	"push_token" text,
	"paused_until" bigint,
	"created_at" bigint NOT NULL,
	CONSTRAINT "devices_token_hash" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "gazetteer_blocks" (
	"source_id" integer NOT NULL,
	"row" integer NOT NULL,
	"column" integer NOT NULL,
	"packed" text NOT NULL,
	CONSTRAINT "gazetteer_blocks_row_column_source_id_pk" PRIMARY KEY("row","column","source_id")
);
--> statement-breakpoint
CREATE TABLE "gazetteer_help_sites" (
	"source_id" integer NOT NULL,
	"kind" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"name" text,
	"address" text,
	"phone" text,
	"has_emergency_room" boolean,
	"specialty" text,
	"as_of" text
);
--> statement-breakpoint
CREATE TABLE "gazetteer_houses" (
	"source_id" integer NOT NULL,
	"street_id" integer NOT NULL,
	"key" text NOT NULL,
	"number" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	CONSTRAINT "gazetteer_houses_source_id_street_id_key_pk" PRIMARY KEY("source_id","street_id","key")
);
--> statement-breakpoint
CREATE TABLE "gazetteer_listed_areas" (
	"source_id" integer NOT NULL,
	"kind" text NOT NULL,
	"south" double precision NOT NULL,
	"west" double precision NOT NULL,
	"north" double precision NOT NULL,
	"east" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "gazetteer_mapped_cells" (
	"source_id" integer NOT NULL,
	"row" integer NOT NULL,
	"column" integer NOT NULL,
	"patches" bit(2500) NOT NULL,
	CONSTRAINT "gazetteer_mapped_cells_row_column_source_id_pk" PRIMARY KEY("row","column","source_id")
);
--> statement-breakpoint
CREATE TABLE "gazetteer_names" (
	"source_id" integer NOT NULL,
	"id" integer NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"detail" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"weight" real NOT NULL,
	"radius_m" integer,
	"words" text[] NOT NULL,
	"terms" "tsvector" NOT NULL,
	CONSTRAINT "gazetteer_names_source_id_id_pk" PRIMARY KEY("source_id","id")
);
--> statement-breakpoint
CREATE TABLE "gazetteer_sources" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "gazetteer_sources_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"format" text NOT NULL,
	"name" text NOT NULL,
	"credit" text NOT NULL,
	"fingerprint" text,
	CONSTRAINT "gazetteer_sources_format_name_unique" UNIQUE("format","name")
);
--> statement-breakpoint
CREATE TABLE "holds" (
	"circle_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"due_ts" bigint NOT NULL,
	"is_cancelled" boolean DEFAULT false NOT NULL,
	"envelope" "bytea" NOT NULL,
	"place_id" uuid,
	"awaited_member_id" uuid,
	CONSTRAINT "holds_circle_id_id_pk" PRIMARY KEY("circle_id","id")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"circle_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"ts" bigint NOT NULL,
	"size_bytes" integer NOT NULL,
	"sealed" "bytea" NOT NULL,
	CONSTRAINT "media_circle_id_id_pk" PRIMARY KEY("circle_id","id")
);
--> statement-breakpoint
CREATE TABLE "points" (
	"id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"received_us" bigint NOT NULL,
	"envelope" "bytea" NOT NULL,
	CONSTRAINT "points_member_id_id_pk" PRIMARY KEY("member_id","id")
);
--> statement-breakpoint
CREATE TABLE "push_jobs" (
	"device_id" uuid NOT NULL,
	"record_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"priority" text NOT NULL,
	"failures" integer NOT NULL,
	"due_ts" bigint NOT NULL,
	CONSTRAINT "push_jobs_device_id_record_id_pk" PRIMARY KEY("device_id","record_id")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"circle_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"ts" bigint NOT NULL,
	"type" text NOT NULL,
	"sender_id" uuid NOT NULL,
	"subject_id" uuid,
	"is_standing" boolean NOT NULL,
	"envelope" "bytea" NOT NULL,
	CONSTRAINT "records_circle_id_id_pk" PRIMARY KEY("circle_id","id")
);
--> statement-breakpoint
CREATE TABLE "checkouts" (
	"circle_id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"expires_at" bigint NOT NULL,
	CONSTRAINT "checkouts_member" UNIQUE("member_id")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"circle_id" uuid PRIMARY KEY NOT NULL,
	"payer_member_id" uuid NOT NULL,
	"product_id" text NOT NULL,
	"expires_at" bigint NOT NULL,
	"status" text NOT NULL,
	"will_renew" boolean DEFAULT false NOT NULL,
	"purchase_id" text,
	"receipt" jsonb,
	"moved_at" bigint,
	"recheck_at" bigint,
	CONSTRAINT "subscriptions_purchase" UNIQUE("purchase_id")
);
--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_circle_id_circles_id_fk" FOREIGN KEY ("circle_id") REFERENCES "public"."circles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_circle_id_circles_id_fk" FOREIGN KEY ("circle_id") REFERENCES "public"."circles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gazetteer_blocks" ADD CONSTRAINT "gazetteer_blocks_source_id_gazetteer_sources_id_fk" FOREIGN KEY ("source_id") REFERENCES "public"."gazetteer_sources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gazetteer_help_sites" ADD CONSTRAINT "gazetteer_help_sites_source_id_gazetteer_sources_id_fk" FOREIGN KEY ("source_id") REFERENCES "public"."gazetteer_sources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gazetteer_houses" ADD CONSTRAINT "gazetteer_houses_source_id_gazetteer_sources_id_fk" FOREIGN KEY ("source_id") REFERENCES "public"."gazetteer_sources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gazetteer_listed_areas" ADD CONSTRAINT "gazetteer_listed_areas_source_id_gazetteer_sources_id_fk" FOREIGN KEY ("source_id") REFERENCES "public"."gazetteer_sources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gazetteer_mapped_cells" ADD CONSTRAINT "gazetteer_mapped_cells_source_id_gazetteer_sources_id_fk" FOREIGN KEY ("source_id") REFERENCES "public"."gazetteer_sources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gazetteer_names" ADD CONSTRAINT "gazetteer_names_source_id_gazetteer_sources_id_fk" FOREIGN KEY ("source_id") REFERENCES "public"."gazetteer_sources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holds" ADD CONSTRAINT "holds_circle_id_circles_id_fk" FOREIGN KEY ("circle_id") REFERENCES "public"."circles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holds" ADD CONSTRAINT "holds_sender_id_members_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holds" ADD CONSTRAINT "holds_awaited_member_id_members_id_fk" FOREIGN KEY ("awaited_member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_circle_id_circles_id_fk" FOREIGN KEY ("circle_id") REFERENCES "public"."circles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_jobs" ADD CONSTRAINT "push_jobs_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_circle_id_circles_id_fk" FOREIGN KEY ("circle_id") REFERENCES "public"."circles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checkouts" ADD CONSTRAINT "checkouts_circle_id_circles_id_fk" FOREIGN KEY ("circle_id") REFERENCES "public"."circles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checkouts" ADD CONSTRAINT "checkouts_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_circle_id_circles_id_fk" FOREIGN KEY ("circle_id") REFERENCES "public"."circles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "invites_circle" ON "invites" USING btree ("circle_id");--> statement-breakpoint
CREATE UNIQUE INDEX "members_circle_device" ON "members" USING btree ("circle_id","device_id");--> statement-breakpoint
CREATE INDEX "members_device" ON "members" USING btree ("device_id");--> statement-breakpoint
CREATE INDEX "gazetteer_help_sites_spot" ON "gazetteer_help_sites" USING btree ("kind","lat","lon");--> statement-breakpoint
CREATE INDEX "gazetteer_names_terms" ON "gazetteer_names" USING gin ("terms");--> statement-breakpoint
CREATE INDEX "gazetteer_names_towns" ON "gazetteer_names" USING btree ("lat","lon") WHERE "gazetteer_names"."kind" = 'town';--> statement-breakpoint
CREATE INDEX "holds_due" ON "holds" USING btree ("due_ts");--> statement-breakpoint
CREATE INDEX "holds_sender" ON "holds" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "holds_awaited_member" ON "holds" USING btree ("awaited_member_id");--> statement-breakpoint
CREATE INDEX "media_recent" ON "media" USING btree ("circle_id","ts");--> statement-breakpoint
CREATE INDEX "points_member_received" ON "points" USING btree ("member_id","received_us");--> statement-breakpoint
CREATE INDEX "push_jobs_due" ON "push_jobs" USING btree ("priority","due_ts");--> statement-breakpoint
CREATE UNIQUE INDEX "records_order" ON "records" USING btree ("circle_id","ts");--> statement-breakpoint
CREATE INDEX "records_standing" ON "records" USING btree ("circle_id","type","ts") WHERE is_standing;--> statement-breakpoint
CREATE INDEX "records_history" ON "records" USING btree ("circle_id","ts") WHERE "records"."type" in ('place_event', 'trip');--> statement-breakpoint
CREATE INDEX "subscriptions_recheck" ON "subscriptions" USING btree ("recheck_at");