import type { ReactElement } from "react";
import { View } from "react-native";

import { ItemRow, RowSpacing } from "@/components/ui/item-row";
import { SecondaryText } from "@/components/ui/text";
import type { TileFields } from "@/libs/catalogue/tile";
import { describeCycle } from "@/libs/display/labels";
import type { Money } from "@/libs/ledger/money";
import type { Cycle } from "@/libs/ledger/records";

interface PreviewRowProps {
  item: TileFields & Cycle;
  subtitle: string;
  /** Shown with the cycle. */
  price?: Money;
}

export function PreviewRow({ item, subtitle, price }: PreviewRowProps): ReactElement {
  return (
    <RowSpacing>
      <View accessible>
        <ItemRow
          item={item}
          subtitle={subtitle}
          amount={price}
          caption={price && <SecondaryText>{describeCycle(item)}</SecondaryText>}
        />
      </View>
    </RowSpacing>
  );
}
