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
	`dirty` integer NOT NULL,
	`rejection` text,
	`unconfirmed` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `entries_by_time` ON `entries` (`instant_ms`,`search_text`) WHERE deleted = 0;--> statement-breakpoint
CREATE INDEX `entries_by_vehicle` ON `entries` (`vehicle_id`,`instant_ms`,`total_cost`) WHERE deleted = 0;--> statement-breakpoint
CREATE INDEX `entries_by_fuel_type` ON `entries` (`fuel_type_id`,`instant_ms`) WHERE deleted = 0;--> statement-breakpoint
CREATE INDEX `entries_with_odometer` ON `entries` (`vehicle_id`,`instant_ms`) WHERE deleted = 0 and odometer is not null;--> statement-breakpoint
CREATE INDEX `entries_with_ev_odometer` ON `entries` (`vehicle_id`,`instant_ms`) WHERE deleted = 0 and ev_odometer is not null;--> statement-breakpoint
CREATE INDEX `entries_full` ON `entries` (`vehicle_id`,`kind`,`instant_ms`) WHERE deleted = 0 and is_full = 1;--> statement-breakpoint
CREATE INDEX `entries_dirty` ON `entries` (`updated_at`) WHERE dirty = 1;--> statement-breakpoint
CREATE INDEX `entries_tombstones` ON `entries` (`updated_at`) WHERE deleted = 1;--> statement-breakpoint
CREATE TABLE `feedback_items` (
	`id` text PRIMARY KEY NOT NULL,
	`text` text NOT NULL,
	`contact` text,
	`created_at` text NOT NULL,
	`state` text NOT NULL,
	`error` text
);
--> statement-breakpoint
CREATE TABLE `fuel_types` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`energy` text NOT NULL,
	`default_unit_price` real,
	`built_in` integer NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL,
	`rejection` text,
	`unconfirmed` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `notification_markers` (
	`reminder_id` text PRIMARY KEY NOT NULL,
	`threshold_key` text NOT NULL,
	`delivery_time_ms` integer,
	`title` text NOT NULL,
	`body` text NOT NULL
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
	`dirty` integer NOT NULL,
	`rejection` text,
	`unconfirmed` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `reminders_dirty` ON `reminders` (`updated_at`) WHERE dirty = 1;--> statement-breakpoint
CREATE INDEX `reminders_tombstones` ON `reminders` (`updated_at`) WHERE deleted = 1;--> statement-breakpoint
CREATE INDEX `reminders_state_vehicle` ON `reminders` (`state`,`vehicle_id`) WHERE deleted = 0;--> statement-breakpoint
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
	`dirty` integer NOT NULL,
	`rejection` text,
	`unconfirmed` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `service_records_dirty` ON `service_records` (`updated_at`) WHERE dirty = 1;--> statement-breakpoint
CREATE INDEX `service_records_tombstones` ON `service_records` (`updated_at`) WHERE deleted = 1;--> statement-breakpoint
CREATE INDEX `service_records_date` ON `service_records` (`date`,`id`) WHERE deleted = 0;--> statement-breakpoint
CREATE INDEX `service_records_vehicle_date` ON `service_records` (`vehicle_id`,`date`,`id`) WHERE deleted = 0;--> statement-breakpoint
CREATE INDEX `service_records_vehicle_odometer` ON `service_records` (`vehicle_id`,`odometer`) WHERE deleted = 0;--> statement-breakpoint
CREATE TABLE `settings` (
	`id` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL,
	`rejection` text,
	`unconfirmed` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`session_status` text NOT NULL,
	`owner_account_id` text,
	`owner_email` text,
	`cursor` text,
	`is_full_pull_active` integer NOT NULL,
	`server_clock_offset_ms` integer NOT NULL,
	`last_sync_at` text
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
	`dirty` integer NOT NULL,
	`rejection` text,
	`unconfirmed` integer DEFAULT false NOT NULL
);
