CREATE TABLE `device_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`is_onboarded` integer NOT NULL,
	`selected_vehicle_id` text,
	`last_backup_at` text,
	`reloaded_for_direction` text
);
--> statement-breakpoint
CREATE TABLE `entries` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`kind` text NOT NULL,
	`date_time` text NOT NULL,
	`odometer` real,
	`ev_odometer` real,
	`fuel_type_id` text NOT NULL,
	`quantity` real,
	`unit_price` real,
	`total_cost` real NOT NULL,
	`is_full` integer NOT NULL,
	`missed_previous` integer NOT NULL,
	`note` text NOT NULL,
	`instant_ms` integer NOT NULL,
	`local_date` text NOT NULL,
	`search_text` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `entries_dirty` ON `entries` (`id`) WHERE dirty = 1;--> statement-breakpoint
CREATE TABLE `fuel_types` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`energy` text NOT NULL,
	`default_unit_price` real,
	`built_in` integer NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`title` text NOT NULL,
	`mode` text NOT NULL,
	`due_date` text,
	`due_odometer` real,
	`repeat_days` integer,
	`repeat_distance` real,
	`notice_days` integer NOT NULL,
	`notice_distance` real NOT NULL,
	`state` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `reminders_dirty` ON `reminders` (`id`) WHERE dirty = 1;--> statement-breakpoint
CREATE TABLE `service_records` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`date` text NOT NULL,
	`odometer` real,
	`title` text NOT NULL,
	`cost` real,
	`note` text NOT NULL,
	`reminder_id` text,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `service_records_dirty` ON `service_records` (`id`) WHERE dirty = 1;--> statement-breakpoint
CREATE TABLE `settings` (
	`id` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`server_clock_offset_ms` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `vehicles` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`default_fuel_type_id` text,
	`start_odometer` real NOT NULL,
	`start_ev_odometer` real,
	`archived` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL
);
