// A picker is its own route, so the screen that opens it passes the request through an atom.
import { router } from "expo-router";
import { atom, useSetAtom } from "jotai";
import { Keyboard } from "react-native";

import type { TileFields } from "@/libs/catalogue/tile";
import type { CurrencyCode } from "@/libs/ledger/currencies";

export interface CurrencyRequest {
  selectedCurrency: CurrencyCode | null;
  onSelect: (currency: CurrencyCode) => void;
  /** When present, the picker also offers to follow the device. */
  onFollowDevice?: () => void;
}

export interface TileRequest {
  tile: TileFields;
  onChange: (tile: TileFields) => void;
}

export const currencyRequestAtom = atom<CurrencyRequest | null>(null);
export const tileRequestAtom = atom<TileRequest | null>(null);

function openPicker(pathname: string): void {
  Keyboard.dismiss();
  router.navigate(pathname);
}

export function useCurrencyPicker(): (request: CurrencyRequest) => void {
  const setRequest = useSetAtom(currencyRequestAtom);
  return (request) => {
    setRequest(request);
    openPicker("/currency");
  };
}

export function useTilePicker(): (request: TileRequest) => void {
  const setRequest = useSetAtom(tileRequestAtom);
  return (request) => {
    setRequest(request);
    openPicker("/tile");
  };
}
