import { useMutation, useQueryClient } from "@tanstack/react-query";

import { createCommandContext, type CommandContext } from "@/db/commands/command-context";
import type { HapticFeedback } from "@/libs/services/device";

import { useReportFailure } from "./use-report-failure";
import { useRescheduleReminders } from "./use-reschedule-reminders";
import { useDatabase, useServices } from "./use-services";

type CommandResult<Output> = { ok: true; output: Output } | { ok: false };

/** Never rejects: a failure has already been reported to the user. */
export type CommandRunner<Input, Output> = (input: Input) => Promise<CommandResult<Output>>;

/** The path of every write. Success refreshes the queries and the reminders. */
export function useCommand<Input, Output>(
  operation: string,
  command: (context: CommandContext, input: Input) => Output | Promise<Output>,
  { successHaptic = "success" }: { successHaptic?: HapticFeedback } = {},
): CommandRunner<Input, Output> {
  const services = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const reportFailure = useReportFailure();
  const rescheduleReminders = useRescheduleReminders();

  const { mutateAsync } = useMutation({
    mutationFn: async (input: Input) => command(createCommandContext(database, services), input),
    onSuccess: async () => {
      services.device.playHaptic(successHaptic);
      await queryClient.invalidateQueries();
      rescheduleReminders();
    },
    onError: (error) =>
      reportFailure(operation, error, "That couldn’t be saved. Nothing was changed."),
  });

  return (input) =>
    mutateAsync(input).then(
      (output) => ({ ok: true, output }),
      () => ({ ok: false }),
    );
}
