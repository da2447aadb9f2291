import * as fc from "fast-check";

import { extractFields } from "./extractFields";

function extractValue(field: string, text: string, preferredCurrency = "USD") {
  return extractFields(text, preferredCurrency)[field]?.value;
}

test.each([
  ["totalCount", "등록 횟수 3 0 회", 30],
  ["totalCount", "상품 PT 108]", 10],
  ["totalCount", "|\tTotal sessions 2O\t|", 20],
  ["expiryDate", "Expiry date June 3O. 2O27", ["2027-06-30"]],
  ["expiryDate", "만 료 일 2027년 8월 3 1일", ["2027-08-31"]],
  ["expiryDate", "만료일 2027년 98 30일", ["2027-09-30"]],
  ["expiryDate", "Valid from 1 March 2027 10 31 May 2027", ["2027-05-31"]],
  ["price", "결 제 금 액 1, 650. 000 원", { amount: 1650000, currency: "KRW" }],
  ["price", "결제 금액 1,650,0008", { amount: 1650000, currency: "KRW" }],
  ["price", "수강료 ￦８００,０００", { amount: 800000, currency: "KRW" }],
])("reads %s through the recognition noise in %j", (field, text, expected) => {
  expect(extractValue(field, text)).toEqual(expected);
});

test.each([
  ["centerLabel", "Personal Training Agreement"],
  ["centerLabel", "OF 스포츠클럽"],
  ["totalCount", "8 classes per month"],
  ["totalCount", "Year 10 maths lessons"],
  ["totalCount", "10-class pack or 20-class pack"],
  ["startDate", "Signed on February 26, 2027"],
  ["startDate", "Start date: March 2027"],
  ["startDate", "Starts June 1, 2027. Ends May 1, 2027."],
  ["expiryDate", "Expiry 31/02/2027"],
  ["expiryDate", "This offer is valid until 31 January 2027."],
  ["price", "Monthly fee $49. Joining fee $30."],
  ["price", "Liability is limited to $5,000."],
  ["price", "Total price $1,30.00"],
  ["price", "수업료는 총 809 원이며"],
  ["cancelRule", "The waiting list closes 2 hours before class."],
  ["cancelRule", "Cancel 1.5 hours before."],
  ["cancelRule", "전날 9시까지 취소"],
])("leaves %s empty for %j", (field, text) => {
  expect(extractValue(field, text)).toBeUndefined();
});

describe("the order of 05/03/2027", () => {
  test("both readings are returned when nothing settles it", () => {
    expect(extractValue("startDate", "Start 05/03/2027")).toEqual(["2027-05-03", "2027-03-05"]);
  });

  test.each([
    ["another date", "Start 05/03/2027\nDate of birth 25/12/1990"],
    ["a format hint", "Start (DD/MM/YYYY): 05/03/2027"],
    ["its weekday", "Start: Friday 05/03/2027"],
    ["the same date in words", "Start 05/03/2027\nSigned 5 March 2027"],
    ["the expiry coming later", "Start 05/03/2027\nEnd 04/06/2027"],
    ["the stated duration", "Start 05/03/2027\nEnd 05/09/2027\nValid for 6 months"],
    ["periods as separators", "Start 05.03.2027"],
  ])("is settled by %s", (_evidence, text) => {
    expect(extractValue("startDate", text)).toEqual(["2027-03-05"]);
  });
});

test.each([
  ["Valid for 90 days.", "2027-05-29"],
  ["It expires 90 days after that.", "2027-05-30"],
  ["Valid for three months.", "2027-05-31"],
])("from March 1, %j ends on %s", (clause, expected) => {
  expect(extractValue("expiryDate", `Starts March 1, 2027. ${clause}`)).toEqual([expected]);
});

test.each([
  ["PT 20+2회", 22],
  ["총 22회 (20회 + 서비스 2회)", 22],
  ["20회 (서비스 2회 포함)", 20],
  ["20 sessions (18 paid + 2 free)", 20],
])("counts the bonus sessions of %j once", (text, expected) => {
  expect(extractValue("totalCount", text)).toBe(expected);
});

test("reads only the checked option", () => {
  expect(extractValue("totalCount", "☐ 10 sessions ☑ 20 sessions ☐ 30 sessions")).toBe(20);
});

test.each([
  ["CAD", "CAD"],
  ["KRW", "USD"],
])("with preferredCurrency %s, $ means %s", (preferredCurrency, expected) => {
  expect(extractValue("price", "Total $300", preferredCurrency).currency).toBe(expected);
});

test("sourceLine keeps the printed wording", () => {
  const { totalCount } = extractFields("Terms\nPackage\tTwenty (20) Sessions\nSigned", "USD");

  expect(totalCount).toEqual({ value: 20, sourceLine: "Package Twenty (20) Sessions" });
});

test("shuffled contract wording never yields an expiry before the start", () => {
  const fragments =
    "Start|until|~|valid for|0 days|3 months|05/03/2027|2027.1.31|Feb 30|6월 1일|\n|\t";
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...fragments.split("|")), { maxLength: 12 }), (words) => {
      const { startDate, expiryDate } = extractFields(words.join(" "), "USD");
      return !startDate || !expiryDate || startDate.value[0] <= expiryDate.value[0];
    }),
  );
});
