import { useState } from "react";

export interface Progress {
  /** The label of the running step, or null. */
  stepLabel: string | null;
  runStep: <Result>(label: string, work: () => Result | Promise<Result>) => Promise<Result>;
}

function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

/** Draws each step's label before its work blocks the JavaScript thread. */
export function useProgress(): Progress {
  const [stepLabel, setStepLabel] = useState<string | null>(null);
  return {
    stepLabel,
    runStep: async (label, work) => {
      setStepLabel(label);
      await waitForPaint();
      try {
        return await work();
      } finally {
        setStepLabel(null);
      }
    },
  };
}
