import { Redirect } from "expo-router";
import { useAtomValue } from "jotai";
import { useState, type ReactElement } from "react";

import { CurrencyTag } from "@/components/ui/currency-tag";
import { EmptyState } from "@/components/ui/empty-state";
import { GroupCell } from "@/components/ui/group";
import { RowSpacing } from "@/components/ui/item-row";
import { OptionRow } from "@/components/ui/option-row";
import { SearchField } from "@/components/ui/search-field";
import { ListSheet } from "@/components/ui/sheet";
import { listValuesByUse } from "@/db/queries/items";
import { closeScreen } from "@/hooks/navigation";
import { currencyRequestAtom } from "@/hooks/use-pickers";
import { useSnapshot } from "@/hooks/use-queries";
import { useDeviceCurrency } from "@/hooks/use-settings";
import { searchCurrencies } from "@/libs/ledger/currencies";

export function CurrencySheet(): ReactElement {
  const request = useAtomValue(currencyRequestAtom);
  const deviceCurrency = useDeviceCurrency();
  const usedCurrencies = useSnapshot((database) => listValuesByUse(database, "currency"));
  const [query, setQuery] = useState("");
  if (!request) return <Redirect href="/" />;

  const { selectedCurrency, onSelect, onFollowDevice } = request;
  const preferredCodes = [selectedCurrency ?? deviceCurrency, ...usedCurrencies, deviceCurrency];
  const options = searchCurrencies(query, preferredCodes).map(({ code, name }) => ({
    code,
    label: name,
    isSelected: code === selectedCurrency,
    onSelect: () => onSelect(code),
  }));
  if (onFollowDevice && query === "") {
    options.unshift({
      code: deviceCurrency,
      label: "Same as this phone",
      isSelected: selectedCurrency === null,
      onSelect: onFollowDevice,
    });
  }

  const header = (
    <RowSpacing>
      <SearchField label="Search currencies" query={query} onChange={setQuery} />
    </RowSpacing>
  );

  return (
    <ListSheet title="Currency" header={header}>
      {options.map((option, index) => (
        <GroupCell key={option.code + option.label} index={index} rowCount={options.length}>
          <OptionRow
            label={option.label}
            leading={<CurrencyTag currency={option.code} />}
            isSelected={option.isSelected}
            onPress={() => {
              option.onSelect();
              closeScreen();
            }}
          />
        </GroupCell>
      ))}
      {options.length === 0 && (
        <EmptyState
          icon="magnify"
          title="No results"
          message="Search by name or by three-letter code, such as EUR."
        />
      )}
    </ListSheet>
  );
}
