import { compose, listMatches, matchAny, removeMatches } from "./patterns";

const MAX_NAME_WORDS = 7;

export const KOREAN_VENUE =
  /스튜디오|[피휘]트니스|짐|클럽|센터|아카데미|학원|교실|교습소|공부방|스쿨|필라테스|요가원?|수영장|헬스장?|체육관/;

// These three are matched against lowercase text.
const VENUE = matchAny(
  /\b(?:studios?|fitness|gym|club|cent(?:er|re)|academy|school|institute|clinic|dojo|pilates|yoga|barre)\b/,
  /\b(?:aquatics?|athletics?|tutoring|tutors|strength|performance|wellness|crossfit|lab|co|llc|ltd|inc)\b/,
  compose`(?:${KOREAN_VENUE}|[가-힣]{2}점)(?![가-힣])`,
);
const DOCUMENT_WORD = matchAny(
  /\b(?:agreement|contract|receipt|invoice|terms|conditions|form|confirmation|policy|policies|statement|summary)\b/,
  /\b(?:membership|enrol+ment|registration|application|pack(?:age)?|pass|card|details|order|copy|page|voucher|certificate|record|notice|waiver|plan)\b/,
  /계약서?|신청서|등록증|확인[서증]|영수증|동의서|약관|약정서|안내문?|전표|규정|(?:회원|이용|수강)[권증]|카드|내역|정보/,
);
const GENERIC_WORD = matchAny(
  VENUE,
  DOCUMENT_WORD,
  /\b(?:the|this|our|your|a|and|of|for|new|personal|private|group|training|pt|reformer|mat|hot|swim(?:ming)?)\b/,
  /\b(?:class(?:es)?|lessons?|sessions?|client|member|student|tax|sales|payment|unlimited|annual|monthly)\b/,
  /\b(?:name|manager|director|owner|trainer|tutor|coach|rules|access|use|only|full|open|services?|program(?:me)?)\b/,
  /개인|그룹|기구|회원|가입|등록|이용|수강|수업|레슨|강습|트레이닝|퍼스널|과외|수영|자유|고객용?|보관용|대표|종목/,
);

const NAME_SHAPE = /^[A-Z가-힣\d][A-Za-zÀ-ÿ가-힣\d&+'. -]+$/;
const NOT_A_NAME = matchAny(
  // An address, a quantity or a clause number.
  /\d{3}|\d ?(?:회|개월)|^\d+[. -]|^제 ?\d/,
  // Hangul that was recognized as Latin capitals or digits, such as "OF 스포츠클럽".
  /^(?=.*[가-힣]).*\b(?!PT\b|GYM\b)[A-Z\d]{1,3}\b(?!호점)/,
  // A sentence.
  /^(?:Dear|Hi|Hello|Thanks?|Welcome)\b| (?!and|the|for)[a-z]{3}|[다요]\.?$/,
);

/** Removes a document title from the end: "Oak Pilates Class Pack Terms" names "Oak Pilates". */
function removeTitle(phrase: string): string {
  const lowercase = phrase.toLowerCase();
  const titleIndex = lowercase.search(DOCUMENT_WORD);
  if (titleIndex < 0) return phrase;
  const venue = listMatches(lowercase.slice(0, titleIndex), VENUE).at(-1);
  return venue ? phrase.slice(0, venue.index + venue[0].length) : "";
}

export function hasVenueWord(name: string): boolean {
  return VENUE.test(name.toLowerCase());
}

/** Returns the business name in `phrase`, or `undefined` if it has only generic words. */
export function parseCenterName(phrase: string): string | undefined {
  const name = removeTitle(phrase)
    .replace(/^[^\w가-힣]+|(?<!\b(?:Co|Inc|Ltd)(?=\.))[^\w가-힣À-ÿ]+$/g, "")
    // 빛 (light) is common in names, and is recognized as 빚 (debt), which is not.
    .replace(/빚/g, "빛");
  const distinctivePart = removeMatches(name.toLowerCase(), GENERIC_WORD);
  const isName =
    NAME_SHAPE.test(name) &&
    !NOT_A_NAME.test(name) &&
    name.split(" ").length <= MAX_NAME_WORDS &&
    /[a-z]{3}|[가-힣]{2}|^[가-힣] /.test(distinctivePart);
  return isName ? name : undefined;
}
