import { atom, getDefaultStore, useAtom } from "jotai";
import type { ReactElement } from "react";

import type { MenuOption } from "@/libs/services/controls";
import type { DialogService } from "@/libs/services/dialogs";

interface OpenDialog {
  title: string;
  message: string;
  buttons: MenuOption[];
}

const dialogAtom = atom<OpenDialog | null>(null);

export const dialogs: DialogService = {
  showDialog: ({ title, message, actions, cancelLabel }) =>
    new Promise((resolve) => {
      const buttons = [...actions, { label: cancelLabel, value: null }].map((action) => ({
        ...action,
        onSelect: () => resolve(action.value),
      }));
      getDefaultStore().set(dialogAtom, { title, message, buttons });
    }),
};

/** Takes the place of a system screen that a browser does not have. */
export function showSystemNotice(title: string, message: string): Promise<void> {
  return new Promise((resolve) =>
    getDefaultStore().set(dialogAtom, {
      title,
      message,
      buttons: [{ label: "OK", onSelect: resolve }],
    }),
  );
}

export function DialogHost(): ReactElement | null {
  const [dialog, setDialog] = useAtom(dialogAtom);
  if (!dialog) return null;
  const selectButton = (button: MenuOption): void => {
    setDialog(null);
    button.onSelect();
  };
  return (
    <div className="dialog-backdrop">
      <div className="dialog" role="alertdialog" aria-label={dialog.title}>
        <h2>{dialog.title}</h2>
        <p>{dialog.message}</p>
        {dialog.buttons.map((button) => (
          <button
            key={button.label}
            data-destructive={button.isDestructive}
            onClick={() => selectButton(button)}
          >
            {button.label}
          </button>
        ))}
      </div>
    </div>
  );
}
