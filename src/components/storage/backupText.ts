import { lightFormat } from "date-fns/lightFormat";

import {
  BACKUP_JSON_NAME,
  type BackupProblem,
  MAX_BACKUP_ENTRY_MEGABYTES,
  MAX_BACKUP_MEGABYTES,
  MAX_BACKUP_RECORDS,
} from "@/types/backup";
import type { UtcTimestamp } from "@/types/primitives";
import type { Formatter } from "@/utils/formatter";

const MAX_QUOTED_LENGTH = 48;

const RECORD_LABELS: Record<string, string> = {
  passes: "pass",
  sessions: "session",
  balanceChecks: "balance check",
  adjustments: "adjustment",
  planScenarios: "plan",
  contractFiles: "contract file",
};

/** `Jan 7, 2027, 12:00 PM`, in the device's time zone. */
export function formatTimestamp(formatter: Formatter, timestamp: UtcTimestamp): string {
  const instant = new Date(timestamp);
  if (Number.isNaN(instant.getTime())) return "at an unknown time";
  const date = formatter.formatDate(lightFormat(instant, "yyyy-MM-dd"));
  return `${date}, ${formatter.formatTime(lightFormat(instant, "HH:mm"))}`;
}

function quoteValue(value: unknown): string {
  const text = JSON.stringify(value);
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

function describeRecordProblem(problem: Extract<BackupProblem, { path: unknown }>): string {
  const [kind = "", index, ...fieldPath] = problem.path;
  const isRecord = typeof index === "number";
  const subject = isRecord ? `In this backup, ${RECORD_LABELS[kind]} ${index + 1}` : "This backup";
  if (problem.type === "duplicateId")
    return `${subject} repeats the id ${quoteValue(problem.value)}.`;
  if (problem.type === "unknownPass") return `${subject} belongs to a pass that is missing.`;

  const field = (isRecord ? fieldPath : problem.path).join(".") || "content";
  return problem.value === undefined
    ? `${subject} is missing its ${field}.`
    : `${subject} has an invalid ${field}: ${quoteValue(problem.value)}.`;
}

export function describeBackupProblem({ formatCount }: Formatter, problem: BackupProblem): string {
  switch (problem.type) {
    case "empty":
      return "This file is empty. Copy or download the backup again.";
    case "csv":
      return "This is a CSV file, not a backup. Pick the zip file that Punchbook made.";
    case "notZip":
      return "This isn't a zip file, so it isn't a Punchbook backup.";
    case "truncated":
      return "This zip file is cut off or damaged. Copy or download it again.";
    case "corruptEntry":
      return `${problem.entryName} in this zip file is damaged. Copy or download the backup again.`;
    case "encrypted":
      return "This zip file has a password. Unzip it, then zip it again without one.";
    case "unsupportedCompression":
      return "This zip file uses an unusual compression. Unzip it, then zip it again with the standard settings.";
    case "missingJson":
      return `This zip file has no ${BACKUP_JSON_NAME}, so it isn't a Punchbook backup.`;
    case "multipleBackups":
      return "This zip file holds more than one backup. Zip only the one that you want.";
    case "notUtf8":
      return `${BACKUP_JSON_NAME} isn't saved as UTF-8. Save it again with that encoding.`;
    case "invalidJson":
      return `${BACKUP_JSON_NAME} is cut off or isn't valid JSON.`;
    case "otherApp":
      return "This file is from another app. It isn't a Punchbook backup.";
    case "newerFormat":
      return "This backup is from a newer version of Punchbook. Update the app, then try again.";
    case "tooManyBytes":
      return `This backup is too large. The limit is ${formatCount(MAX_BACKUP_MEGABYTES)} MB unpacked, and ${MAX_BACKUP_ENTRY_MEGABYTES} MB for one file.`;
    case "tooManyRecords":
      return `This backup has too many records. The limit is ${formatCount(MAX_BACKUP_RECORDS)}.`;
    default:
      return describeRecordProblem(problem);
  }
}
