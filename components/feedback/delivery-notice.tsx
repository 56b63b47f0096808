import type { ReactElement } from "react";

import { TextButton } from "@/components/ui/button";
import { RowSpacing } from "@/components/ui/item-row";
import { Notice } from "@/components/ui/notice";
import { showToast } from "@/hooks/show-toast";
import type { DeliveryStatus } from "@/hooks/use-feedback-delivery";
import { useServices } from "@/hooks/use-services";
import { useTask } from "@/hooks/use-task";
import { buildFeedbackMail } from "@/libs/feedback/diagnostics";
import type { FeedbackSubmission } from "@/libs/services/feedback";

const FAILURE_TITLES: Partial<Record<DeliveryStatus, string>> = {
  offline: "You’re offline",
  timeout: "Sending took too long",
  "network-error": "We couldn’t be reached",
  "server-error": "Our server had a problem",
};

function NoMailAccountNotice({ submission }: { submission: FeedbackSubmission }): ReactElement {
  const { device, mail } = useServices();
  const { supportAddress } = mail;
  const copyText = useTask("copy-text", "That couldn’t be copied.", async (text: string) => {
    await device.copyText(text);
    showToast("success", "Copied");
  });
  return (
    <Notice
      tone="error"
      title="No e-mail account on this phone"
      message={`Copy your message and send it${supportAddress ? ` to ${supportAddress}` : ""} from another app.`}
    >
      <TextButton
        label="Copy message"
        onPress={() => copyText(buildFeedbackMail(submission, supportAddress).body)}
      />
      {supportAddress !== null && (
        <TextButton label="Copy address" onPress={() => copyText(supportAddress)} />
      )}
    </Notice>
  );
}

export function DeliveryNotice({
  status,
  submission,
}: {
  status: DeliveryStatus;
  submission: FeedbackSubmission;
}): ReactElement | null {
  const title = FAILURE_TITLES[status];
  if (!title && status !== "no-mail-account") return null;
  return (
    <RowSpacing>
      {title ? (
        <Notice tone="error" title={title} message="Nothing is lost: your draft is kept." />
      ) : (
        <NoMailAccountNotice submission={submission} />
      )}
    </RowSpacing>
  );
}
