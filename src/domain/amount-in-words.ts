import type { Language } from './device-settings';
import { PAISA_PER_RUPEE } from './money';

const ENGLISH_BELOW_TWENTY = `zero one two three four five six seven eight nine ten eleven twelve
  thirteen fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const ENGLISH_TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

/** The words for 0 to 99, indexed by value. The Nepali words are irregular. */
const WORDS_BELOW_HUNDRED: Record<Language, string[]> = {
  en: ENGLISH_BELOW_TWENTY.concat(
    ENGLISH_TENS.flatMap((tens) => [
      tens,
      ...ENGLISH_BELOW_TWENTY.slice(1, 10).map((ones) => `${tens}-${ones}`),
    ]),
  ),
  ne: `शून्य एक दुई तीन चार पाँच छ सात आठ नौ
    दस एघार बाह्र तेह्र चौध पन्ध्र सोह्र सत्र अठार उन्नाइस
    बीस एक्काइस बाइस तेइस चौबीस पच्चीस छब्बीस सत्ताइस अट्ठाइस उनन्तीस
    तीस एकतीस बत्तीस तेत्तीस चौँतीस पैँतीस छत्तीस सैँतीस अठतीस उनन्चालीस
    चालीस एकचालीस बयालीस त्रिचालीस चवालीस पैँतालीस छयालीस सतचालीस अठचालीस उनन्चास
    पचास एकाउन्न बाउन्न त्रिपन्न चवन्न पचपन्न छपन्न सन्ताउन्न अन्ठाउन्न उनन्साठी
    साठी एकसट्ठी बयसट्ठी त्रिसट्ठी चौसट्ठी पैँसट्ठी छयसट्ठी सतसट्ठी अठसट्ठी उनन्सत्तरी
    सत्तरी एकहत्तर बहत्तर त्रिहत्तर चौहत्तर पचहत्तर छयहत्तर सतहत्तर अठहत्तर उनासी
    असी एकासी बयासी त्रियासी चौरासी पचासी छयासी सतासी अठासी उनान्नब्बे
    नब्बे एकानब्बे बयानब्बे त्रियानब्बे चौरानब्बे पन्चानब्बे छयानब्बे सन्तानब्बे अन्ठानब्बे उनान्सय`.split(/\s+/),
};

const SCALES = [
  { value: 100_000_000_000, en: 'kharab', ne: 'खर्ब' },
  { value: 1_000_000_000, en: 'arab', ne: 'अर्ब' },
  { value: 10_000_000, en: 'crore', ne: 'करोड' },
  { value: 100_000, en: 'lakh', ne: 'लाख' },
  { value: 1_000, en: 'thousand', ne: 'हजार' },
  { value: 100, en: 'hundred', ne: 'सय' },
];

const CURRENCY_WORDS = {
  en: { rupee: 'rupee', rupees: 'rupees', paisa: 'paisa', separator: ' and ', suffix: 'only' },
  ne: { rupee: 'रुपैयाँ', rupees: 'रुपैयाँ', paisa: 'पैसा', separator: ' ', suffix: 'मात्र' },
};

function formatInteger(value: number, language: Language): string {
  const scale = SCALES.find((candidate) => value >= candidate.value);
  if (scale === undefined) return WORDS_BELOW_HUNDRED[language][value] ?? '';

  const remainder = value % scale.value;
  const words = `${formatInteger((value - remainder) / scale.value, language)} ${scale[language]}`;
  return remainder === 0 ? words : `${words} ${formatInteger(remainder, language)}`;
}

/** Returns text such as `One thousand seven hundred fifty rupees only`. */
export function formatAmountInWords(amountPaisa: number, language: Language): string {
  if (!Number.isSafeInteger(amountPaisa) || amountPaisa < 0) {
    throw new RangeError(`amountPaisa must be a non-negative safe integer, got ${amountPaisa}`);
  }
  const paisa = amountPaisa % PAISA_PER_RUPEE;
  const rupees = (amountPaisa - paisa) / PAISA_PER_RUPEE;
  const words = CURRENCY_WORDS[language];

  const parts: string[] = [];
  if (rupees > 0 || paisa === 0) {
    parts.push(`${formatInteger(rupees, language)} ${rupees === 1 ? words.rupee : words.rupees}`);
  }
  if (paisa > 0) parts.push(`${formatInteger(paisa, language)} ${words.paisa}`);

  const text = `${parts.join(words.separator)} ${words.suffix}`;
  return text.charAt(0).toUpperCase() + text.slice(1);
}
