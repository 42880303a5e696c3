CREATE TABLE `calls` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`number` text,
	`numberKey` text,
	`contactId` text,
	`name` text,
	`direction` text NOT NULL,
	`simSlot` integer,
	`startedAt` integer NOT NULL,
	`durationSec` integer NOT NULL,
	`connected` integer DEFAULT false NOT NULL,
	`isConference` integer DEFAULT false NOT NULL,
	`conferenceId` text,
	`labelIds` text DEFAULT '[]' NOT NULL,
	`awaitsWriteUp` integer DEFAULT false NOT NULL,
	`searchText` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `calls_by_time` ON `calls` (`startedAt`);--> statement-breakpoint
CREATE INDEX `calls_by_number` ON `calls` (`numberKey`,`startedAt`);--> statement-breakpoint
CREATE INDEX `calls_by_contact` ON `calls` (`contactId`,`startedAt`);--> statement-breakpoint
CREATE INDEX `calls_by_conference` ON `calls` (`conferenceId`);--> statement-breakpoint
CREATE INDEX `calls_by_write_up` ON `calls` (`awaitsWriteUp`,`startedAt`);--> statement-breakpoint
CREATE TABLE `contact_choices` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`number` text,
	`numberKey` text,
	`contactId` text,
	`name` text,
	`isFavorite` integer DEFAULT false NOT NULL,
	`speedDialSlot` integer
);
--> statement-breakpoint
CREATE INDEX `contact_choices_by_contact` ON `contact_choices` (`contactId`);--> statement-breakpoint
CREATE TABLE `contact_numbers` (
	`numberKey` text NOT NULL,
	`contactId` text NOT NULL,
	PRIMARY KEY(`numberKey`, `contactId`)
);
--> statement-breakpoint
CREATE INDEX `contact_numbers_by_contact` ON `contact_numbers` (`contactId`);--> statement-breakpoint
CREATE TABLE `contacts` (
	`id` text PRIMARY KEY NOT NULL,
	`lookupKey` text DEFAULT '' NOT NULL,
	`fingerprint` text DEFAULT '' NOT NULL,
	`name` text NOT NULL,
	`company` text,
	`phones` text DEFAULT '[]' NOT NULL,
	`photoUri` text,
	`starred` integer DEFAULT false NOT NULL,
	`sortKey` text NOT NULL,
	`nameKeys` text DEFAULT '' NOT NULL,
	`numberForms` text DEFAULT '' NOT NULL,
	`searchText` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `contacts_by_sort_key` ON `contacts` (`sortKey`,`id`);--> statement-breakpoint
CREATE INDEX `contacts_by_name` ON `contacts` (`name`);--> statement-breakpoint
CREATE TABLE `deletions` (
	`tableName` text NOT NULL,
	`rowId` text NOT NULL,
	`deletedAt` integer NOT NULL,
	PRIMARY KEY(`tableName`, `rowId`)
);
--> statement-breakpoint
CREATE TABLE `labels` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`name` text NOT NULL,
	`color` text NOT NULL,
	`order` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`number` text,
	`numberKey` text,
	`contactId` text,
	`name` text,
	`callId` text,
	`text` text DEFAULT '' NOT NULL,
	`templates` text DEFAULT '[]' NOT NULL,
	`emoji` text,
	`stretches` text DEFAULT '[]' NOT NULL,
	`choices` text DEFAULT '[]' NOT NULL,
	`followed` text DEFAULT '[]' NOT NULL,
	`movedTaskId` text,
	`revision` integer DEFAULT 0 NOT NULL,
	`createdAt` integer NOT NULL,
	`searchText` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `notes_by_call` ON `notes` (`callId`);--> statement-breakpoint
CREATE INDEX `notes_by_number` ON `notes` (`numberKey`,`createdAt`);--> statement-breakpoint
CREATE INDEX `notes_by_contact` ON `notes` (`contactId`,`createdAt`);--> statement-breakpoint
CREATE INDEX `notes_by_time` ON `notes` (`createdAt`);--> statement-breakpoint
CREATE TABLE `reminders` (
	`taskId` text PRIMARY KEY NOT NULL,
	`dueAt` integer NOT NULL,
	`stage` text NOT NULL,
	`alertAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `summaries` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`callId` text NOT NULL,
	`status` text NOT NULL,
	`summary` text DEFAULT '' NOT NULL,
	`takeaways` text DEFAULT '[]' NOT NULL,
	`actionItems` text DEFAULT '[]' NOT NULL,
	`model` text,
	`cause` text,
	`attempts` integer DEFAULT 0 NOT NULL,
	`retryAt` integer,
	`noteRevision` integer NOT NULL,
	`createdAt` integer NOT NULL,
	`searchText` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `summaries_callId_unique` ON `summaries` (`callId`);--> statement-breakpoint
CREATE INDEX `summaries_by_status` ON `summaries` (`status`);--> statement-breakpoint
CREATE INDEX `summaries_by_time` ON `summaries` (`createdAt`);--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`number` text,
	`numberKey` text,
	`contactId` text,
	`name` text,
	`title` text NOT NULL,
	`callId` text,
	`simSlot` integer,
	`type` text NOT NULL,
	`dueAt` integer,
	`priority` text NOT NULL,
	`status` text NOT NULL,
	`notificationId` text,
	`owner` text DEFAULT 'me' NOT NULL,
	`noteId` text,
	`itemKey` text,
	`context` text,
	`createdAt` integer NOT NULL,
	`searchText` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `tasks_by_status` ON `tasks` (`status`,`dueAt`);--> statement-breakpoint
CREATE INDEX `tasks_by_time` ON `tasks` (`createdAt`);--> statement-breakpoint
CREATE INDEX `tasks_by_number` ON `tasks` (`numberKey`);--> statement-breakpoint
CREATE INDEX `tasks_by_contact` ON `tasks` (`contactId`);--> statement-breakpoint
CREATE INDEX `tasks_by_call` ON `tasks` (`callId`);--> statement-breakpoint
CREATE INDEX `tasks_by_note` ON `tasks` (`noteId`);--> statement-breakpoint
CREATE TABLE `templates` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`name` text NOT NULL,
	`nextStep` text NOT NULL,
	`delayDays` integer NOT NULL,
	`order` integer NOT NULL
);
