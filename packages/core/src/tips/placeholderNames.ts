const NOUNS =
  'action|activity|adjective|age|amount|audience|belief|benefit|brand|budget|city|company|date|' +
  'dish|goal|habit|industry|item|job|link|location|metric|mistake|name|niche|number|outcome|' +
  'pain point|place|price|problem|product|result|role|skill|task|thing|time|timeframe|tool|' +
  'topic|url|year';
const QUALIFIERS = 'bad|common|desired|target';

const NAME_PATTERNS = [
  `(?:(?:insert|add) )?(?:(?:${QUALIFIERS}) )?(?:${NOUNS})(?: here)?`,
  'insert .+ here',
  '(?!show |say )\\w+ name',
  // "Your …" in English, Spanish, Portuguese, German and French
  '(?:your|tus?|seu|sua|deine?|votre) .+',
  // Frequent names in those languages, then in Japanese and Chinese
  'nombre|nome|nom|producto|produto|produkt|produit|tema|thema|sujet|hábito|resultado',
  '名前|商品名|姓名|产品名称',
];
const NAME_PATTERN = new RegExp(`^(?:${NAME_PATTERNS.join('|')})$`, 'i');

// Upper case only, because "[x]" is a checkbox.
const VARIABLE_PATTERN = /^[NXYZ]$/;

/** Whether `name`, the text between two brackets, is a placeholder wherever it occurs. */
export function isPlaceholderName(name: string): boolean {
  return VARIABLE_PATTERN.test(name) || NAME_PATTERN.test(name);
}
