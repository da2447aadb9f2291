/** Opens every directory of `__fixtures__`. Released fixtures are frozen: add a directory instead. */
import { buildAppData } from "@test/builders";
import { createTestServices } from "@test/createTestServices";
import { openStore } from "@test/openStore";
import { createMemoryStore } from "@test/standIns/storage";
import { readFileTexts, restoreBytes } from "@test/storageScenarios";
import difference from "lodash/difference";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import * as v from "valibot";

import { BACKUP_FORMAT_VERSION } from "@/types/backup";
import { passSchema } from "@/types/pass";
import { settingsSchema } from "@/types/settings";

import { RECORD_LIST_SCHEMAS, STORAGE_FORMAT_VERSION } from "./documents";

const FIXTURES_DIRECTORY = path.join(__dirname, "__fixtures__");
const fixtureNames = readdirSync(FIXTURES_DIRECTORY);

function readJson(fixtureName: string, fileName: string) {
  return JSON.parse(readFileSync(path.join(FIXTURES_DIRECTORY, fixtureName, fileName), "utf8"));
}

function listSchemaFields(schema, prefix = ""): string[] {
  if (schema.type === "optional") return listSchemaFields(schema.wrapped, prefix);
  if (schema.type === "array") return listSchemaFields(schema.item, prefix);
  if (schema.type === "variant")
    return schema.options.flatMap((option) => listSchemaFields(option, prefix));
  return Object.entries(schema.entries ?? {}).flatMap(([name, field]) => [
    prefix + name,
    ...listSchemaFields(field, `${prefix}${name}.`),
  ]);
}

function listValueFields(value: unknown, prefix = ""): string[] {
  if (Array.isArray(value)) return value.flatMap((item) => listValueFields(item, prefix));
  if (typeof value !== "object" || value === null) return [];
  return Object.entries(value).flatMap(([name, field]) => [
    prefix + name,
    ...listValueFields(field, `${prefix}${name}.`),
  ]);
}

describe.each(fixtureNames)("%s", (fixtureName) => {
  const directory = path.join(FIXTURES_DIRECTORY, fixtureName);
  const expected = readJson(fixtureName, "expected.json");
  const expectedData = buildAppData(expected.ledgers, expected.settings);

  test("storage.json opens without a repair", async () => {
    const primaryStore = createMemoryStore(
      new Map(Object.entries(readJson(fixtureName, "storage.json"))),
    );

    const { store } = await openStore({ services: { ...createTestServices(), primaryStore } });

    expect(store.getState().data).toEqual(expectedData);
    expect(store.getState().isRepairNoticeVisible).toBe(false);
  });

  test.each(readdirSync(directory).filter((name) => name.endsWith(".zip")))(
    "%s restores",
    async (name) => {
      const device = await openStore();

      expect(await restoreBytes(device, readFileSync(path.join(directory, name)))).toEqual(
        expectedData,
      );
      expect(readFileTexts(device)).toEqual(expected.files);
    },
  );
});

test("the current formats have a fixture", () => {
  expect(fixtureNames).toContain(`format-${STORAGE_FORMAT_VERSION}`);
  expect(fixtureNames).toContain(`format-${BACKUP_FORMAT_VERSION}`);
});

test("the fixtures use every field of the schemas", () => {
  const ledgerSchema = v.object({ pass: passSchema, ...RECORD_LIST_SCHEMAS });
  const schemaFields = listSchemaFields(
    v.object({ ledgers: ledgerSchema, settings: settingsSchema }),
  );
  const usedFields = listValueFields(fixtureNames.map((name) => readJson(name, "expected.json")));

  expect(schemaFields).toContain("ledgers.pass.cancelRule.daysBefore");
  expect(difference(schemaFields, usedFields)).toEqual([]);
});
