DROP INDEX `calls_by_time`;--> statement-breakpoint
CREATE INDEX `calls_by_time` ON `calls` (`startedAt`,`searchText`,`numberKey`,`contactId`);--> statement-breakpoint
DROP INDEX `contacts_by_sort_key`;--> statement-breakpoint
CREATE INDEX `contacts_by_sort_key` ON `contacts` (`sortKey`,`id`,`searchText`,`numberForms`);--> statement-breakpoint
CREATE INDEX `tasks_by_change` ON `tasks` (`status`,`updatedAt`);