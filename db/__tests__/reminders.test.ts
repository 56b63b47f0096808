import { addDays } from "@/libs/ledger/local-date";
import { createFakeScheduler } from "@/test/fakes/reminder-scheduler";
import { formatter } from "@/test/fixtures/formatter";
import { createTestLedger } from "@/test/fixtures/ledger";

import { rescheduleReminders } from "../reminders";
import { reminderSchedules } from "../schema";
import { updateSettings } from "../settings";

let ledger;
let scheduler;

beforeEach(async () => {
  ledger = await createTestLedger();
  scheduler = createFakeScheduler({ permission: { granted: true } });
  updateSettings(ledger, { remindersMaster: true });
});

const addItem = (overrides) =>
  ledger.addItem({ reminderEnabled: true, reminderDaysBefore: 0, ...overrides });
const runReschedule = () => rescheduleReminders({ ...ledger, scheduler, formatter });

test("keeps the local time across the end of daylight saving time", async () => {
  ledger.clock.localTime = "2017-10-21T12:00";
  addItem({ anchorDate: "2017-10-22", cycleUnit: "week" });

  await runReschedule();

  expect(scheduler.pending.slice(0, 2)).toMatchObject([
    { fireAt: "2017-10-22T07:00:00.000Z" },
    { fireAt: "2017-10-29T08:00:00.000Z" },
  ]);
});

test("three launches leave three pending reminders", async () => {
  addItem();

  for (let launchCount = 0; launchCount < 3; launchCount += 1) await runReschedule();

  expect(scheduler.pending).toHaveLength(3);
});

test("40 items leave exactly the soonest 64 pending", async () => {
  const listDates = (firstDate, length) =>
    Array.from({ length }, (_, dayOffset) => addDays(firstDate, dayOffset));
  for (const anchorDate of listDates("2027-01-10", 40)) addItem({ anchorDate, cycleUnit: "year" });

  await runReschedule();

  expect(scheduler.pending.map(({ fireAt }) => fireAt.slice(0, 10))).toEqual([
    ...listDates("2027-01-10", 40),
    ...listDates("2028-01-10", 24),
  ]);
});

test("turning the master switch off cancels every reminder", async () => {
  addItem();
  await runReschedule();
  updateSettings(ledger, { remindersMaster: false });

  await runReschedule();

  expect(scheduler.pending).toEqual([]);
});

test("records each pending reminder as a row", async () => {
  const itemId = addItem({ endDate: "2027-01-15" });

  await runReschedule();

  expect(ledger.database.select().from(reminderSchedules).all()).toEqual([
    {
      itemId,
      dueDate: "2027-01-15",
      notificationId: scheduler.pending[0].id,
      fireAt: "2027-01-15T08:00:00.000Z",
    },
  ]);
});

test.each([
  ["a renewal", {}, 0, "€10.00 projected for Fri, Jan 15."],
  [
    "the last scheduled renewal",
    {},
    2,
    "€10.00 projected for Mon, Mar 15. Open Duedot to keep its reminders coming.",
  ],
  [
    "a trial end",
    { trialEndDate: "2027-01-14" },
    0,
    "Trial ends Thu, Jan 14. €10.00 projected for Fri, Jan 15.",
  ],
  [
    "a cancel-by date",
    { cycleUnit: "year", noticePeriod: { unit: "day", count: 3 } },
    0,
    "Tue, Jan 12 is the cancel-by date for the €10.00 projected for Fri, Jan 15.",
  ],
])("words the reminder of %s", async (_, overrides, index, body) => {
  addItem(overrides);

  await runReschedule();

  expect(scheduler.pending[index]).toMatchObject({ title: "Music", body });
});
