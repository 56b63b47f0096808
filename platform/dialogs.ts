import { Alert, type AlertButton } from "react-native";

import type { DialogService } from "@/libs/services/dialogs";

export const dialogs: DialogService = {
  showDialog: ({ title, message, actions, cancelLabel }) =>
    new Promise((resolve) => {
      const cancelDialog = (): void => resolve(null);
      const actionButtons = actions.map(({ label, value, isDestructive }): AlertButton => ({
        text: label,
        style: isDestructive ? "destructive" : "default",
        onPress: () => resolve(value),
      }));
      Alert.alert(
        title,
        message,
        [{ text: cancelLabel, style: "cancel", onPress: cancelDialog }, ...actionButtons],
        { cancelable: true, onDismiss: cancelDialog },
      );
    }),
};
