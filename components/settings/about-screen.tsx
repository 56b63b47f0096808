import type { ReactElement } from "react";
import { View } from "react-native";

import { AppMark } from "@/components/ui/app-mark";
import { Card } from "@/components/ui/group";
import { SectionHeader } from "@/components/ui/headers";
import { Column } from "@/components/ui/layout";
import { StackScreen } from "@/components/ui/screen";
import { SecondaryText, Text } from "@/components/ui/text";
import { CORNERS } from "@/components/ui/tokens";
import { useServices } from "@/hooks/use-services";

const PARAGRAPHS_BY_TITLE = {
  "Your privacy": [
    "Your names, amounts, notes and history stay on this phone. There is no account, advertising, analytics, tracking or cloud sync.",
    "iCloud backups, Google backups and phone-to-phone transfers leave your ledger out. A file that you export is the only copy, so back up before you change phones.",
    "Duedot uses the network only when you press Send in Feedback. That sends your message, any e-mail address and screenshots you add, and the diagnostics shown there.",
    "Reminders are scheduled on this phone. They show an item’s name and amount, also on the lock screen if your phone allows it.",
  ],
  "What Duedot does not do": [
    "It does not connect to banks, cards or e-mail, read receipts, use AI or cancel services for you.",
    "It does not convert currencies, give financial advice, judge your budget or promise savings.",
    "Future dates and amounts are projected from the rules you enter. Only what you confirm counts as spent.",
  ],
  Credits: [
    "Brand icons are from Simple Icons (CC0 1.0). Brands belong to their owners, who are not connected with Duedot.",
    "Other icons are Material Design Icons by Pictogrammers (Apache 2.0). The typeface is Inter (SIL Open Font License 1.1).",
  ],
};

export function AboutScreen(): ReactElement {
  const { device } = useServices();
  const header = (
    <Column centered gap="md">
      <AppMark />
      <Column centered>
        <Text variant="heading">Duedot</Text>
        <SecondaryText>Version {device.appVersion}</SecondaryText>
      </Column>
    </Column>
  );
  return (
    <StackScreen title="About and privacy" header={header}>
      {Object.entries(PARAGRAPHS_BY_TITLE).map(([title, paragraphs]) => (
        <View key={title}>
          <SectionHeader title={title} />
          <Card style={CORNERS.row}>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} variant="paragraph">
                {paragraph}
              </Text>
            ))}
          </Card>
        </View>
      ))}
    </StackScreen>
  );
}
