CREATE TABLE `confirmations` (
	`id` text PRIMARY KEY NOT NULL,
	`itemId` text NOT NULL,
	`dueDate` text NOT NULL,
	`outcome` text NOT NULL,
	`actualAmountMinor` integer,
	`currency` text NOT NULL,
	`actualDate` text NOT NULL,
	`notes` text NOT NULL,
	`createdAt` text NOT NULL,
	`reversedAt` text,
	`reversalReason` text,
	FOREIGN KEY (`itemId`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "confirmations_due_date" CHECK(date("confirmations"."dueDate", '+0 days') is "confirmations"."dueDate" and "confirmations"."dueDate" between '1970-01-01' and '2100-12-31'),
	CONSTRAINT "confirmations_actual_date" CHECK(date("confirmations"."actualDate", '+0 days') is "confirmations"."actualDate" and "confirmations"."actualDate" between '1970-01-01' and '2100-12-31'),
	CONSTRAINT "confirmations_outcome" CHECK("confirmations"."outcome" in ('charged', 'not_charged')),
	CONSTRAINT "confirmations_amount" CHECK("confirmations"."actualAmountMinor" between 0 and 99999999),
	CONSTRAINT "confirmations_amount_if_charged" CHECK(("confirmations"."outcome" = 'charged') = ("confirmations"."actualAmountMinor" is not null))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `confirmations_one_unreversed` ON `confirmations` (`itemId`,`dueDate`) WHERE "confirmations"."reversedAt" is null;--> statement-breakpoint
CREATE INDEX `confirmations_by_item` ON `confirmations` (`itemId`,`dueDate`,`reversedAt`);--> statement-breakpoint
CREATE INDEX `confirmations_by_due_date` ON `confirmations` (`dueDate`);--> statement-breakpoint
CREATE INDEX `confirmations_by_actual_date` ON `confirmations` (`actualDate`);--> statement-breakpoint
CREATE TABLE `failures` (
	`id` integer PRIMARY KEY NOT NULL,
	`at` text NOT NULL,
	`operation` text NOT NULL,
	`errorCode` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `feedbackDraft` (
	`id` integer PRIMARY KEY NOT NULL,
	`message` text DEFAULT '' NOT NULL,
	`email` text DEFAULT '' NOT NULL,
	`screenshotNames` text DEFAULT '[]' NOT NULL,
	CONSTRAINT "feedback_draft_one_row" CHECK("feedbackDraft"."id" = 1)
);
--> statement-breakpoint
CREATE TABLE `historyEvents` (
	`id` text PRIMARY KEY NOT NULL,
	`itemId` text NOT NULL,
	`type` text NOT NULL,
	`at` text NOT NULL,
	`payload` text NOT NULL,
	FOREIGN KEY (`itemId`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "history_events_type" CHECK("historyEvents"."type" in ('created', 'edited', 'paused', 'resumed', 'cancelled', 'price_changed', 'confirmed', 'reversed'))
);
--> statement-breakpoint
CREATE INDEX `history_events_by_item` ON `historyEvents` (`itemId`);--> statement-breakpoint
CREATE TABLE `items` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`amountMinor` integer NOT NULL,
	`currency` text NOT NULL,
	`anchorDate` text NOT NULL,
	`cycleUnit` text NOT NULL,
	`cycleCount` integer NOT NULL,
	`trackingStartDate` text,
	`previousSchedules` text NOT NULL,
	`trialEndDate` text,
	`endDate` text,
	`noticePeriod` text NOT NULL,
	`status` text NOT NULL,
	`pausedFrom` text,
	`cancelledFrom` text,
	`reminderEnabled` integer NOT NULL,
	`reminderDaysBefore` integer NOT NULL,
	`notes` text NOT NULL,
	`category` text,
	`paymentMethod` text,
	`icon` text,
	`color` text,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	CONSTRAINT "items_name" CHECK(length("items"."name") between 1 and 80),
	CONSTRAINT "items_kind" CHECK("items"."kind" in ('subscription', 'membership', 'license', 'trial', 'bill')),
	CONSTRAINT "items_amount" CHECK("items"."amountMinor" between 0 and 99999999),
	CONSTRAINT "items_currency" CHECK(length("items"."currency") = 3),
	CONSTRAINT "items_anchor_date" CHECK(date("items"."anchorDate", '+0 days') is "items"."anchorDate" and "items"."anchorDate" between '1970-01-01' and '2100-12-31'),
	CONSTRAINT "items_cycle_unit" CHECK("items"."cycleUnit" in ('week', 'month', 'year')),
	CONSTRAINT "items_cycle_count" CHECK("items"."cycleCount" between 1 and 52),
	CONSTRAINT "items_tracking_start_date" CHECK(date("items"."trackingStartDate", '+0 days') is "items"."trackingStartDate" and "items"."trackingStartDate" between '1970-01-01' and '2100-12-31'),
	CONSTRAINT "items_trial_end_date" CHECK(date("items"."trialEndDate", '+0 days') is "items"."trialEndDate" and "items"."trialEndDate" between '1970-01-01' and '2100-12-31'),
	CONSTRAINT "items_end_date" CHECK(date("items"."endDate", '+0 days') is "items"."endDate" and "items"."endDate" between '1970-01-01' and '2100-12-31'),
	CONSTRAINT "items_cancelled_from" CHECK(date("items"."cancelledFrom", '+0 days') is "items"."cancelledFrom" and "items"."cancelledFrom" between '1970-01-01' and '2100-12-31'),
	CONSTRAINT "items_status" CHECK("items"."status" = case when "items"."cancelledFrom" is not null then 'cancelled' when "items"."pausedFrom" is not null then 'paused' else 'active' end),
	CONSTRAINT "items_reminder_days" CHECK("items"."reminderDaysBefore" between 0 and 30),
	CONSTRAINT "items_notes" CHECK(length("items"."notes") between 0 and 1000),
	CONSTRAINT "items_category" CHECK(length("items"."category") between 0 and 40),
	CONSTRAINT "items_payment_method" CHECK(length("items"."paymentMethod") between 0 and 40)
);
--> statement-breakpoint
CREATE TABLE `pauseSpans` (
	`id` text PRIMARY KEY NOT NULL,
	`itemId` text NOT NULL,
	`from` text NOT NULL,
	`to` text,
	FOREIGN KEY (`itemId`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "pause_spans_from" CHECK(date("pauseSpans"."from", '+0 days') is "pauseSpans"."from" and "pauseSpans"."from" between '1970-01-01' and '2100-12-31'),
	CONSTRAINT "pause_spans_to" CHECK(date("pauseSpans"."to", '+0 days') is "pauseSpans"."to" and "pauseSpans"."to" between '1970-01-01' and '2100-12-31'),
	CONSTRAINT "pause_spans_order" CHECK("pauseSpans"."from" <= "pauseSpans"."to")
);
--> statement-breakpoint
CREATE INDEX `pause_spans_by_item` ON `pauseSpans` (`itemId`);--> statement-breakpoint
CREATE TABLE `priceSegments` (
	`id` text PRIMARY KEY NOT NULL,
	`itemId` text NOT NULL,
	`amountMinor` integer NOT NULL,
	`currency` text NOT NULL,
	`effectiveFrom` text NOT NULL,
	`createdAt` text NOT NULL,
	FOREIGN KEY (`itemId`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "price_segments_amount" CHECK("priceSegments"."amountMinor" between 0 and 99999999),
	CONSTRAINT "price_segments_effective_from" CHECK(date("priceSegments"."effectiveFrom", '+0 days') is "priceSegments"."effectiveFrom" and "priceSegments"."effectiveFrom" between '1970-01-01' and '2100-12-31')
);
--> statement-breakpoint
CREATE INDEX `price_segments_by_item` ON `priceSegments` (`itemId`);--> statement-breakpoint
CREATE TABLE `reminderSchedules` (
	`itemId` text NOT NULL,
	`dueDate` text NOT NULL,
	`notificationId` text NOT NULL,
	`fireAt` text NOT NULL,
	PRIMARY KEY(`itemId`, `dueDate`),
	FOREIGN KEY (`itemId`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`remindersMaster` integer DEFAULT false NOT NULL,
	`reminderTime` text DEFAULT '09:00' NOT NULL,
	`lastExportAt` text,
	`appearance` text DEFAULT 'system' NOT NULL,
	`firstWeekday` integer,
	`defaultCurrency` text,
	`itemSortOrder` text DEFAULT 'next-renewal' NOT NULL,
	`recoveryFileName` text,
	CONSTRAINT "settings_one_row" CHECK("settings"."id" = 1)
);
