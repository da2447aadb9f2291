import { buildHold, buildLedger, TODAY } from "@test/builders";

import { filterLedgers } from "./passList";

const LEDGERS = [
  { name: "not started", startDate: "2027-02-01" },
  { name: "last day", expiryDate: TODAY },
  { name: "extended", expiryDate: "2027-01-06", holds: [buildHold("2027-01-02", "2027-01-04")] },
  { name: "expired", expiryDate: "2027-01-06" },
  { name: "archived", archived: true },
].map((pass) => buildLedger({ pass }));

test.each([
  ["active", ["last day", "extended", "not started"]],
  ["expired", ["expired"]],
  ["archived", ["archived"]],
])("the %s filter lists %j", (filter, expected) => {
  expect(filterLedgers(LEDGERS, filter, TODAY).map(({ pass }) => pass.name)).toEqual(expected);
});
