import type { ComponentType, PropsWithChildren } from "react";

import type { LocalDate } from "../ledger/local-date";
import type { LocalTime } from "../ledger/time-zone";

/** The tabs in order, keyed by route name. */
export const TAB_TITLES = {
  index: "Upcoming",
  calendar: "Calendar",
  items: "Items",
  totals: "Totals",
  settings: "Settings",
};

export type TabName = keyof typeof TAB_TITLES;

export const TAB_NAMES = Object.keys(TAB_TITLES) as TabName[];

/** `children` draws the current value where the platform's picker does not draw its own. */
export interface PickerProps<Value> extends PropsWithChildren {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export interface MenuOption {
  label: string;
  isSelected?: boolean;
  isDestructive?: boolean;
  onSelect: () => void;
}

/** `children` is the menu's trigger, and must not handle presses itself. */
export interface MenuProps extends PropsWithChildren {
  label: string;
  options: MenuOption[];
}

/** The controls that the operating system draws. */
export interface Controls {
  TabNavigator: ComponentType;
  DatePicker: ComponentType<PickerProps<LocalDate>>;
  TimePicker: ComponentType<PickerProps<LocalTime>>;
  Switch: ComponentType<SwitchProps>;
  Menu: ComponentType<MenuProps>;
  /** Wraps the content of every sheet route. */
  SheetFrame: ComponentType<PropsWithChildren>;
  sheetPresentation: "formSheet" | "modal" | "transparentModal";
}
