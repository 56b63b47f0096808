interface DialogAction<Value> {
  label: string;
  value: Value;
  isDestructive?: boolean;
}

export interface Dialog<Value> {
  title: string;
  message: string;
  /** At most two, because an Android alert has three buttons and one of them cancels. */
  actions: [DialogAction<Value>] | [DialogAction<Value>, DialogAction<Value>];
  cancelLabel: string;
}

export interface DialogService {
  /** Resolves to the chosen action's value, or to null if the user cancels. */
  showDialog: <const Value>(dialog: Dialog<Value>) => Promise<Value | null>;
}
