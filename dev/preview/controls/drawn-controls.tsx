import { useId, useState, type PropsWithChildren, type ReactElement } from "react";

import { isLocalDate, MAX_DATE, MIN_DATE } from "@/libs/ledger/local-date";
import type { Controls, MenuProps, PickerProps, SwitchProps } from "@/libs/services/controls";

import { InertWhenCovered } from "./inert-when-covered";
import { TabNavigator } from "./tab-navigator";

/** Lays the browser's own invisible input over the drawn value. */
function Picker({
  type,
  label,
  value,
  onChange,
  children,
}: PickerProps<string> & { type: "date" | "time" }): ReactElement {
  const isValid = type === "date" ? isLocalDate : Boolean;
  return (
    <div className="picker">
      {children}
      <input
        type={type}
        aria-label={label}
        value={value}
        min={MIN_DATE}
        max={MAX_DATE}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => isValid(target.value) && onChange(target.value)}
      />
    </div>
  );
}

function Switch({ label, value, onChange }: SwitchProps): ReactElement {
  return (
    <button
      className="switch"
      role="switch"
      aria-label={label}
      aria-checked={value}
      onClick={() => onChange(!value)}
    />
  );
}

function Menu({ label, options, children }: MenuProps): ReactElement {
  const menuId = useId();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <button
        className="menu-trigger"
        aria-label={label}
        aria-haspopup="menu"
        popoverTarget={menuId}
      >
        {children}
      </button>
      <div
        id={menuId}
        className="menu"
        role="menu"
        popover="auto"
        onBeforeToggle={({ newState }) => setIsOpen(newState === "open")}
      >
        {isOpen &&
          options.map((option) => (
            <button
              key={option.label}
              role="menuitem"
              data-selected={option.isSelected}
              data-destructive={option.isDestructive}
              popoverTarget={menuId}
              onClick={() => setTimeout(option.onSelect)}
            >
              {option.label}
            </button>
          ))}
      </div>
    </>
  );
}

function SheetFrame({ children }: PropsWithChildren): ReactElement {
  return (
    <InertWhenCovered>
      <div className="sheet-backdrop fill">
        <div className="sheet fill" role="dialog" aria-label="Sheet">
          {children}
        </div>
      </div>
    </InertWhenCovered>
  );
}

export const controls: Controls = {
  TabNavigator,
  DatePicker: (props) => <Picker {...props} type="date" />,
  TimePicker: (props) => <Picker {...props} type="time" />,
  Switch,
  Menu,
  SheetFrame,
  sheetPresentation: "transparentModal",
};
