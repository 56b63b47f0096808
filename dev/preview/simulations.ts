/** The conditions of a phone that the preview can imitate. */
export const SIMULATION_LABELS = {
  "permission-denied": "Notifications denied",
  "scheduling-failure": "Scheduling fails",
  "export-failure": "Export fails",
  "slow-files": "Reading a file never ends",
  "no-mail-account": "No mail account",
  "feedback-500": "Feedback replies 500",
  "feedback-hang": "Feedback never replies",
  "database-failure": "Database cannot open (reload)",
  "newer-database": "Database is newer (reload)",
  "render-error": "A screen throws (reload)",
};

export type Simulation = keyof typeof SIMULATION_LABELS;

export function isSimulated(simulation: Simulation): boolean {
  return sessionStorage.getItem(simulation) === "true";
}

export function setSimulated(simulation: Simulation, isEnabled: boolean): void {
  sessionStorage.setItem(simulation, String(isEnabled));
}
