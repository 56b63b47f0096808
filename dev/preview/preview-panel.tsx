import type { ReactElement } from "react";

import { isSimulated, setSimulated, SIMULATION_LABELS, type Simulation } from "./simulations";
import { SAMPLE_LEDGERS, type SampleLedgerName } from "../sample/sample-ledgers";

const MAIN_LEDGERS: SampleLedgerName[] = ["household", "empty"];
const OTHER_LEDGERS: SampleLedgerName[] = ["backlog", "nothing-due", "extremes", "largest"];

function renderLedgerButton(name: SampleLedgerName): ReactElement {
  return (
    <button key={name} onClick={() => location.assign(`/?ledger=${name}`)}>
      {SAMPLE_LEDGERS[name].label}
    </button>
  );
}

/** The controls outside the app's screens. */
export function PreviewPanel(): ReactElement {
  return (
    <aside className="panel">
      <strong>Duedot preview</strong>
      {MAIN_LEDGERS.map(renderLedgerButton)}
      <details>
        <summary>Scenarios</summary>
        <div className="scenarios">
          {OTHER_LEDGERS.map(renderLedgerButton)}
          {(Object.keys(SIMULATION_LABELS) as Simulation[]).map((simulation) => (
            <label key={simulation}>
              <input
                type="checkbox"
                defaultChecked={isSimulated(simulation)}
                onChange={({ target }) => setSimulated(simulation, target.checked)}
              />
              {SIMULATION_LABELS[simulation]}
            </label>
          ))}
        </div>
      </details>
    </aside>
  );
}
