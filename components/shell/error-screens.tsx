import { router, type ErrorBoundaryProps } from "expo-router";
import { useEffect, type ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { EmptyScreen } from "@/components/ui/empty-state";
import { useRecordFailure } from "@/hooks/use-report-failure";

export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const recordFailure = useRecordFailure();
  useEffect(() => recordFailure("render", error), [recordFailure, error]);
  return (
    <EmptyScreen
      icon="alert"
      iconColor="overdue"
      title="Something went wrong"
      message="This screen couldn’t be shown. Your ledger is unchanged."
    >
      <Button label="Try again" onPress={retry} />
    </EmptyScreen>
  );
}

export function UnknownRouteScreen(): ReactElement {
  return (
    <EmptyScreen
      icon="link-variant-off"
      title="This page doesn’t exist"
      message="The link that you followed leads nowhere in Duedot."
    >
      <Button label="Go to Upcoming" onPress={() => router.dismissTo("/")} />
    </EmptyScreen>
  );
}
