CREATE TABLE "former_settings" (
	"connection_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"settings" json NOT NULL,
	"replaced_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "former_settings_pkey" PRIMARY KEY("connection_id","revision")
);
