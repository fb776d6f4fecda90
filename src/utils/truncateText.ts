const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

/** Returns at most `maxLength` UTF-16 code units of `text`, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  const endsInsidePair = (text.codePointAt(maxLength - 1) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT;
  return text.slice(0, endsInsidePair ? maxLength - 1 : maxLength);
}
