import { Fragment, useState } from "react";
import { Pressable, Text, TextInput } from "react-native";

import { TabNavigator } from "@/platform/controls/tab-navigator";

function FakePicker({ label, value, onChange }) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

function FakeSwitch({ label, value, onChange }) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => void onChange(!value)}
    />
  );
}

function FakeMenu({ label, options, children }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectOption = (option) => {
    setIsOpen(false);
    option.onSelect();
  };
  return (
    <>
      <Pressable role="button" aria-label={label} onPress={() => setIsOpen(true)}>
        {children}
      </Pressable>
      {isOpen &&
        options.map((option) => (
          <Pressable key={option.label} role="menuitem" onPress={() => selectOption(option)}>
            <Text>{option.label}</Text>
          </Pressable>
        ))}
    </>
  );
}

export const fakeControls = {
  TabNavigator,
  DatePicker: FakePicker,
  TimePicker: FakePicker,
  Switch: FakeSwitch,
  Menu: FakeMenu,
  SheetFrame: Fragment,
  sheetPresentation: "modal",
};
