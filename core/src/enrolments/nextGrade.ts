const ROMAN_GRADES = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X', 'XI', 'XII'];
const ORDINAL_SUFFIXES: Record<number, string> = { 2: 'nd', 3: 'rd' };

/** Suggests next year's grade: `Class 9` gives `Class 10`, and `XI` gives `XII`. Other text is unchanged. */
export function suggestNextGrade(grade: string): string {
  return grade.replace(
    /\b(?:(1[01]|[1-9])(st|nd|rd|th)?|[IVX]+)\b/,
    (match, digits?: string, suffix?: string) => {
      if (!digits)
        return ROMAN_GRADES.includes(match)
          ? (ROMAN_GRADES[ROMAN_GRADES.indexOf(match) + 1] ?? match)
          : match;
      const nextNumber = Number(digits) + 1;
      return suffix ? `${nextNumber}${ORDINAL_SUFFIXES[nextNumber] ?? 'th'}` : String(nextNumber);
    },
  );
}
